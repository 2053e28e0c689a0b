import { ERRORS, Metadata, Server, TUS_RESUMABLE } from '@tus/server';
import type { Request, Response } from 'express';
import type { AppContext } from '../../context';
import { createFieldError } from '../../errors';
import { parseInput } from '../../http/parseInput';
import { translateStoreError } from '../../storage/storeErrors';
import { attachmentIdSchema } from './schemas';
import type { Attachment } from './service';
import {
  discardUpload,
  finishInterruptedUpload,
  finishUpload,
  getUploadKey,
} from './uploadService';

export const UPLOADS_PATH = '/media/uploads';
const REMOTE_KEY_HEADER = 'X-Remote-Key';
const STORED_STATUS_BY_METHOD: Record<string, number> = {
  POST: 201,
  HEAD: 200,
  PATCH: 204,
};

export function parseUploadMetadata(request: Request) {
  try {
    return parseInput(
      attachmentIdSchema,
      Metadata.parse(request.get('Upload-Metadata')),
    );
  } catch {
    throw createFieldError(
      'Upload-Metadata',
      'must hold the key attachmentId with a UUID',
    );
  }
}

function getUploadPath({ id }: Attachment): string {
  return `${UPLOADS_PATH}/${id}`;
}

/** The protocol's own 4xx answers pass. Everything else goes to the API's error handler. */
async function translateUploadError(
  context: AppContext,
  error: Error | { status_code: number },
): Promise<undefined> {
  if (error instanceof Error || error.status_code >= 500) {
    translateStoreError(error);
  }
  // The S3 store also reports an outage as a missing upload, which would make the phone start again.
  if (error === ERRORS.FILE_NOT_FOUND) {
    await context.mediaStore.checkHealth().catch(translateStoreError);
  }
}

/** The server holds no state, so each request gets one that is bound to its authorised attachment. */
function createUploadServer(
  context: AppContext,
  attachment: Attachment,
): Server {
  return new Server({
    path: UPLOADS_PATH,
    datastore: context.mediaStore.getUploadStore(),
    locker: context.uploadLocker,
    allowedOrigins: [],
    namingFunction: () => getUploadKey(attachment),
    getFileIdFromRequest: () => getUploadKey(attachment),
    generateUrl: () => getUploadPath(attachment),
    async onUploadCreate(_request, { size }) {
      if (size !== attachment.bytes) {
        throw createFieldError(
          'Upload-Length',
          `must be the declared ${attachment.bytes} bytes`,
          'checksum_mismatch',
        );
      }
      await discardUpload(context, attachment);
      return { metadata: { attachmentId: attachment.id } };
    },
    onUploadFinish: async () => ({
      headers: { [REMOTE_KEY_HEADER]: await finishUpload(context, attachment) },
    }),
    onResponseError: (_request, error) => translateUploadError(context, error),
  });
}

/** Serves one tus 1.0 request. Only an answer with `X-Remote-Key` means that the file is stored. */
export async function handleUploadRequest(
  context: AppContext,
  attachment: Attachment,
  request: Request,
  response: Response,
): Promise<void> {
  const remoteKey =
    attachment.remoteKey ??
    (request.method === 'HEAD'
      ? await finishInterruptedUpload(context, attachment)
      : null);
  if (!remoteKey) {
    await createUploadServer(context, attachment).handle(request, response);
    return;
  }
  response
    .status(STORED_STATUS_BY_METHOD[request.method] ?? 204)
    .set({
      'Tus-Resumable': TUS_RESUMABLE,
      Location: getUploadPath(attachment),
      'Upload-Length': attachment.bytes,
      'Upload-Offset': attachment.bytes,
      [REMOTE_KEY_HEADER]: remoteKey,
    })
    .end();
}
