import { createHash, randomUUID } from 'node:crypto';
import { setUpPhone } from './setUpPhone';

const CONTENT = Buffer.from('photo bytes');

async function setUpTeammatePhoto() {
  const fixture = await setUpPhone();
  const { server, phone, team, user, leader, activity } = fixture;
  const id = randomUUID();
  const update = server.addItem(leader, {
    type: 'update',
    activityId: activity.id,
    body: '',
    attachmentIds: [id],
    declarationAccepted: false,
  });
  const attachment = server.addItem(leader, {
    type: 'attachment',
    id,
    updateId: update.id,
    fileName: '../pump.jpg',
    mime: 'image/jpeg',
    bytes: CONTENT.length,
    sha256: createHash('sha256').update(CONTENT).digest('hex'),
  });
  server.addFile(attachment, CONTENT);
  server.setLeader(team, user);
  await phone.syncNow();
  return {
    ...fixture,
    id,
    download: size =>
      phone.getContext().synchronizer.downloadAttachment(id, size),
  };
}

test("a file is downloaded once, into the user's directory", async () => {
  const { phone, user, id, download } = await setUpTeammatePhoto();

  await Promise.all([download('original'), download('original')]);

  expect(await download('original')).toBe(`${user.id}/${id}.jpg`);
  expect(phone.countRequests(`/media/${id}`)).toBe(1);
});

test("a captive portal's page is not kept as the file", async () => {
  const { server, phone, id, download } = await setUpTeammatePhoto();
  server.intercept(`/media/${id}`, () => new Response('<html></html>'));

  await expect(download('original')).rejects.toMatchObject({ code: 'network' });

  expect(phone.services.files.contentsByPath.size).toBe(0);
});

test("a former leader's downloads are deleted", async () => {
  const { server, phone, team, leader, download } = await setUpTeammatePhoto();
  await download('thumbnail');
  await download('original');

  server.setLeader(team, leader);
  await phone.syncNow();

  expect(phone.services.files.contentsByPath.size).toBe(0);
});
