import { io } from 'socket.io-client';
import type { Clock } from '../clock';
import type { PushConnection, PushMessage, PushService } from '../push';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createPushService(
  { serverUrl, getAccessToken }: PushConnection,
  clock: Clock,
): PushService {
  const handlers = new Set<(message: PushMessage) => void>();
  const socket = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    // A function, so that each connection reads the current token.
    auth: sendAuth => sendAuth({ token: getAccessToken() }),
  });
  let isRegistered = false;
  let cancelReconnection = () => {};

  function notifyHandlers() {
    handlers.forEach(handler => handler({ type: 'changed' }));
  }

  /** Socket.IO reconnects after a network failure, but not after the server refuses or ends the connection. */
  function scheduleReconnection() {
    if (isRegistered && !socket.active) {
      cancelReconnection();
      cancelReconnection = clock.schedule(
        () => socket.connect(),
        MAX_RECONNECTION_DELAY_MS,
      );
    }
  }

  socket.on('changed', notifyHandlers);
  // The server keeps no message for a disconnected phone.
  socket.on('connect', notifyHandlers);
  socket.on('connect_error', scheduleReconnection);
  socket.on('disconnect', scheduleReconnection);

  return {
    register() {
      isRegistered = true;
      cancelReconnection();
      socket.connect();
    },
    unregister() {
      isRegistered = false;
      cancelReconnection();
      socket.disconnect();
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
