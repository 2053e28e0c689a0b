import { version } from '../../package.json';
import type { Services } from '../../src/services';
import { systemClock } from '../../src/services/clock';
import type { PermissionStatus } from '../../src/services/permissions';
import { BACKOFFICE_URL } from '../addresses';
import { createFetchTransfer } from '../services/fetchTransfer';
import { createFakeNetwork } from '../services/network';
import { createFakePush } from '../services/push';
import { openBlobCache } from './blobCache';
import { createBrowserDatabases } from './databases';
import { createBrowserFiles } from './files';
import { createBrowserMediaPicker } from './mediaPicker';
import { SERVER_PATH } from './serverProxy';
import { getSwitch, onSwitchChange } from './switches';
import { browserViews } from './views';

function createSwitchedNetwork() {
  const network = createFakeNetwork();
  function readState() {
    network.setState({
      isOnline: navigator.onLine && getSwitch('network') !== 'offline',
      isWifi: getSwitch('network') === 'wifi',
    });
  }
  readState();
  onSwitchChange('network', readState);
  window.addEventListener('online', readState);
  window.addEventListener('offline', readState);
  return network;
}

/** As on a phone, a changed direction applies from the next start. */
function createLanguageService(): Services['language'] {
  const languageTags = getSwitch('language')
    ? [getSwitch('language')]
    : [...navigator.languages];
  const direction =
    localStorage.getItem('direction') ??
    (languageTags[0]?.startsWith('ar') ? 'rtl' : 'ltr');
  return {
    getLanguageTags: () => languageTags,
    isLayoutRightToLeft: () => direction === 'rtl',
    setLayoutRightToLeft: isRightToLeft =>
      localStorage.setItem('direction', isRightToLeft ? 'rtl' : 'ltr'),
  };
}

function onForegroundChange(listener: (isForeground: boolean) => void) {
  const handleChange = () => listener(!document.hidden);
  document.addEventListener('visibilitychange', handleChange);
  return () => document.removeEventListener('visibilitychange', handleChange);
}

export async function createPreviewServices(): Promise<Services> {
  const blobs = await openBlobCache('files');
  const network = createSwitchedNetwork();
  const push = createFakePush();
  onSwitchChange('pushMessageId', push.emitSampleMessage);

  /** Whatever address the app is set to, the request goes to the development server. */
  async function fetchFromServer(request: Request): Promise<Response> {
    if (!network.getState().isOnline) {
      throw new TypeError('Network request failed');
    }
    const { method, headers, signal } = request;
    const { pathname, search } = new URL(request.url);
    const body = request.body && (await request.arrayBuffer());
    return fetch(SERVER_PATH + pathname + search, {
      method,
      headers,
      signal,
      body,
      credentials: 'omit',
    });
  }

  return {
    appInfo: {
      version,
      deviceName: 'Browser preview',
      defaultServerUrl: BACKOFFICE_URL,
      isPlainHttpAllowed: true,
    },
    clock: systemClock,
    crashReporter: { reportError: console.error },
    createPushService: push.createPushService,
    databases: await createBrowserDatabases(),
    fetch: fetchFromServer,
    files: createBrowserFiles(blobs),
    fileTransfer: createFetchTransfer(fetchFromServer, blobs),
    language: createLanguageService(),
    lifecycle: { onForegroundChange, onBackgroundFetch: () => () => {} },
    location: {
      getPosition: async () => ({
        lat: -1.8467,
        lng: 38.2085,
        accuracyMeters: 8,
      }),
    },
    mediaPicker: createBrowserMediaPicker(),
    network,
    permissions: {
      requestPermission: async name =>
        getSwitch(name === 'location' ? name : 'camera') as PermissionStatus,
      openSettings: async () => {},
    },
    secureStore: {
      getValue: async key => localStorage.getItem(`keychain.${key}`),
      setValue: async (key, value) =>
        localStorage.setItem(`keychain.${key}`, value),
      deleteValue: async key => localStorage.removeItem(`keychain.${key}`),
    },
    views: browserViews,
  };
}
