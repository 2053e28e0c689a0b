/** The bundled tiles cover the world from zoom 0 to this zoom. */
export const MAP_MAX_ZOOM = 6;

export const MAP_TILE_SIZE_PX = 256;

/** The GeoNames licence (CC BY 4.0) requires this text on every map. */
export const MAP_ATTRIBUTION = 'Natural Earth · GeoNames';

/** The tiles look the same in the light and the dark theme. */
export const MAP_COLORS = {
  sea: '#CFE2F3',
  land: '#F1F0E6',
  coast: '#B4C4CF',
  border: '#BDB8A2',
  river: '#B3D0EC',
  label: '#5C6B7F',
} as const;
