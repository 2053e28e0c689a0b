export interface NetworkState {
  /** True while reachability is still unknown. */
  isOnline: boolean;
  isWifi: boolean;
}

export interface NetworkMonitor {
  /** Points the reachability probe at the server's `/health`. Listeners stay subscribed. */
  setServerUrl: (serverUrl: string) => void;
  /** Returns the same object until the state changes. */
  getState: () => NetworkState;
  /** Returns a function that unsubscribes. */
  subscribe: (listener: (state: NetworkState) => void) => () => void;
  /** Probes now, and resolves when the state is current. */
  refreshState: () => Promise<void>;
}
