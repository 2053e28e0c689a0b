import type { ActivityStatus } from '@waypost/domain';
import {
  and,
  between,
  count,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  ne,
  notExists,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import {
  getOnlyRow,
  getPageOffset,
  matchOptional,
  matchSearch,
} from '../../database/queries';
import {
  activities,
  activityTotals,
  projects,
  teams,
  timeEntries,
} from '../../database/schema';
import type {
  DailyTimeQuery,
  MonitorFilter,
  MonitorQuery,
  MonitorScope,
} from './schemas';

const REVIEW_ORDER = [
  sql`case ${activities.status} when 'completion_requested' then 0 when 'in_progress' then 1 when 'released' then 2 else 3 end`,
  desc(activities.startDate),
  activities.id,
];

/** Matches released activities. Those of an archived project match only when `projectId` names it. */
export function matchMonitorFilter(
  executor: Executor,
  orgId: string,
  { projectId, teamId, status, search }: MonitorFilter,
) {
  const selectProjectIds = (condition: SQL | undefined) =>
    executor
      .select({ id: projects.id })
      .from(projects)
      .where(and(eq(projects.orgId, orgId), condition));
  return and(
    eq(activities.orgId, orgId),
    ne(activities.status, 'draft'),
    matchOptional(activities.projectId, projectId) ??
      notInArray(
        activities.projectId,
        selectProjectIds(isNotNull(projects.archivedAt)),
      ),
    matchOptional(activities.teamId, teamId),
    matchOptional(activities.status, status),
    search
      ? or(
          matchSearch(activities.searchText, search),
          inArray(
            activities.projectId,
            selectProjectIds(matchSearch(projects.searchText, search)),
          ),
        )
      : undefined,
  );
}

function selectMonitoredActivities(executor: Executor) {
  return executor
    .select({
      id: activities.id,
      title: activities.title,
      status: activities.status,
      projectId: projects.id,
      projectName: projects.name,
      teamId: teams.id,
      teamName: teams.name,
      startDate: activities.startDate,
      locationName: activities.locationName,
      lat: activities.lat,
      lng: activities.lng,
      sendBackReason: activities.sendBackReason,
      plannedHours: activities.plannedHours,
      loggedMinutes: activityTotals.loggedMinutes,
      lastReportAt: activityTotals.lastReportAt,
    })
    .from(activities)
    .innerJoin(projects, eq(projects.id, activities.projectId))
    .innerJoin(teams, eq(teams.id, activities.teamId))
    .innerJoin(activityTotals, eq(activityTotals.activityId, activities.id));
}

export async function findMonitoredActivity(
  executor: Executor,
  orgId: string,
  id: string,
) {
  const [activity] = await selectMonitoredActivities(executor).where(
    and(eq(activities.orgId, orgId), eq(activities.id, id)),
  );
  return activity;
}

export function countMonitoredActivities(
  executor: Executor,
  orgId: string,
  filter: MonitorFilter,
) {
  return executor.$count(
    activities,
    matchMonitorFilter(executor, orgId, filter),
  );
}

export async function findMonitorPage(
  executor: Executor,
  orgId: string,
  query: MonitorQuery,
) {
  // Paging before the joins limits them to `pageSize` rows.
  const pageIds = executor
    .select({ id: activities.id })
    .from(activities)
    .where(matchMonitorFilter(executor, orgId, query))
    .orderBy(...REVIEW_ORDER)
    .limit(query.pageSize)
    .offset(getPageOffset(query));
  const [items, totalCount] = await Promise.all([
    selectMonitoredActivities(executor)
      .where(inArray(activities.id, pageIds))
      .orderBy(...REVIEW_ORDER),
    countMonitoredActivities(executor, orgId, query),
  ]);
  return { items, totalCount };
}

function countStatus(status: ActivityStatus, condition?: SQL) {
  return sql`count(*) filter (where ${and(eq(activities.status, status), condition)})`.mapWith(
    Number,
  );
}

export async function findMonitorSummary(
  executor: Executor,
  orgId: string,
  scope: MonitorScope,
) {
  const { loggedMinutes } = activityTotals;
  const { plannedHours } = activities;
  return getOnlyRow(
    await executor
      .select({
        activityCount: count(),
        inProgressCount: countStatus('in_progress'),
        overrunCount: countStatus(
          'in_progress',
          sql`${loggedMinutes} > ${plannedHours} * 60`,
        ),
        completionRequestCount: countStatus('completion_requested'),
        completedCount: countStatus('completed'),
        plannedHours: sql`coalesce(sum(${plannedHours}), 0)`.mapWith(Number),
        loggedMinutes: sql`coalesce(sum(${loggedMinutes}), 0)`.mapWith(Number),
        unplannedMinutes:
          sql`coalesce(sum(${loggedMinutes}) filter (where ${plannedHours} is null), 0)`.mapWith(
            Number,
          ),
      })
      .from(activities)
      .innerJoin(activityTotals, eq(activityTotals.activityId, activities.id))
      .where(matchMonitorFilter(executor, orgId, scope)),
  );
}

/** Without a filter, excluding the archived projects' activities spares a join of every entry to its activity. */
function matchEntryScope(
  executor: Executor,
  orgId: string,
  scope: MonitorScope,
) {
  const selectActivityIds = () =>
    executor.select({ id: activities.id }).from(activities);
  if (scope.projectId ?? scope.teamId) {
    return inArray(
      timeEntries.activityId,
      selectActivityIds().where(matchMonitorFilter(executor, orgId, scope)),
    );
  }
  return notExists(
    selectActivityIds()
      .innerJoin(projects, eq(projects.id, activities.projectId))
      .where(
        and(
          eq(activities.id, timeEntries.activityId),
          eq(projects.orgId, orgId),
          isNotNull(projects.archivedAt),
        ),
      ),
  );
}

export function findDailyTime(
  executor: Executor,
  orgId: string,
  query: DailyTimeQuery,
) {
  return executor
    .select({
      date: timeEntries.date,
      minutes: sql`sum(${timeEntries.minutes})`.mapWith(Number),
    })
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.orgId, orgId),
        between(timeEntries.date, query.from, query.to),
        isNull(timeEntries.voidedAt),
        matchEntryScope(executor, orgId, query),
      ),
    )
    .groupBy(timeEntries.date);
}
