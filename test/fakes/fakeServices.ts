import { createEmitter } from '../../dev/services/emitter';
import { createFetchTransfer } from '../../dev/services/fetchTransfer';
import { createFakeNetwork } from '../../dev/services/network';
import { createFakePush } from '../../dev/services/push';
import { createFakeClock } from './fakeClock';
import { createFakeDatabases } from './fakeDatabases';
import { createFakeFiles } from './fakeFiles';

function createFakeSecureStore() {
  const valuesByKey = new Map();
  return {
    valuesByKey,
    getValue: async key => valuesByKey.get(key) ?? null,
    setValue: async (key, value) => void valuesByKey.set(key, value),
    deleteValue: async key => void valuesByKey.delete(key),
  };
}

function createFakeLifecycle() {
  const foregroundChanges = createEmitter();
  const backgroundFetches = createEmitter();
  return {
    onForegroundChange: foregroundChanges.subscribe,
    onBackgroundFetch: backgroundFetches.subscribe,
    setForeground: foregroundChanges.emit,
    runBackgroundFetch: () => Promise.all(backgroundFetches.emit()),
  };
}

function createFakePermissions() {
  const statuses = {
    camera: 'granted',
    microphone: 'granted',
    location: 'granted',
  };
  const requestedNames = [];
  return {
    statuses,
    requestedNames,
    async requestPermission(name) {
      requestedNames.push(name);
      return statuses[name];
    },
    openSettings: async () => {},
  };
}

/** Every service but the views. Each fake has extra members with which a test controls it. */
export function createFakeServices({
  sqlite3,
  fetch,
  serverUrl = 'https://field.example.org',
  now = '2026-03-10T09:00:00',
  languageTags = ['en-GB'],
}) {
  const files = createFakeFiles();
  const network = createFakeNetwork();
  const push = createFakePush();
  const reportedErrors = [];

  function fetchWhenOnline(request) {
    return network.getState().isOnline
      ? fetch(request)
      : Promise.reject(new TypeError('Network request failed'));
  }

  return {
    appInfo: {
      version: '1.0.0',
      deviceName: 'Test phone',
      defaultServerUrl: serverUrl,
      isPlainHttpAllowed: serverUrl.startsWith('http:'),
    },
    clock: createFakeClock(now),
    crashReporter: {
      reportedErrors,
      reportError: error => reportedErrors.push(error),
    },
    push,
    createPushService: push.createPushService,
    databases: createFakeDatabases(sqlite3),
    fetch: fetchWhenOnline,
    files,
    fileTransfer: createFetchTransfer(fetchWhenOnline, {
      readBlob: path =>
        files.contentsByPath.has(path)
          ? new Blob([files.contentsByPath.get(path)])
          : undefined,
      writeBlob: async (path, blob) =>
        void files.contentsByPath.set(
          path,
          Buffer.from(await blob.arrayBuffer()),
        ),
    }),
    language: {
      getLanguageTags: () => languageTags,
      isLayoutRightToLeft: () => false,
      setLayoutRightToLeft: () => {},
    },
    lifecycle: createFakeLifecycle(),
    location: {
      getPosition: async () => ({
        lat: -1.8467,
        lng: 38.2085,
        accuracyMeters: 8,
      }),
    },
    mediaPicker: {
      pickFiles: async () => [files.createPickedFile()],
      compressPhoto: async photo => photo,
    },
    network,
    permissions: createFakePermissions(),
    secureStore: createFakeSecureStore(),
  };
}
