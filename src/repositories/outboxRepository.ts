import type { Database } from '../database/connection';
import type { RecordType } from '../database/tables';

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
