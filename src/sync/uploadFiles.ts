import type { ErrorCode } from '@waypost/domain';
import { hasErrorCode } from '../api/requestError';
import {
  acknowledgeUpload,
  countFailedUpload,
  listReadyUploads,
  rejectUpload,
  type QueuedUpload,
} from '../repositories/uploadQueueRepository';
import { MAX_ATTEMPT_COUNT } from './retrySchedule';
import { isNetworkAllowed, isResumable, sendFile } from './sendFile';
import {
  isSendingPossible,
  reportFailure,
  type SyncContext,
} from './syncContext';

/** The refusals that sending the same file again cannot change. */
const REJECTION_CODES: ErrorCode[] = [
  'not_found',
  'forbidden',
  'file_empty',
  'file_too_large',
];

function isUploadDue(context: SyncContext, upload: QueuedUpload): boolean {
  return (
    isNetworkAllowed(context, upload) &&
    !context.retries.isWaiting(upload.attachmentId)
  );
}

async function findRejectionCode(
  { services }: SyncContext,
  { localPath, sha256 }: QueuedUpload,
  error: unknown,
) {
  if (!hasErrorCode(error, 'checksum_mismatch')) {
    return REJECTION_CODES.find(code => hasErrorCode(error, code));
  }
  // An intact file was damaged on its way, and is worth sending again.
  const localSha256 = await services.files
    .calculateSha256(localPath ?? '')
    .catch(() => null);
  return localSha256 === sha256 ? undefined : 'checksum_mismatch';
}

async function handleFailure(
  context: SyncContext,
  upload: QueuedUpload,
  error: unknown,
) {
  const { database, retries } = context;
  reportFailure(context, error);
  const rejectionCode = await findRejectionCode(context, upload, error);
  if (rejectionCode) {
    await rejectUpload(database, upload.sequence, rejectionCode);
  } else if (isSendingPossible(context)) {
    const attemptCount = await countFailedUpload(
      database,
      upload.sequence,
      MAX_ATTEMPT_COUNT,
    );
    retries.scheduleRetry(upload.attachmentId, attemptCount);
  }
}

/** Resolves to whether the server acknowledged the file. */
async function attemptUpload(
  context: SyncContext,
  upload: QueuedUpload,
): Promise<boolean> {
  const { database, services } = context;
  const { attachmentId, localPath, mime, bytes, sequence } = upload;
  // Android uploads a missing file as an empty body.
  if (
    localPath === null ||
    (await services.files.getFileSize(localPath)) === null
  ) {
    await rejectUpload(database, sequence, 'file_missing');
    return false;
  }
  const remoteKey = await sendFile(context, upload, {
    attachmentId,
    path: localPath,
    mime,
    bytes,
  });
  if (remoteKey) {
    await database
      .transaction()
      .execute(transaction =>
        acknowledgeUpload(transaction, sequence, remoteKey),
      );
  }
  return remoteKey !== undefined;
}

/** Sends files one at a time until none is due. Resolves to whether the server acknowledged any. */
export async function uploadFiles(context: SyncContext): Promise<boolean> {
  let hasUploaded = false;
  while (isSendingPossible(context)) {
    const uploads = await listReadyUploads(context.database);
    const dueUploads = uploads.filter(candidate =>
      isUploadDue(context, candidate),
    );
    // Small files go first, so that a video does not hold back a day's photos.
    const upload =
      dueUploads.find(({ bytes }) => !isResumable(bytes)) ?? dueUploads[0];
    if (!upload) {
      break;
    }
    try {
      hasUploaded = (await attemptUpload(context, upload)) || hasUploaded;
    } catch (error) {
      await handleFailure(context, upload, error);
    } finally {
      context.status.setState({ activeUpload: null });
    }
    context.onDataChange();
  }
  return hasUploaded;
}
