import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createAttachmentFixture,
  createUpload,
  getFile,
  headUpload,
  patchUpload,
  postFile,
  resumeUpload,
} from '../support/mediaRequests';
import { createTimeEntryItem, pushForOutcomes } from '../support/syncItems';
import { createStoreEnvironment, hasTestS3 } from '../support/testBucket';
import { startTestServer } from '../support/testServer';

const FILE = randomBytes(20_000);

/** A TCP relay to `endpoint`, which cuts and refuses connections between `stop` and `start`. */
async function startRelay(endpoint) {
  const { hostname, port: targetPort } = new URL(endpoint);
  const sockets = new Set();
  const relay = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(Number(targetPort), hostname), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address();
  return {
    url: `http://127.0.0.1:${port}`,
    start: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
    stop() {
      relay.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}

describe.runIf(hasTestS3)('an S3 outage', () => {
  it('gives 503 for files while records still sync, and an upload resumes afterwards', async () => {
    const environment = await createStoreEnvironment('s3');
    const relay = await startRelay(environment.S3_ENDPOINT);
    onTestFinished(relay.stop);
    const server = await startTestServer({
      ...environment,
      S3_ENDPOINT: relay.url,
      LOG_LEVEL: 'silent',
    });
    onTestFinished(server.stop);
    const stored = await createAttachmentFixture(server, FILE);
    await postFile(stored.phone, stored.attachment, FILE).expect(201);
    const { phone, activity, attachment } = await createAttachmentFixture(
      server,
      FILE,
    );
    await createUpload(phone, attachment).expect(201);
    await patchUpload(phone, attachment, 0, FILE.subarray(0, 5000)).expect(204);

    relay.stop();
    await phone.client.get('/health/ready').expect(503);
    await getFile(stored.phone, stored.attachment).expect(503);
    await getFile(stored.phone, stored.attachment, '?size=thumbnail').expect(
      503,
    );
    await postFile(phone, attachment, FILE).expect(503);
    await createUpload(phone, attachment).expect(503);
    await headUpload(phone, attachment).expect(503);
    await patchUpload(phone, attachment, 5000, FILE.subarray(5000)).expect(503);
    expect(
      await pushForOutcomes(phone, [createTimeEntryItem(activity)]),
    ).toEqual([201]);

    await relay.start();
    await phone.client.get('/health/ready').expect(204);
    await headUpload(phone, attachment).expect('Upload-Offset', '5000');
    await resumeUpload(phone, attachment, FILE);
    expect((await getFile(phone, attachment)).body.equals(FILE)).toBe(true);
  });
});
