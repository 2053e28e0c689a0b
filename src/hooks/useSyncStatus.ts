import { useStore } from 'zustand';
import type { SyncStatus } from '../sync/synchronizer';
import { useUserContext } from './useUserContext';

export function useSyncStatus<Value>(
  selectValue: (status: SyncStatus) => Value,
): Value {
  return useStore(useUserContext().synchronizer.status, selectValue);
}
