import { MAX_BULK_ACTIVITY_COUNT } from '@waypost/domain';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNull,
  lte,
  or,
  sql,
} from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import {
  getOnlyRow,
  getPageOffset,
  matchAnyId,
  matchOptional,
  matchSearch,
} from '../../database/queries';
import { activities, projects, teams, templates } from '../../database/schema';
import type { ActivityFilter, ActivityQuery } from './schemas';

const { searchText, ...activityColumns } = getTableColumns(activities);

const SORT_KEYS = {
  title: searchText,
  projectName: projects.searchText,
  teamName: teams.searchText,
  templateName: templates.searchText,
  locationName: sql`nullif(lower(${activities.locationName}), '')`,
  startDate: activities.startDate,
  plannedHours: activities.plannedHours,
  status: activities.status,
};

const projectJoin = eq(projects.id, activities.projectId);

/** Refers to `projects`, which the query must join. An archived project's activities match only its own `projectId`. */
export function matchActivityFilter(orgId: string, filter: ActivityFilter) {
  const { search, projectId, startDateFrom, startDateTo } = filter;
  return and(
    eq(activities.orgId, orgId),
    projectId
      ? eq(activities.projectId, projectId)
      : isNull(projects.archivedAt),
    matchOptional(activities.teamId, filter.teamId),
    matchOptional(activities.templateId, filter.templateId),
    matchOptional(activities.status, filter.status),
    startDateFrom ? gte(activities.startDate, startDateFrom) : undefined,
    startDateTo ? lte(activities.startDate, startDateTo) : undefined,
    or(
      matchSearch(searchText, search),
      matchSearch(projects.searchText, search),
    ),
  );
}

function selectActivities(executor: Executor) {
  return executor
    .select({
      ...activityColumns,
      projectName: projects.name,
      teamName: teams.name,
      templateName: templates.name,
    })
    .from(activities)
    .innerJoin(projects, projectJoin)
    .leftJoin(teams, eq(teams.id, activities.teamId))
    .leftJoin(templates, eq(templates.id, activities.templateId));
}

export async function findActivity(
  executor: Executor,
  orgId: string,
  id: string,
) {
  const [activity] = await selectActivities(executor).where(
    and(eq(activities.orgId, orgId), eq(activities.id, id)),
  );
  return activity;
}

function getOrder({ sort, direction }: ActivityQuery) {
  const order = direction === 'asc' ? sql`asc` : sql`desc`;
  // `nulls last` would keep a descending sort by date from using its index.
  const nulls = sort === 'startDate' ? sql`` : sql`nulls last`;
  return [sql`${SORT_KEYS[sort]} ${order} ${nulls}`, searchText, activities.id];
}

export async function findActivityPage(
  executor: Executor,
  orgId: string,
  query: ActivityQuery,
) {
  const filter = matchActivityFilter(orgId, query);
  // Selecting the ids first lets PostgreSQL sort narrow rows, and drop the joins that the order does not need.
  const pageIds = executor
    .select({ id: activities.id })
    .from(activities)
    .innerJoin(projects, projectJoin)
    .leftJoin(teams, eq(teams.id, activities.teamId))
    .leftJoin(templates, eq(templates.id, activities.templateId))
    .where(filter)
    .orderBy(...getOrder(query))
    .limit(query.pageSize)
    .offset(getPageOffset(query));
  const [items, counts] = await Promise.all([
    selectActivities(executor)
      .where(inArray(activities.id, pageIds))
      .orderBy(...getOrder(query)),
    executor
      .select({ totalCount: count() })
      .from(activities)
      .innerJoin(projects, projectJoin)
      .where(filter),
  ]);
  return { items, ...getOnlyRow(counts) };
}

export async function findActivityIds(
  executor: Executor,
  orgId: string,
  filter: ActivityFilter,
) {
  const rows = await executor
    .select({ id: activities.id })
    .from(activities)
    .innerJoin(projects, projectJoin)
    .where(matchActivityFilter(orgId, filter))
    .orderBy(desc(activities.startDate))
    .limit(MAX_BULK_ACTIVITY_COUNT);
  return rows.map(({ id }) => id);
}

export async function insertActivity(
  executor: Executor,
  activity: typeof activities.$inferInsert,
) {
  return getOnlyRow(
    await executor
      .insert(activities)
      .values(activity)
      .returning({ id: activities.id, name: activities.title }),
  );
}

export async function deleteActivities(
  executor: Executor,
  ids: readonly string[],
) {
  await executor.delete(activities).where(matchAnyId(activities.id, ids));
}
