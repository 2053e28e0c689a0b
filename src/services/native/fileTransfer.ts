import { stat } from '@dr.pogodin/react-native-fs';
import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../fileTransfer';
import {
  createTemporaryPath,
  deleteIfPresent,
  getMediaPath,
  moveToMedia,
} from './fileSystem';

/** A captive portal's redirect must not turn into a 200. */
const REQUEST_OPTIONS = { followRedirect: false };
const PROGRESS_OPTIONS = { interval: 250 };

async function runTask(
  signal: AbortSignal,
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal.aborted) {
    throw new Error('The transfer was aborted before it started');
  }
  const task = startTask();
  const cancelTask = () => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    const response = await task;
    // Android delivers the status in a separate event, which can arrive too late.
    if (!response.info().status) {
      throw new Error('The transfer ended without an HTTP status');
    }
    return response;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

async function sendBody(
  method: 'POST' | 'PATCH',
  { url, headers, signal, onProgress }: TransferRequest,
  body: string | Record<string, string>[],
): Promise<TransferResponse> {
  const response = await runTask(signal, () =>
    BlobUtil.config(REQUEST_OPTIONS)
      .fetch(method, url, headers, body)
      .uploadProgress(PROGRESS_OPTIONS, sentBytes => onProgress(sentBytes)),
  );
  const info = response.info();
  return {
    status: info.status,
    headers: Object.fromEntries(
      Object.entries<string>(info.headers ?? {}).map(([name, value]) => [
        name.toLowerCase(),
        value,
      ]),
    ),
    body: (await response.text()) ?? '',
  };
}

async function withTemporaryFile<Result>(
  operation: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = createTemporaryPath();
  try {
    return await operation(temporaryPath);
  } finally {
    // A failure here must not hide the response. `deleteTemporaryFiles` removes the leftover.
    await deleteIfPresent(temporaryPath).catch(() => {});
  }
}

export function createFileTransfer(): FileTransfer {
  return {
    async uploadMultipart(request) {
      const path = getMediaPath(request.path);
      // `stat` rejects for a missing file, which Android would upload as an empty part.
      await stat(path);
      const headers = {
        ...request.headers,
        'Content-Type': 'multipart/form-data',
      };
      return sendBody('POST', { ...request, headers }, [
        ...Object.entries(request.fields).map(([name, data]) => ({
          name,
          data,
        })),
        // blob-util does not escape `filename`, so the user's file name is not used.
        {
          name: 'file',
          filename: 'upload',
          type: request.mime,
          data: BlobUtil.wrap(path),
        },
      ]);
    },

    uploadSlice: request =>
      withTemporaryFile(async slicePath => {
        const { path, start, end } = request;
        await BlobUtil.fs.slice(getMediaPath(path), slicePath, start, end);
        const { size } = await stat(slicePath);
        if (size !== end - start) {
          throw new Error(
            `The slice ${start}-${end} of ${path} has ${size} bytes`,
          );
        }
        return sendBody('PATCH', request, BlobUtil.wrap(slicePath));
      }),

    downloadFile: ({ url, headers, path, signal, onProgress }) =>
      withTemporaryFile(async temporaryPath => {
        const response = await runTask(signal, () =>
          BlobUtil.config({ ...REQUEST_OPTIONS, path: temporaryPath })
            .fetch('GET', url, headers)
            .progress(PROGRESS_OPTIONS, receivedBytes =>
              onProgress(receivedBytes),
            ),
        );
        const { status } = response.info();
        if (status === 200) {
          await moveToMedia(temporaryPath, path);
        }
        return { status };
      }),
  };
}
