import * as leaflet from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './map.module.css';
import { createPinIcon } from './markers';
import { useLeafletMap } from './useLeafletMap';

/** Five decimals resolve about one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

export interface Position {
  lat: number;
  lng: number;
}

export interface LocationMapProps {
  value: Position | null;
  onChange: (position: Position) => void;
}

export function LocationMap({ value, onChange }: LocationMapProps) {
  const { t } = useTranslation();
  const { containerRef, map, focusZoom } = useLeafletMap();
  const { lat, lng } = value ?? {};

  const pickPosition = useEffectEvent((position: leaflet.LatLng) =>
    onChange({
      lat: leaflet.Util.formatNum(position.lat, COORDINATE_DECIMAL_COUNT),
      lng: leaflet.Util.formatNum(
        position.wrap().lng,
        COORDINATE_DECIMAL_COUNT,
      ),
    }),
  );
  useEffect(() => {
    map?.on('click', ({ latlng }) => pickPosition(latlng));
    map?.on('keydown', ({ originalEvent: { key, target } }) => {
      if (key === 'Enter' && target === map.getContainer()) {
        pickPosition(map.getCenter());
      }
    });
  }, [map]);

  useEffect(() => {
    if (!map || lat === undefined || lng === undefined) {
      return;
    }
    if (map.getZoom() < focusZoom || !map.getBounds().contains([lat, lng])) {
      map.setView([lat, lng], Math.max(map.getZoom(), focusZoom));
    }
    const marker = leaflet
      .marker([lat, lng], {
        icon: createPinIcon('info'),
        draggable: true,
        keyboard: false,
      })
      .addTo(map);
    marker.on('dragend', () => pickPosition(marker.getLatLng()));
    return () => void marker.remove();
  }, [map, lat, lng, focusZoom]);

  return (
    <div
      ref={containerRef}
      className={classes.map}
      dir="ltr"
      role="application"
      aria-label={t('map.locationPicker')}
    />
  );
}
