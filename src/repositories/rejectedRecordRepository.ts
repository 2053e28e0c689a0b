import type { Database } from '../database/connection';
import { deleteDraft } from './draftRepository';
import { RECORD_TABLES } from './pulledRowRepository';

/**
 * Deletes a rejected record with its attachment rows and the draft of its correction, but no file.
 * Returns false and changes nothing for any other record, because the server may have that one.
 */
export async function deleteRejectedRecord(
  transaction: Database,
  recordId: string,
): Promise<boolean> {
  const outboxRow = await transaction
    .deleteFrom('outbox')
    .where('recordId', '=', recordId)
    .where('failureCause', '=', 'rejected')
    .returning('recordId')
    .executeTakeFirst();
  if (!outboxRow) {
    return false;
  }
  for (const table of RECORD_TABLES) {
    await transaction.deleteFrom(table).where('id', '=', recordId).execute();
  }
  for (const table of ['attachments', 'uploads'] as const) {
    await transaction
      .deleteFrom(table)
      .where('recordId', '=', recordId)
      .execute();
  }
  await deleteDraft(transaction, recordId);
  return true;
}
