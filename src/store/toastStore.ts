import type { ParseKeys } from 'i18next';
import { createStore } from 'zustand/vanilla';

export interface Toast {
  messageKey: ParseKeys;
  values?: Record<string, string | number>;
}

export function createToastStore() {
  return createStore<{ toast: Toast | null }>(() => ({ toast: null }));
}
