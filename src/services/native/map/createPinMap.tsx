import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { PinMapProps } from '../../nativeViews';
import { findBundledZoom, getBundledPath } from './bundledTiles';
import { TileGrid } from './TileGrid';
import { TileMapView } from './TileMapView';

function getAssetUri(tilePath: string): string {
  return `asset:///${getBundledPath(tilePath)}`;
}

export function createPinMap(hasGoogleMapsKey: boolean) {
  // On Android, react-native-maps crashes without a Google key.
  const isMapViewAvailable = Platform.OS === 'ios' || hasGoogleMapsKey;

  return function PinMap({ lat, lng }: PinMapProps) {
    const [zoom, setZoom] = useState<number | null>(null);

    useEffect(() => {
      let isCurrent = true;
      void findBundledZoom({ lat, lng }).then(bundledZoom => {
        if (isCurrent) {
          setZoom(bundledZoom);
        }
      });
      return () => {
        isCurrent = false;
      };
    }, [lat, lng]);

    if (zoom === null) {
      return null;
    }
    return isMapViewAvailable ? (
      <TileMapView lat={lat} lng={lng} zoom={zoom} />
    ) : (
      <TileGrid lat={lat} lng={lng} zoom={zoom} getTileUri={getAssetUri} />
    );
  };
}
