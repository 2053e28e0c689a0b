import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../services/fileTransfer';
import { createHeaders, type ApiConnection } from './client';
import {
  createForeignResponseError,
  createResponseError,
} from './requestError';
import { sendWithTimeout } from './timeout';

const STALL_TIMEOUT_MS = 60_000;

export interface MediaConnection extends ApiConnection {
  services: ApiConnection['services'] & { fileTransfer: FileTransfer };
}

export interface LocalFile {
  attachmentId: string;
  path: string;
  mime: string;
  bytes: number;
}

export function transferFile<Result>(
  connection: MediaConnection,
  request: Pick<TransferRequest, 'url' | 'path'> &
    Partial<Pick<TransferRequest, 'headers' | 'onProgress'>>,
  transfer: (request: TransferRequest) => Promise<Result>,
): Promise<Result> {
  const { services, signal } = connection;
  return sendWithTimeout(
    { clock: services.clock, timeoutMs: STALL_TIMEOUT_MS, signal },
    (transferSignal, restartTimeout) =>
      transfer({
        ...request,
        headers: { ...createHeaders(connection), ...request.headers },
        signal: transferSignal,
        onProgress(transferredBytes) {
          if (!transferSignal.aborted) {
            restartTimeout();
            request.onProgress?.(transferredBytes);
          }
        },
      }),
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export function assertSuccess({ status, body }: TransferResponse): void {
  if (status < 200 || status >= 300) {
    throw createResponseError(status, parseJson(body));
  }
}

/** Sends the whole file in one request, and resolves to its `remoteKey`. */
export async function uploadWholeFile(
  connection: MediaConnection,
  { attachmentId, path, mime }: LocalFile,
  onProgress: (sentBytes: number) => void,
): Promise<string> {
  const response = await transferFile(
    connection,
    { url: `${connection.serverUrl}/media`, path, onProgress },
    request =>
      connection.services.fileTransfer.uploadMultipart({
        ...request,
        fields: { attachmentId },
        mime,
      }),
  );
  assertSuccess(response);
  const { remoteKey } = (parseJson(response.body) ?? {}) as {
    remoteKey?: string;
  };
  if (!remoteKey) {
    throw createForeignResponseError();
  }
  return remoteKey;
}

export async function downloadMedia(
  connection: MediaConnection,
  attachmentId: string,
  size: 'thumbnail' | 'original',
  path: string,
): Promise<void> {
  const query = size === 'thumbnail' ? '?size=thumbnail' : '';
  const { status } = await transferFile(
    connection,
    { url: `${connection.serverUrl}/media/${attachmentId}${query}`, path },
    request => connection.services.fileTransfer.downloadFile(request),
  );
  if (status !== 200) {
    throw createResponseError(status, undefined);
  }
}
