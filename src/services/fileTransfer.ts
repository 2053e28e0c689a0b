export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** A `FileStore` path. */
  path: string;
  /** Aborting rejects the transfer. The caller owns the stall timeout. */
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

export interface TransferResponse {
  status: number;
  /** Header names are lower case. */
  headers: Record<string, string>;
  body: string;
}

/** Moves files without holding them in JavaScript memory. Any HTTP status resolves; a network failure rejects. */
export interface FileTransfer {
  /** POSTs `fields`, then the file as the part named `file`. */
  uploadMultipart: (
    request: TransferRequest & { fields: Record<string, string>; mime: string },
  ) => Promise<TransferResponse>;
  /** PATCHes the bytes from `start` up to, not including, `end` as the raw body. */
  uploadSlice: (
    request: TransferRequest & { start: number; end: number },
  ) => Promise<TransferResponse>;
  /** Creates the file at `path` only after a complete 200 response. */
  downloadFile: (request: TransferRequest) => Promise<{ status: number }>;
}
