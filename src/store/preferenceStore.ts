import type { Locale } from '@waypost/domain';
import { createStore } from 'zustand/vanilla';

/** Settings of the phone, shared by everyone who signs in on it. */
export interface Preferences {
  language: Locale | 'auto';
  appearance: 'system' | 'light' | 'dark';
  isVideoWifiOnly: boolean;
  serverUrl: string;
}

export function createPreferenceStore(serverUrl: string) {
  return createStore<Preferences>(() => ({
    language: 'auto',
    appearance: 'system',
    isVideoWifiOnly: false,
    serverUrl,
  }));
}
