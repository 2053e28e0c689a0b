import { randomUUID } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';

const { TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } =
  process.env;

export const hasTestS3 = Boolean(TEST_S3_ENDPOINT);
export const STORE_KINDS = hasTestS3 ? ['disk', 's3'] : ['disk'];

/** Returns the variables that select a store of `kind`. For S3 it creates a bucket. */
export async function createStoreEnvironment(kind) {
  if (kind === 'disk') {
    return {};
  }
  const bucket = `waypost-${randomUUID()}`;
  const client = new S3({
    endpoint: TEST_S3_ENDPOINT,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: {
      accessKeyId: TEST_S3_ACCESS_KEY_ID,
      secretAccessKey: TEST_S3_SECRET_ACCESS_KEY,
    },
  });
  await client.createBucket({ Bucket: bucket });
  client.destroy();
  return {
    S3_BUCKET: bucket,
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_ACCESS_KEY_ID: TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: TEST_S3_SECRET_ACCESS_KEY,
  };
}
