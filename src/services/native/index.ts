import { Platform } from 'react-native';
import type { Services } from '..';
import buildSettings from '../../config/buildSettings.json';
import { systemClock } from '../clock';
import { getAppInfo } from './appInfo';
import { createCrashReporter } from './crashReporter';
import { createDatabaseProvider } from './databaseProvider';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { createFileStore } from './fileStore';
import { createFileTransfer } from './fileTransfer';
import { createLanguageService } from './language';
import { createLifecycleService } from './lifecycle';
import { createLocationProvider } from './location';
import { createPinMap } from './map/createPinMap';
import { createMediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './networkMonitor';
import { createPermissionService } from './permissions';
import { createPushService } from './push';
import { QrScanner } from './QrScanner';
import { createSecureStore } from './secureStore';

export function createNativeServices(): Services {
  const { defaultServerUrl, sentryDsn, googleMapsApiKey } = buildSettings;
  const network = createNetworkMonitor();
  const crashReporter = createCrashReporter(sentryDsn, network);

  return {
    appInfo: getAppInfo(defaultServerUrl),
    clock: systemClock,
    crashReporter,
    createPushService: connection => createPushService(connection, systemClock),
    databases: createDatabaseProvider(),
    fetch: request => fetch(request),
    files: createFileStore(systemClock),
    fileTransfer: createFileTransfer(),
    language: createLanguageService(),
    lifecycle: createLifecycleService(crashReporter),
    location: createLocationProvider(),
    mediaPicker: createMediaPicker(),
    network,
    permissions: createPermissionService(),
    secureStore: createSecureStore(),
    views: {
      DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
      PinMap: createPinMap(googleMapsApiKey !== ''),
      QrScanner,
    },
  };
}
