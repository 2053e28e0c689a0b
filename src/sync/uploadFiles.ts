import type { ErrorCode } from '@waypost/domain';
import type { LocalFile } from '../api/mediaApi';
import { hasErrorCode, RequestError } from '../api/requestError';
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

async function handleFailure(
  context: SyncContext,
  upload: QueuedUpload,
  file: LocalFile,
  error: RequestError,
) {
  const { database, services, retries } = context;
  const rejectionCode = REJECTION_CODES.find(code => code === error.code);
  if (rejectionCode) {
    await rejectUpload(database, upload.sequence, rejectionCode);
  } else if (
    hasErrorCode(error, 'checksum_mismatch') &&
    (await services.files.calculateSha256(file.path)) !== upload.sha256
  ) {
    await rejectUpload(database, upload.sequence, 'checksum_mismatch');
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
  const { database, services, status } = context;
  const { attachmentId, localPath, mime, bytes } = upload;
  // Android uploads a missing file as an empty body.
  if (
    localPath === null ||
    (await services.files.getFileSize(localPath)) === null
  ) {
    await rejectUpload(database, upload.sequence, 'file_missing');
    return false;
  }
  const file = { attachmentId, path: localPath, mime, bytes };
  try {
    const remoteKey = await sendFile(context, upload, file);
    if (!remoteKey) {
      return false;
    }
    await database
      .transaction()
      .execute(transaction =>
        acknowledgeUpload(transaction, upload.sequence, remoteKey),
      );
    return true;
  } catch (error) {
    if (!(error instanceof RequestError)) {
      throw error;
    }
    reportFailure(context, error);
    await handleFailure(context, upload, file, error);
    return false;
  } finally {
    status.setState({ activeUpload: null });
  }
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
    hasUploaded = (await attemptUpload(context, upload)) || hasUploaded;
    context.onDataChange();
  }
  return hasUploaded;
}
