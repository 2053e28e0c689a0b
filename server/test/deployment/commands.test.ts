import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config';
import { hasPendingMigrations } from '../../src/database/migrate';
import { resolveServerPath } from '../../src/paths';
import { runCli } from '../support/serverProcess';
import { setUpServer } from '../support/setUpServer';
import { createPhoneFixture, pullPage, queryRows } from '../support/syncItems';

const server = await setUpServer();
const environment = { DATABASE_URL: server.context.config.databaseUrl };

describe('configuration', () => {
  it.each([
    ['PORT', { PORT: 'abc' }],
    ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
    [
      'TILE_URL',
      { TILE_URL: 'https://tiles.example.org; script-src */{z}/{x}/{y}' },
    ],
    ['S3_BUCKET', { S3_ENDPOINT: 'https://s3.example.org' }],
  ])('names an invalid %s', (name, variables) => {
    expect(() => parseConfig({ ...environment, ...variables })).toThrow(
      `${name}:`,
    );
  });

  it('reads a list of proxies, and treats an empty variable as unset', () => {
    expect(
      parseConfig({
        ...environment,
        TRUST_PROXY: 'loopback, 10.0.0.0/8',
        PORT: '',
      }),
    ).toMatchObject({ trustProxy: ['loopback', '10.0.0.0/8'], port: 4000 });
  });
});

describe('commands', () => {
  it('start names a missing DATABASE_URL without a stack trace', async () => {
    expect(await runCli('start', {})).toMatchObject({
      code: 1,
      stderr:
        'Invalid configuration:\n  DATABASE_URL: must be a postgres:// address\n',
    });
  });

  it('create-organisation prints a link', async () => {
    const { stdout } = await runCli('createOrganisation', environment, [
      '--name=Trust',
      '--email=a@example.org',
      '--display-name=Amina',
    ]);
    expect(stdout).toMatch(/#token=[\w-]+\n$/);
  });

  it('finish-restore changes the epoch that phones pull', async () => {
    const { phone } = await createPhoneFixture(server);
    const { databaseEpoch } = await pullPage(phone);
    await runCli('finishRestore', environment);
    expect((await pullPage(phone)).databaseEpoch).not.toBe(databaseEpoch);
  });
});

describe('migrations', () => {
  // drizzle silently skips a migration that is dated before the last applied one.
  it('have increasing timestamps in the journal', () => {
    const { entries } = JSON.parse(
      readFileSync(resolveServerPath('migrations/meta/_journal.json'), 'utf8'),
    );
    const timestamps = entries.map(({ when }) => when);
    expect(timestamps).toEqual(
      [...new Set(timestamps)].sort((left, right) => left - right),
    );
  });

  it('are pending when the latest is not applied', async () => {
    await queryRows(
      server,
      'delete from drizzle.__drizzle_migrations where id > 1',
    );
    expect(await hasPendingMigrations(server.context.database.$client)).toBe(
      true,
    );
  });
});
