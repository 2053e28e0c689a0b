import { createSearchPattern, type CalendarDate } from '@waypost/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import {
  getShownStatus,
  selectLoggedMinutes,
  STATUS_COLUMNS,
} from './activityColumns';
import { QUEUED_ROWS } from './timelineRepository';

export interface ActivityFilters {
  searchText: string;
  projectId: string | null;
  startDate: CalendarDate | null;
}

export type ActivitySummary = Awaited<
  ReturnType<typeof listActivities>
>[number];

function selectMatches(
  database: Database,
  { searchText, projectId, startDate }: ActivityFilters,
) {
  const isMatch = sql<boolean>`searchText like ${createSearchPattern(searchText)} escape '\\'`;
  return database
    .selectFrom('activities')
    .where('isVisible', '=', 1)
    .$if(searchText !== '', query =>
      query.where(
        sql<boolean>`(${isMatch} or projectId in (select id from projects where ${isMatch}))`,
      ),
    )
    .$if(projectId !== null, query => query.where('projectId', '=', projectId))
    .$if(startDate !== null, query => query.where('startDate', '=', startDate));
}

/** Unfinished activities run from the earliest date, completed ones from the latest. */
export async function listActivities(
  database: Database,
  userId: string,
  filters: ActivityFilters,
  { isCompleted, limit }: { isCompleted: boolean; limit: number },
) {
  const direction = isCompleted ? 'desc' : 'asc';
  // The limit applies in a subquery, so that totals are computed for the page only.
  const pageIds = selectMatches(database, filters)
    .select('id')
    .where('status', isCompleted ? '=' : '!=', 'completed')
    .orderBy('startDate', direction)
    .orderBy('searchText')
    .orderBy('id')
    .limit(limit);
  const rows = await database
    .selectFrom('activities')
    .leftJoin('projects', 'projects.id', 'activities.projectId')
    .select(STATUS_COLUMNS)
    .select([
      'activities.id',
      'title',
      'locationName',
      'startDate',
      'plannedHours',
      'sendBackReason',
      'projects.name as projectName',
      selectLoggedMinutes(userId).as('loggedMinutes'),
      sql<
        0 | 1
      >`activities.id in (select activityId from drafts where drafts.id not in (select recordId from outbox))`.as(
        'hasDraft',
      ),
      sql<
        0 | 1
      >`activities.id in (select activityId from ${QUEUED_ROWS} where failureCause is not null)`.as(
        'hasFailure',
      ),
      sql<number>`case when activities.id in (select activityId from ${QUEUED_ROWS})
        then (select count(distinct recordId) from ${QUEUED_ROWS} where activityId = activities.id)
        else 0 end`.as('unsyncedCount'),
    ])
    .where('activities.id', 'in', pageIds)
    .orderBy('startDate', direction)
    .orderBy('activities.searchText')
    .orderBy('activities.id')
    .execute();
  return rows.map(row => ({ ...row, status: getShownStatus(row) }));
}

export async function countActivities(
  database: Database,
  filters: ActivityFilters,
  { isCompleted }: { isCompleted: boolean },
): Promise<number> {
  const { activityCount } = await selectMatches(database, filters)
    .select(({ fn }) => fn.countAll<number>().as('activityCount'))
    .where('status', isCompleted ? '=' : '!=', 'completed')
    .executeTakeFirstOrThrow();
  return activityCount;
}

/** The projects that have a visible activity. */
export function listActiveProjects(database: Database) {
  return database
    .selectFrom('projects')
    .select(['id', 'name'])
    .where(
      'id',
      'in',
      database
        .selectFrom('activities')
        .select('projectId')
        .where('isVisible', '=', 1),
    )
    .orderBy('searchText')
    .execute();
}
