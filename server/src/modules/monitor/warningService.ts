import type { AppContext } from '../../context';
import { insertAuditLogs } from '../audit/repository';
import type { Actor } from '../auth/sessionService';
import {
  findRefusalPage,
  findUnsyncedPeople,
  markRefusalsDismissed,
} from './warningRepository';
import type {
  RefusalKey,
  RefusalQuery,
  UnsyncedPhoneQuery,
} from './warningSchemas';

const STALE_SYNC_AGE_MS = 24 * 3_600_000;

export function listRefusals(
  context: AppContext,
  actor: Actor,
  query: RefusalQuery,
) {
  return findRefusalPage(context.database, actor.orgId, query);
}

export function dismissRefusals(
  context: AppContext,
  actor: Actor,
  keys: RefusalKey[],
) {
  return context.database.transaction(async transaction => {
    const authors = await markRefusalsDismissed(
      transaction,
      actor.orgId,
      keys,
      context.getNow(),
    );
    await insertAuditLogs(
      transaction,
      actor,
      { action: 'dismiss_refusal', entityType: 'user' },
      authors,
    );
  });
}

export async function listUnsyncedPeople(
  context: AppContext,
  actor: Actor,
  query: UnsyncedPhoneQuery,
) {
  const now = context.getNow();
  const people = await findUnsyncedPeople(
    context.database,
    actor.orgId,
    query,
    {
      now,
      staleBefore: new Date(now.getTime() - STALE_SYNC_AGE_MS),
    },
  );
  return { people };
}
