import type { ErrorCode } from '@waypost/domain';
import type { Database } from '../database/connection';
import type { RecordType } from '../database/tables';
import { selectJsonValues } from '../database/jsonValues';
import {
  createFailedAttemptColumns,
  PENDING_COLUMNS,
  QUEUE_TABLES,
} from './queueColumns';
import { requeueRecordUploads } from './uploadQueueRepository';

/** Call this in the transaction that inserts the record. */
export async function enqueueRecord(
  transaction: Database,
  recordType: RecordType,
  record: { id: string; activityId: string },
): Promise<void> {
  await transaction
    .insertInto('outbox')
    .values({ recordType, recordId: record.id, activityId: record.activityId })
    .execute();
}

/** Includes the records that ran out of retries, so that a later record does not overtake them. */
export function listSendableRecords(
  database: Database,
  limit: number,
  excludedIds: string[],
) {
  return database
    .selectFrom('outbox')
    .select(['recordId', 'rejectionCount'])
    .where('recordId', 'not in', selectJsonValues(excludedIds))
    .where('failureCause', 'is not', 'rejected')
    .orderBy('sequence')
    .limit(limit)
    .execute();
}

export function findOldestPendingRecord(database: Database) {
  return database
    .selectFrom('outbox')
    .select('attemptCount')
    .where('failureCause', 'is', null)
    .orderBy('sequence')
    .limit(1)
    .executeTakeFirst();
}

/** Counts one attempt for the whole queue, and returns whether a record ran out of retries. */
export async function countFailedPush(
  database: Database,
  maxAttemptCount: number,
): Promise<boolean> {
  const rows = await database
    .updateTable('outbox')
    .set(createFailedAttemptColumns(maxAttemptCount))
    .where('failureCause', 'is', null)
    .returning('failureCause')
    .execute();
  return rows.some(({ failureCause }) => failureCause !== null);
}

export async function acknowledgeRecords(
  transaction: Database,
  recordIds: string[],
): Promise<void> {
  const rows = await transaction
    .deleteFrom('outbox')
    .where('recordId', 'in', selectJsonValues(recordIds))
    .returning(['recordId', 'failureCause'])
    .execute();
  // After a restore, another phone of the user can store a record that this one had rejected.
  await requeueRecordUploads(
    transaction,
    rows
      .filter(row => row.failureCause === 'rejected')
      .map(row => row.recordId),
  );
}

export async function rejectRecord(
  transaction: Database,
  recordId: string,
  errorCode: ErrorCode,
): Promise<void> {
  for (const table of QUEUE_TABLES) {
    await transaction
      .updateTable(table)
      .set({ failureCause: 'rejected', errorCode })
      .where('recordId', '=', recordId)
      .execute();
  }
  await transaction
    .updateTable('outbox')
    .set(builder => ({ rejectionCount: builder('rejectionCount', '+', 1) }))
    .where('recordId', '=', recordId)
    .execute();
}

/** Requeues the records together with their files. */
export async function requeueRecords(
  transaction: Database,
  recordIds: string[],
): Promise<void> {
  await transaction
    .updateTable('outbox')
    .set(PENDING_COLUMNS)
    .where('recordId', 'in', selectJsonValues(recordIds))
    .execute();
  await requeueRecordUploads(transaction, recordIds);
}

/** Requeues the records and files that ran out of retries, and returns whether there were any. */
export async function requeueExhausted(database: Database): Promise<boolean> {
  let rowCount = 0;
  for (const table of QUEUE_TABLES) {
    const rows = await database
      .updateTable(table)
      .set(PENDING_COLUMNS)
      .where('failureCause', '=', 'retry_exhausted')
      .returning('sequence')
      .execute();
    rowCount += rows.length;
  }
  return rowCount > 0;
}

/** A hidden activity's status is no longer pulled, so it is no evidence of a reopen. */
export async function listReopenedRecordIds(
  database: Database,
): Promise<string[]> {
  const rows = await database
    .selectFrom('outbox')
    .innerJoin('activities', 'activities.id', 'outbox.activityId')
    .select('recordId')
    .where('errorCode', '=', 'activity_closed')
    .where('status', '!=', 'completed')
    .where('isVisible', '=', 1)
    .execute();
  return rows.map(({ recordId }) => recordId);
}

/** Pushing a stored record again changes nothing, but repeats the metadata of its attachments. */
export async function enqueueRecordAgain(
  transaction: Database,
  { recordId, activityId }: { recordId: string; activityId: string },
): Promise<void> {
  const update = await transaction
    .selectFrom('updates')
    .select('id')
    .where('id', '=', recordId)
    .executeTakeFirst();
  await transaction
    .insertInto('outbox')
    .values({ recordType: update ? 'update' : 'result', recordId, activityId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
