import { useCallback } from 'react';
import type { Toast } from '../store/toastStore';
import { useAppContext } from './useAppContext';

export function useToast() {
  const { toastStore } = useAppContext();
  return useCallback(
    (messageKey: Toast['messageKey'], values?: Toast['values']) =>
      toastStore.setState({ toast: { messageKey, values } }),
    [toastStore],
  );
}
