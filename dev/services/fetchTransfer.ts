import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../../src/services/fileTransfer';

export interface BlobStorage {
  readBlob: (path: string) => Blob | undefined;
  writeBlob: (path: string, blob: Blob) => Promise<void>;
}

/** A `FileTransfer` over `fetch`, which holds files in memory and reports progress only at the end. */
export function createFetchTransfer(
  sendRequest: (request: Request) => Promise<Response>,
  storage: BlobStorage,
): FileTransfer {
  function requireBlob(path: string): Blob {
    const blob = storage.readBlob(path);
    if (!blob) {
      throw new Error(`No file at path ${path}`);
    }
    return blob;
  }

  async function sendBody(
    { url, headers, signal, onProgress }: TransferRequest,
    method: string,
    body: Blob | FormData,
    byteCount: number,
  ): Promise<TransferResponse> {
    const response = await sendRequest(
      new Request(url, { method, headers, body, signal }),
    );
    onProgress(byteCount);
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    };
  }

  return {
    async uploadMultipart(request) {
      const blob = requireBlob(request.path);
      const form = new FormData();
      Object.entries(request.fields).forEach(([name, value]) =>
        form.append(name, value),
      );
      form.append('file', new Blob([blob], { type: request.mime }), 'upload');
      return sendBody(request, 'POST', form, blob.size);
    },
    async uploadSlice(request) {
      const slice = requireBlob(request.path).slice(request.start, request.end);
      return sendBody(request, 'PATCH', slice, slice.size);
    },
    async downloadFile({ url, headers, signal, path }) {
      const response = await sendRequest(new Request(url, { headers, signal }));
      if (response.status === 200) {
        await storage.writeBlob(path, await response.blob());
      }
      return { status: response.status };
    },
  };
}
