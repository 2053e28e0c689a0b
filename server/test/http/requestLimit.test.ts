import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createContext } from '../../src/context';
import { startServer } from '../../src/server';
import { signInPhone } from '../support/factories';
import { redirectPhone } from '../support/serverProcess';
import { setUpServer } from '../support/setUpServer';
import { createPhoneFixture } from '../support/syncItems';

const server = await setUpServer({
  REQUESTS_PER_MINUTE: '20',
  TRUST_PROXY: '1',
});

async function sendRequests(requestCount, sendRequest) {
  for (let index = 0; index < requestCount; index++) {
    await sendRequest().expect(200);
  }
}

describe('the request limit', () => {
  it('refuses one user with Retry-After, and serves another at the same address', async () => {
    const { phone, leader } = await createPhoneFixture(server);
    await sendRequests(20, () => phone.client.get('/auth/session'));
    const response = await phone.client
      .get('/sync/pull')
      .expect(429)
      .expect('Retry-After', /^\d+$/);
    expect(response.body.message).toContain(
      'More than 20 requests in a minute',
    );
    const leaderPhone = await signInPhone(server, leader);
    await leaderPhone.client.get('/sync/pull').expect(200);
  });

  it('adds up the requests that reach two servers', async () => {
    const secondServer = await startServer(
      createContext(server.context.config),
    );
    onTestFinished(secondServer.stop);
    const { phone } = await createPhoneFixture(server);
    const { client } = redirectPhone(phone, {
      url: `http://127.0.0.1:${secondServer.port}`,
    });
    await sendRequests(10, () => phone.client.get('/auth/session'));
    await sendRequests(10, () => client.get('/auth/session'));
    await client.get('/auth/session').expect(429);
    await phone.client.get('/auth/session').expect(429);
  });

  it('counts anonymous requests by the address that the proxy appended, and never refuses a probe', async () => {
    const sendFrom = (addresses, path = '/client-config') =>
      supertest(server.url).get(path).set('X-Forwarded-For', addresses);
    await sendRequests(20, () => sendFrom('192.0.2.1'));
    await sendFrom('192.0.2.9, 192.0.2.1').expect(429);
    await sendFrom('192.0.2.1', '/health').expect(204);
    await sendFrom('192.0.2.2').expect(200);
  });
});
