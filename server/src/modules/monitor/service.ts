import { addDays, countDaysBetween } from '@waypost/domain';
import type { AppContext } from '../../context';
import type { Actor } from '../auth/sessionService';
import { findMapExtent, findMapPoints } from './mapRepository';
import {
  countMonitoredActivities,
  findDailyTime,
  findMonitorPage,
  findMonitorSummary,
} from './repository';
import type {
  DailyTimeQuery,
  MapQuery,
  MonitorQuery,
  MonitorScope,
} from './schemas';

const MAX_UNAGGREGATED_POINT_COUNT = 500;
const GRID_CELLS_PER_SIDE = 16;
const MIN_CELL_DEGREES = 0.00001;

export function listMonitoredActivities(
  context: AppContext,
  actor: Actor,
  query: MonitorQuery,
) {
  return findMonitorPage(context.database, actor.orgId, query);
}

export function getMonitorSummary(
  context: AppContext,
  actor: Actor,
  scope: MonitorScope,
) {
  return findMonitorSummary(context.database, actor.orgId, scope);
}

export async function countCompletionRequests(
  context: AppContext,
  actor: Actor,
) {
  return {
    count: await countMonitoredActivities(context.database, actor.orgId, {
      status: 'completion_requested',
    }),
  };
}

/** Lists every date of the period, with 0 minutes where nothing was logged. */
export async function getDailyTime(
  context: AppContext,
  actor: Actor,
  query: DailyTimeQuery,
) {
  const rows = await findDailyTime(context.database, actor.orgId, query);
  const minutesByDate = new Map(rows.map(row => [row.date, row.minutes]));
  const days = Array.from(
    { length: countDaysBetween(query.from, query.to) + 1 },
    (_, index) => {
      const date = addDays(query.from, index);
      return { date, minutes: minutesByDate.get(date) ?? 0 };
    },
  );
  return { days };
}

export async function getMapPoints(
  { database }: AppContext,
  { orgId }: Actor,
  query: MapQuery,
) {
  const extent = await findMapExtent(database, orgId, query);
  const isAggregated = extent.activityCount > MAX_UNAGGREGATED_POINT_COUNT;
  const cellDegrees = isAggregated
    ? Math.max(extent.spanDegrees / GRID_CELLS_PER_SIDE, MIN_CELL_DEGREES)
    : null;
  return {
    isAggregated,
    points: await findMapPoints(database, orgId, query, cellDegrees),
  };
}
