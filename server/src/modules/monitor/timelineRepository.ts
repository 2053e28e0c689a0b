import { and, eq, inArray, sql, type Column } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/connection';
import { getPageOffset, matchAnyId } from '../../database/queries';
import {
  auditLogs,
  results,
  statusRequests,
  templates,
  templateVersions,
  timeEntries,
  updates,
  users,
} from '../../database/schema';
import {
  AUDITED_STATUS_ACTIONS,
  type RecordType,
  type TimelineQuery,
} from './reviewSchemas';

export const RECORD_TABLES = {
  time_entry: timeEntries,
  update: updates,
  result: results,
} satisfies Record<RecordType, unknown>;

export type TimelineSource = RecordType | 'status_request' | 'audit_log';

/** Returns one page of the activity's events, newest first, as the source and the id of each. */
export async function findTimelineKeyPage(
  executor: Executor,
  activityId: string,
  query: TimelineQuery,
) {
  const recordKeys = Object.entries(RECORD_TABLES).map(
    ([source, table]) =>
      sql`select ${source}::text as source, id::text, created_at from ${table} where activity_id = ${activityId}`,
  );
  const keys = sql`(
    ${sql.join(recordKeys, sql` union all `)}
    union all select 'status_request', id::text, created_at from ${statusRequests}
      where activity_id = ${activityId}
    union all select 'audit_log', id::text, at from ${auditLogs}
      where entity_id = ${activityId} and entity_type = 'activity' and action in ${AUDITED_STATUS_ACTIONS}
  ) as keys`;
  const filter = query.type && sql`source = ${query.type}`;
  const [items, totalCount] = await Promise.all([
    executor
      .select({ source: sql<TimelineSource>`source`, id: sql<string>`id` })
      .from(keys)
      .where(filter)
      .orderBy(sql`created_at desc, source desc, id desc`)
      .limit(query.pageSize)
      .offset(getPageOffset(query)),
    executor.$count(keys, filter),
  ]);
  return { items, totalCount };
}

function selectUserName(userId: Column) {
  const namedUser = alias(users, 'named_user');
  return sql<
    string | null
  >`(select ${namedUser.displayName} from ${users} as named_user where ${namedUser.id} = ${userId})`;
}

function getRecordColumns(table: (typeof RECORD_TABLES)[RecordType]) {
  return {
    id: table.id,
    userName: users.displayName,
    createdAt: table.createdAt,
    receivedAt: table.receivedAt,
    voidedAt: table.voidedAt,
    voidedByName: selectUserName(table.voidedById),
    voidReason: table.voidReason,
  };
}

export function findTimeEntries(executor: Executor, ids: string[]) {
  return executor
    .select({
      ...getRecordColumns(timeEntries),
      type: sql<'time_entry'>`'time_entry'`,
      date: timeEntries.date,
      minutes: timeEntries.minutes,
      note: timeEntries.note,
      enteredByName: selectUserName(timeEntries.enteredById),
      entryReason: timeEntries.entryReason,
    })
    .from(timeEntries)
    .innerJoin(users, eq(users.id, timeEntries.userId))
    .where(matchAnyId(timeEntries.id, ids));
}

export function findUpdates(executor: Executor, ids: string[]) {
  return executor
    .select({
      ...getRecordColumns(updates),
      type: sql<'update'>`'update'`,
      body: updates.body,
      declarationAccepted: updates.declarationAccepted,
      declarationText: updates.declarationText,
      lat: updates.lat,
      lng: updates.lng,
    })
    .from(updates)
    .innerJoin(users, eq(users.id, updates.userId))
    .where(matchAnyId(updates.id, ids));
}

export function findResults(executor: Executor, ids: string[]) {
  return executor
    .select({
      ...getRecordColumns(results),
      type: sql<'result'>`'result'`,
      templateName: templates.name,
      templateVersion: results.templateVersion,
      fields: templateVersions.fields,
      values: results.values,
    })
    .from(results)
    .innerJoin(users, eq(users.id, results.userId))
    .innerJoin(templates, eq(templates.id, results.templateId))
    .innerJoin(
      templateVersions,
      and(
        eq(templateVersions.templateId, results.templateId),
        eq(templateVersions.version, results.templateVersion),
      ),
    )
    .where(matchAnyId(results.id, ids));
}

export function findStatusRequests(executor: Executor, ids: string[]) {
  return executor
    .select({
      id: statusRequests.id,
      type: sql<'status_change'>`'status_change'`,
      action: sql<
        'start' | 'request_completion'
      >`case ${statusRequests.type} when 'activity_start' then 'start' else 'request_completion' end`,
      userName: users.displayName,
      createdAt: statusRequests.createdAt,
      note: statusRequests.note,
    })
    .from(statusRequests)
    .innerJoin(users, eq(users.id, statusRequests.userId))
    .where(matchAnyId(statusRequests.id, ids));
}

export function findAuditedStatusChanges(executor: Executor, ids: string[]) {
  return executor
    .select({
      id: sql<string>`${auditLogs.id}::text`,
      type: sql<'status_change'>`'status_change'`,
      action: sql<(typeof AUDITED_STATUS_ACTIONS)[number]>`${auditLogs.action}`,
      userName: users.displayName,
      createdAt: auditLogs.at,
      note: sql<string>`coalesce(${auditLogs.details} ->> 'reason', '')`,
    })
    .from(auditLogs)
    .leftJoin(users, eq(users.id, auditLogs.actorId))
    .where(inArray(auditLogs.id, ids.map(Number)));
}
