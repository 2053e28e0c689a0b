import { randomUUID } from 'node:crypto';
import * as tables from '../../src/database/schema';

async function insertRecord(server, table, { activity, worker }, columns) {
  const [record] = await server.context.database
    .insert(table)
    .values({
      id: randomUUID(),
      orgId: activity.orgId,
      activityId: activity.id,
      userId: worker.id,
      createdAt: new Date('2026-03-02T10:00:00Z'),
      ...columns,
    })
    .returning();
  return record;
}

export function createTimeEntry(server, fixture, overrides = {}) {
  return insertRecord(server, tables.timeEntries, fixture, {
    date: '2026-03-02',
    minutes: 90,
    ...overrides,
  });
}

export function createUpdate(server, fixture, overrides = {}) {
  return insertRecord(server, tables.updates, fixture, {
    body: 'Seal replaced',
    attachmentIds: [],
    declarationAccepted: false,
    ...overrides,
  });
}

export function createResult(server, fixture, columns) {
  return insertRecord(server, tables.results, fixture, columns);
}

export function createCompletionRequest(server, fixture, overrides = {}) {
  return insertRecord(server, tables.statusRequests, fixture, {
    type: 'completion_request',
    ...overrides,
  });
}

export function createAttachment(server, fixture, overrides) {
  return insertRecord(server, tables.attachments, fixture, {
    fileName: 'pump.jpg',
    mime: 'image/jpeg',
    bytes: 1000,
    sha256: '0'.repeat(64),
    ...overrides,
  });
}

export async function createRefusal(server, { activity, worker }) {
  const key = { userId: worker.id, recordId: randomUUID() };
  await server.context.database.insert(tables.recordRefusals).values({
    ...key,
    orgId: activity.orgId,
    activityId: activity.id,
    recordType: 'update',
    code: 'activity_closed',
    refusedAt: server.context.getNow(),
  });
  return key;
}

export async function createPhoneSession(server, user, overrides = {}) {
  const now = server.context.getNow();
  await server.context.database.insert(tables.sessions).values({
    orgId: user.orgId,
    userId: user.id,
    kind: 'phone',
    accessTokenHash: randomUUID(),
    accessExpiresAt: now,
    refreshExpiresAt: new Date('2999-01-01'),
    createdAt: now,
    lastSyncAt: now,
    ...overrides,
  });
}
