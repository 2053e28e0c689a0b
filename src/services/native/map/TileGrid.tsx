import {
  MAP_COLORS,
  MAP_MAX_ZOOM,
  MAP_TILE_SIZE_PX,
} from '@waypost/design-tokens';
import { Image, StyleSheet, View } from 'react-native';
import type { PinMapProps } from '../../nativeViews';
import { PinOverlay } from './PinOverlay';
import { getTilePath, projectToTiles } from './tileCoordinates';

/** Enough tiles for a parent of 1,024 by 512 points. */
const COLUMN_OFFSETS = [-2, -1, 0, 1, 2];
const ROW_OFFSETS = [-1, 0, 1];

export interface TileGridProps extends PinMapProps {
  zoom?: number;
  /** `tilePath` is `{z}/{x}/{y}.png`. */
  getTileUri: (tilePath: string) => string;
}

/** A still map made of images. It imports no native module, so a browser can render it too. */
export function TileGrid({
  lat,
  lng,
  zoom = MAP_MAX_ZOOM,
  getTileUri,
}: TileGridProps) {
  const centre = projectToTiles({ lat, lng }, zoom);
  const tiles = ROW_OFFSETS.flatMap(rowOffset =>
    COLUMN_OFFSETS.map(columnOffset => ({
      zoom,
      x: Math.floor(centre.x) + columnOffset,
      y: Math.floor(centre.y) + rowOffset,
    })),
  ).filter(({ y }) => y >= 0 && y < 2 ** zoom);
  const getOffset = (index: number, centreIndex: number) =>
    Math.round((index + 0.5 - centreIndex) * MAP_TILE_SIZE_PX);

  return (
    <View style={styles.map}>
      {tiles.map(tile => (
        <Image
          key={`${tile.x}/${tile.y}`}
          source={{ uri: getTileUri(getTilePath(tile)) }}
          fadeDuration={0}
          style={[
            styles.tile,
            // Unlike `left`, a transform is not mirrored in a right-to-left layout.
            {
              transform: [
                { translateX: getOffset(tile.x, centre.x) },
                { translateY: getOffset(tile.y, centre.y) },
              ],
            },
          ]}
        />
      ))}
      <PinOverlay />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: MAP_COLORS.sea,
  },
  tile: {
    position: 'absolute',
    width: MAP_TILE_SIZE_PX,
    height: MAP_TILE_SIZE_PX,
  },
});
