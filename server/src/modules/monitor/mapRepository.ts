import { and, between, count, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { activities } from '../../database/schema';
import { matchMonitorFilter } from './repository';
import type { MapQuery } from './schemas';

const { id, title, status, lat, lng } = activities;

function matchMapQuery(executor: Executor, orgId: string, query: MapQuery) {
  return and(
    matchMonitorFilter(executor, orgId, query),
    between(lat, query.south, query.north),
    between(lng, query.west, query.east),
  );
}

export async function findMapExtent(
  executor: Executor,
  orgId: string,
  query: MapQuery,
) {
  return getOnlyRow(
    await executor
      .select({
        activityCount: count(),
        spanDegrees:
          sql`coalesce(greatest(max(${lat}) - min(${lat}), max(${lng}) - min(${lng})), 0)`.mapWith(
            Number,
          ),
      })
      .from(activities)
      .where(matchMapQuery(executor, orgId, query)),
  );
}

/** Returns one point per status in each square of `cellDegrees`, or per activity when that is null. */
export function findMapPoints(
  executor: Executor,
  orgId: string,
  query: MapQuery,
  cellDegrees: number | null,
) {
  const groupKeys =
    cellDegrees === null
      ? [id]
      : [lat, lng].map(column => sql`floor(${column} / ${cellDegrees})`);
  const minimumId = sql`min(${id}::text collate "C")`;
  const groups = executor
    .select({
      lat: sql<number>`avg(${lat})`.as('mean_lat'),
      lng: sql<number>`avg(${lng})`.as('mean_lng'),
      status,
      activityCount: count().as('activity_count'),
      activityId: sql<string>`${minimumId}::uuid`.as('activity_id'),
    })
    .from(activities)
    .where(matchMapQuery(executor, orgId, query))
    .groupBy(status, ...groupKeys)
    .as('groups');
  return executor
    .select({
      lat: groups.lat,
      lng: groups.lng,
      activityCount: groups.activityCount,
      activityId: groups.activityId,
      status: groups.status,
      // As a join, this would hash every activity, because PostgreSQL overestimates the count of cells.
      title: sql<string>`(select ${title} from ${activities} where ${id} = ${groups.activityId})`,
    })
    .from(groups);
}
