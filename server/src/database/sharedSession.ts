import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import { createPool } from './connection';

export const CHANNELS = ['waypost_changed', 'waypost_release_upload'] as const;

type SessionEvents = Record<(typeof CHANNELS)[number], [payload: string]> & {
  connected: [];
  /** The session's advisory locks are gone, and notifications are missed until `connected`. */
  disconnected: [];
};

export type SharedSession = ReturnType<typeof createSharedSession>;

/**
 * The one long-lived PostgreSQL session of a process, outside the request pool. It listens for
 * notifications and holds advisory locks. Each query connects it if it is not connected.
 */
export function createSharedSession(databaseUrl: string, logger: Logger) {
  const events = new EventEmitter<SessionEvents>();
  const pool = createPool(databaseUrl, logger, {
    max: 1,
    idleTimeoutMillis: 0,
    async onConnect(connection) {
      connection.on('notification', ({ channel, payload = '' }) =>
        events.emit(channel as (typeof CHANNELS)[number], payload),
      );
      await connection.query(
        CHANNELS.map(channel => `listen ${channel};`).join(''),
      );
      events.emit('connected');
    },
  });
  pool.on('remove', () => events.emit('disconnected'));
  return { pool, events };
}
