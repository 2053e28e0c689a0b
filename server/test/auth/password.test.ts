import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  createCoordinator,
  createEmail,
  TEST_PASSWORD,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const NEW_PASSWORD = 'another long password';
const server = await setUpServer();

function postPassword(email, password) {
  return supertest(server.url).post('/auth/password').send({ email, password });
}

function postSetup(token, password = NEW_PASSWORD) {
  return supertest(server.url)
    .post('/auth/password-setup')
    .send({ token, password });
}

async function issueLinkToken({ id, client }) {
  const { body } = await client.post(`/admin/users/${id}/password-links`);
  return body.url.split('#token=')[1];
}

describe('POST /auth/password', () => {
  it('sets an HttpOnly, SameSite cookie', async () => {
    const { email } = await createCoordinator(server);
    const { headers } = await postPassword(email, TEST_PASSWORD).expect(200);
    expect(headers['set-cookie'][0]).toMatch(/HttpOnly; SameSite=Lax/);
  });

  it('answers alike to an unknown e-mail and a wrong password', async () => {
    const { email } = await createCoordinator(server);
    const { body } = await postPassword(email, NEW_PASSWORD).expect(401);
    await postPassword(createEmail(), NEW_PASSWORD).expect(401, body);
  });

  it('refuses a cross-site sign-in', async () => {
    const { email } = await createCoordinator(server);
    await postPassword(email, TEST_PASSWORD)
      .set('Sec-Fetch-Site', 'cross-site')
      .expect(403);
  });
});

describe('POST /auth/password-setup', () => {
  it('replaces the password and ends browser sessions', async () => {
    const coordinator = await createCoordinator(server);
    await postSetup(await issueLinkToken(coordinator)).expect(204);
    await coordinator.client.get('/auth/session').expect(401);
    await postPassword(coordinator.email, TEST_PASSWORD).expect(401);
    await postPassword(coordinator.email, NEW_PASSWORD).expect(200);
  });

  it('accepts a link once under concurrent requests', async () => {
    const token = await issueLinkToken(await createCoordinator(server));
    const responses = await Promise.all([
      postSetup(token),
      postSetup(token),
      postSetup(token),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([
      204, 401, 401,
    ]);
  });

  it('refuses a link after three days', async () => {
    const token = await issueLinkToken(await createCoordinator(server));
    server.clock.advance(3 * 24 * 3_600_000);
    expect((await postSetup(token)).body.code).toBe('invalid_link');
  });

  it('keeps the link valid after a password that is too short', async () => {
    const token = await issueLinkToken(await createCoordinator(server));
    await postSetup(token, 'short').expect(422);
    await postSetup(token).expect(204);
  });
});
