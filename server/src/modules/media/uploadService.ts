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

/** Finishes an upload that received its last byte just before its process died. */
export async function finishInterruptedUpload(
  context: AppContext,
  attachment: Attachment,
): Promise<string | null> {
  const upload = await context.mediaStore
    .getUploadStore()
    .getUpload(getUploadKey(attachment))
    .catch(error =>
      error === ERRORS.FILE_NOT_FOUND || error === ERRORS.FILE_NO_LONGER_EXISTS
        ? null
        : translateStoreError(error),
    );
  return upload?.offset === attachment.bytes
    ? finishUpload(context, attachment)
    : null;
}

export function deleteAbandonedUploads(context: AppContext): Promise<void> {
  return context.mediaStore.deleteUploadsBefore(
    addMilliseconds(context.getNow(), -UPLOAD_LIFETIME_MS),
  );
}
