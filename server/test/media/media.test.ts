import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createCoordinator,
  createUser,
  signInPhone,
} from '../support/factories';
import {
  createAttachmentFixture,
  getFile,
  postFile,
} from '../support/mediaRequests';
import { setUpServer } from '../support/setUpServer';
import { pullPage, queryRows } from '../support/syncItems';
import { createStoreEnvironment, STORE_KINDS } from '../support/testBucket';

const FILE = randomBytes(300_000);
const SVG = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>alert(1)</script></svg>',
);

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
}

describe.each(STORE_KINDS)('media on %s', async kind => {
  const server = await setUpServer(await createStoreEnvironment(kind));

  async function createStoredFixture(content, overrides) {
    const fixture = await createAttachmentFixture(server, content, overrides);
    await postFile(fixture.phone, fixture.attachment, content).expect(201);
    return fixture;
  }

  it('stores a file repeatably, also after the activity closed', async () => {
    const { phone, attachment, activity } = await createAttachmentFixture(
      server,
      FILE,
    );
    await queryRows(
      server,
      "update activities set status = 'completed' where id = $1",
      [activity.id],
    );
    const remoteKey = `files/${attachment.id}`;
    await postFile(phone, attachment, FILE).expect(201, { remoteKey });
    await postFile(phone, attachment, FILE).expect(201, { remoteKey });
    expect((await getFile(phone, attachment)).body.equals(FILE)).toBe(true);
    expect((await pullPage(phone)).attachments).toMatchObject([{ remoteKey }]);
  });

  it.each([
    ['100 KB of 300 KB', FILE.subarray(0, 100_000)],
    ['too many bytes', Buffer.concat([FILE, FILE])],
    ['other bytes', randomBytes(300_000)],
  ])('stores nothing when it receives %s', async (_name, content) => {
    const { phone, attachment } = await createAttachmentFixture(server, FILE);
    expect((await postFile(phone, attachment, content)).body.code).toBe(
      'checksum_mismatch',
    );
    expect((await pullPage(phone)).attachments).toMatchObject([
      { remoteKey: null },
    ]);
    expect(
      await server.context.mediaStore.readFile(`files/${attachment.id}`),
    ).toBeNull();
  });

  it('keeps the stored file when a repeated upload is damaged', async () => {
    const { phone, attachment } = await createStoredFixture(FILE);
    await postFile(phone, attachment, randomBytes(300_000)).expect(422);
    expect((await getFile(phone, attachment)).body.equals(FILE)).toBe(true);
  });

  it('answers 400 to a multipart body that ends inside the file', async () => {
    const { phone, attachment } = await createAttachmentFixture(server, FILE);
    const part = '--b\r\nContent-Disposition: form-data; name=';
    await phone.client
      .post('/media')
      .type('multipart/form-data; boundary=b')
      .send(
        `${part}"attachmentId"\r\n\r\n${attachment.id}\r\n${part}"file"; filename="f"\r\n\r\nabc`,
      )
      .expect(400);
  });

  it('names the missing part', async () => {
    const { phone, attachment } = await createAttachmentFixture(server, FILE);
    const withoutId = await phone.client
      .post('/media')
      .attach('file', FILE, 'file');
    const withoutFile = await phone.client
      .post('/media')
      .field('attachmentId', attachment.id);
    expect(
      [withoutId, withoutFile].map(({ body }) => body.details[0].field),
    ).toEqual(['attachmentId', 'file']);
  });

  it('takes the file only from its author', async () => {
    const { leader, attachment } = await createAttachmentFixture(server, FILE);
    await postFile(await signInPhone(server, leader), attachment, FILE).expect(
      404,
    );
  });

  it('serves the leader and the coordinator, but no teammate or other organisation', async () => {
    const { attachment, coordinator, leader, team } =
      await createStoredFixture(FILE);
    const teammate = await createUser(server, team);
    await queryRows(
      server,
      'insert into team_members (org_id, team_id, user_id) values ($1, $2, $3)',
      [team.orgId, team.id, teammate.id],
    );
    const viewers = [
      await signInPhone(server, leader),
      coordinator,
      await signInPhone(server, teammate),
      await createCoordinator(server),
    ];
    const responses = await Promise.all(
      viewers.map(viewer => getFile(viewer, attachment)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
  });

  it('serves a range, and refuses one outside the file', async () => {
    const { phone, attachment } = await createStoredFixture(
      Buffer.from('0123456789'),
    );
    const { body } = await getFile(phone, attachment)
      .set('Range', 'bytes=2-4')
      .expect(206)
      .expect('Content-Range', 'bytes 2-4/10');
    expect(String(body)).toBe('234');
    await getFile(phone, attachment).set('Range', 'bytes=10-').expect(416);
  });

  it.each(['text/html', 'image/svg+xml'])(
    'serves %s as an opaque download with a safe name',
    async mime => {
      const { phone, attachment } = await createStoredFixture(SVG, {
        mime,
        fileName: '../a"\r\nb.html',
      });
      expect((await getFile(phone, attachment)).headers).toMatchObject({
        'content-type': 'application/octet-stream',
        'content-disposition': 'attachment; filename=".._a\\"__b.html"',
        'content-security-policy': expect.stringContaining('sandbox'),
        'x-content-type-options': 'nosniff',
      });
    },
  );

  it('serves the same thumbnail of 480 pixels twice', async () => {
    const { phone, attachment } = await createStoredFixture(
      await createImage(1920, 1440),
    );
    const { body } = await getFile(phone, attachment, '?size=thumbnail').expect(
      'Content-Type',
      'image/jpeg',
    );
    expect(await sharp(body).metadata()).toMatchObject({
      width: 480,
      height: 360,
    });
    expect((await getFile(phone, attachment, '?size=thumbnail')).body).toEqual(
      body,
    );
  });

  it.each([
    ['an SVG that claims to be a JPEG', async () => SVG],
    ['an image of 51 million pixels', () => createImage(10_200, 5000)],
  ])('makes no thumbnail of %s', async (_name, createContent) => {
    const { phone, attachment } = await createStoredFixture(
      await createContent(),
    );
    await getFile(phone, attachment, '?size=thumbnail').expect(422);
  });
});
