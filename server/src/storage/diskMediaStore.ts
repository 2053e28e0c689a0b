import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { FileStore } from '@tus/file-store';
import { UPLOAD_KEY_PREFIX, type MediaStore } from './mediaStore';
import { withTemporaryFile } from './temporaryFile';

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

/** A new directory entry survives a power cut only after its directory is flushed. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') {
    return;
  }
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

async function createDirectory(directory: string): Promise<void> {
  if (await mkdir(directory, { recursive: true })) {
    await flushDirectory(dirname(directory));
  }
}

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  const uploadDirectory = join(rootDirectory, UPLOAD_KEY_PREFIX);
  let uploadStore: FileStore | undefined;
  return {
    async putFile(key, content) {
      const path = join(rootDirectory, key);
      await Promise.all([uploadDirectory, dirname(path)].map(createDirectory));
      // A temporary file that a crash leaves in `uploadDirectory` expires like an abandoned upload.
      await withTemporaryFile(
        uploadDirectory,
        content,
        async (temporaryPath, file) => {
          await file.sync();
          await rename(temporaryPath, path);
        },
      );
      await flushDirectory(dirname(path));
    },
    async readFile(key, range) {
      const file = await open(join(rootDirectory, key)).catch(
        ignoreMissingFile,
      );
      return file && file.createReadStream(range);
    },
    // The constructor creates the directory, which a command that stores no media must not do.
    getUploadStore: () =>
      (uploadStore ??= new FileStore({ directory: rootDirectory })),
    async deleteUpload(key) {
      await rm(join(rootDirectory, `${key}.json`), { force: true });
      await rm(join(rootDirectory, key), { force: true });
    },
    async deleteUploadsBefore(cutoff) {
      for (const name of (await readdir(uploadDirectory).catch(
        ignoreMissingFile,
      )) ?? []) {
        const path = join(uploadDirectory, name);
        const stats = await stat(path).catch(ignoreMissingFile);
        if (stats && stats.mtime < cutoff) {
          await rm(path, { force: true });
        }
      }
    },
    async checkHealth() {
      await createDirectory(uploadDirectory);
      await access(uploadDirectory, constants.W_OK);
    },
    close() {},
  };
}
