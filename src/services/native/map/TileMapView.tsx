import { MAP_TILE_SIZE_PX } from '@waypost/design-tokens';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { LocalTile, UrlTile } from 'react-native-maps';
import type { PinMapProps } from '../../nativeViews';
import { getBundledPath } from './bundledTiles';
import { PinOverlay } from './PinOverlay';

const TILE_TEMPLATE = '{z}/{x}/{y}.png';

export interface TileMapViewProps extends PinMapProps {
  zoom: number;
}

function AppleMap({ lat, lng, zoom }: TileMapViewProps) {
  const { width } = useWindowDimensions();
  const longitudeDelta = (360 * width) / (MAP_TILE_SIZE_PX * 2 ** zoom);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      // MapKit fits the larger span, so a narrow latitude span leaves the scale to the width.
      region={{
        latitude: lat,
        longitude: lng,
        latitudeDelta: longitudeDelta / width,
        longitudeDelta,
      }}
    >
      {/* MapKit chooses the tiles' zoom itself. `UrlTile` enlarges the last bundled zoom; `LocalTile` would draw nothing. */}
      <UrlTile
        urlTemplate={`file://${encodeURI(getBundledPath(''))}${TILE_TEMPLATE}`}
        tileSize={MAP_TILE_SIZE_PX}
        maximumNativeZ={zoom}
        shouldReplaceMapContent
      />
    </MapView>
  );
}

function GoogleMap({ lat, lng, zoom }: TileMapViewProps) {
  const center = { latitude: lat, longitude: lng };
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      mapType="none"
      camera={{ center, zoom, heading: 0, pitch: 0 }}
      toolbarEnabled={false}
    >
      <LocalTile
        pathTemplate={getBundledPath(TILE_TEMPLATE)}
        tileSize={MAP_TILE_SIZE_PX}
        useAssets
      />
    </MapView>
  );
}

/** A still map, in which the bundled tiles replace the system's hosted ones. */
export function TileMapView(props: TileMapViewProps) {
  return (
    <View style={styles.container}>
      {Platform.OS === 'ios' ? (
        <AppleMap {...props} />
      ) : (
        <GoogleMap {...props} />
      )}
      <PinOverlay />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
});
