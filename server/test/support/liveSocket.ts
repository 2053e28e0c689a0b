import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Resolves once connected, until the test ends. `messages` collects the arguments of each `changed`. */
export async function connectSocket({ url }, options) {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  onTestFinished(() => void socket.close());
  const messages = [];
  socket.on('changed', (...payload) => messages.push(payload));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return messages;
}
