import { getAppInfo } from './appInfo';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.0.0',
  getBrand: () => 'TECNO',
  getModel: () => 'KG5',
}));

afterEach(() => jest.restoreAllMocks());

it('describes a release build, which allows no plain HTTP', () => {
  jest.replaceProperty(global, '__DEV__', false);
  expect(getAppInfo('https://waypost.test')).toEqual({
    version: '1.0.0',
    deviceName: 'TECNO KG5',
    defaultServerUrl: 'https://waypost.test',
    isPlainHttpAllowed: false,
  });
});
