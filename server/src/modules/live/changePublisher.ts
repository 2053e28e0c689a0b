import type { Logger } from 'pino';
import type { Connection } from '../../database/statements';
import { listLeaderIds, notifyRooms } from './repository';
import { getOfficeRoom, getPhonesRoom, getUserRoom } from './rooms';

const COALESCING_DELAY_MS = 1000;

export interface ChangePublisher {
  /** Tells the organisation's back-office and all its phones. */
  publishOfficeChange: (orgId: string) => void;
  /** Tells the back-office and the author's team leaders. Other phones get the totals at their next sync. */
  publishFieldChange: (orgId: string, userId: string) => void;
  /** Sends what is waiting for the coalescing delay. */
  flushChanges: () => Promise<void>;
}

export function createChangePublisher(
  connection: Connection,
  logger: Logger,
): ChangePublisher {
  let pending = { rooms: new Set<string>(), authorIds: new Set<string>() };
  let timer: NodeJS.Timeout | undefined;
  let lastFlush = Promise.resolve();

  async function sendPending() {
    const { rooms, authorIds } = pending;
    pending = { rooms: new Set(), authorIds: new Set() };
    clearTimeout(timer);
    timer = undefined;
    if (rooms.size > 0) {
      const leaderIds = await listLeaderIds(connection, [...authorIds]);
      await notifyRooms(connection, [...rooms, ...leaderIds.map(getUserRoom)]);
    }
  }

  /** Sync does not depend on live messages, so a failure is only logged. */
  function flushChanges() {
    lastFlush = lastFlush
      .then(sendPending)
      .catch(error => logger.warn({ err: error }, 'Publishing changes failed'));
    return lastFlush;
  }

  function addRoom(room: string) {
    pending.rooms.add(room);
    timer ??= setTimeout(flushChanges, COALESCING_DELAY_MS);
  }

  return {
    publishOfficeChange(orgId) {
      addRoom(getOfficeRoom(orgId));
      addRoom(getPhonesRoom(orgId));
    },
    publishFieldChange(orgId, userId) {
      addRoom(getOfficeRoom(orgId));
      pending.authorIds.add(userId);
    },
    flushChanges,
  };
}
