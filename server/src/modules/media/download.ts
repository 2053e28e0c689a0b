import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import type { AppContext } from '../../context';
import type { ByteRange } from '../../storage/mediaStore';
import { readFile, type Attachment } from './service';
import { getThumbnail } from './thumbnailService';

/** Types that a browser displays without running anything. Every other file is a download of opaque bytes. */
const INLINE_MIME =
  /^(image\/(jpeg|png|gif|webp|heic|heif)|video\/(mp4|quicktime|webm|3gpp))$/;
const CONTENT_POLICY = "default-src 'none'; media-src 'self'; sandbox";

function setFileHeaders(
  request: Request,
  response: Response,
  fileName: string,
  mime: string,
): void {
  const isInline = INLINE_MIME.test(mime);
  response.attachment(fileName.replace(/[/\\\p{Control}\p{Format}]/gu, '_'));
  if (isInline) {
    response.set(
      'Content-Disposition',
      response.get('Content-Disposition')?.replace(/^attachment/, 'inline'),
    );
  }
  response.set({
    'Content-Type': isInline ? mime : 'application/octet-stream',
    'Content-Security-Policy': CONTENT_POLICY,
    // A phone keeps files in the user's own storage, not in the HTTP cache that its users share.
    'Cache-Control': `${request.headers.authorization ? 'no-store' : 'private, max-age=3600'}, no-transform`,
  });
}

/** A malformed header and a request for several ranges get the whole file, as HTTP allows. */
function parseRange(
  request: Request,
  byteCount: number,
): ByteRange | 'unsatisfiable' | undefined {
  const ranges = request.range(byteCount, { combine: true });
  if (ranges === -1) {
    return 'unsatisfiable';
  }
  return typeof ranges === 'object' &&
    ranges.type === 'bytes' &&
    ranges.length === 1
    ? ranges[0]
    : undefined;
}

export async function sendFile(
  context: AppContext,
  attachment: Attachment,
  request: Request,
  response: Response,
): Promise<void> {
  const { bytes, fileName, mime } = attachment;
  const range = parseRange(request, bytes);
  if (range === 'unsatisfiable') {
    response.status(416).set('Content-Range', `bytes */${bytes}`).end();
    return;
  }
  const content = await readFile(context, attachment, range);
  setFileHeaders(request, response, fileName, mime);
  response.set({
    'Accept-Ranges': 'bytes',
    'Content-Length': range ? range.end - range.start + 1 : bytes,
  });
  if (range) {
    response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${bytes}`);
  }
  if (request.method === 'HEAD') {
    content.destroy();
    response.end();
  } else {
    await pipeline(content, response);
  }
}

export async function sendThumbnail(
  context: AppContext,
  attachment: Attachment,
  request: Request,
  response: Response,
): Promise<void> {
  const thumbnail = await getThumbnail(context, attachment);
  setFileHeaders(request, response, 'thumbnail.jpg', 'image/jpeg');
  response.send(thumbnail);
}
