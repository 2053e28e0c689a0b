import { spacing } from '@waypost/design-tokens';
import * as leaflet from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapPoint } from './clusterIndex';
import { drawStatusMarkers } from './drawStatusMarkers';
import classes from './map.module.css';
import { useLeafletMap } from './useLeafletMap';

export type MapBounds = Record<'south' | 'north' | 'west' | 'east', number>;

interface StatusMapProps {
  /** The map fits these once, when it is mounted. */
  initialPoints: MapPoint[];
  points: MapPoint[];
  onActivityOpen: (activityId: string) => void;
  onBoundsChange: (bounds: MapBounds) => void;
}

/** Import it with `lazy`: it loads Leaflet. */
export function StatusMap({
  initialPoints,
  points,
  onActivityOpen,
  onBoundsChange,
}: StatusMapProps) {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const { containerRef, map, focusZoom } = useLeafletMap();
  const openActivity = useEffectEvent(onActivityOpen);

  const reportBounds = useEffectEvent((bounds: leaflet.LatLngBounds) =>
    onBoundsChange({
      south: bounds.getSouth(),
      north: bounds.getNorth(),
      west: bounds.getWest(),
      east: bounds.getEast(),
    }),
  );
  const fitInitialPoints = useEffectEvent(() => {
    if (initialPoints.length > 0) {
      map?.fitBounds(leaflet.latLngBounds(initialPoints), {
        maxZoom: focusZoom,
        padding: [spacing.xxl, spacing.xxl],
        animate: false,
      });
    }
  });
  useEffect(() => {
    fitInitialPoints();
    map?.on('moveend', () => reportBounds(map.getBounds()));
  }, [map]);

  useEffect(() => {
    if (!map) {
      return;
    }
    return drawStatusMarkers(map, points, {
      t,
      languageTag,
      openActivity: activityId => openActivity(activityId),
    });
  }, [map, points, t, languageTag]);

  return (
    <div
      ref={containerRef}
      className={classes.map}
      dir="ltr"
      role="region"
      aria-label={t('map.statusMap')}
    />
  );
}
