import { statusTones } from '@waypost/design-tokens';
import { ACTIVITY_STATUSES } from '@waypost/domain';
import type { TFunction } from 'i18next';
import * as leaflet from 'leaflet';
import {
  createClusterIndex,
  getStatusCounts,
  type MapPoint,
} from './clusterIndex';
import {
  addMarkerButton,
  createClusterIcon,
  createPinIcon,
  createTextElement,
  sumStatusCounts,
  type StatusCounts,
} from './markers';
import { MAX_VIEW_ZOOM } from './useLeafletMap';

const CLUSTER_ZOOM_STEP = 2;
const MAX_LISTED_ACTIVITY_COUNT = 50;
const SAME_POSITION_DEGREES = 0.0001;

interface MarkerOptions {
  t: TFunction;
  languageTag: string;
  openActivity: (activityId: string) => void;
}

/** Keeps `points` drawn and clustered on `map` until the returned function is called. */
export function drawStatusMarkers(
  map: leaflet.Map,
  points: MapPoint[],
  { t, languageTag, openActivity }: MarkerOptions,
) {
  const index = createClusterIndex(points);
  const layer = leaflet.layerGroup().addTo(map);
  const countFormat = new Intl.NumberFormat(languageTag, {
    notation: 'compact',
  });

  /** Zooms in; at the closest zoom it lists the activities that share the position. */
  const expandCluster = (position: leaflet.LatLng, members: MapPoint[]) => {
    if (map.getZoom() < MAX_VIEW_ZOOM) {
      const isOnePosition = members.every(member =>
        position.equals(member, SAME_POSITION_DEGREES),
      );
      const isListable = members.every(member => member.activityCount === 1);
      if (!isOnePosition || !isListable) {
        // Zooming redraws the markers, including the one that has focus.
        map.getContainer().focus({ preventScroll: true });
        map.setView(position, map.getZoom() + CLUSTER_ZOOM_STEP);
        return;
      }
    }
    const list = document.createElement('div');
    for (const member of members.slice(0, MAX_LISTED_ACTIVITY_COUNT)) {
      const button = createTextElement('button', member.title);
      button.addEventListener('click', () => openActivity(member.activityId));
      list.append(button);
    }
    map.openPopup(list, position, {
      maxHeight: map.getSize().y / 2,
      closeButton: false,
    });
    list.querySelector('button')?.focus();
  };

  const addCluster = (
    position: leaflet.LatLng,
    counts: StatusCounts,
    listMembers: () => MapPoint[],
  ) => {
    const count = sumStatusCounts(counts);
    const statusLabels = ACTIVITY_STATUSES.filter(
      status => counts[status] > 0,
    ).map(
      status =>
        `${t(`common.status.${status}`)} ${countFormat.format(counts[status])}`,
    );
    const icon = createClusterIcon(counts, countFormat.format(count));
    addMarkerButton(
      layer,
      leaflet.marker(position, { icon }),
      [t('map.cluster', { count }), ...statusLabels].join(' · '),
      () => expandCluster(position, listMembers()),
    );
  };

  const addPoint = (position: leaflet.LatLng, point: MapPoint) => {
    if (point.activityCount > 1) {
      addCluster(position, getStatusCounts(point), () => [point]);
      return;
    }
    const icon = createPinIcon(statusTones[point.status]);
    addMarkerButton(
      layer,
      leaflet.marker(position, { icon }),
      `${point.title} · ${t(`common.status.${point.status}`)}`,
      () => openActivity(point.activityId),
    );
  };

  const drawMarkers = () => {
    layer.clearLayers();
    const features = index.getClusters([-180, -90, 180, 90], map.getZoom());
    for (const { geometry, properties } of features) {
      const position = leaflet.GeoJSON.coordsToLatLng(
        geometry.coordinates as [number, number],
      );
      if ('cluster' in properties) {
        addCluster(position, properties, () =>
          index
            .getLeaves(properties.cluster_id, Infinity)
            .map(leaf => leaf.properties),
        );
      } else {
        addPoint(position, properties);
      }
    }
  };
  drawMarkers();
  map.on('zoomend', drawMarkers);
  return () => {
    map.off('zoomend', drawMarkers);
    layer.remove();
  };
}
