import { useThrottledCallback } from '@mantine/hooks';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshAfterPendingRequests } from '../api/queryClient';

const MIN_REFRESH_INTERVAL_MS = 3_000;

/** Refetches what is on screen when the server reports a change. Forms hold their own values, so they are unaffected. */
export function useLiveRefresh(isEnabled: boolean) {
  const queryClient = useQueryClient();
  const refreshQueries = useThrottledCallback(
    () => void refreshAfterPendingRequests(queryClient),
    MIN_REFRESH_INTERVAL_MS,
  );

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const connection = import('socket.io-client').then(
      ({ io }) => {
        const socket = io({ transports: ['websocket'], forceNew: true });
        socket.on('changed', refreshQueries);
        socket.io.on('reconnect', refreshQueries);
        return socket;
      },
      // Without the socket, pages still refresh on focus and after each write.
      () => null,
    );
    return () => void connection.then(socket => socket?.disconnect());
  }, [isEnabled, refreshQueries]);
}
