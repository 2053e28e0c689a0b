import { useSyncExternalStore } from 'react';
import { useServices } from './useAppContext';

export function useNetworkState() {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.getState);
}
