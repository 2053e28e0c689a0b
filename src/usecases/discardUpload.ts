import { deleteRejectedUpload } from '../repositories/attachmentRepository';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import type { UserContext } from './userContext';

export async function discardUpload(
  context: UserContext,
  attachmentId: string,
): Promise<void> {
  const paths = await context.database
    .transaction()
    .execute(transaction => deleteRejectedUpload(transaction, attachmentId));
  await deleteUnusedFiles(context, paths);
}
