import { getBrand, getModel, getVersion } from 'react-native-device-info';
import type { AppInfo } from '../appInfo';

export function getAppInfo(defaultServerUrl: string): AppInfo {
  return {
    version: getVersion(),
    deviceName: `${getBrand()} ${getModel()}`,
    defaultServerUrl,
    isPlainHttpAllowed: __DEV__,
  };
}
