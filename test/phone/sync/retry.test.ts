import { createErrorResponse } from '../../fakeServer/responses';
import {
  exhaustRetries,
  failRequest,
  hangRequest,
  setUpPhone,
} from './setUpPhone';

async function setUpExhaustedEntry() {
  const fixture = await setUpPhone();
  const removeFault = fixture.server.intercept('/sync/push', failRequest);
  const recordId = await fixture.phone.logTime(fixture.activity, 90);
  await exhaustRetries(fixture.phone);
  removeFault();
  return { ...fixture, recordId };
}

test.each([
  ['a network error', failRequest],
  ['a 429', () => createErrorResponse('rate_limited')],
  ['a 500', () => createErrorResponse('internal_error')],
])(
  '%s is retried after 30 s, 2 min and 10 min, then marked failed',
  async (_name, fault) => {
    const { server, phone, activity } = await setUpPhone();
    server.intercept('/sync/push', fault);
    await phone.logTime(activity, 90);

    const requestCounts = [];
    for (const durationMs of [29_999, 1, 119_999, 1, 599_999, 1, 600_000]) {
      await phone.advanceTime(durationMs);
      requestCounts.push(phone.countRequests('/sync/push'));
    }

    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
    expect(await phone.listRows('outbox')).toMatchObject([
      { failureCause: 'retry_exhausted' },
    ]);
  },
);

test('a 5xx shows a toast', async () => {
  const { server, phone, activity } = await setUpPhone();
  server.switches.refusalCode = 'service_unavailable';

  await phone.logTime(activity, 90);

  expect(phone.getToast()).toMatchObject({ messageKey: 'errors.serverToast' });
});

test('no attempt is made or counted while the phone is offline', async () => {
  const { phone, activity } = await setUpPhone({ isOnline: false });

  await phone.logTime(activity, 90);
  await exhaustRetries(phone);
  await phone.syncNow();

  expect(await phone.listRows('outbox')).toMatchObject([
    { attemptCount: 0, failureCause: null },
  ]);
});

test('a new record neither shortens the delay nor overtakes the queue', async () => {
  const { server, phone, activity } = await setUpPhone();
  const removeFault = server.intercept('/sync/push', failRequest);
  await phone.logTime(activity, 10);
  removeFault();

  await phone.logTime(activity, 20);
  expect(server.store.timeEntries).toEqual([]);
  await phone.advanceTime(30_000);

  expect(server.store.timeEntries).toMatchObject([
    { minutes: 10 },
    { minutes: 20 },
  ]);
});

test('a new record does not overtake one that ran out of retries', async () => {
  const { server, phone, activity } = await setUpExhaustedEntry();

  await phone.logTime(activity, 20);

  expect(server.store.timeEntries).toMatchObject([
    { minutes: 90 },
    { minutes: 20 },
  ]);
});

test('an entry that ran out of retries still counts in the total', async () => {
  const { phone, activity } = await setUpExhaustedEntry();

  expect(await phone.getLoggedMinutes(activity)).toBe(90);
});

test.each([
  ['a reconnect', ({ phone }) => phone.setNetwork({ isOnline: true })],
  [
    'a return to the foreground',
    ({ phone }) => phone.services.lifecycle.setForeground(true),
  ],
  [
    'a background fetch',
    ({ phone }) => phone.services.lifecycle.runBackgroundFetch(),
  ],
  ['an hour of waiting', ({ phone }) => phone.advanceTime(3_600_000)],
  ['a restart', ({ phone }) => phone.restartApp()],
  [
    'Retry',
    ({ phone, recordId }) =>
      phone.getContext().synchronizer.retryRecord(recordId),
  ],
])('%s requeues a record that ran out of retries', async (_name, trigger) => {
  const fixture = await setUpExhaustedEntry();

  await trigger(fixture);
  await fixture.phone.waitUntilIdle();

  expect(fixture.server.store.timeEntries).toMatchObject([{ minutes: 90 }]);
});

test('a record that fails every request does not hold back its batch', async () => {
  const { server, phone, activity } = await setUpPhone({ isOnline: false });
  const blockedId = await phone.logTime(activity, 10);
  await phone.logTime(activity, 20);
  server.intercept('/sync/push', async (request, forward) =>
    (await request.clone().text()).includes(blockedId)
      ? createErrorResponse('internal_error')
      : forward(),
  );

  await phone.setNetwork({ isOnline: true });
  await exhaustRetries(phone);

  expect(server.store.timeEntries).toMatchObject([{ minutes: 20 }]);
  expect(await phone.listRows('outbox')).toMatchObject([
    { recordId: blockedId, failureCause: 'retry_exhausted' },
  ]);
});

test('a record that fills a request and always fails does not hold back the queue', async () => {
  const { server, phone, activity } = await setUpPhone({ isOnline: false });
  const blockedId = await phone.createUpdate(activity, {
    body: 'a'.repeat(64_000),
  });
  await phone.logTime(activity, 20);
  server.intercept('/sync/push', async (request, forward) =>
    (await request.clone().text()).includes(blockedId)
      ? new Response('<html>Too large</html>', { status: 413 })
      : forward(),
  );

  await phone.setNetwork({ isOnline: true });
  await exhaustRetries(phone);

  expect(server.store.timeEntries).toMatchObject([{ minutes: 20 }]);
});

test('a request that hangs times out, and the next cycle runs', async () => {
  const { server, phone, activity } = await setUpPhone({ isOnline: false });
  await phone.logTime(activity, 90);
  const hang = hangRequest(server, '/sync/push');
  phone.services.network.setState({ isOnline: true });
  await hang.requestArrival;

  await phone.advanceTime(60_000);
  await phone.advanceTime(30_000);

  expect(server.store.timeEntries).toMatchObject([{ minutes: 90 }]);
});

test('an attempt that the end of the app cuts short is not counted', async () => {
  const { server, phone, activity } = await setUpPhone({ isOnline: false });
  await phone.logTime(activity, 90);
  const hang = hangRequest(server, '/sync/push');
  phone.services.network.setState({ isOnline: true });
  await hang.requestArrival;

  await phone.getContext().synchronizer.stop();

  expect(await phone.listRows('outbox')).toMatchObject([{ attemptCount: 0 }]);
});

test('a failing push does not block the pull', async () => {
  const { server, phone, activity } = await setUpPhone();
  server.intercept('/sync/push', failRequest);
  server.changeActivity(activity, { title: 'Replace hand pump' });

  await phone.logTime(activity, 90);

  expect(await phone.listVisibleTitles()).toContain('Replace hand pump');
});
