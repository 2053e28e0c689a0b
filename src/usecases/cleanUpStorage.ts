import type { Database } from '../database/connection';
import {
  clearAttachmentPaths,
  listAttachmentPaths,
} from '../repositories/attachmentRepository';
import { listDraftPaths } from '../repositories/draftRepository';
import type { StoredFile } from '../services/fileStore';
import { sumBytes } from './getUsedBytes';
import type { UserContext } from './userContext';

/** Keeps back every file of a draft, and every file that the server has not acknowledged. */
async function listRemovableFiles(
  transaction: Database,
  storedFiles: StoredFile[],
): Promise<StoredFile[]> {
  const attachments = await listAttachmentPaths(transaction);
  const unsentPaths = new Set([
    ...attachments
      .filter(row => row.remoteKey === null)
      .map(row => row.localPath),
    ...(await listDraftPaths(transaction)),
  ]);
  return storedFiles.filter(({ path }) => !unsentPaths.has(path));
}

export async function getStorageUsage({
  database,
  services,
  user,
}: UserContext) {
  const storedFiles = await services.files.listFiles(user.id);
  return {
    usedBytes: sumBytes(storedFiles),
    removableBytes: sumBytes(await listRemovableFiles(database, storedFiles)),
    freeBytes: await services.files.getFreeBytes(),
  };
}

/** Resolves to the number of bytes freed. */
export async function cleanUpStorage({
  database,
  services: { files },
  user,
}: UserContext): Promise<number> {
  const storedFiles = await files.listFiles(user.id);
  const removableFiles = await listRemovableFiles(database, storedFiles);
  // Files go first, because a full disk refuses the database write.
  for (const { path } of removableFiles) {
    await files.deletePath(path);
  }
  await files.deleteTemporaryFiles();
  await clearAttachmentPaths(
    database,
    removableFiles.map(({ path }) => path),
  );
  return sumBytes(removableFiles);
}
