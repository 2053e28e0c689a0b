import type { ActivityStatus } from '@waypost/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import {
  getShownStatus,
  selectLoggedMinutes,
  STATUS_COLUMNS,
} from './activityColumns';

export interface ProjectProgress {
  id: string;
  name: string;
  statusCounts: Partial<Record<ActivityStatus, number>>;
  /** Zero when no activity has planned hours. */
  plannedHours: number;
  /** Logged on the activities that have planned hours. Only these count towards the percentage. */
  loggedMinutes: number;
  unplannedMinutes: number;
}

export async function listProjectProgress(
  database: Database,
  userId: string,
): Promise<ProjectProgress[]> {
  const totals = database
    .selectFrom('activities')
    .select(STATUS_COLUMNS)
    .select(({ fn }) => [
      'projectId',
      fn.countAll<number>().as('activityCount'),
      fn.sum<number | null>('plannedHours').as('plannedHours'),
      fn.sum<number>(selectLoggedMinutes(userId)).as('minutes'),
    ])
    .where('isVisible', '=', 1)
    .groupBy([
      'projectId',
      'serverStatus',
      'isStartedLocally',
      'isCompletionQueued',
    ])
    .groupBy(sql`activities.plannedHours is null`);
  // Joining after the grouping keeps the projects' names out of the sort.
  const groups = await database
    .selectFrom(totals.as('totals'))
    .innerJoin('projects', 'projects.id', 'totals.projectId')
    .selectAll('totals')
    .select(['projects.id', 'projects.name'])
    .orderBy('projects.searchText')
    .execute();
  const projects = new Map<string, ProjectProgress>();
  for (const group of groups) {
    const { id, name } = group;
    const project = projects.get(id) ?? {
      id,
      name,
      statusCounts: {},
      plannedHours: 0,
      loggedMinutes: 0,
      unplannedMinutes: 0,
    };
    const status = getShownStatus(group);
    project.statusCounts[status] =
      (project.statusCounts[status] ?? 0) + group.activityCount;
    project.plannedHours += group.plannedHours ?? 0;
    project[
      group.plannedHours === null ? 'unplannedMinutes' : 'loggedMinutes'
    ] += group.minutes;
    projects.set(id, project);
  }
  return [...projects.values()];
}
