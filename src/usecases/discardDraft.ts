import { deleteDraft, listDraftPaths } from '../repositories/draftRepository';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import type { UserContext } from './userContext';

export async function discardDraft(
  context: UserContext,
  draftId: string,
): Promise<void> {
  const previousPaths = await context.database
    .transaction()
    .execute(async transaction => {
      const paths = await listDraftPaths(transaction, draftId);
      await deleteDraft(transaction, draftId);
      return paths;
    });
  await deleteUnusedFiles(context, previousPaths);
}
