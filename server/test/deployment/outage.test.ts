import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { connectSocket } from '../support/liveSocket';
import {
  createAttachmentFixture,
  createUpload,
  postFile,
} from '../support/mediaRequests';
import { setUpServer } from '../support/setUpServer';
import {
  createPhoneFixture,
  createTimeEntryItem,
  pushForOutcomes,
  queryRows,
} from '../support/syncItems';
import { queryPostgres } from '../support/testDatabase';

const server = await setUpServer({ LOG_LEVEL: 'silent' });
const databaseName = new URL(server.context.config.databaseUrl).pathname.slice(
  1,
);

describe('outages', () => {
  it('answers 503 without PostgreSQL, then recovers with live messages', async () => {
    const { phone, activity } = await createPhoneFixture(server);
    const messages = await connectSocket(server, {
      auth: { token: phone.accessToken },
    });
    const items = [createTimeEntryItem(activity)];
    await queryPostgres(
      `alter database ${databaseName} allow_connections false`,
    );
    await queryPostgres(
      'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1',
      [databaseName],
    );
    await phone.client.post('/sync/push').send({ items }).expect(503);
    await phone.client.post('/auth/qr').send({ qrToken: 'a' }).expect(503);
    await phone.client.get('/health/ready').expect(503);
    await phone.client.get('/health').expect(204);

    await queryPostgres(
      `alter database ${databaseName} allow_connections true`,
    );
    expect(await pushForOutcomes(phone, items)).toEqual([201]);
    await expect.poll(() => messages, { timeout: 20_000 }).not.toEqual([]);
  });

  it('returns the connection of a transaction that fails to begin', async () => {
    const { database } = server.context;
    await expect(
      database.transaction(async () => {}, { isolationLevel: 'invalid' }),
    ).rejects.toThrow();
    await queryRows(server, 'select');
    await expect
      .poll(() => database.$client.totalCount - database.$client.idleCount)
      .toBe(0);
  });

  it('answers 503 without the media store, then recovers', async () => {
    const content = Buffer.from('photo');
    const { phone, attachment } = await createAttachmentFixture(
      server,
      content,
    );
    const uploadDirectory = join(
      server.context.config.mediaDirectory,
      'uploads',
    );
    await rm(uploadDirectory, { recursive: true, force: true });
    await writeFile(uploadDirectory, '');
    await postFile(phone, attachment, content).expect(503);
    await createUpload(phone, attachment).expect(503);
    await phone.client.get('/health/ready').expect(503);

    await rm(uploadDirectory);
    await postFile(phone, attachment, content).expect(201);
    await phone.client.get('/health/ready').expect(204);
  });
});
