import { Platform } from 'react-native';
import { requestMultiple } from 'react-native-permissions';
import { createPermissionService } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { requestPermission } = createPermissionService();
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

beforeEach(() => requestMultiple.mockClear());
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'denied'],
])('maps the camera status %s to %s', async (status, expectedStatus) => {
  requestMultiple.mockResolvedValue({ 'ios.permission.CAMERA': status });
  expect(await requestPermission('camera')).toBe(expectedStatus);
  expect(requestMultiple).toHaveBeenCalledWith(['ios.permission.CAMERA']);
});

it('accepts an approximate location on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValue({ [FINE]: 'blocked', [COARSE]: 'granted' });
  expect(await requestPermission('location')).toBe('granted');
  expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
});

it('does not ask for the microphone on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await requestPermission('microphone')).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});
