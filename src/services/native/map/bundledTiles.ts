import {
  exists,
  existsAssets,
  MainBundlePath,
} from '@dr.pogodin/react-native-fs';
import { MAP_MAX_ZOOM } from '@waypost/design-tokens';
import { Platform } from 'react-native';
import type { PinMapProps } from '../../nativeViews';
import { getTilePath, projectToTiles } from './tileCoordinates';

/** Closer than this, the small map shows too little of the surroundings. */
const MAX_REGION_ZOOM = 15;

/** A file path on iOS, and a path inside the APK's assets on Android. */
export function getBundledPath(tilePath: string): string {
  return Platform.OS === 'ios'
    ? `${MainBundlePath}/tiles/${tilePath}`
    : `tiles/${tilePath}`;
}

/** The highest zoom that the build holds for the point: above `MAP_MAX_ZOOM` where a region's tiles were added. */
export async function findBundledZoom(point: PinMapProps): Promise<number> {
  const isBundled = Platform.OS === 'ios' ? exists : existsAssets;
  for (let zoom = MAX_REGION_ZOOM; zoom > MAP_MAX_ZOOM; zoom--) {
    const { x, y } = projectToTiles(point, zoom);
    const tile = { zoom, x: Math.floor(x), y: Math.floor(y) };
    if (await isBundled(getBundledPath(getTilePath(tile))).catch(() => false)) {
      return zoom;
    }
  }
  return MAP_MAX_ZOOM;
}
