import { randomUUID } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { renewDatabaseEpoch } from '../../server/src/database/epoch';
import {
  createActivity,
  createFieldFixture,
  issueAccessCode,
} from '../../server/test/support/factories';
import { spawnServer } from '../../server/test/support/serverProcess';
import { queryPostgres } from '../../server/test/support/testDatabase';
import { SLICE_BYTES } from '../../src/api/resumableUpload';
import { createPushService } from '../../src/services/native/push';
import { createFakeServices } from '../fakes/fakeServices';
import { createSyncPhone } from '../phone/sync/createSyncPhone';
import { startEnvironment } from './environment';

const POLL_OPTIONS = { timeout: 30_000 };

const environment = await startEnvironment();
afterAll(environment.stop);

function sendTo({ url }, request) {
  const { pathname, search } = new URL(request.url);
  return fetch(new Request(url + pathname + search, request));
}

/** A restarted server has a new port, so `sendRequest` chooses the address of each request. */
async function setUpWorkerPhone({
  sendRequest = request => sendTo(environment, request),
  hasPushService = false,
} = {}) {
  const fixture = await createFieldFixture(environment);
  const services = createFakeServices({
    sqlite3: environment.sqlite3,
    fetch: sendRequest,
  });
  if (hasPushService) {
    services.createPushService = connection =>
      createPushService(connection, services.clock);
  }
  const phone = createSyncPhone({ url: environment.url }, services);
  await phone.signIn(await issueAccessCode(environment, fixture.worker));
  onTestFinished(() => phone.getContext().synchronizer.stop());
  return { ...fixture, phone };
}

/** Copies the database and the media directory. Resolves to a function that restores both. */
async function createBackup() {
  const { databaseName, mediaDirectory } = environment;
  const backupName = `${databaseName}_backup`;
  const backupDirectory = `${mediaDirectory}-backup`;
  onTestFinished(async () => {
    await queryPostgres(`drop database if exists ${backupName}`);
    await rm(backupDirectory, { recursive: true, force: true });
  });
  await environment.restartServer(async () => {
    await queryPostgres(
      `create database ${backupName} template ${databaseName}`,
    );
    await cp(mediaDirectory, backupDirectory, { recursive: true });
  });
  return async () => {
    await environment.restartServer(async () => {
      await queryPostgres(`drop database ${databaseName}`);
      await queryPostgres(
        `alter database ${backupName} rename to ${databaseName}`,
      );
      await rm(mediaDirectory, { recursive: true });
      await cp(backupDirectory, mediaDirectory, { recursive: true });
    });
    await renewDatabaseEpoch(environment.context.database.$client);
  };
}

/** Uses the server's own pool, because a backup needs a database without other connections. */
async function getStoredWork({ id }) {
  const { rows } = await environment.context.database.$client.query(
    `select array(select minutes from time_entries where activity_id = $1 order by minutes) as minutes,
      (select logged_minutes from activity_totals where activity_id = $1) as "loggedMinutes",
      array(select bytes from attachments where activity_id = $1 and remote_key is not null order by bytes) as "fileSizes"`,
    [id],
  );
  return rows[0];
}

test('a release reaches an open phone through the production push service', async () => {
  const { phone, coordinator, team } = await setUpWorkerPhone({
    hasPushService: true,
  });
  // The first release can arrive with the pull that follows the socket's connection; the second cannot.
  for (const title of [randomUUID(), randomUUID()]) {
    const { id } = await createActivity(environment, team, {
      title,
      status: 'draft',
    });

    await coordinator.client
      .post('/admin/activities/release')
      .send({ activityIds: [id] })
      .expect(200);

    await expect.poll(phone.listVisibleTitles, POLL_OPTIONS).toContain(title);
    await phone.waitUntilIdle();
  }
});

test('a video continues at its offset after the server process is killed and the app restarts', async () => {
  const bytes = 3 * SLICE_BYTES + 1000;
  let server = await spawnServer(environment);
  const killedServer = server;
  const sentOffsets = [];
  const { phone, activity } = await setUpWorkerPhone({
    async sendRequest(request) {
      if (request.method === 'PATCH') {
        sentOffsets.push(request.headers.get('Upload-Offset') / SLICE_BYTES);
        if (sentOffsets.length === 3) {
          await killedServer.stop('SIGKILL');
        }
      }
      return sendTo(server, request);
    },
  });
  const recordId = await phone.createUpdate(activity, {
    files: [{ bytes, mime: 'video/mp4' }],
  });
  expect(await phone.getRecordState(activity, recordId)).toBe('pending');

  server = await spawnServer(environment);
  await phone.restartApp();

  expect(sentOffsets).toEqual([0, 1, 2, 2, 3]);
  expect(await phone.getRecordState(activity, recordId)).toBe('synced');
  expect((await getStoredWork(activity)).fileSizes).toEqual([bytes]);
});

test('a phone resends the records and files that a restore lost, and no others twice', async () => {
  const { phone, activity } = await setUpWorkerPhone();
  await phone.logTime(activity, 10);
  await phone.createUpdate(activity, { files: [{ bytes: 100 }] });
  const restoreBackup = await createBackup();
  await phone.logTime(activity, 20);
  await phone.createUpdate(activity, {
    files: [{ bytes: 200 }, { bytes: SLICE_BYTES + 1, mime: 'video/mp4' }],
  });
  await restoreBackup();
  expect(await getStoredWork(activity)).toEqual({
    minutes: [10],
    loggedMinutes: 10,
    fileSizes: [100],
  });

  await phone.syncNow();

  expect(await getStoredWork(activity)).toEqual({
    minutes: [10, 20],
    loggedMinutes: 30,
    fileSizes: [100, 200, SLICE_BYTES + 1],
  });
  expect(await phone.getLoggedMinutes(activity)).toBe(30);
  expect(await phone.listRows('outbox')).toEqual([]);
  expect(await phone.listRows('uploads')).toEqual([]);
});

test('a phone whose session a restore lost keeps its records, and resends them after a new sign-in', async () => {
  const { phone, activity, worker } = await setUpWorkerPhone();
  const restoreBackup = await createBackup();
  await phone.signIn(await issueAccessCode(environment, worker));
  await phone.logTime(activity, 20);
  await restoreBackup();
  await phone.syncNow();
  expect(phone.getStatus().isSessionExpired).toBe(true);

  await phone.signIn(await issueAccessCode(environment, worker));

  expect((await getStoredWork(activity)).minutes).toEqual([20]);
});
