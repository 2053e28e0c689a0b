import { promisify } from 'node:util';
import { MAX_IMPORT_BYTES } from '@waypost/domain';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, createFieldError } from '../../errors';

/** Reads the part named `file` into memory, and the other parts into `request.body`. */
export async function receiveFile(
  request: Request,
  response: Response,
): Promise<Buffer> {
  const parseBody = multer({
    limits: {
      files: 1,
      fields: 10,
      fieldSize: 1024,
      fieldNameSize: 100,
      fileSize: MAX_IMPORT_BYTES,
    },
  }).single('file');
  await promisify(parseBody)(request, response).catch((error: Error) => {
    throw error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
      ? createFieldError(
          'file',
          `must not exceed ${MAX_IMPORT_BYTES} bytes`,
          'payload_too_large',
        )
      : new ApiError(
          'malformed_request',
          `Invalid multipart body: ${error.message}`,
        );
  });
  if (!request.file) {
    throw createFieldError(
      'file',
      'is required, as a multipart part with a file name',
    );
  }
  return request.file.buffer;
}
