import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { PermissionName, PermissionService } from '../permissions';

/** Any one of the listed permissions is enough. */
function listSystemPermissions(name: PermissionName): Permission[] {
  const { IOS, ANDROID } = PERMISSIONS;
  const permissions =
    Platform.OS === 'ios'
      ? {
          camera: [IOS.CAMERA],
          microphone: [IOS.MICROPHONE],
          location: [IOS.LOCATION_WHEN_IN_USE],
        }
      : {
          camera: [ANDROID.CAMERA],
          // The camera app records the sound, under its own permission.
          microphone: [],
          // Android 12 and later ignore a request for the fine location alone.
          location: [
            ANDROID.ACCESS_FINE_LOCATION,
            ANDROID.ACCESS_COARSE_LOCATION,
          ],
        };
  return permissions[name];
}

export function createPermissionService(): PermissionService {
  return {
    async requestPermission(name) {
      const permissions = listSystemPermissions(name);
      if (permissions.length === 0) {
        return 'granted';
      }
      const statuses = Object.values(await requestMultiple(permissions));
      if (statuses.includes('granted') || statuses.includes('limited')) {
        return 'granted';
      }
      return statuses.every(status => status === 'blocked')
        ? 'blocked'
        : 'denied';
    },
    openSettings: () => openSettings('application'),
  };
}
