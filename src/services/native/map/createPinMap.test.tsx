import { existsAssets } from '@dr.pogodin/react-native-fs';
import { render, screen } from '@testing-library/react-native';
import { Image, Platform, StyleSheet } from 'react-native';
import MapView, { LocalTile, UrlTile } from 'react-native-maps';
import { createPinMap } from './createPinMap';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/My Apps/Waypost.app',
  exists: async () => false,
  existsAssets: jest.fn(),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  LocalTile: jest.fn(() => null),
  UrlTile: jest.fn(() => null),
}));

const NAIROBI = { lat: -1.29, lng: 36.82 };

async function renderMap(platform, hasGoogleMapsKey, point = NAIROBI) {
  jest.replaceProperty(Platform, 'OS', platform);
  const PinMap = createPinMap(hasGoogleMapsKey);
  render(<PinMap {...point} />);
  await screen.findByText('Natural Earth · GeoNames');
}

function getTileTransforms() {
  return Object.fromEntries(
    screen
      .UNSAFE_getAllByType(Image)
      .map(({ props }) => [
        props.source.uri,
        StyleSheet.flatten(props.style).transform,
      ]),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  existsAssets.mockResolvedValue(false);
});

it('mounts no Google map on Android without a key', async () => {
  await renderMap('android', false);
  expect(MapView).not.toHaveBeenCalled();
});

it('offsets the grid so that the point is under the pin', async () => {
  await renderMap('android', false);
  expect(getTileTransforms()['asset:///tiles/6/38/32.png']).toEqual([
    { translateX: -12 },
    { translateY: 69 },
  ]);
});

it('continues the grid across the antimeridian', async () => {
  await renderMap('android', false, { lat: -17, lng: 179.9 });
  expect(Object.keys(getTileTransforms())).toContain(
    'asset:///tiles/6/0/35.png',
  );
});

it('asks for no tile beyond the pole', async () => {
  await renderMap('android', false, { lat: 90, lng: 0 });
  expect(Object.keys(getTileTransforms())).toHaveLength(10);
});

it('uses the detailed tiles of a bundled region', async () => {
  existsAssets.mockImplementation(
    async path => path === 'tiles/10/616/515.png',
  );
  await renderMap('android', false);
  expect(Object.keys(getTileTransforms())).toContain(
    'asset:///tiles/10/616/515.png',
  );
});

it('draws the APK tiles on an empty Google map when there is a key', async () => {
  await renderMap('android', true);
  expect(MapView.mock.lastCall[0]).toMatchObject({
    mapType: 'none',
    camera: { zoom: 6 },
  });
  expect(LocalTile.mock.lastCall[0]).toEqual({
    pathTemplate: 'tiles/{z}/{x}/{y}.png',
    tileSize: 256,
    useAssets: true,
  });
});

it('replaces the hosted map with the bundled tiles on iOS', async () => {
  await renderMap('ios', false);
  expect(UrlTile.mock.lastCall[0]).toEqual({
    urlTemplate: 'file:///My%20Apps/Waypost.app/tiles/{z}/{x}/{y}.png',
    tileSize: 256,
    maximumNativeZ: 6,
    shouldReplaceMapContent: true,
  });
});
