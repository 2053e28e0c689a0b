import { RequestError } from '../api/requestError';
import {
  countFailedPush,
  findOldestPendingRecord,
} from '../repositories/outboxRepository';
import { readPushBatch, type RecordItems } from './pushBatch';
import { MAX_ATTEMPT_COUNT } from './retrySchedule';
import { sendBatch } from './sendBatch';
import {
  isSendingPossible,
  reportFailure,
  type SyncContext,
} from './syncContext';

/** The statuses with which a server, proxy or firewall can refuse a request because of one record in it. */
const CONTENT_FAILURE_STATUSES = [400, 403, 413, 422, 500];

function isContentFailure(error: unknown): boolean {
  return (
    error instanceof RequestError &&
    CONTENT_FAILURE_STATUSES.includes(error.status ?? 0)
  );
}

/** Keeps a record that fails every request from holding back the rest of its batch. */
async function sendSeparately(context: SyncContext, batch: RecordItems[]) {
  for (const items of batch) {
    try {
      await sendBatch(context, [items]);
    } catch (error) {
      if (!isContentFailure(error)) {
        return;
      }
    }
  }
}

async function countFailedAttempt(context: SyncContext) {
  const { database, retries } = context;
  if (await countFailedPush(database, MAX_ATTEMPT_COUNT)) {
    retries.scheduleRequeue();
  }
  const oldestRecord = await findOldestPendingRecord(database);
  if (oldestRecord) {
    retries.scheduleRetry('push', Math.max(oldestRecord.attemptCount, 1));
  }
  context.onDataChange();
}

/** Sends batches until no record is pending or an attempt fails. */
export async function pushRecords(context: SyncContext): Promise<void> {
  const { database, retries } = context;
  while (isSendingPossible(context)) {
    const oldestRecord = await findOldestPendingRecord(database);
    if (!oldestRecord) {
      retries.cancelDelay('push');
      return;
    }
    if (retries.isWaiting('push')) {
      return;
    }
    const batch = await readPushBatch(database);
    try {
      await sendBatch(context, batch);
    } catch (error) {
      reportFailure(context, error);
      const isLastAttempt = oldestRecord.attemptCount + 1 >= MAX_ATTEMPT_COUNT;
      if (isLastAttempt && batch.length > 1 && isContentFailure(error)) {
        await sendSeparately(context, batch);
      }
      if (error instanceof RequestError && isSendingPossible(context)) {
        await countFailedAttempt(context);
      }
      return;
    }
  }
}
