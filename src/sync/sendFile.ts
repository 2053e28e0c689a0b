import { uploadWholeFile, type LocalFile } from '../api/mediaApi';
import { RequestError } from '../api/requestError';
import {
  fetchUploadState,
  SLICE_BYTES,
  uploadNextSlice,
} from '../api/resumableUpload';
import {
  updateUpload,
  type QueuedUpload,
} from '../repositories/uploadQueueRepository';
import type { SyncContext } from './syncContext';
import { isWaitingForWifi } from './wifiRule';

export function isResumable(bytes: number): boolean {
  return bytes > SLICE_BYTES;
}

export function isNetworkAllowed(
  context: SyncContext,
  upload: QueuedUpload,
): boolean {
  return !isWaitingForWifi(upload, {
    isVideoWifiOnly: context.isVideoWifiOnly(),
    isWifi: context.services.network.getState().isWifi,
  });
}

async function sendSlices(
  context: SyncContext,
  upload: QueuedUpload,
  file: LocalFile,
  onProgress: (sentBytes: number) => void,
) {
  const { database, session } = context;
  let state = await session.authorize(connection =>
    fetchUploadState(connection, file),
  );
  const initialOffset = state.offset;
  while (!state.remoteKey) {
    const { offset } = state;
    if (offset >= file.bytes) {
      throw new RequestError(
        'network',
        `The server has all ${file.bytes} bytes but sent no remoteKey`,
      );
    }
    if (!isNetworkAllowed(context, upload)) {
      return undefined;
    }
    onProgress(offset);
    state = await session.authorize(connection =>
      uploadNextSlice(connection, file, offset, onProgress),
    );
    // An upload that makes progress starts the retry schedule afresh, however often it is cut.
    if (offset === initialOffset && offset > 0) {
      await updateUpload(database, file.attachmentId, { attemptCount: 0 });
    }
  }
  return state.remoteKey;
}

/** Resolves to the file's `remoteKey`, or to undefined when the upload paused to wait for Wi-Fi. */
export function sendFile(
  context: SyncContext,
  upload: QueuedUpload,
  file: LocalFile,
): Promise<string | undefined> {
  const { attachmentId, bytes } = file;
  // A multipart body is slightly larger than its file.
  const reportProgress = (sentBytes: number) =>
    context.status.setState({
      activeUpload: { attachmentId, sentBytes: Math.min(sentBytes, bytes) },
    });
  reportProgress(0);
  return isResumable(bytes)
    ? sendSlices(context, upload, file, reportProgress)
    : context.session.authorize(connection =>
        uploadWholeFile(connection, file, reportProgress),
      );
}
