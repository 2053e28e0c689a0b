import { useState } from 'react';
import { useUserContext } from './useUserContext';

/** A sync that the user asked for. Background cycles show no spinner. */
export function useManualSync() {
  const { synchronizer } = useUserContext();
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refreshData() {
    setIsRefreshing(true);
    await synchronizer.syncNow();
    setIsRefreshing(false);
  }
  return { isRefreshing, refreshData };
}
