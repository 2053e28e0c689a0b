import type { ErrorCode } from '@waypost/domain';
import { RequestError } from '../api/requestError';
import { fetchItemStatuses } from '../api/syncApi';
import type { ItemStatus } from '../api/types';
import type { Database } from '../database/connection';
import {
  acknowledgeRecords,
  rejectRecord,
} from '../repositories/outboxRepository';
import { updateUpload } from '../repositories/uploadQueueRepository';
import { createPushBody, type BatchRecord } from './pushBatch';
import type { SyncContext } from './syncContext';

/** The error code of each answered item, or null when the server has stored it. */
type ItemOutcomes = Map<string | null, ErrorCode | null>;

function parseOutcomes(itemStatuses: ItemStatus[]): ItemOutcomes {
  const outcomes: ItemOutcomes = new Map();
  for (const { id, status, code } of itemStatuses) {
    if (status === 200 || status === 201) {
      outcomes.set(id, null);
    } else if (status >= 400 && status < 500 && status !== 429) {
      outcomes.set(id, code ?? 'invalid_item');
    }
  }
  return outcomes;
}

async function saveOutcomes(
  transaction: Database,
  answeredRecords: BatchRecord[],
  outcomes: ItemOutcomes,
) {
  const storedRecordIds: string[] = [];
  for (const { items } of answeredRecords) {
    const [record, ...attachments] = items;
    const recordErrorCode = outcomes.get(record.id);
    if (recordErrorCode) {
      await rejectRecord(transaction, record.id, recordErrorCode);
      continue;
    }
    storedRecordIds.push(record.id);
    for (const { id } of attachments) {
      const errorCode = outcomes.get(id);
      if (errorCode) {
        await updateUpload(transaction, id, {
          failureCause: 'rejected',
          errorCode,
        });
      }
    }
  }
  await acknowledgeRecords(transaction, storedRecordIds);
}

/** Rejects unless the server answered every item. The answered records are settled either way. */
export async function sendBatch(
  context: SyncContext,
  batch: BatchRecord[],
): Promise<void> {
  const outcomes = parseOutcomes(
    await context.session.authorize(connection =>
      fetchItemStatuses(connection, createPushBody(batch)),
    ),
  );
  const answeredRecords = batch.filter(({ items }) =>
    items.every(({ id }) => outcomes.has(id)),
  );
  await context.database
    .transaction()
    .execute(transaction =>
      saveOutcomes(transaction, answeredRecords, outcomes),
    );
  context.onDataChange();
  if (answeredRecords.length < batch.length) {
    throw new RequestError(
      'network',
      `The response answers ${answeredRecords.length} of ${batch.length} records`,
    );
  }
}
