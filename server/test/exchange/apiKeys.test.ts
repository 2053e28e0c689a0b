import supertest from 'supertest';
import { expect, test } from 'vitest';
import { deleteExpiredExchangeLogs } from '../../src/modules/exchange/logService';
import { createCoordinator } from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import { queryRows } from '../support/syncItems';
import { createEmptyExchange, createKeyClient } from './exchangeData';

const server = await setUpServer();

async function listItems({ client }, path) {
  return (await client.get(path).expect(200)).body.items;
}

test('a key is neither stored nor listed', async () => {
  const coordinator = await createCoordinator(server);
  const { apiKey } = await createKeyClient(server, coordinator, 'read');
  const keys = await listItems(coordinator, '/admin/api-keys');

  expect(keys).toMatchObject([
    { name: 'Planner', scope: 'read', lastUsedAt: null, revokedAt: null },
  ]);
  expect(
    JSON.stringify([keys, await queryRows(server, 'select * from api_keys')]),
  ).not.toContain(apiKey);
});

test('a read key reads but does not write', async () => {
  const coordinator = await createCoordinator(server);
  const { client } = await createKeyClient(server, coordinator, 'read');
  await client.get('/exchange/projects').expect(200);
  await client.post('/exchange/projects').send({ projects: [] }).expect(403);

  expect(await listItems(coordinator, '/admin/exchange/logs')).toMatchObject([
    { direction: 'in', status: 'forbidden', apiKeyName: 'Planner' },
    { direction: 'out', status: 'ok', entity: 'project' },
  ]);
  expect(await listItems(coordinator, '/admin/api-keys')).toMatchObject([
    { lastUsedAt: expect.stringMatching(/Z$/) },
  ]);
});

test('a revoked key is refused, logged and audited once', async () => {
  const coordinator = await createCoordinator(server);
  const { id, client } = await createKeyClient(server, coordinator);
  await coordinator.client.delete(`/admin/api-keys/${id}`).expect(204);
  await coordinator.client.delete(`/admin/api-keys/${id}`).expect(204);
  await client.get('/exchange/projects').expect(401);

  expect(await listItems(coordinator, '/admin/exchange/logs')).toMatchObject([
    { status: 'unauthenticated' },
  ]);
  expect(
    await listItems(coordinator, `/admin/audit-logs?entityId=${id}`),
  ).toMatchObject([{ action: 'revoke' }, { action: 'create' }]);
});

test("another organisation's key and log are out of reach", async () => {
  const { id, client } = await createKeyClient(
    server,
    await createCoordinator(server),
  );
  const other = await createCoordinator(server);
  await other.client.delete(`/admin/api-keys/${id}`).expect(404);
  await client.get('/exchange/projects').expect(200);

  expect(await listItems(other, '/admin/api-keys')).toEqual([]);
  expect(await listItems(other, '/admin/exchange/logs')).toEqual([]);
});

test('a call without a known key is logged without an organisation', async () => {
  await supertest(server.url).get('/exchange/projects').expect(401);
  await supertest(server.url)
    .post('/exchange/projects')
    .auth('unknown', { type: 'bearer' })
    .expect(401);

  expect(
    await queryRows(
      server,
      'select direction, status from exchange_logs where org_id is null order by direction',
    ),
  ).toEqual([
    { direction: 'in', status: 'unauthenticated' },
    { direction: 'out', status: 'unauthenticated' },
  ]);
});

test.each([
  ['malformed_request', 400, 'application/json', '{"projects": \0'],
  ['invalid_input', 422, 'application/json', '{"projects": 1}'],
  ['payload_too_large', 413, 'application/json', ' '.repeat(6 * 1024 * 1024)],
  ['payload_too_large', 413, 'application/xml', ' '.repeat(11 * 1024 * 1024)],
  ['unsupported_media_type', 415, 'text/csv', 'name'],
  ['invalid_file', 422, 'application/xml', '<iati-activities>'],
  ['file_empty', 422, 'application/xml', ''],
])('%s (%i) for %s is logged', async (status, httpStatus, type, body) => {
  const { coordinator, client } = await createEmptyExchange(server);
  await client
    .post('/exchange/projects')
    .type(type)
    .send(body)
    .expect(httpStatus);

  expect(
    await listItems(coordinator, '/admin/exchange/logs?outcome=failed'),
  ).toMatchObject([{ status }]);
});

test('only log rows without an organisation expire, after 30 days', async () => {
  const { orgId } = await createCoordinator(server);
  await queryRows(
    server,
    `insert into exchange_logs (org_id, at, message, direction, entity, status)
     select *, 'out', 'project', 'unauthenticated' from (values
       (null::uuid, '2020-01-01Z'::timestamptz, 'expired'),
       (null, '2020-01-03Z', 'recent'),
       ($1, '2019-01-01Z', 'owned')
     ) as logs`,
    [orgId],
  );
  await deleteExpiredExchangeLogs({
    ...server.context,
    getNow: () => new Date('2020-02-01T00:00:00Z'),
  });

  expect(
    await queryRows(
      server,
      "select message from exchange_logs where at < '2020-02-01' order by at",
    ),
  ).toEqual([{ message: 'owned' }, { message: 'recent' }]);
});
