import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { matchAnyId } from '../../database/queries';
import { activities } from '../../database/schema';
import { groupBy } from '../reports/collections';
import { groupResultTotals } from '../reports/resultService';
import { findCursor } from '../sync/scopeRepository';
import {
  findActivities,
  findProjects,
  sumMinutesByProject,
  type ActivitySelection,
  type ProjectSelection,
} from './exportRepository';
import type { ExchangePage } from './schemas';

function describeTime(loggedMinutes: number) {
  return {
    loggedMinutes,
    loggedHours: Number((loggedMinutes / 60).toFixed(2)),
  };
}

async function listActivities(
  executor: Executor,
  orgId: string,
  projectIds: string[],
  selection: ActivitySelection,
) {
  const rows = await findActivities(executor, projectIds, selection);
  const condition = matchAnyId(
    activities.id,
    rows.map(({ id }) => id),
  );
  const resultTotals = await groupResultTotals(
    executor,
    orgId,
    condition,
    'activity',
  );
  return rows.map(({ totalsUpdatedAt, ...activity }) => ({
    ...activity,
    ...describeTime(activity.loggedMinutes),
    updatedAt:
      totalsUpdatedAt > activity.updatedAt
        ? totalsUpdatedAt
        : activity.updatedAt,
    resultTotals: resultTotals.get(activity.id) ?? [],
  }));
}

/** A project's totals cover all its activities, whatever `activitySelection` leaves out. */
export async function exportProjects(
  { database }: AppContext,
  orgId: string,
  projectSelection: ProjectSelection,
  activitySelection: ActivitySelection,
): Promise<ExchangePage> {
  // Read before the snapshot starts, so a transaction that commits later is in the next read.
  const cursor =
    (await findCursor(database.$client)) ??
    new Date(projectSelection.changedSince ?? 0);
  return database.transaction(
    async transaction => {
      const { rows, totalCount } = await findProjects(
        transaction,
        orgId,
        projectSelection,
      );
      const ids = rows.map(({ id }) => id);
      const activitiesByProject = groupBy(
        await listActivities(transaction, orgId, ids, activitySelection),
        ({ projectId }) => projectId,
      );
      const minutes = await sumMinutesByProject(transaction, ids);
      const resultTotals = await groupResultTotals(
        transaction,
        orgId,
        matchAnyId(activities.projectId, ids),
        'project',
      );
      const projects = rows.map(project => ({
        ...project,
        ...describeTime(minutes.get(project.id) ?? 0),
        resultTotals: resultTotals.get(project.id) ?? [],
        activities: activitiesByProject.get(project.id) ?? [],
      }));
      return { projects, totalCount, cursor };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
