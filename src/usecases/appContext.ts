import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../services';
import { createPreferenceStore } from '../store/preferenceStore';
import { createToastStore } from '../store/toastStore';
import type { UserContext } from './userContext';

export type SessionState =
  | { status: 'starting' }
  /** The keychain or the database could not be read. Nothing has been deleted. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; wasRevoked: boolean }
  | { status: 'signedIn'; context: UserContext; serverUrl: string };

/** What exists whether or not a user is signed in. */
export type AppContext = ReturnType<typeof createAppContext>;

export function createAppContext(services: Services) {
  return {
    services,
    sessionStore: createStore<SessionState>(() => ({ status: 'starting' })),
    preferenceStore: createPreferenceStore(services.appInfo.defaultServerUrl),
    toastStore: createToastStore(),
    // Queries read SQLite: they never wait for the network, and go stale only through invalidation.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, staleTime: Infinity },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    }),
  };
}
