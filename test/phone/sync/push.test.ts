import { discardRecord } from '../../../src/usecases/discardRecord';
import { createJsonResponse } from '../../fakeServer/responses';
import { dropResponse, setUpPhone } from './setUpPhone';

test('a lost response leaves one row and 90 minutes at every step', async () => {
  const { server, phone, activity } = await setUpPhone();
  const removeFault = server.intercept('/sync/push', dropResponse);

  await phone.logTime(activity, 90);
  expect(await phone.getLoggedMinutes(activity)).toBe(90);
  removeFault();
  await phone.syncNow();

  expect(await phone.getLoggedMinutes(activity)).toBe(90);
  expect(await phone.listRows('outbox')).toEqual([]);
  expect(server.store.timeEntries).toMatchObject([{ minutes: 90 }]);
});

test('pulling an own record acknowledges it', async () => {
  const { server, phone, activity } = await setUpPhone();
  server.intercept('/sync/push', dropResponse);

  await phone.logTime(activity, 90);

  expect(await phone.listRows('outbox')).toEqual([]);
});

test('a record without an item status stays pending', async () => {
  const { server, phone, activity } = await setUpPhone({ isOnline: false });
  await phone.logTime(activity, 10);
  await phone.logTime(activity, 20);
  const thirdId = await phone.logTime(activity, 30);
  server.intercept('/sync/push', async request => {
    const { items } = await request.json();
    return createJsonResponse({
      itemStatuses: items.slice(0, 2).map(({ id }) => ({ id, status: 201 })),
    });
  });

  await phone.setNetwork({ isOnline: true });

  expect(await phone.listRows('outbox')).toMatchObject([
    { recordId: thirdId, failureCause: null },
  ]);
});

test('an update for a completed activity fails alone and keeps its text', async () => {
  const { server, phone, activity, otherActivity } = await setUpPhone({
    isOnline: false,
  });
  await phone.createUpdate(activity, { body: 'Pump repaired' });
  await phone.logTime(otherActivity, 10);
  await phone.logTime(otherActivity, 20);
  server.completeActivity(activity);

  await phone.setNetwork({ isOnline: true });

  expect(await phone.listRows('outbox')).toMatchObject([
    { failureCause: 'rejected', errorCode: 'activity_closed' },
  ]);
  expect(await phone.listRows('updates')).toMatchObject([
    { body: 'Pump repaired' },
  ]);
  expect(server.store.timeEntries).toMatchObject([
    { minutes: 10 },
    { minutes: 20 },
  ]);
});

test('a record refused as closed is sent by itself after a reopen, with its photo', async () => {
  const { server, phone, activity } = await setUpPhone();
  server.completeActivity(activity);
  await phone.createUpdate(activity, { files: [{ bytes: 100 }] });
  expect(await phone.listRows('uploads')).toMatchObject([
    { failureCause: 'rejected' },
  ]);

  server.reopenActivity(activity);
  await phone.receivePushMessage();

  expect(await phone.listRows('outbox')).toEqual([]);
  expect(server.store.filesByAttachmentId.size).toBe(1);
});

test('a delayed copy of a refused request does not store a discarded record', async () => {
  const { server, phone, activity } = await setUpPhone();
  server.completeActivity(activity);
  let delayedCopy;
  const removeFault = server.intercept('/sync/push', (request, forward) => {
    delayedCopy = request.clone();
    return forward();
  });
  const recordId = await phone.createUpdate(activity, {
    files: [{ bytes: 100 }],
  });
  removeFault();
  await discardRecord(phone.getContext(), recordId);
  server.reopenActivity(activity);

  await server.fetch(delayedCopy);

  expect(server.store.updates).toEqual([]);
});

test('a record whose refusal was lost is stored after a reopen', async () => {
  const { server, phone, activity } = await setUpPhone();
  server.completeActivity(activity);
  const removeFault = server.intercept('/sync/push', dropResponse);
  await phone.logTime(activity, 90);
  removeFault();
  server.reopenActivity(activity);

  await phone.syncNow();

  expect(server.store.timeEntries).toMatchObject([{ minutes: 90 }]);
});

test('a record refused as closed is not resent for an activity that left the list', async () => {
  const { server, phone, activity, team, user } = await setUpPhone();
  server.completeActivity(activity);
  server.removeMember(team, user);

  await phone.logTime(activity, 10);
  await phone.syncNow();

  expect(phone.countRequests('/sync/push')).toBe(1);
});

test.each([
  ['200 with HTML', () => new Response('<html>Sign in to Wi-Fi</html>')],
  ['200 with foreign JSON', () => createJsonResponse({ success: true })],
  [
    'a redirect',
    () =>
      new Response(null, {
        status: 302,
        headers: { Location: 'http://portal.example' },
      }),
  ],
  ['401 with HTML', () => new Response('<html></html>', { status: 401 })],
  ['403 with HTML', () => new Response('<html></html>', { status: 403 })],
])(
  '%s changes neither the items, the session nor the last sync time',
  async (_name, createResponse) => {
    const { server, phone, activity } = await setUpPhone();
    const { lastSyncAt } = phone.getStatus();
    ['/sync/push', '/sync/pull', '/auth/refresh'].forEach(path =>
      server.intercept(path, createResponse),
    );
    await phone.advanceTime(1000);

    await phone.logTime(activity, 90);

    expect(await phone.listRows('outbox')).toMatchObject([
      { failureCause: null },
    ]);
    expect(phone.getStatus()).toMatchObject({
      lastSyncAt,
      isSessionExpired: false,
    });
  },
);

test('a backlog of 200 entries takes one request', async () => {
  const { server, phone, activity } = await setUpPhone({ isOnline: false });
  for (let index = 0; index < 200; index++) {
    await phone.logTime(activity, 1);
  }

  await phone.setNetwork({ isOnline: true });

  expect(phone.countRequests('/sync/push')).toBe(1);
  expect(server.store.timeEntries).toHaveLength(200);
});

test('no request exceeds 64 KB, also with text outside ASCII', async () => {
  const { server, phone, activity } = await setUpPhone({ isOnline: false });
  for (let index = 0; index < 30; index++) {
    await phone.createUpdate(activity, { body: '水'.repeat(2000) });
  }
  const requestSizes = [];
  server.intercept('/sync/push', async (request, forward) => {
    requestSizes.push((await request.clone().arrayBuffer()).byteLength);
    return forward();
  });

  await phone.setNetwork({ isOnline: true });

  expect(Math.max(...requestSizes)).toBeLessThanOrEqual(65_536);
  expect(server.store.updates).toHaveLength(30);
});

test('each cycle reports the count of unsent records', async () => {
  const { server, phone, activity } = await setUpPhone();
  server.intercept('/sync/push', () => new Response(null, { status: 503 }));

  await phone.logTime(activity, 10);
  await phone.logTime(activity, 20);

  expect(server.store.sessions).toMatchObject([{ unsentCount: 2 }]);
});
