export type BlobCache = Awaited<ReturnType<typeof openBlobCache>>;

/** Blobs by path, readable synchronously and kept across reloads in the Cache API. */
export async function openBlobCache(name: string) {
  const cache = await caches.open(name);
  const blobsByPath = new Map<string, Blob>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    blobsByPath.set(
      new URL(request.url).pathname.slice(1),
      await response!.blob(),
    );
  }
  return {
    listPaths: () => [...blobsByPath.keys()],
    readBlob: (path: string) => blobsByPath.get(path),
    async writeBlob(path: string, blob: Blob) {
      await cache.put(`/${path}`, new Response(blob));
      blobsByPath.set(path, blob);
    },
    async deleteBlob(path: string) {
      await cache.delete(`/${path}`);
      blobsByPath.delete(path);
    },
  };
}
