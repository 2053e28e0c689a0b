import { deleteRejectedRecord } from '../repositories/rejectedRecordRepository';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import { listOwnedPaths } from './saveReport';
import type { UserContext } from './userContext';

/** Deletes a rejected record and its files. Resolves to false for a record that is not rejected. */
export async function discardRecord(
  context: UserContext,
  recordId: string,
): Promise<boolean> {
  const paths = await listOwnedPaths(context.database, recordId);
  const isDeleted = await context.database
    .transaction()
    .execute(transaction => deleteRejectedRecord(transaction, recordId));
  await deleteUnusedFiles(context, paths);
  return isDeleted;
}
