import type { NetworkState } from '../../src/services/networkMonitor';
import { createEmitter } from './emitter';

export function createFakeNetwork() {
  const changes = createEmitter<NetworkState>();
  let state: NetworkState = { isOnline: true, isWifi: true };
  return {
    setServerUrl: () => {},
    refreshState: async () => {},
    getState: () => state,
    subscribe: changes.subscribe,
    setState(changedState: Partial<NetworkState>) {
      state = { ...state, ...changedState };
      changes.emit(state);
    },
  };
}
