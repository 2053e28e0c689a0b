import {
  and,
  count,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  ne,
  or,
  sum,
} from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow, getPageOffset, matchAnyId } from '../../database/queries';
import { activities, activityTotals, projects } from '../../database/schema';
import type { ExchangeQuery } from './schemas';

/** Without `pageSize`, every matching project is selected. */
export type ProjectSelection = Partial<ExchangeQuery>;

export interface ActivitySelection {
  changedSince?: string;
  excludesDrafts?: boolean;
}

const totalsJoin = eq(activityTotals.activityId, activities.id);

/** New and voided time entries and results touch the totals row, not the activity. */
function matchChangedActivity(changedSince: string) {
  const since = new Date(changedSince);
  return or(
    gte(activities.updatedAt, since),
    gte(activityTotals.updatedAt, since),
  );
}

function matchChangedProject(
  executor: Executor,
  orgId: string,
  changedSince: string,
) {
  return or(
    gte(projects.updatedAt, new Date(changedSince)),
    inArray(
      projects.id,
      executor
        .select({ id: activities.projectId })
        .from(activities)
        .innerJoin(activityTotals, totalsJoin)
        .where(
          and(eq(activities.orgId, orgId), matchChangedActivity(changedSince)),
        ),
    ),
  );
}

export async function findProjects(
  executor: Executor,
  orgId: string,
  { changedSince, afterId, page = 1, pageSize }: ProjectSelection,
) {
  const {
    orgId: orgIdColumn,
    searchText: _searchText,
    version: _version,
    ...columns
  } = getTableColumns(projects);
  const filter = and(
    eq(orgIdColumn, orgId),
    changedSince
      ? matchChangedProject(executor, orgId, changedSince)
      : undefined,
  );
  const query = executor
    .select(columns)
    .from(projects)
    .where(and(filter, afterId ? gt(projects.id, afterId) : undefined))
    .orderBy(projects.id);
  return {
    rows: await (pageSize
      ? query.limit(pageSize).offset(getPageOffset({ page, pageSize }))
      : query),
    totalCount: await executor.$count(projects, filter),
  };
}

export function findActivities(
  executor: Executor,
  projectIds: string[],
  { changedSince, excludesDrafts }: ActivitySelection,
) {
  return executor
    .select({
      id: activities.id,
      externalRef: activities.externalRef,
      projectId: activities.projectId,
      title: activities.title,
      description: activities.description,
      locationName: activities.locationName,
      lat: activities.lat,
      lng: activities.lng,
      startDate: activities.startDate,
      plannedHours: activities.plannedHours,
      status: activities.status,
      releasedAt: activities.releasedAt,
      completedAt: activities.completedAt,
      updatedAt: activities.updatedAt,
      totalsUpdatedAt: activityTotals.updatedAt,
      loggedMinutes: activityTotals.loggedMinutes,
      lastReportAt: activityTotals.lastReportAt,
    })
    .from(activities)
    .innerJoin(activityTotals, totalsJoin)
    .where(
      and(
        matchAnyId(activities.projectId, projectIds),
        changedSince ? matchChangedActivity(changedSince) : undefined,
        excludesDrafts ? ne(activities.status, 'draft') : undefined,
      ),
    )
    .orderBy(activities.startDate, activities.id);
}

export async function sumMinutesByProject(
  executor: Executor,
  projectIds: string[],
) {
  const rows = await executor
    .select({
      projectId: activities.projectId,
      minutes: sum(activityTotals.loggedMinutes).mapWith(Number),
    })
    .from(activities)
    .innerJoin(activityTotals, totalsJoin)
    .where(matchAnyId(activities.projectId, projectIds))
    .groupBy(activities.projectId);
  return new Map(rows.map(({ projectId, minutes }) => [projectId, minutes]));
}

export async function countIatiRecords(executor: Executor, orgId: string) {
  const [projectCounts, activityCount] = await Promise.all([
    executor
      .select({ total: count(), withCountry: count(projects.countryCode) })
      .from(projects)
      .where(eq(projects.orgId, orgId)),
    executor.$count(
      activities,
      and(eq(activities.orgId, orgId), ne(activities.status, 'draft')),
    ),
  ]);
  const { total, withCountry } = getOnlyRow(projectCounts);
  return {
    projectCount: total,
    projectWithoutCountryCount: total - withCountry,
    activityCount,
  };
}
