import type { Clock } from '../services/clock';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
const REQUEUE_DELAY_MS = 3_600_000;

export const MAX_ATTEMPT_COUNT = RETRY_DELAYS_MS.length + 1;

/** A `key` names what waits: `push`, `pull` or an attachment id. */
export interface RetrySchedule {
  /** After the last attempt this schedules the requeue instead. */
  scheduleRetry: (key: string, failedAttemptCount: number) => void;
  scheduleRequeue: () => void;
  isWaiting: (key: string) => boolean;
  cancelDelay: (key: string) => void;
  cancelAllDelays: () => void;
}

/** Delays are timers, not stored deadlines, so a change of the phone's clock cannot strand an item. */
export function createRetrySchedule(
  clock: Clock,
  handlers: { onRetry: (key: string) => void; onRequeue: () => void },
): RetrySchedule {
  const cancelFunctions = new Map<string, () => void>();

  function cancelDelay(key: string) {
    cancelFunctions.get(key)?.();
    cancelFunctions.delete(key);
  }

  function startDelay(key: string, delayMs: number, callback: () => void) {
    cancelDelay(key);
    cancelFunctions.set(
      key,
      clock.schedule(() => {
        cancelFunctions.delete(key);
        callback();
      }, delayMs),
    );
  }

  function scheduleRequeue() {
    if (!cancelFunctions.has('requeue')) {
      startDelay('requeue', REQUEUE_DELAY_MS, handlers.onRequeue);
    }
  }

  return {
    scheduleRetry(key, failedAttemptCount) {
      const delayMs = RETRY_DELAYS_MS[failedAttemptCount - 1];
      if (delayMs === undefined) {
        scheduleRequeue();
      } else {
        startDelay(key, delayMs, () => handlers.onRetry(key));
      }
    },
    scheduleRequeue,
    isWaiting: key => cancelFunctions.has(key),
    cancelDelay,
    cancelAllDelays: () => [...cancelFunctions.keys()].forEach(cancelDelay),
  };
}
