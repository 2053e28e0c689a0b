import {
  listDraftPaths,
  upsertDraft,
  type Draft,
} from '../repositories/draftRepository';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import type { UserContext } from './userContext';

/** Also deletes the files that were removed from the draft. Resolves to the time of the save. */
export async function saveDraft(
  context: UserContext,
  draft: Draft<object>,
): Promise<string> {
  const updatedAt = context.services.clock.getNow().toISOString();
  const previousPaths = await context.database
    .transaction()
    .execute(async transaction => {
      const paths = await listDraftPaths(transaction, draft.id);
      await upsertDraft(transaction, { ...draft, updatedAt });
      return paths;
    });
  await deleteUnusedFiles(context, previousPaths);
  return updatedAt;
}
