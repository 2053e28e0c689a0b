import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import {
  createFieldFixture,
  createUser,
  createTeam,
  createActivity,
  signInPhone,
} from '../support/factories';
import { connectSocket } from '../support/liveSocket';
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
import { redirectPhone, spawnServer } from '../support/serverProcess';
import { setUpServer } from '../support/setUpServer';
import {
  createTimeEntryItem,
  createUpdateWithFile,
  pushForOutcomes,
  queryRows,
} from '../support/syncItems';
import { createStoreEnvironment, STORE_KINDS } from '../support/testBucket';

const server = await setUpServer();
const FILE = randomBytes(20_000);
const POLL_OPTIONS = { timeout: 20_000 };

function waitForUploadLock() {
  return expect.poll(() => countUploadLocks(server), POLL_OPTIONS).toBe(1);
}

describe.each(STORE_KINDS)('two processes on %s', kind => {
  it('share sessions, live messages and an upload, and survive the death of one', async () => {
    const environment = await createStoreEnvironment(kind);
    const [first, second] = await Promise.all([
      spawnServer(server, environment),
      spawnServer(server, environment),
    ]);
    const { worker, leader, activity } = await createFieldFixture(first);
    const phoneOnFirst = await signInPhone(first, worker);
    const phoneOnSecond = redirectPhone(phoneOnFirst, second);
    const messages = await connectSocket(first, {
      auth: { token: (await signInPhone(first, leader)).accessToken },
    });

    const content = randomBytes(8_000_000);
    const [update, attachment] = createUpdateWithFile(activity, content);
    expect(await pushForOutcomes(phoneOnSecond, [update, attachment])).toEqual([
      201, 201,
    ]);
    await expect.poll(() => messages, POLL_OPTIONS).toHaveLength(1);

    await createUpload(phoneOnFirst, attachment).expect(201);
    await patchUpload(
      phoneOnFirst,
      attachment,
      0,
      content.subarray(0, 6_000_000),
    ).expect(204);
    startStalledPatch(
      second.url,
      phoneOnSecond,
      attachment,
      6_000_000,
      content.subarray(6_000_000, 6_000_100),
    );
    await waitForUploadLock();
    await headUpload(phoneOnFirst, attachment).expect(
      'Upload-Offset',
      '6000100',
    );

    startStalledPatch(
      first.url,
      phoneOnFirst,
      attachment,
      6_000_100,
      content.subarray(6_000_100, 6_000_200),
    );
    await waitForUploadLock();
    await first.stop('SIGKILL');
    expect(
      (await resumeUpload(phoneOnSecond, attachment, content)).get(
        'X-Remote-Key',
      ),
    ).toBeDefined();
    expect(
      (await getFile(phoneOnSecond, attachment)).body.equals(content),
    ).toBe(true);
  }, 180_000);
});

describe('one process', () => {
  it('finishes a request in flight after SIGTERM, then exits with 0', async () => {
    const serverProcess = await spawnServer(server);
    const { phone, attachment } = await createAttachmentFixture(
      serverProcess,
      FILE,
    );
    await createUpload(phone, attachment);
    const patch = startStalledPatch(
      serverProcess.url,
      phone,
      attachment,
      0,
      FILE.subarray(0, 10),
    );
    await waitForUploadLock();
    const exitCode = serverProcess.stop('SIGTERM');
    await expect
      .poll(
        () => phone.client.get('/health').then(() => '', String),
        POLL_OPTIONS,
      )
      .toContain('ECONNREFUSED');
    const [response] = await once(patch.end(FILE.subarray(10)), 'response');
    expect(response.headers).toHaveProperty('x-remote-key');
    expect(await exitCode).toBe(0);
  }, 180_000);

  it('loses nothing that it acknowledged to 50 phones when it is killed', async () => {
    const { project, leader } = await createFieldFixture(server);
    const members = await Promise.all(
      Array.from({ length: 50 }, () => createUser(server, project)),
    );
    const activity = await createActivity(
      server,
      await createTeam(server, project, { leader, members }),
    );
    const phones = await Promise.all(
      members.map(member => signInPhone(server, member)),
    );
    const serverProcess = await spawnServer(server);
    const batches = [];

    async function syncUntilFailure(phone) {
      for (;;) {
        const batch = {
          phone,
          items: [
            ...createUpdateWithFile(activity, FILE),
            createTimeEntryItem(activity, { minutes: 1 }),
          ],
        };
        batches.push(batch);
        batch.outcomes = await pushForOutcomes(
          redirectPhone(phone, serverProcess),
          batch.items,
        );
        await postFile(
          redirectPhone(phone, serverProcess),
          batch.items[1],
          FILE,
        ).expect(201);
        batch.isUploaded = true;
        if (batches.filter(({ isUploaded }) => isUploaded).length === 150) {
          await serverProcess.stop('SIGKILL');
        }
      }
    }
    await Promise.allSettled(phones.map(syncUntilFailure));

    expect(
      batches.filter(({ isUploaded }) => isUploaded).length,
    ).toBeGreaterThanOrEqual(150);
    for (const { phone, items, outcomes, isUploaded } of batches) {
      const repeatedOutcomes = await pushForOutcomes(phone, items);
      expect(
        outcomes
          ? [[200, 200, 200]]
          : [
              [200, 200, 200],
              [201, 201, 201],
            ],
      ).toContainEqual(repeatedOutcomes);
      if (!isUploaded) {
        await postFile(phone, items[1], FILE).expect(201);
      }
      expect((await getFile(phone, items[1])).body.equals(FILE)).toBe(true);
    }
    expect(
      await queryRows(
        server,
        'select logged_minutes from activity_totals where activity_id = $1',
        [activity.id],
      ),
    ).toEqual([{ logged_minutes: batches.length }]);
  }, 180_000);
});
