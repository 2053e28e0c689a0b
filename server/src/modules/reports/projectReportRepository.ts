import { and, countDistinct, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow, getPageOffset, matchAnyId } from '../../database/queries';
import {
  activities,
  attachments,
  teams,
  timeEntries,
  updates,
  users,
} from '../../database/schema';
import {
  matchDateInPeriod,
  matchInstantInPeriod,
  type Period,
} from './periodRepository';

/** The types that the server can scale. */
const PHOTO_MIMES = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'];

export interface ReportScope extends Period {
  orgId: string;
  projectId: string;
  timeZone: string;
}

const updateActivityJoin = eq(activities.id, updates.activityId);

function matchUpdates(scope: ReportScope) {
  return and(
    eq(updates.orgId, scope.orgId),
    eq(activities.projectId, scope.projectId),
    isNull(updates.voidedAt),
    matchInstantInPeriod(updates.createdAt, scope, scope.timeZone),
  );
}

function selectUpdates(executor: Executor, { timeZone }: ReportScope) {
  return executor
    .select({
      id: updates.id,
      activityTitle: activities.title,
      locationName: activities.locationName,
      authorName: users.displayName,
      body: updates.body,
      date: sql<string>`to_char(${updates.createdAt} at time zone ${timeZone}, 'YYYY-MM-DD')`,
      photoIds: sql<string[]>`array(
        select ${attachments.id}::text from ${attachments}
        where ${attachments.updateId} = ${updates.id}
          and ${attachments.remoteKey} is not null and ${attachments.mime} in ${PHOTO_MIMES}
        order by array_position(${updates.attachmentIds}, ${attachments.id})
      )`,
    })
    .from(updates)
    .innerJoin(activities, updateActivityJoin)
    .innerJoin(users, eq(users.id, updates.userId));
}

export async function findUpdatePage(
  executor: Executor,
  scope: ReportScope,
  paging: { page: number; pageSize: number },
) {
  const [items, counts] = await Promise.all([
    selectUpdates(executor, scope)
      .where(matchUpdates(scope))
      .orderBy(desc(updates.createdAt), updates.id)
      .limit(paging.pageSize)
      .offset(getPageOffset(paging)),
    executor
      .select({ totalCount: sql`count(*)`.mapWith(Number) })
      .from(updates)
      .innerJoin(activities, updateActivityJoin)
      .where(matchUpdates(scope)),
  ]);
  return { items, ...getOnlyRow(counts) };
}

export function findUpdates(
  executor: Executor,
  scope: ReportScope,
  ids: string[],
) {
  return selectUpdates(executor, scope)
    .where(and(matchUpdates(scope), matchAnyId(updates.id, ids)))
    .orderBy(updates.createdAt, updates.id);
}

/** One statement, so that the total, the teams and the days describe the same entries. */
export async function findProjectTime(executor: Executor, scope: ReportScope) {
  const minutes = sql`coalesce(sum(${timeEntries.minutes}), 0)`.mapWith(Number);
  const rows = await executor
    .select({
      date: sql<string | null>`${timeEntries.date}::text`,
      teamName: sql<string | null>`${teams.name}`,
      minutes,
      personCount: countDistinct(timeEntries.userId),
      activityCount: countDistinct(timeEntries.activityId),
    })
    .from(timeEntries)
    .innerJoin(activities, eq(activities.id, timeEntries.activityId))
    .innerJoin(teams, eq(teams.id, activities.teamId))
    .where(
      and(
        eq(timeEntries.orgId, scope.orgId),
        eq(activities.projectId, scope.projectId),
        isNull(timeEntries.voidedAt),
        matchDateInPeriod(timeEntries.date, scope),
      ),
    )
    .groupBy(
      sql`grouping sets ((), (${timeEntries.date}), (${teams.id}, ${teams.name}))`,
    )
    .orderBy(desc(minutes), teams.name);
  return {
    total: getOnlyRow(rows.filter(row => !row.date && !row.teamName)),
    teams: rows.flatMap(({ teamName, ...row }) =>
      teamName ? [{ ...row, teamName }] : [],
    ),
    days: rows.flatMap(({ date, minutes }) =>
      date ? [{ date, minutes }] : [],
    ),
  };
}

export function countCompletedActivities(
  executor: Executor,
  scope: ReportScope,
) {
  return executor.$count(
    activities,
    and(
      eq(activities.projectId, scope.projectId),
      eq(activities.status, 'completed'),
      matchInstantInPeriod(activities.completedAt, scope, scope.timeZone),
    ),
  );
}
