import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { getAttachmentKind } from '@waypost/domain';
import sharp from 'sharp';
import type { AppContext } from '../../context';
import { createFieldError } from '../../errors';
import { translateStoreError } from '../../storage/storeErrors';
import { readFile, type Attachment } from './service';

const THUMBNAIL_SIDE_PX = 480;
const MAX_SOURCE_PIXEL_COUNT = 50_000_000;
/** JPEG, PNG, GIF and WebP. The declared type is the uploader's claim, and sharp would also parse SVG. */
const RASTER_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s;

function refuseThumbnail(): never {
  throw createFieldError(
    'size',
    `a thumbnail needs a JPEG, PNG, GIF or WebP image of at most ${MAX_SOURCE_PIXEL_COUNT} pixels`,
    'invalid_file',
  );
}

async function renderThumbnail(source: Buffer): Promise<Buffer> {
  if (!RASTER_SIGNATURE.test(source.toString('latin1', 0, 12))) {
    refuseThumbnail();
  }
  return sharp(source, {
    limitInputPixels: MAX_SOURCE_PIXEL_COUNT,
    autoOrient: true,
  })
    .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseThumbnail);
}

/** Returns a JPEG, which is rendered on the first request and then kept in the store. */
export async function getThumbnail(
  context: AppContext,
  attachment: Attachment,
): Promise<Buffer> {
  if (getAttachmentKind(attachment.mime) !== 'photo') {
    refuseThumbnail();
  }
  const key = `thumbnails/${attachment.id}`;
  const stored = await context.mediaStore
    .readFile(key)
    .catch(translateStoreError);
  if (stored) {
    return buffer(stored);
  }
  const thumbnail = await renderThumbnail(
    await buffer(await readFile(context, attachment)),
  );
  await context.mediaStore
    .putFile(key, Readable.from(thumbnail))
    .catch(translateStoreError);
  return thumbnail;
}
