import {
  getAttachmentKind,
  MAX_PHOTO_SIDE_PX,
  validateAttachmentSize,
} from '@waypost/domain';
import { v4 as createUuid } from 'uuid';
import type { ImportedFile } from '../repositories/attachmentRepository';
import type { PickedFile } from '../services/mediaPicker';
import type { UserContext } from './userContext';

const MAX_FILE_NAME_LENGTH = 200;

/** Compresses a photo, moves the file to durable storage and checks its size. A refused file is deleted. */
export async function importPickedFile(
  { services: { files, mediaPicker }, user }: UserContext,
  pickedFile: PickedFile,
): Promise<ImportedFile | 'file_empty' | 'file_too_large'> {
  const { uri, fileName, mime } =
    getAttachmentKind(pickedFile.mime) === 'photo'
      ? await mediaPicker.compressPhoto(pickedFile, MAX_PHOTO_SIDE_PX)
      : pickedFile;
  // The system's viewer chooses an app by the extension.
  const extension = /\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0] ?? '';
  const localPath = `${user.id}/${createUuid()}${extension}`;
  await files.importFile(uri, localPath);

  const bytes = (await files.getFileSize(localPath)) ?? 0;
  const errorCode = validateAttachmentSize({ mime, bytes });
  if (errorCode) {
    await files.deletePath(localPath);
    return errorCode;
  }
  return {
    fileName: fileName.slice(-MAX_FILE_NAME_LENGTH),
    mime,
    bytes,
    sha256: await files.calculateSha256(localPath),
    localPath,
  };
}
