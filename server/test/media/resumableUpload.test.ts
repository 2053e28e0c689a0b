import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { deleteAbandonedUploads } from '../../src/modules/media/uploadService';
import { signInPhone } from '../support/factories';
import {
  countUploadLocks,
  createAttachmentFixture,
  createUpload,
  getFile,
  headUpload,
  patchUpload,
  postFile,
  resumeUpload,
  startStalledPatch,
} from '../support/mediaRequests';
import { setUpServer } from '../support/setUpServer';
import {
  createUpdateWithFile,
  pullPage,
  pushItems,
} from '../support/syncItems';
import { createStoreEnvironment, STORE_KINDS } from '../support/testBucket';

const FILE = randomBytes(8000);
const POLL_OPTIONS = { timeout: 20_000 };

describe.each(STORE_KINDS)('resumable uploads on %s', async kind => {
  const server = await setUpServer({
    ...(await createStoreEnvironment(kind)),
    DATABASE_POOL_SIZE: '2',
  });

  async function createStartedFixture(content = FILE) {
    const fixture = await createAttachmentFixture(server, content);
    await createUpload(fixture.phone, fixture.attachment)
      .expect(201)
      .expect('Location', `/media/uploads/${fixture.attachment.id}`);
    return fixture;
  }

  it('resumes an 8 MB file at 6 MB and stores it', async () => {
    const content = randomBytes(8_000_000);
    const { phone, attachment } = await createStartedFixture(content);
    await patchUpload(
      phone,
      attachment,
      0,
      content.subarray(0, 6_000_000),
    ).expect(204);
    await headUpload(phone, attachment).expect('Upload-Offset', '6000000');
    await patchUpload(phone, attachment, 6_000_000, content.subarray(6_000_000))
      .expect(204)
      .expect('X-Remote-Key', `files/${attachment.id}`);
    expect((await getFile(phone, attachment)).body.equals(content)).toBe(true);
    expect(
      await server.context.mediaStore.readFile(`uploads/${attachment.id}`),
    ).toBeNull();
  });

  it('tells the phone that a file is already stored', async () => {
    const { phone, attachment } = await createAttachmentFixture(server, FILE);
    await postFile(phone, attachment, FILE);
    const headers = {
      'upload-offset': '8000',
      'x-remote-key': `files/${attachment.id}`,
    };
    expect(await createUpload(phone, attachment)).toMatchObject({
      status: 201,
      headers,
    });
    expect(await headUpload(phone, attachment)).toMatchObject({
      status: 200,
      headers,
    });
  });

  it('finishes an upload whose process died after the last byte', async () => {
    const { phone, attachment } = await createStartedFixture();
    await server.context.mediaStore
      .getUploadStore()
      .write(Readable.from(FILE), `uploads/${attachment.id}`, 0);
    await headUpload(phone, attachment).expect(
      'X-Remote-Key',
      `files/${attachment.id}`,
    );
  });

  it('discards an upload with a wrong SHA-256', async () => {
    const { phone, attachment } = await createStartedFixture();
    expect(
      (await patchUpload(phone, attachment, 0, randomBytes(8000))).body.code,
    ).toBe('checksum_mismatch');
    await headUpload(phone, attachment).expect(404);
    expect((await pullPage(phone)).attachments).toMatchObject([
      { remoteKey: null },
    ]);
  });

  it('refuses a wrong length, a wrong offset and surplus bytes', async () => {
    const { phone, attachment } = await createStartedFixture();
    await createUpload(phone, { ...attachment, bytes: 9000 }).expect(422);
    await patchUpload(phone, attachment, 5, FILE.subarray(5)).expect(409);
    await patchUpload(phone, attachment, 0, randomBytes(8001)).expect(413);
  });

  it('starts again at offset 0 when the upload is created twice', async () => {
    const { phone, attachment } = await createStartedFixture();
    await patchUpload(phone, attachment, 0, FILE.subarray(0, 100));
    await createUpload(phone, attachment);
    await headUpload(phone, attachment).expect('Upload-Offset', '0');
  });

  it("hides an upload from the author's leader", async () => {
    const { leader, attachment } = await createStartedFixture();
    await patchUpload(
      await signInPhone(server, leader),
      attachment,
      0,
      FILE,
    ).expect(404);
  });

  it('takes the lock from a stalled request and keeps its bytes', async () => {
    const { phone, attachment } = await createStartedFixture();
    const stalledPatch = startStalledPatch(
      server.url,
      phone,
      attachment,
      0,
      FILE.subarray(0, 3000),
    );
    await expect.poll(() => countUploadLocks(server), POLL_OPTIONS).toBe(1);
    await headUpload(phone, attachment).expect('Upload-Offset', '3000');
    expect(
      (await resumeUpload(phone, attachment, FILE)).get('X-Remote-Key'),
    ).toBeDefined();
    stalledPatch.destroy();
  });

  it('syncs while more uploads stall than the pool has connections', async () => {
    const { phone, activity } = await createStartedFixture();
    const stalledPatches = [];
    for (const items of Array.from({ length: 5 }, () =>
      createUpdateWithFile(activity, FILE),
    )) {
      await pushItems(phone, items);
      await createUpload(phone, items[1]);
      stalledPatches.push(
        startStalledPatch(server.url, phone, items[1], 0, 'a'),
      );
    }
    await expect.poll(() => countUploadLocks(server), POLL_OPTIONS).toBe(5);
    expect((await pullPage(phone)).attachments).toHaveLength(6);
    stalledPatches.forEach(patch => patch.destroy());
    await expect.poll(() => countUploadLocks(server), POLL_OPTIONS).toBe(0);
  });

  it.each([
    [13, 200],
    [15, 404],
  ])(
    'answers an upload abandoned %i days ago with %i',
    async (dayCount, status) => {
      const { phone, attachment } = await createStartedFixture();
      await patchUpload(phone, attachment, 0, FILE.subarray(0, 100));
      server.clock.advance(dayCount * 86_400_000);
      await deleteAbandonedUploads(server.context);
      server.clock.reset();
      await headUpload(phone, attachment).expect(status);
    },
  );
});
