import { setTimeout } from 'node:timers/promises';
import { ERRORS, type Locker, type RequestRelease } from '@tus/server';
import type { SharedSession } from '../database/sharedSession';

const RETRY_DELAY_MS = 250;
const MAX_ATTEMPT_COUNT = 60;

/**
 * Locks uploads across processes. All advisory locks live on the shared session, so a slow upload
 * takes no connection from the pool, and the locks of a killed process go with its session.
 */
export function createUploadLocker({ pool, events }: SharedSession): Locker {
  // Advisory locks are reentrant within a session; this map excludes the other requests of this process.
  const releaseRequestsById = new Map<string, RequestRelease>();
  events.on('waypost_release_upload', id => releaseRequestsById.get(id)?.());
  events.on('disconnected', () =>
    releaseRequestsById.forEach(requestRelease => requestRelease()),
  );

  async function tryLock(
    id: string,
    requestRelease: RequestRelease,
  ): Promise<boolean> {
    if (releaseRequestsById.has(id)) {
      return false;
    }
    releaseRequestsById.set(id, () => {});
    let isLocked = false;
    try {
      const { rowCount } = await pool.query(
        'select where pg_try_advisory_lock(hashtextextended($1, 0))',
        [id],
      );
      isLocked = rowCount === 1;
    } finally {
      if (isLocked) {
        releaseRequestsById.set(id, requestRelease);
      } else {
        releaseRequestsById.delete(id);
      }
    }
    return isLocked;
  }

  return {
    newLock: id => ({
      async lock(signal, requestRelease) {
        for (
          let attempt = 0;
          attempt < MAX_ATTEMPT_COUNT && !signal.aborted;
          attempt++
        ) {
          if (await tryLock(id, requestRelease)) {
            return;
          }
          // The holder is usually a request whose phone lost its link and has come back.
          await pool.query("select pg_notify('waypost_release_upload', $1)", [
            id,
          ]);
          await setTimeout(RETRY_DELAY_MS);
        }
        throw ERRORS.ERR_LOCK_TIMEOUT;
      },
      async unlock() {
        await pool
          .query('select pg_advisory_unlock(hashtextextended($1, 0))', [id])
          .finally(() => releaseRequestsById.delete(id));
      },
    }),
  };
}
