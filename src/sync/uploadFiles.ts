import { getAttachmentKind, type ErrorCode } from '@waypost/domain';
import { uploadWholeFile, type LocalFile } from '../api/mediaApi';
import { hasErrorCode, RequestError } from '../api/requestError';
import {
  acknowledgeUpload,
  countFailedUpload,
  listReadyUploads,
  rejectUpload,
  type QueuedUpload,
} from '../repositories/uploadQueueRepository';
import { MAX_ATTEMPT_COUNT } from './retrySchedule';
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
  const isWaitingForWifi =
    getAttachmentKind(upload.mime) === 'video' &&
    !upload.isCellularAllowed &&
    context.isVideoWifiOnly() &&
    !context.services.network.getState().isWifi;
  return !isWaitingForWifi && !context.retries.isWaiting(upload.attachmentId);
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
    await countFailedUpload(database, upload.sequence, MAX_ATTEMPT_COUNT);
    retries.scheduleRetry(upload.attachmentId, upload.attemptCount + 1);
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
  const reportProgress = (sentBytes: number) =>
    status.setState({
      activeUpload: { attachmentId, sentBytes: Math.min(sentBytes, bytes) },
    });
  try {
    reportProgress(0);
    const remoteKey = await context.session.authorize(connection =>
      uploadWholeFile(connection, file, reportProgress),
    );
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
    const upload = uploads.find(candidate => isUploadDue(context, candidate));
    if (!upload) {
      break;
    }
    hasUploaded = (await attemptUpload(context, upload)) || hasUploaded;
    context.onDataChange();
  }
  return hasUploaded;
}
