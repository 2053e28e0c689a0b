import { listAttachmentPaths } from '../repositories/attachmentRepository';
import { listDraftPaths } from '../repositories/draftRepository';
import type { UserContext } from './userContext';

/**
 * Deletes those of `paths` that no attachment or draft refers to. It runs after a commit and never
 * rejects: a file that stays behind is removed by `cleanUpStorage`.
 */
export async function deleteUnusedFiles(
  { database, services }: UserContext,
  paths: string[],
): Promise<void> {
  if (paths.length === 0) {
    return;
  }
  try {
    const usedPaths = await database
      .transaction()
      .execute(
        async transaction =>
          new Set([
            ...(await listDraftPaths(transaction)),
            ...(await listAttachmentPaths(transaction)).map(
              row => row.localPath,
            ),
          ]),
      );
    await Promise.all(
      paths
        .filter(path => !usedPaths.has(path))
        .map(path => services.files.deletePath(path)),
    );
  } catch (error) {
    services.crashReporter.reportError(error);
  }
}
