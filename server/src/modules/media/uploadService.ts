import { ERRORS } from '@tus/server';
import type { AppContext } from '../../context';
import { ApiError, requireFound } from '../../errors';
import { UPLOAD_KEY_PREFIX } from '../../storage/mediaStore';
import { translateStoreError } from '../../storage/storeErrors';
import { addMilliseconds } from '../auth/tokens';
import { storeFile, type Attachment } from './service';

const UPLOAD_LIFETIME_MS = 14 * 24 * 3_600_000;

export function getUploadKey({ id }: Attachment): string {
  return `${UPLOAD_KEY_PREFIX}${id}`;
}

export function discardUpload(
  { mediaStore }: AppContext,
  attachment: Attachment,
): Promise<void> {
  return mediaStore
    .deleteUpload(getUploadKey(attachment))
    .catch(translateStoreError);
}

/** Verifies and stores a complete upload. After a temporary failure the upload stays, for another attempt. */
export async function finishUpload(
  context: AppContext,
  attachment: Attachment,
): Promise<string> {
  const content = await context.mediaStore
    .readFile(getUploadKey(attachment))
    .catch(translateStoreError);
  try {
    const remoteKey = await storeFile(
      context,
      attachment,
      requireFound(content ?? undefined, 'Upload'),
    );
    await discardUpload(context, attachment);
    return remoteKey;
  } catch (error) {
    content?.destroy();
    if (error instanceof ApiError && error.code !== 'service_unavailable') {
      await discardUpload(context, attachment);
    }
    throw error;
  }
}

async function hasAllBytes(
  { mediaStore }: AppContext,
  attachment: Attachment,
): Promise<boolean> {
  const key = getUploadKey(attachment);
  const { offset } = await mediaStore.getUploadStore().getUpload(key);
  if (offset > 0) {
    return offset === attachment.bytes;
  }
  // Some S3-compatible stores list no parts for a completed upload, which reads as offset 0.
  const lastIndex = attachment.bytes - 1;
  const lastByte = await mediaStore.readFile(key, {
    start: lastIndex,
    end: lastIndex,
  });
  return lastByte !== null && (await lastByte.toArray()).length > 0;
}

/** Finishes an upload that received its last byte just before its process died. */
export async function finishInterruptedUpload(
  context: AppContext,
  attachment: Attachment,
): Promise<string | null> {
  const isComplete = await hasAllBytes(context, attachment).catch(error =>
    error === ERRORS.FILE_NOT_FOUND || error === ERRORS.FILE_NO_LONGER_EXISTS
      ? false
      : translateStoreError(error),
  );
  return isComplete ? finishUpload(context, attachment) : null;
}

export function deleteAbandonedUploads(context: AppContext): Promise<void> {
  return context.mediaStore.deleteUploadsBefore(
    addMilliseconds(context.getNow(), -UPLOAD_LIFETIME_MS),
  );
}
