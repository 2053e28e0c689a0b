import type { AppContext } from '../../context';
import { ApiError, requireFound } from '../../errors';
import { insertAuditLogs } from '../audit/repository';
import type { Actor } from '../auth/sessionService';
import { findUser } from '../users/repository';
import {
  countActivities,
  countRefusals,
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
    if ((await countRefusals(transaction, actor.orgId, keys)) === 0) {
      throw new ApiError('not_found', 'No entry of refusals was found');
    }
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

async function assertSelectionFound(
  { database }: AppContext,
  { orgId }: Actor,
  { userId, activityIds }: UnsyncedPhoneQuery,
) {
  if (userId) {
    requireFound(await findUser(database, orgId, userId), 'User');
  }
  if (
    activityIds &&
    (await countActivities(database, orgId, activityIds)) === 0
  ) {
    throw new ApiError('not_found', 'No activity of activityIds was found');
  }
}

export async function listUnsyncedPeople(
  context: AppContext,
  actor: Actor,
  query: UnsyncedPhoneQuery,
) {
  await assertSelectionFound(context, actor, query);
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
