import 'leaflet/dist/leaflet.css';
import {
  MAP_ATTRIBUTION,
  MAP_COLORS,
  MAP_MAX_ZOOM,
} from '@waypost/design-tokens';
import * as leaflet from 'leaflet';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';

export const MAX_VIEW_ZOOM = 16;
const WORLD_VIEW = { center: { lat: 10, lng: 15 }, zoom: 2, minZoom: 1 };
const BUNDLED_TILE_OPTIONS = {
  maxNativeZoom: MAP_MAX_ZOOM,
  attribution: MAP_ATTRIBUTION,
};
const OPERATOR_TILE_FOCUS_ZOOM = 13;

/** Creates a map with its tiles and controls in the element that receives `containerRef`. */
export function useLeafletMap() {
  const { t } = useTranslation();
  const [map, setMap] = useState<leaflet.Map | null>(null);
  const config = api.useQuery('get', '/client-config', undefined, {
    staleTime: Infinity,
  });
  const tileUrl = config.data?.tileUrl;
  const readyMap = config.isFetched ? map : null;

  const containerRef = useCallback((container: HTMLDivElement) => {
    container.style.background = MAP_COLORS.sea;
    const createdMap = leaflet.map(container, {
      ...WORLD_VIEW,
      maxZoom: MAX_VIEW_ZOOM,
      maxBounds: leaflet.latLngBounds([-90, -180], [90, 180]),
      zoomControl: false,
      scrollWheelZoom: false,
    });
    createdMap.attributionControl.setPrefix(false);
    leaflet.control.scale({ imperial: false }).addTo(createdMap);
    const resizeObserver = new ResizeObserver(() =>
      createdMap.invalidateSize(),
    );
    resizeObserver.observe(container);
    setMap(createdMap);
    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, []);

  useEffect(() => {
    if (!readyMap) {
      return;
    }
    const tiles = tileUrl
      ? leaflet.tileLayer(tileUrl)
      : leaflet.tileLayer('/tiles/{z}/{x}/{y}.png', BUNDLED_TILE_OPTIONS);
    const zoomControl = leaflet.control.zoom({
      zoomInTitle: t('map.zoomIn'),
      zoomOutTitle: t('map.zoomOut'),
    });
    readyMap.addLayer(tiles).addControl(zoomControl);
    return () => {
      tiles.remove();
      zoomControl.remove();
    };
  }, [readyMap, tileUrl, t]);

  return {
    containerRef,
    map: readyMap,
    /** The closest zoom that the map takes by itself: the tiles are still sharp there. */
    focusZoom: tileUrl ? OPERATOR_TILE_FOCUS_ZOOM : MAP_MAX_ZOOM,
  };
}
