import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { systemClock } from '../clock';
import { createPushService } from './push';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function registerService(getAccessToken = () => 'token') {
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  io.mockReturnValue(socket);
  const service = createPushService(
    { serverUrl: 'https://waypost.test', getAccessToken },
    systemClock,
  );
  const handler = jest.fn();
  const unsubscribe = service.onMessage(handler);
  service.register();
  return { service, socket, handler, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());

it('connects to our server over a WebSocket', () => {
  const { socket } = registerService();
  expect(io).toHaveBeenLastCalledWith(
    'https://waypost.test',
    expect.objectContaining({ transports: ['websocket'] }),
  );
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('reads the token at each connection', () => {
  registerService(
    jest.fn().mockReturnValueOnce('old').mockReturnValueOnce('new'),
  );
  const sendAuth = jest.fn();
  const { auth } = io.mock.lastCall[1];
  auth(sendAuth);
  auth(sendAuth);
  expect(sendAuth.mock.calls).toEqual([[{ token: 'old' }], [{ token: 'new' }]]);
});

it.each(['changed', 'connect'])('delivers a message on %s', eventName => {
  const { socket, handler } = registerService();
  socket.emit(eventName);
  expect(handler.mock.calls).toEqual([[{ type: 'changed' }]]);
});

it('delivers nothing to a handler that unsubscribed', () => {
  const { socket, handler, unsubscribe } = registerService();
  unsubscribe();
  socket.emit('changed');
  expect(handler).not.toHaveBeenCalled();
});

it.each(['connect_error', 'disconnect'])(
  'reconnects 30 seconds after the server causes a %s',
  eventName => {
    const { socket } = registerService();
    socket.emit(eventName);
    jest.advanceTimersByTime(30_000);
    expect(socket.connect).toHaveBeenCalledTimes(2);
  },
);

it('leaves the retries after a network failure to Socket.IO', () => {
  const { socket } = registerService();
  socket.active = true;
  socket.emit('connect_error');
  jest.advanceTimersByTime(30_000);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('stays disconnected after unregister', () => {
  const { service, socket } = registerService();
  socket.emit('connect_error');
  service.unregister();
  socket.emit('disconnect');
  jest.advanceTimersByTime(30_000);
  expect(socket.disconnect).toHaveBeenCalledTimes(1);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});
