import { promisify } from 'node:util';
import { MAX_VIDEO_BYTES } from '@waypost/domain';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { AppContext } from '../../context';
import { ApiError, createFieldError } from '../../errors';
import { parseInput } from '../../http/parseInput';
import type { Actor } from '../auth/sessionService';
import { attachmentIdSchema } from './schemas';
import { getOwnAttachment, storeFile } from './service';

const MAX_BODY_BYTES = MAX_VIDEO_BYTES + 64 * 1024;

/** Streams the part named `file` into the store, and returns its `remoteKey`. */
export async function receiveMultipartFile(
  context: AppContext,
  actor: Actor,
  request: Request,
  response: Response,
): Promise<string> {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw createFieldError(
      'file',
      `must not exceed ${MAX_VIDEO_BYTES} bytes`,
      'payload_too_large',
    );
  }
  let remoteKey: string | undefined;
  let storeError: unknown;

  async function storePart({ stream }: Express.Multer.File) {
    const { attachmentId } = parseInput(attachmentIdSchema, request.body);
    const attachment = await getOwnAttachment(context, actor, attachmentId);
    // multer drains a refused part itself; a destroyed stream would replace the reason for the refusal.
    remoteKey = await storeFile(
      context,
      attachment,
      stream.iterator({ destroyOnReturn: false }),
    );
  }

  const parseBody = multer({
    limits: {
      files: 1,
      fields: 10,
      fieldSize: 1024,
      fieldNameSize: 100,
      fileSize: MAX_BODY_BYTES,
    },
    storage: {
      _handleFile: (_request, file, callback) =>
        storePart(file).then(
          () => callback(null, {}),
          error => {
            storeError = file.stream.errored ? undefined : error;
            callback(error);
          },
        ),
      _removeFile: (_request, _file, callback) => callback(null),
    },
  }).single('file');

  await promisify(parseBody)(request, response).catch((error: Error) => {
    throw (
      storeError ??
      new ApiError(
        'malformed_request',
        `Invalid multipart body: ${error.message}`,
      )
    );
  });
  if (!remoteKey) {
    throw createFieldError(
      'file',
      'is required, as a part with a file name after attachmentId',
    );
  }
  return remoteKey;
}
