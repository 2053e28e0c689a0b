import { ACTIVITY_STATUSES } from '@waypost/domain';
import Supercluster from 'supercluster';
import type { Schemas } from '../../api/client';
import type { StatusCounts } from './markers';
import { MAX_VIEW_ZOOM } from './useLeafletMap';

export type MapPoint = Schemas['MapPoint'];

/** Supercluster measures its radius on tiles of 512 px, twice the size of ours. */
const CLUSTER_RADIUS = 80;

export function getStatusCounts(point: MapPoint): StatusCounts {
  return Object.fromEntries(
    ACTIVITY_STATUSES.map(status => [
      status,
      status === point.status ? point.activityCount : 0,
    ]),
  ) as StatusCounts;
}

export function createClusterIndex(points: MapPoint[]) {
  return new Supercluster<MapPoint, StatusCounts>({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_VIEW_ZOOM,
    map: getStatusCounts,
    reduce(sums, counts) {
      for (const status of ACTIVITY_STATUSES) {
        sums[status] += counts[status];
      }
    },
  }).load(
    points.map(point => ({
      type: 'Feature',
      properties: point,
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    })),
  );
}
