import type { FileStore } from '../../src/services/fileStore';
import { calculateSha256 } from '../services/sha256';
import type { BlobCache } from './blobCache';
import { getSwitch } from './switches';

const FREE_BYTES = 8 * 1024 ** 3;
const LOW_FREE_BYTES = 5 * 1024 ** 2;

export function createBrowserFiles(blobs: BlobCache): FileStore {
  const urisByBlob = new WeakMap<Blob, string>();

  function getUri(path: string): string {
    const blob = blobs.readBlob(path) ?? new Blob();
    const uri = urisByBlob.get(blob) ?? URL.createObjectURL(blob);
    urisByBlob.set(blob, uri);
    return uri;
  }

  return {
    getUri,
    importFile: async (uri, path) =>
      blobs.writeBlob(path, await (await fetch(uri)).blob()),
    getFileSize: async path => blobs.readBlob(path)?.size ?? null,
    calculateSha256: path => calculateSha256(blobs.readBlob(path)!),
    openFile: async path => void window.open(getUri(path)),
    listFiles: async directory =>
      blobs
        .listPaths()
        .filter(path => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(path => ({ path, bytes: blobs.readBlob(path)!.size })),
    async deletePath(deletedPath) {
      const paths = blobs
        .listPaths()
        .filter(path => `${path}/`.startsWith(`${deletedPath}/`));
      await Promise.all(paths.map(blobs.deleteBlob));
    },
    deleteTemporaryFiles: async () => {},
    getFreeBytes: async () =>
      getSwitch('storage') === 'low' ? LOW_FREE_BYTES : FREE_BYTES,
  };
}
