import type { Readable } from 'node:stream';
import type { DataStore } from '@tus/server';

/** The prefix of every key under which an unfinished upload is kept. */
export const UPLOAD_KEY_PREFIX = 'uploads/';

/** Both ends are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys have the form `<prefix>/<id>` and never contain a user's text. */
export interface MediaStore {
  /** Resolves once the file is durable. If `content` throws, `key` keeps what it had. */
  putFile: (key: string, content: AsyncIterable<Buffer>) => Promise<void>;
  /** Resolves to null when nothing is stored under `key`. */
  readFile: (key: string, range?: ByteRange) => Promise<Readable | null>;
  /** Resumable uploads. An upload's id is a key, which `readFile` reads once the upload is complete. */
  getUploadStore: () => DataStore;
  /** Does nothing when there is no such upload. */
  deleteUpload: (key: string) => Promise<void>;
  deleteUploadsBefore: (cutoff: Date) => Promise<void>;
  /** Rejects while the store cannot be used. */
  checkHealth: () => Promise<void>;
  close: () => void;
}
