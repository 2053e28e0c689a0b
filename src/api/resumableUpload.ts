import { createHeaders } from './client';
import {
  assertSuccess,
  transferFile,
  type LocalFile,
  type MediaConnection,
} from './mediaApi';
import { createForeignResponseError, RequestError } from './requestError';
import { sendWithTimeout } from './timeout';

/** Hermes provides it, but React Native's types omit it. */
declare function btoa(text: string): string;

/** A cut link repeats at most one slice, and iOS holds only a slice in memory. */
export const SLICE_BYTES = 2 * 1024 * 1024;

const CONTROL_TIMEOUT_MS = 60_000;
const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };

/** Only a `remoteKey` means that the server has verified and stored the file. */
export interface UploadState {
  offset: number;
  remoteKey: string | undefined;
}

function getUploadUrl(
  { serverUrl }: MediaConnection,
  { attachmentId }: LocalFile,
): string {
  return `${serverUrl}/media/uploads/${attachmentId}`;
}

function parseUploadState(headers: Record<string, string>): UploadState {
  const offset = Number(headers['upload-offset']);
  const remoteKey = headers['x-remote-key'];
  if (!remoteKey && !Number.isInteger(offset)) {
    throw createForeignResponseError();
  }
  return { offset, remoteKey };
}

function sendControlRequest(
  connection: MediaConnection,
  method: string,
  url: string,
  headers: Record<string, string> = {},
) {
  const { services, signal } = connection;
  return sendWithTimeout(
    { clock: services.clock, timeoutMs: CONTROL_TIMEOUT_MS, signal },
    async requestSignal => {
      const response = await services.fetch(
        new Request(url, {
          method,
          headers: { ...createHeaders(connection), ...TUS_HEADERS, ...headers },
          credentials: 'omit',
          signal: requestSignal,
        }),
      );
      const responseHeaders: Record<string, string> = {};
      response.headers.forEach((value: string, name: string) => {
        responseHeaders[name] = value;
      });
      return {
        status: response.status,
        headers: responseHeaders,
        body: await response.text(),
      };
    },
  );
}

async function createUpload(
  connection: MediaConnection,
  file: LocalFile,
): Promise<UploadState> {
  const response = await sendControlRequest(
    connection,
    'POST',
    `${connection.serverUrl}/media/uploads`,
    {
      'Upload-Length': String(file.bytes),
      'Upload-Metadata': `attachmentId ${btoa(file.attachmentId)}`,
    },
  );
  assertSuccess(response);
  return parseUploadState({ 'upload-offset': '0', ...response.headers });
}

/** Asks how much of the file the server has, and creates the upload if it has none. */
export async function fetchUploadState(
  connection: MediaConnection,
  file: LocalFile,
): Promise<UploadState> {
  const response = await sendControlRequest(
    connection,
    'HEAD',
    getUploadUrl(connection, file),
  );
  if (response.status === 404 || response.status === 410) {
    return createUpload(connection, file);
  }
  assertSuccess(response);
  return parseUploadState(response.headers);
}

export async function uploadNextSlice(
  connection: MediaConnection,
  file: LocalFile,
  start: number,
  onProgress: (sentBytes: number) => void,
): Promise<UploadState> {
  const response = await transferFile(
    connection,
    {
      url: getUploadUrl(connection, file),
      path: file.path,
      headers: {
        ...TUS_HEADERS,
        'Content-Type': 'application/offset+octet-stream',
        'Upload-Offset': String(start),
      },
      onProgress: sliceBytes => onProgress(start + sliceBytes),
    },
    request =>
      connection.services.fileTransfer.uploadSlice({
        ...request,
        start,
        end: Math.min(start + SLICE_BYTES, file.bytes),
      }),
  );
  assertSuccess(response);
  const state = parseUploadState(response.headers);
  if (!state.remoteKey && state.offset <= start) {
    throw new RequestError(
      'network',
      `Upload-Offset did not advance from ${start}`,
    );
  }
  return state;
}
