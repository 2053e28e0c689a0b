import { createReadStream } from 'node:fs';
import { tmpdir } from 'node:os';
import type { Readable } from 'node:stream';
import {
  NoSuchKey,
  paginateListObjectsV2,
  S3,
  type S3ClientConfig,
} from '@aws-sdk/client-s3';
import { S3Store } from '@tus/s3-store';
import type { S3Config } from '../config';
import { UPLOAD_KEY_PREFIX, type MediaStore } from './mediaStore';
import { withTemporaryFile } from './temporaryFile';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 120_000;

/** Another process may replace an upload, so none may remember what it read about one. */
const NO_CACHE = {
  get: async () => undefined,
  set: async () => {},
  delete: async () => {},
};

function createClientConfig({
  endpoint,
  region,
  credentials,
}: S3Config): S3ClientConfig {
  return {
    endpoint,
    region,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Many S3-compatible stores lack the checksum headers that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
    },
  };
}

export function createS3MediaStore(config: S3Config): MediaStore {
  const Bucket = config.bucket;
  const client = new S3(createClientConfig(config));
  const uploadStore = new S3Store({
    s3ClientConfig: { ...createClientConfig(config), bucket: Bucket },
    cache: NO_CACHE,
  });

  /** One call handles up to 1,000; the next call handles the rest. */
  async function abortUploads(Prefix: string, cutoff?: Date) {
    const { Uploads = [] } = await client.listMultipartUploads({
      Bucket,
      Prefix,
    });
    for (const { Key, UploadId, Initiated } of Uploads) {
      if (!cutoff || (Initiated && Initiated < cutoff)) {
        await client.abortMultipartUpload({ Bucket, Key, UploadId });
      }
    }
  }

  async function deleteUploadObjects(Prefix: string, cutoff?: Date) {
    for await (const { Contents = [] } of paginateListObjectsV2(
      { client },
      { Bucket, Prefix },
    )) {
      for (const { Key, LastModified } of Contents) {
        if (!cutoff || (LastModified && LastModified < cutoff)) {
          await client.deleteObject({ Bucket, Key });
        }
      }
    }
  }

  return {
    // S3 keeps an object as soon as its last byte arrives, so `content` must have ended well before.
    putFile: (Key, content) =>
      withTemporaryFile(tmpdir(), content, async path => {
        const Body = createReadStream(path);
        await client
          .putObject({ Bucket, Key, Body })
          .finally(() => Body.destroy());
      }),
    async readFile(Key, range) {
      try {
        const { Body } = await client.getObject({
          Bucket,
          Key,
          Range: range && `bytes=${range.start}-${range.end}`,
        });
        return Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return null;
        }
        throw error;
      }
    },
    getUploadStore: () => uploadStore,
    // Objects go first: an upload whose `.info` object outlives its parts reads as complete.
    async deleteUpload(key) {
      await deleteUploadObjects(key);
      await abortUploads(key);
    },
    async deleteUploadsBefore(cutoff) {
      await deleteUploadObjects(UPLOAD_KEY_PREFIX, cutoff);
      await abortUploads(UPLOAD_KEY_PREFIX, cutoff);
    },
    async checkHealth() {
      await client.headBucket({ Bucket });
    },
    close: () => client.destroy(),
  };
}
