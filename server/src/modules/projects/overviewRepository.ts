import { ACTIVITY_STATUSES, type ActivityStatus } from '@waypost/domain';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow, matchAnyId } from '../../database/queries';
import {
  accessCodes,
  activities,
  activityTotals,
  projects,
  teams,
  updates,
  users,
} from '../../database/schema';
import type { Onboarding } from './overviewSchemas';

const LATEST_UPDATE_COUNT = 6;

const statusCounts = sql<
  Record<ActivityStatus, number>
>`json_build_object(${sql.join(
  ACTIVITY_STATUSES.map(
    status =>
      sql`${status}::text, count(*) filter (where ${activities.status} = ${status})`,
  ),
  sql`, `,
)})`;

function sumLoggedMinutes(hasPlannedHours: boolean) {
  return sql`coalesce(sum(${activityTotals.loggedMinutes}) filter (where (${activities.plannedHours} is not null) = ${hasPlannedHours}), 0)`.mapWith(
    Number,
  );
}

/** Returns one row per project, also for a project without activities. */
export function findProjectProgress(
  executor: Executor,
  projectIds: readonly string[],
) {
  return executor
    .select({
      projectId: projects.id,
      statusCounts,
      plannedHours: sql<number | null>`sum(${activities.plannedHours})::float8`,
      loggedMinutes: sumLoggedMinutes(true),
      unplannedLoggedMinutes: sumLoggedMinutes(false),
    })
    .from(projects)
    .leftJoin(activities, eq(activities.projectId, projects.id))
    .leftJoin(activityTotals, eq(activityTotals.activityId, activities.id))
    .where(matchAnyId(projects.id, projectIds))
    .groupBy(projects.id);
}

export function findProjectWeeks(executor: Executor, projectId: string) {
  const monday = sql<string>`to_char(date_trunc('week', ${activities.startDate}::timestamp), 'YYYY-MM-DD')`;
  return executor
    .select({ startDate: monday, statusCounts })
    .from(activities)
    .where(eq(activities.projectId, projectId))
    .groupBy(monday)
    .orderBy(monday);
}

export function findLatestUpdates(
  executor: Executor,
  orgId: string,
  projectId: string,
) {
  return executor
    .select({
      id: updates.id,
      activityId: updates.activityId,
      activityTitle: activities.title,
      authorName: users.displayName,
      body: updates.body,
      attachmentCount: sql<number>`cardinality(${updates.attachmentIds})`,
      createdAt: updates.createdAt,
    })
    .from(updates)
    .innerJoin(activities, eq(activities.id, updates.activityId))
    .innerJoin(users, eq(users.id, updates.userId))
    .where(
      and(
        eq(updates.orgId, orgId),
        eq(activities.projectId, projectId),
        isNull(updates.voidedAt),
      ),
    )
    .orderBy(desc(updates.createdAt))
    .limit(LATEST_UPDATE_COUNT);
}

export async function findOnboarding(executor: Executor, orgId: string) {
  const { rows } = await executor.execute<Onboarding>(sql`
    select
      exists (select from ${projects} where org_id = ${orgId}) as "hasProject",
      exists (select from ${teams} where org_id = ${orgId}) as "hasTeam",
      exists (select from ${activities} where org_id = ${orgId}) as "hasActivity",
      exists (select from ${activities} where org_id = ${orgId} and status <> 'draft') as "hasReleasedActivity",
      exists (select from ${accessCodes} where org_id = ${orgId}) as "hasAccessCode"
  `);
  return getOnlyRow(rows);
}
