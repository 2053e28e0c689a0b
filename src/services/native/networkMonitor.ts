import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor, NetworkState } from '../networkMonitor';

/** Probes cost data and battery, and a change of network or a return to the app starts one anyway. */
const UNREACHABLE_PROBE_INTERVAL_MS = 15_000;
const REACHABLE_PROBE_INTERVAL_MS = 120_000;
const PROBE_TIMEOUT_MS = 20_000;

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<(state: NetworkState) => void>();
  let state: NetworkState = { isOnline: true, isWifi: false };
  let serverUrl: string | null = null;
  let isProbePending = false;
  let probeCallbacks: (() => void)[] = [];

  function handleChange({
    type,
    isConnected,
    isInternetReachable,
  }: NetInfoState) {
    // With no server to probe, NetInfo reports unreachable.
    const isUnreachable = serverUrl !== null && isInternetReachable === false;
    const isOnline = isConnected !== false && !isUnreachable;
    const isWifi = type === 'wifi';
    if (isOnline !== state.isOnline || isWifi !== state.isWifi) {
      state = { isOnline, isWifi };
      listeners.forEach(listener => listener(state));
    }
    isProbePending = typeof isInternetReachable !== 'boolean';
    if (!isProbePending) {
      probeCallbacks.forEach(callback => callback());
      probeCallbacks = [];
    }
  }

  /** The default configuration probes a Google host, so it is replaced before any subscription. */
  function configureProbe() {
    NetInfo.configure({
      reachabilityUrl: `${serverUrl ?? ''}/health`,
      reachabilityShouldRun: () => serverUrl !== null,
      reachabilityTest: async response => response.status === 204,
      reachabilityShortTimeout: UNREACHABLE_PROBE_INTERVAL_MS,
      reachabilityLongTimeout: REACHABLE_PROBE_INTERVAL_MS,
      reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
      useNativeReachability: false,
    });
    // `configure` drops every listener.
    NetInfo.addEventListener(handleChange);
  }

  async function refreshState() {
    // `refresh` resolves when the probe has started, not when it has ended.
    await NetInfo.refresh();
    if (isProbePending) {
      await new Promise<void>(resolve => probeCallbacks.push(resolve));
    }
  }

  configureProbe();
  // iOS reports no network change while the app is in the background.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      void refreshState();
    }
  });

  return {
    setServerUrl(newServerUrl) {
      if ((newServerUrl || null) !== serverUrl) {
        serverUrl = newServerUrl || null;
        configureProbe();
      }
    },
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    refreshState,
  };
}
