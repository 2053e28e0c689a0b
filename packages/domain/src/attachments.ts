const MEGABYTE = 1024 * 1024;

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_VIDEO_BYTES = 100 * MEGABYTE;
export const MAX_FILE_BYTES = 25 * MEGABYTE;
export const MAX_PHOTO_SIDE_PX = 1920;

export type AttachmentKind = 'photo' | 'video' | 'file';

export function getAttachmentKind(mime: string): AttachmentKind {
  if (mime.startsWith('image/')) {
    return 'photo';
  }
  return mime.startsWith('video/') ? 'video' : 'file';
}

export function getMaxAttachmentBytes(mime: string): number {
  return getAttachmentKind(mime) === 'video' ? MAX_VIDEO_BYTES : MAX_FILE_BYTES;
}

export function validateAttachmentSize({
  mime,
  bytes,
}: {
  mime: string;
  bytes: number;
}): 'file_empty' | 'file_too_large' | null {
  if (bytes === 0) {
    return 'file_empty';
  }
  return bytes > getMaxAttachmentBytes(mime) ? 'file_too_large' : null;
}
