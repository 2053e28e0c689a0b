import { useWindowEvent } from '@mantine/hooks';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Middleware } from 'openapi-fetch';
import { useEffect } from 'react';
import { fetchClient } from '../api/client';
import { isSessionError, sessionQueryOptions } from '../api/session';

const RECONNECT_INTERVAL_MS = 5_000;
const PROBED_STATUSES = [401, 502, 503, 504];

/**
 * The session query doubles as the probe for expiry and reachability: a request that fails for either
 * reason refetches it. It keeps its data after a failure, so the page stays mounted.
 */
export function useSession() {
  const queryClient = useQueryClient();
  const { data, error, refetch } = useQuery({
    ...sessionQueryOptions,
    refetchInterval: ({ state }) =>
      state.error && !isSessionError(state.error)
        ? RECONNECT_INTERVAL_MS
        : false,
  });
  const isSignedOut = isSessionError(error);
  const isDisconnected = error !== null && !isSignedOut;

  useWindowEvent('offline', () => void refetch());

  useEffect(() => {
    function probeSession(schemaPath: string) {
      if (!schemaPath.startsWith('/auth/')) {
        void refetch({ cancelRefetch: false });
      }
    }
    const middleware: Middleware = {
      onResponse({ response, schemaPath }) {
        if (PROBED_STATUSES.includes(response.status)) {
          probeSession(schemaPath);
        }
      },
      onError({ request, schemaPath }) {
        if (!request.signal.aborted) {
          probeSession(schemaPath);
        }
      },
    };
    fetchClient.use(middleware);
    return () => fetchClient.eject(middleware);
  }, [refetch]);

  useEffect(() => {
    if (error === null) {
      void queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state }) => state.status === 'error',
      });
    }
  }, [error, queryClient]);

  return { user: data?.user, error, isSignedOut, isDisconnected, refetch };
}
