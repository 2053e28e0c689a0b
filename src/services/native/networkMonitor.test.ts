const ANDROID_WIFI = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
};
const NO_NETWORK = {
  type: 'none',
  isConnected: false,
  isInternetReachable: false,
};

/** Runs the real NetInfo library over a stand-in for its native module. */
async function startMonitor({
  nativeState = ANDROID_WIFI,
  probeStatus = 204,
  serverUrl = 'https://waypost.test',
} = {}) {
  jest.resetModules();
  const {
    NativeModules,
    DeviceEventEmitter,
    AppState,
  } = require('react-native');
  const getCurrentState = jest.fn(async () => nativeState);
  NativeModules.RNCNetInfo = {
    getCurrentState,
    configure() {},
    addListener() {},
    removeListeners() {},
  };
  const probe = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue({ status: probeStatus });
  const monitor = require('./networkMonitor').createNetworkMonitor();
  const listener = jest.fn();
  monitor.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  monitor.setServerUrl(serverUrl);
  await jest.advanceTimersByTimeAsync(0);

  async function changeNetwork(state) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    await jest.advanceTimersByTimeAsync(0);
  }
  async function enterForeground() {
    AppState.addEventListener.mock.lastCall[1]('active');
    await jest.advanceTimersByTimeAsync(0);
  }
  return {
    monitor,
    listener,
    probe,
    getCurrentState,
    changeNetwork,
    enterForeground,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it('is online and probes nothing while no server is set', async () => {
  const { monitor, probe } = await startMonitor({ serverUrl: '' });
  expect(monitor.getState()).toEqual({ isOnline: true, isWifi: true });
  expect(probe).not.toHaveBeenCalled();
});

it('probes only our own server', async () => {
  const { probe } = await startMonitor();
  expect(new Set(probe.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://waypost.test/health']),
  );
});

it('is offline behind a captive portal that answers 200', async () => {
  const { monitor } = await startMonitor({ probeStatus: 200 });
  expect(monitor.getState().isOnline).toBe(false);
});

it('stays online when our server answers and Android finds no internet', async () => {
  const { monitor, changeNetwork } = await startMonitor();
  await changeNetwork({ ...ANDROID_WIFI, isInternetReachable: false });
  expect(monitor.getState().isOnline).toBe(true);
});

it('keeps its listeners after the server changes', async () => {
  const { monitor, listener, changeNetwork } = await startMonitor();
  monitor.setServerUrl('https://other.test');
  await jest.advanceTimersByTimeAsync(0);
  await changeNetwork(NO_NETWORK);
  expect(listener).toHaveBeenLastCalledWith({ isOnline: false, isWifi: false });
});

it('returns the same state object until it changes', async () => {
  const { monitor, changeNetwork } = await startMonitor();
  const state = monitor.getState();
  await changeNetwork(ANDROID_WIFI);
  expect(monitor.getState()).toBe(state);
});

it('resolves a refresh only after the probe', async () => {
  const { monitor, probe } = await startMonitor({ probeStatus: 503 });
  probe.mockReturnValue(new Promise(() => {}));
  const stateAfterRefresh = monitor.refreshState().then(monitor.getState);
  await jest.advanceTimersByTimeAsync(20_000);
  expect((await stateAfterRefresh).isOnline).toBe(false);
});

it('reads the network again on a return to the app', async () => {
  const { monitor, getCurrentState, enterForeground } = await startMonitor();
  getCurrentState.mockResolvedValue(NO_NETWORK);
  await enterForeground();
  expect(monitor.getState().isOnline).toBe(false);
});
