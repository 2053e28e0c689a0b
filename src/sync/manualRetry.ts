import {
  enqueueRecordAgain,
  requeueRecords,
} from '../repositories/outboxRepository';
import { PENDING_COLUMNS } from '../repositories/queueColumns';
import {
  findUpload,
  updateUpload,
} from '../repositories/uploadQueueRepository';
import type { SyncContext } from './syncContext';

export async function requeueRecord(
  { database, retries }: SyncContext,
  recordId: string,
): Promise<void> {
  await database
    .transaction()
    .execute(transaction => requeueRecords(transaction, [recordId]));
  retries.cancelDelay('push');
}

export async function requeueUpload(
  { database, retries }: SyncContext,
  attachmentId: string,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const upload = await findUpload(transaction, attachmentId);
    if (!upload) {
      return;
    }
    // The refusal may have been of the file's metadata, which travels with its record.
    if (upload.failureCause === 'rejected') {
      await enqueueRecordAgain(transaction, upload);
    }
    // Retry on a failed video keeps the Wi-Fi rule; only "Send now" on a waiting one lifts it.
    await updateUpload(transaction, attachmentId, {
      ...PENDING_COLUMNS,
      isCellularAllowed:
        upload.failureCause === null ? 1 : upload.isCellularAllowed,
    });
  });
  retries.cancelDelay(attachmentId);
}
