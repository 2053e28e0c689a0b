import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { getClientNetwork } from '../../src/http/rateCounters';
import {
  createCoordinator,
  createUser,
  signInPhone,
  TEST_PASSWORD,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import { queryRows } from '../support/syncItems';

const directServer = await setUpServer({ SIGN_IN_FAILURE_LIMIT: '2' });
const proxiedServer = await setUpServer({
  SIGN_IN_FAILURE_LIMIT: '2',
  TRUST_PROXY: '1',
});
const defaultServer = await setUpServer();

beforeEach(() => queryRows(directServer, 'delete from rate_limits'));

async function failSignIns(server, forwardedHeaders) {
  const statuses = [];
  for (const header of forwardedHeaders) {
    const response = await supertest(server.url)
      .post('/auth/code')
      .set('X-Forwarded-For', header)
      .send({ email: 'nobody@example.org', code: '123456' });
    statuses.push(response.status);
  }
  return statuses;
}

function postPassword({ email }, password) {
  return supertest(defaultServer.url)
    .post('/auth/password')
    .send({ email, password });
}

describe('sign-in limits', () => {
  it('counts unknown API keys apart from sign-ins', async () => {
    const sendUnknownKey = () =>
      supertest(directServer.url)
        .get('/exchange/projects')
        .auth('unknown', { type: 'bearer' });
    await sendUnknownKey().expect(401);
    await sendUnknownKey().expect(401);
    await sendUnknownKey().expect(429);
    expect(await failSignIns(directServer, ['192.0.2.1'])).toEqual([401]);
  });

  it('does not count successes', async () => {
    const coordinator = await createCoordinator(directServer);
    for (let index = 0; index < 5; index++) {
      expect(
        await signInPhone(
          directServer,
          await createUser(directServer, coordinator),
        ),
      ).toHaveProperty('accessToken');
    }
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    expect(
      await failSignIns(directServer, ['192.0.2.1', '192.0.2.2', '192.0.2.3']),
    ).toEqual([401, 401, 429]);
  });

  it('counts the address that the trusted proxy appended', async () => {
    const headers = [
      '192.0.2.1, 198.51.100.1',
      '192.0.2.2, 198.51.100.1',
      '192.0.2.3, 198.51.100.1',
      '198.51.100.2',
    ];
    expect(await failSignIns(proxiedServer, headers)).toEqual([
      401, 401, 429, 401,
    ]);
  });

  it('checks only ten of many concurrent password guesses', async () => {
    const coordinator = await createCoordinator(defaultServer);
    const responses = await Promise.all(
      Array.from({ length: 15 }, () =>
        postPassword(coordinator, 'wrong password'),
      ),
    );
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
    await postPassword(coordinator, TEST_PASSWORD)
      .expect(429)
      .expect('Retry-After', /^\d+$/);
  });

  it.each([
    ['2001:db8::1', '2001:db8:0:0'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
  ])('counts %s as %s', (address, expected) => {
    expect(getClientNetwork(address)).toBe(expected);
  });
});
