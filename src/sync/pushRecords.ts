import { RequestError } from '../api/requestError';
import {
  countFailedPush,
  findOldestPendingRecord,
} from '../repositories/outboxRepository';
import { readPushBatch, type BatchRecord } from './pushBatch';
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

/** Sends the whole queue record by record, so that one that fails every request holds back no other. */
async function sendSeparately(
  context: SyncContext,
  failedBatch: BatchRecord[],
) {
  const failedIds =
    failedBatch.length === 1 ? failedBatch.map(({ recordId }) => recordId) : [];
  let batch: BatchRecord[];
  do {
    batch = await readPushBatch(context.database, failedIds);
    for (const record of batch) {
      try {
        await sendBatch(context, [record]);
      } catch (error) {
        if (!isContentFailure(error)) {
          return;
        }
        failedIds.push(record.recordId);
      }
    }
  } while (batch.length > 0);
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
      if (isLastAttempt && isContentFailure(error)) {
        await sendSeparately(context, batch);
      }
      if (error instanceof RequestError && isSendingPossible(context)) {
        await countFailedAttempt(context);
      }
      return;
    }
  }
}
