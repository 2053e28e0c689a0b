import {
  and,
  desc,
  eq,
  exists,
  gt,
  inArray,
  isNull,
  lt,
  notExists,
  or,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/connection';
import {
  getPageOffset,
  matchAnyId,
  matchOptional,
} from '../../database/queries';
import {
  activities,
  recordRefusals,
  sessions,
  teamMembers,
  users,
} from '../../database/schema';
import type {
  RefusalKey,
  RefusalQuery,
  UnsyncedPhoneQuery,
} from './warningSchemas';

function matchOpenRefusals(orgId: string) {
  return and(
    eq(recordRefusals.orgId, orgId),
    isNull(recordRefusals.dismissedAt),
  );
}

export async function findRefusalPage(
  executor: Executor,
  orgId: string,
  query: RefusalQuery,
) {
  const filter = and(
    matchOpenRefusals(orgId),
    matchOptional(recordRefusals.activityId, query.activityId),
  );
  const [items, totalCount] = await Promise.all([
    executor
      .select({
        userId: recordRefusals.userId,
        recordId: recordRefusals.recordId,
        userName: users.displayName,
        activityId: recordRefusals.activityId,
        activityTitle: activities.title,
        recordType: recordRefusals.recordType,
        code: recordRefusals.code,
        refusedAt: recordRefusals.refusedAt,
      })
      .from(recordRefusals)
      .innerJoin(users, eq(users.id, recordRefusals.userId))
      .leftJoin(activities, eq(activities.id, recordRefusals.activityId))
      .where(filter)
      .orderBy(desc(recordRefusals.refusedAt), recordRefusals.recordId)
      .limit(query.pageSize)
      .offset(getPageOffset(query)),
    executor.$count(recordRefusals, filter),
  ]);
  return { items, totalCount };
}

function matchRefusalKeys(keys: RefusalKey[]) {
  return or(
    ...keys.map(({ userId, recordId }) =>
      and(
        eq(recordRefusals.userId, userId),
        eq(recordRefusals.recordId, recordId),
      ),
    ),
  );
}

export function countRefusals(
  executor: Executor,
  orgId: string,
  keys: RefusalKey[],
) {
  return executor.$count(
    recordRefusals,
    and(eq(recordRefusals.orgId, orgId), matchRefusalKeys(keys)),
  );
}

export function countActivities(
  executor: Executor,
  orgId: string,
  ids: string[],
) {
  return executor.$count(
    activities,
    and(eq(activities.orgId, orgId), matchAnyId(activities.id, ids)),
  );
}

/** Returns the author of each refusal that was still open. */
export function markRefusalsDismissed(
  executor: Executor,
  orgId: string,
  keys: RefusalKey[],
  dismissedAt: Date,
) {
  return executor
    .update(recordRefusals)
    .set({ dismissedAt })
    .from(users)
    .where(
      and(
        eq(users.id, recordRefusals.userId),
        matchOpenRefusals(orgId),
        matchRefusalKeys(keys),
      ),
    )
    .returning({ id: users.id, name: users.displayName });
}

const lastContactAt = sql`coalesce(${sessions.lastSyncAt}, ${sessions.createdAt})`;

/** A former member counts until their phone has synced after they left. */
function matchTeamPhones(executor: Executor, activityIds: string[]) {
  const teamIds = executor
    .select({ id: activities.teamId })
    .from(activities)
    .where(
      and(
        matchAnyId(activities.id, activityIds),
        sql`${activities.status} <> 'draft'`,
      ),
    );
  return exists(
    executor
      .select()
      .from(teamMembers)
      .where(
        and(
          eq(teamMembers.userId, sessions.userId),
          inArray(teamMembers.teamId, teamIds),
          or(isNull(teamMembers.leftAt), gt(teamMembers.leftAt, lastContactAt)),
        ),
      ),
  );
}

/** A phone that signed out with unsent work keeps it, so it counts until its user signs in again. */
export function findUnsyncedPeople(
  executor: Executor,
  orgId: string,
  { activityIds, userId }: UnsyncedPhoneQuery,
  { now, staleBefore }: { now: Date; staleBefore: Date },
) {
  const laterSession = alias(sessions, 'later_session');
  const isSignedIn = and(
    isNull(sessions.revokedAt),
    gt(sessions.refreshExpiresAt, now),
  );
  const isLatestSession = notExists(
    executor
      .select()
      .from(laterSession)
      .where(
        and(
          eq(laterSession.userId, sessions.userId),
          eq(laterSession.kind, 'phone'),
          gt(laterSession.createdAt, sessions.createdAt),
        ),
      ),
  );
  return executor
    .select({
      userId: users.id,
      displayName: users.displayName,
      lastSyncAt: sql`min(${lastContactAt})`.mapWith(sessions.createdAt),
      unsentCount: sql`sum(${sessions.unsentCount})`.mapWith(Number),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(users.orgId, orgId),
        eq(users.active, true),
        eq(sessions.kind, 'phone'),
        matchOptional(users.id, userId),
        activityIds && matchTeamPhones(executor, activityIds),
        or(
          and(isSignedIn, lt(lastContactAt, staleBefore)),
          and(gt(sessions.unsentCount, 0), or(isSignedIn, isLatestSession)),
        ),
      ),
    )
    .groupBy(users.id)
    .orderBy(users.searchText);
}
