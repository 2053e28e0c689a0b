import type { PinMapProps } from '../../nativeViews';

/** Web Mercator ends here. */
const MAX_LATITUDE = 85.05;

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

/** The fractions of `x` and `y` locate the point inside its tile. */
export function projectToTiles({ lat, lng }: PinMapProps, zoom: number) {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const northing = Math.asinh(Math.tan((latitude * Math.PI) / 180));
  return {
    x: ((lng + 180) / 360) * 2 ** zoom,
    y: ((1 - northing / Math.PI) / 2) * 2 ** zoom,
  };
}

export function getTilePath({ zoom, x, y }: Tile): string {
  const columnCount = 2 ** zoom;
  return `${zoom}/${(x + columnCount) % columnCount}/${y}.png`;
}
