import { createHash, randomUUID } from 'node:crypto';

export function createFakeFiles() {
  const contentsByPath = new Map();
  const temporaryContentsByUri = new Map();
  const files = {
    contentsByPath,
    temporaryContentsByUri,
    freeBytes: 8 * 1024 ** 3,
    openedPaths: [],
    /** Returns what a picker would. */
    createPickedFile({
      content = Buffer.from(randomUUID()),
      fileName = 'photo.jpg',
      mime = 'image/jpeg',
    } = {}) {
      const uri = `file:///cache/${randomUUID()}`;
      temporaryContentsByUri.set(uri, content);
      return { uri, fileName, mime };
    },
    async importFile(uri, path) {
      contentsByPath.set(path, temporaryContentsByUri.get(uri));
      temporaryContentsByUri.delete(uri);
    },
    getFileSize: async path => contentsByPath.get(path)?.length ?? null,
    calculateSha256: async path =>
      createHash('sha256').update(contentsByPath.get(path)).digest('hex'),
    getUri: path => `file:///files/${path}`,
    async openFile(path) {
      files.openedPaths.push(path);
    },
    listFiles: async directory =>
      [...contentsByPath]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, content]) => ({ path, bytes: content.length })),
    async deletePath(deletedPath) {
      for (const path of contentsByPath.keys()) {
        if (path === deletedPath || path.startsWith(`${deletedPath}/`)) {
          contentsByPath.delete(path);
        }
      }
    },
    deleteTemporaryFiles: async () => temporaryContentsByUri.clear(),
    getFreeBytes: async () => files.freeBytes,
  };
  return files;
}
