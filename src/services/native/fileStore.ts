import {
  CachesDirectoryPath,
  exists,
  getFSInfo,
  hash,
  readDir,
  stat,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Clock } from '../clock';
import type { FileStore } from '../fileStore';
import {
  convertUriToPath,
  deleteIfPresent,
  getMediaPath,
  moveToMedia,
} from './fileSystem';

/** A younger temporary file may still be in use by a picker or a transfer. */
const MIN_TEMPORARY_FILE_AGE_MS = 60 * 60_000;

/** What the image picker, the document picker, the resizer and transfers write to the shared cache. */
const CACHE_ENTRY_PATTERN =
  /^rn_image_picker_lib_temp_|^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|\.JPEG$/i;

async function listTemporaryEntries() {
  const cacheEntries = (await readDir(CachesDirectoryPath)).filter(({ name }) =>
    CACHE_ENTRY_PATTERN.test(name),
  );
  // On Android the temporary directory is the cache directory.
  return Platform.OS === 'ios'
    ? [
        ...cacheEntries,
        ...(await readDir(TemporaryDirectoryPath)).filter(entry =>
          entry.isFile(),
        ),
      ]
    : cacheEntries;
}

export function createFileStore(clock: Clock): FileStore {
  return {
    importFile: (temporaryUri, path) =>
      moveToMedia(convertUriToPath(temporaryUri), path),

    async getFileSize(path) {
      const absolutePath = getMediaPath(path);
      return (await exists(absolutePath))
        ? (await stat(absolutePath)).size
        : null;
    },

    calculateSha256: path => hash(getMediaPath(path), 'sha256'),

    getUri: path => `file://${encodeURI(getMediaPath(path))}`,

    async openFile(path, mime) {
      if (Platform.OS === 'ios') {
        await BlobUtil.ios.openDocument(getMediaPath(path));
      } else {
        await BlobUtil.android.actionViewIntent(getMediaPath(path), mime);
      }
    },

    async listFiles(directory) {
      if (!(await exists(getMediaPath(directory)))) {
        return [];
      }
      return (await readDir(getMediaPath(directory)))
        .filter(entry => entry.isFile())
        .map(({ name, size }) => ({
          path: `${directory}/${name}`,
          bytes: size,
        }));
    },

    deletePath: path => deleteIfPresent(getMediaPath(path)),

    async deleteTemporaryFiles() {
      const cutoffMs = clock.getNow().getTime() - MIN_TEMPORARY_FILE_AGE_MS;
      for (const { path, mtime } of await listTemporaryEntries()) {
        if (mtime && mtime.getTime() < cutoffMs) {
          await deleteIfPresent(path);
        }
      }
    },

    getFreeBytes: async () => (await getFSInfo()).freeSpace,
  };
}
