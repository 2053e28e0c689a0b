import type { Server as HttpServer } from 'node:http';
import { Server, type Socket } from 'socket.io';
import type { AppContext } from '../../context';
import { ApiError } from '../../errors';
import { assertSameOrigin } from '../../http/authentication';
import { getSessionCookie } from '../../http/sessionCookie';
import { authenticateSession } from '../auth/sessionService';
import { getOfficeRoom, getPhonesRoom, getUserRoom } from './rooms';

/** Clients send nothing but their token. */
const MAX_MESSAGE_BYTES = 1024;
/** Long enough for a link that is busy with an upload. */
const PING_TIMEOUT_MS = 60_000;

async function listRooms(
  context: AppContext,
  { handshake }: Socket,
): Promise<string[]> {
  const { token } = handshake.auth;
  if (typeof token === 'string') {
    const { orgId, userId } = await authenticateSession(
      context,
      'phone',
      token,
    );
    return [getPhonesRoom(orgId), getUserRoom(userId)];
  }
  assertSameOrigin(handshake, context.config.publicUrl);
  const { orgId } = await authenticateSession(
    context,
    'browser',
    getSessionCookie(handshake),
  );
  return [getOfficeRoom(orgId)];
}

/** The only event is `changed`. It carries no data, so a socket that outlives its session learns nothing. */
export function attachSocketServer(
  context: AppContext,
  httpServer: HttpServer,
): Server {
  const sockets = new Server(httpServer, {
    // Long polling would need every request of a client to reach the same process.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingTimeout: PING_TIMEOUT_MS,
  });
  sockets.use(async (socket, next) => {
    try {
      await socket.join(await listRooms(context, socket));
      next();
    } catch (error) {
      if (error instanceof ApiError) {
        next(new Error(error.code));
      } else {
        // A client reconnects by itself after a closed transport, but not after a refusal.
        socket.conn.close();
      }
    }
  });
  context.sharedSession.events
    .on('waypost_changed', room => sockets.to(room).emit('changed'))
    .on('connected', () => sockets.emit('changed'));
  return sockets;
}
