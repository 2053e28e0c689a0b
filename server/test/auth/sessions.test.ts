import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  createCoordinator,
  createUser,
  signInPhone,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const DAY_MS = 24 * 3_600_000;
const server = await setUpServer();
const coordinator = await createCoordinator(server);

async function createPhone() {
  return signInPhone(server, await createUser(server, coordinator));
}

function postRefresh({ refreshToken }) {
  return supertest(server.url).post('/auth/refresh').send({ refreshToken });
}

describe('POST /auth/refresh', () => {
  it('replaces an expired access token and keeps the refresh token', async () => {
    const phone = await createPhone();
    server.clock.advance(DAY_MS);
    await phone.client.get('/auth/session').expect(401);
    const { body } = await postRefresh(phone).expect(200);
    expect(body.refreshToken).toBe(phone.refreshToken);
    await supertest(server.url)
      .get('/auth/session')
      .auth(body.accessToken, { type: 'bearer' })
      .expect(200);
  });

  it('counts the 90 days from the last use', async () => {
    const phone = await createPhone();
    server.clock.advance(89 * DAY_MS);
    await postRefresh(phone).expect(200);
    server.clock.advance(89 * DAY_MS);
    await postRefresh(phone).expect(200);
  });

  it('reports expiry after 90 days without use', async () => {
    const phone = await createPhone();
    server.clock.advance(90 * DAY_MS);
    expect((await postRefresh(phone)).body.code).toBe('session_expired');
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes both tokens of a phone', async () => {
    const phone = await createPhone();
    await phone.client.post('/auth/sign-out').expect(204);
    await phone.client.get('/auth/session').expect(401);
    expect((await postRefresh(phone)).body.code).toBe('session_revoked');
  });

  it('ends a browser session', async () => {
    const { client } = await createCoordinator(server);
    await client.post('/auth/sign-out').expect(204);
    await client.get('/admin/users').expect(401);
  });
});

describe('/admin', () => {
  it('refuses a coordinator’s phone token, as a bearer token and as a cookie', async () => {
    const phone = await signInPhone(server, coordinator);
    await phone.client.get('/admin/users').expect(401);
    await supertest(server.url)
      .get('/admin/users')
      .set('Cookie', `waypost_session=${phone.accessToken}`)
      .expect(401);
  });

  it.each([
    ['Sec-Fetch-Site', 'cross-site'],
    ['Sec-Fetch-Site', 'same-site'],
    ['Origin', 'https://other.example'],
  ])('refuses a write with %s: %s', async (headerName, headerValue) => {
    const { body } = await coordinator.client
      .post('/admin/users')
      .set(headerName, headerValue)
      .send({ displayName: 'Amina' });
    expect(body.code).toBe('cross_site_request');
  });

  it('refuses a browser session after 14 days', async () => {
    server.clock.advance(14 * DAY_MS);
    await coordinator.client.get('/admin/users').expect(401);
  });
});
