import { downloadMedia } from '../api/mediaApi';
import { createForeignResponseError } from '../api/requestError';
import {
  getAttachmentFile,
  setAttachmentPath,
} from '../repositories/pulledRowRepository';
import type { SyncContext } from './syncContext';
import type { Synchronizer } from './synchronizer';

type MediaSize = Parameters<Synchronizer['downloadAttachment']>[1];

async function downloadAttachment(
  context: SyncContext,
  attachmentId: string,
  size: MediaSize,
): Promise<string> {
  const { database, services, session, userId } = context;
  const { files } = services;
  const { fileName, localPath, sha256 } = await getAttachmentFile(
    database,
    attachmentId,
  );
  if (localPath !== null && (await files.getFileSize(localPath)) !== null) {
    return localPath;
  }
  const downloadTo = (path: string) =>
    session.authorize(connection =>
      downloadMedia(connection, attachmentId, size, path),
    );

  if (size === 'thumbnail') {
    const path = `${userId}/${attachmentId}.thumbnail.jpg`;
    if ((await files.getFileSize(path)) === null) {
      await downloadTo(path);
    }
    return path;
  }
  // The system's viewer chooses an app by the extension. The rest of `fileName` is untrusted.
  const extension = /\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0] ?? '';
  const path = `${userId}/${attachmentId}${extension}`;
  await downloadTo(path);
  if ((await files.calculateSha256(path)) !== sha256) {
    await files.deletePath(path);
    throw createForeignResponseError();
  }
  await setAttachmentPath(database, attachmentId, path);
  return path;
}

/** Concurrent calls for the same file share one download. */
export function createDownloader(
  context: SyncContext,
): Synchronizer['downloadAttachment'] {
  const downloads = new Map<string, Promise<string>>();
  return (attachmentId, size) => {
    const key = `${attachmentId}/${size}`;
    const download =
      downloads.get(key) ??
      downloadAttachment(context, attachmentId, size).finally(() =>
        downloads.delete(key),
      );
    downloads.set(key, download);
    return download;
  };
}

export async function deleteDownloads(
  { services: { files }, userId }: SyncContext,
  attachmentIds: string[],
): Promise<void> {
  if (attachmentIds.length === 0) {
    return;
  }
  const pathStems = new Set(attachmentIds.map(id => `${userId}/${id}`));
  for (const { path } of await files.listFiles(userId)) {
    if (pathStems.has(path.replace(/\..*/, ''))) {
      await files.deletePath(path);
    }
  }
}
