import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { resolveServerPath } from '../../src/paths';
import {
  createCoordinator,
  createEmail,
  TEST_PASSWORD,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const COMMAND_TIMEOUT_MS = 60_000;
const server = await setUpServer();

function runScript(scriptName, commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `src/cli/${scriptName}.ts`, ...commandArguments],
    {
      cwd: resolveServerPath('.'),
      env: { ...process.env, DATABASE_URL: server.context.config.databaseUrl },
    },
  );
}

function runCreateOrganisation(email) {
  return runScript('createOrganisation', [
    '--name',
    'Maji Trust',
    '--email',
    email,
    '--display-name',
    'Grace',
  ]);
}

describe('create-organisation', { timeout: COMMAND_TIMEOUT_MS }, () => {
  it('prints a link that sets the first coordinator’s password', async () => {
    const email = createEmail();
    const [, token] = /#token=(\S+)/.exec(
      (await runCreateOrganisation(email)).stdout,
    );
    await supertest(server.url)
      .post('/auth/password-setup')
      .send({ token, password: TEST_PASSWORD })
      .expect(204);
    const { body } = await supertest(server.url)
      .post('/auth/password')
      .send({ email, password: TEST_PASSWORD });
    expect(body.user).toMatchObject({
      role: 'coordinator',
      organisation: { name: 'Maji Trust' },
    });
  });

  it('fails for an e-mail that is in use', async () => {
    const { email } = await createCoordinator(server);
    await expect(runCreateOrganisation(email)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('already in use'),
    });
  });
});

describe('issue-password-link', { timeout: COMMAND_TIMEOUT_MS }, () => {
  it('prints a link that resets a coordinator’s password', async () => {
    const { email } = await createCoordinator(server);
    const { stdout } = await runScript('issuePasswordLink', ['--email', email]);
    await supertest(server.url)
      .post('/auth/password-setup')
      .send({ token: /#token=(\S+)/.exec(stdout)[1], password: TEST_PASSWORD })
      .expect(204);
  });

  it('fails for an unknown e-mail', async () => {
    await expect(
      runScript('issuePasswordLink', ['--email', createEmail()]),
    ).rejects.toMatchObject({ stderr: 'email: names no active coordinator\n' });
  });
});
