import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createContext } from '../../src/context';
import { createLogger, serializeError } from '../../src/logger';
import { startServer } from '../../src/server';
import { createCoordinator, TEST_PASSWORD } from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import {
  createPhoneFixture,
  createUpdateItem,
  queryRows,
} from '../support/syncItems';

const server = await setUpServer();
const TILE_URL = 'https://{s}.tiles.example.org/{z}/{x}/{y}.png';

/** A second server on the same database, with `overrides` of its configuration and a captured log. */
async function startVariant(overrides) {
  const logLines = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const variant = await startServer(
    createContext(
      { ...server.context.config, ...overrides },
      undefined,
      logger,
    ),
  );
  onTestFinished(variant.stop);
  return {
    ...variant,
    logLines,
    client: supertest.agent(`http://127.0.0.1:${variant.port}`),
  };
}

describe('security headers', () => {
  it('allow only own scripts, and do not force HTTPS on an HTTP address', async () => {
    const { headers } = await supertest(server.url).get('/health');
    expect(headers['content-security-policy']).toContain("default-src 'self';");
    expect(headers['content-security-policy']).not.toMatch(
      /script-src|upgrade-insecure-requests/,
    );
    expect(headers['strict-transport-security']).toBeUndefined();
  });

  it('require HTTPS on an HTTPS address', async () => {
    const { client } = await startVariant({
      publicUrl: 'https://waypost.example.org',
    });
    await client
      .get('/health')
      .expect('Strict-Transport-Security', 'max-age=31536000');
  });

  it('keep the session cookie from scripts, other sites and plain HTTP', async () => {
    const { email } = await createCoordinator(server);
    const { client } = await startVariant({
      publicUrl: 'https://waypost.example.org',
    });
    await client
      .post('/auth/password')
      .send({ email, password: TEST_PASSWORD })
      .expect('Set-Cookie', /; HttpOnly; Secure; SameSite=Lax$/);
  });

  it("allow the operator's tile server", async () => {
    const { client } = await startVariant({ tileUrl: TILE_URL });
    await client
      .get('/client-config')
      .expect({ tileUrl: TILE_URL })
      .expect(
        'Content-Security-Policy',
        /img-src [^;]* https:\/\/\*\.tiles\.example\.org;/,
      );
  });
});

describe('body limits', () => {
  it('refuse 17 KB before sign-in', async () => {
    await supertest(server.url)
      .post('/auth/qr')
      .send({ qrToken: 'a'.repeat(17_000) })
      .expect(413);
  });

  it('refuse 6 MB and deep nesting', async () => {
    const { phone } = await createPhoneFixture(server);
    await phone.client
      .post('/sync/push')
      .send({ items: ['a'.repeat(6_000_000)] })
      .expect(413);
    await phone.client
      .post('/sync/push')
      .type('json')
      .send(`{"items":${'['.repeat(50_000)}${']'.repeat(50_000)}}`)
      .expect(422);
  });
});

describe('logs', () => {
  it("hold a failed request's id, but not its token, query or position", async () => {
    const { phone, activity } = await createPhoneFixture(server);
    const { client, logLines } = await startVariant({});
    await queryRows(
      server,
      'alter table updates add constraint refuse_latitude check (lat <> 12.3456)',
    );
    const response = await client
      .post('/sync/push?deviceName=Pixel')
      .auth(phone.accessToken, { type: 'bearer' })
      .send({ items: [createUpdateItem(activity, { lat: 12.3456, lng: 1 })] })
      .expect(500);
    expect(JSON.parse(logLines[0])).toMatchObject({
      req: { id: response.get('X-Request-Id'), path: '/sync/push' },
      err: { constraint: 'refuse_latitude' },
    });
    expect(logLines.join()).not.toMatch(
      new RegExp(`12\\.3456|Pixel|${phone.accessToken}`),
    );
  });

  it('hold no parameter of a failed query', async () => {
    const error = await server.context.database
      .execute(sql`select ${'secret'}::uuid`)
      .catch(caught => caught);
    expect(JSON.stringify(serializeError(error))).not.toContain('secret');
  });
});

describe('operations', () => {
  it('serves metrics on their own port only', async () => {
    const { client, metricsPort } = await startVariant({ metricsPort: 0 });
    await client.get('/metrics').expect(404);
    await client.get('/health');
    await supertest(`http://127.0.0.1:${metricsPort}`)
      .get('/metrics')
      .expect(/_count\{method="GET",route="\/health",status="204"\} 1/);
  });

  it('publishes the items of a push in /openapi.json', async () => {
    const { body } = await supertest(server.url).get('/openapi.json');
    expect(JSON.stringify(body.paths['/sync/push'].post.requestBody)).toContain(
      '#/components/schemas/PushItem',
    );
  });
});
