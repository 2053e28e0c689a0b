import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

export const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/databases`;
export const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

export function getMediaPath(relativePath: string): string {
  return `${MEDIA_DIRECTORY}/${relativePath}`;
}

/** `deleteTemporaryFiles` recognises the name. */
export function createTemporaryPath(): string {
  return `${CachesDirectoryPath}/${createUuid()}`;
}

/** Pickers return percent-encoded URIs, which the file libraries do not decode. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** On Android the manifest excludes the whole app from backups. */
export function createDirectoryWithoutBackup(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

export async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export async function moveToMedia(
  sourcePath: string,
  relativePath: string,
): Promise<void> {
  const path = getMediaPath(relativePath);
  await createDirectoryWithoutBackup(MEDIA_DIRECTORY);
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  // iOS refuses to move onto an existing file.
  await deleteIfPresent(path);
  await moveFile(sourcePath, path);
}
