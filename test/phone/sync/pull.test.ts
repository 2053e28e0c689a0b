import { failRequest, setUpPhone } from './setUpPhone';

function addActivities(server, team, activityCount, fields = {}) {
  for (let index = 0; index < activityCount; index++) {
    server.addActivity(team, fields);
  }
}

function failAfterFirstPage(server) {
  return server.intercept('/sync/pull', (request, forward) =>
    request.url.includes('pageToken') ? failRequest() : forward(),
  );
}

test('250 activities arrive with a page size of 100', async () => {
  const { server, phone, team } = await setUpPhone();
  server.switches.pageSize = 100;
  addActivities(server, team, 250);

  await phone.syncNow();

  expect(await phone.listVisibleTitles()).toHaveLength(252);
  expect(phone.countRequests('/sync/pull')).toBe(3);
});

test('nothing is skipped when the app dies between two pages', async () => {
  const { server, phone, team, activity } = await setUpPhone();
  server.switches.pageSize = 100;
  addActivities(server, team, 250);
  const removeFault = failAfterFirstPage(server);
  await phone.syncNow();
  server.changeActivity(activity, { title: 'Changed meanwhile' });
  removeFault();

  await phone.restartApp();

  const titles = await phone.listVisibleTitles();
  expect(titles).toHaveLength(252);
  expect(titles).toContain('Changed meanwhile');
});

test('an interrupted pull continues from its last page', async () => {
  const { server, phone, team } = await setUpPhone();
  server.switches.pageSize = 100;
  addActivities(server, team, 250);
  failAfterFirstPage(server);
  await phone.syncNow();
  const urls = [];
  server.intercept('/sync/pull', (request, forward) => {
    urls.push(request.url);
    return forward();
  });

  await phone.advanceTime(30_000);

  expect(urls[0]).toContain('pageToken');
});

test('a full disk during a pull changes neither the cursor nor the outbox', async () => {
  const { server, phone, team, activity } = await setUpPhone();
  server.intercept('/sync/push', failRequest);
  await phone.logTime(activity, 90);
  const [syncState, outbox] = [
    await phone.listRows('syncState'),
    await phone.listRows('outbox'),
  ];
  addActivities(server, team, 50, { description: 'x'.repeat(5000) });
  phone.setDiskFull(true);

  await phone.receivePushMessage();

  expect(phone.getStatus().isStorageFull).toBe(true);
  expect(await phone.listRows('activities')).toHaveLength(2);
  expect(await phone.listRows('syncState')).toEqual(syncState);
  expect(await phone.listRows('outbox')).toEqual(outbox);
});

test('the pull completes once the disk has space again', async () => {
  const { server, phone, team } = await setUpPhone();
  addActivities(server, team, 50, { description: 'x'.repeat(5000) });
  phone.setDiskFull(true);
  await phone.syncNow();

  phone.setDiskFull(false);
  await phone.syncNow();

  expect(phone.getStatus().isStorageFull).toBe(false);
  expect(await phone.listVisibleTitles()).toHaveLength(52);
});

test('a clock at 1970 gets a warning and leaves the queue order unchanged', async () => {
  const { server, phone, activity } = await setUpPhone({ isOnline: false });
  await phone.createUpdate(activity, { body: 'First' });
  phone.services.clock.setNow(0);
  await phone.createUpdate(activity, { body: 'Second' });
  expect(phone.getStatus().isClockWrong).toBe(true);

  await phone.setNetwork({ isOnline: true });

  expect(server.store.updates).toMatchObject([
    { body: 'First' },
    { body: 'Second' },
  ]);
});

test('the clock warning ends when the clock is corrected, also offline', async () => {
  const { phone } = await setUpPhone();
  phone.services.clock.setNow('2031-01-01T00:00:00');
  await phone.syncNow();
  expect(phone.getStatus().isClockWrong).toBe(true);

  await phone.setNetwork({ isOnline: false });
  phone.services.clock.setNow('2026-03-10T09:00:00');
  await phone.syncNow();

  expect(phone.getStatus().isClockWrong).toBe(false);
});

test("a removed member's offline minutes are accepted, and the activities leave their list", async () => {
  const { server, phone, team, user, activity } = await setUpPhone({
    isOnline: false,
  });
  await phone.logTime(activity, 120);
  server.removeMember(team, user);

  await phone.setNetwork({ isOnline: true });

  expect(server.store.timeEntries).toMatchObject([{ minutes: 120 }]);
  expect(await phone.listVisibleTitles()).toEqual([]);
  expect(await phone.listRows('timeEntries')).toMatchObject([{ minutes: 120 }]);
});

test("a new leader receives the team's earlier records, and counts them once", async () => {
  const { server, phone, team, user, leader, activity } = await setUpPhone();
  server.addTimeEntry(leader, activity, { minutes: 45 });
  await phone.syncNow();

  server.setLeader(team, user);
  await phone.syncNow();

  expect(await phone.listRows('timeEntries')).toMatchObject([{ minutes: 45 }]);
  expect(await phone.getLoggedMinutes(activity)).toBe(45);
});

test("a former leader keeps their own records and loses their teammates'", async () => {
  const { server, phone, team, user, leader, activity } = await setUpPhone();
  server.setLeader(team, user);
  server.addTimeEntry(leader, activity, { minutes: 45 });
  await phone.logTime(activity, 30);

  server.setLeader(team, leader);
  await phone.syncNow();

  expect(await phone.listRows('timeEntries')).toMatchObject([{ minutes: 30 }]);
});

test('the timer pulls without any other trigger', async () => {
  const { server, phone, team } = await setUpPhone();
  server.addActivity(team, { title: 'Test water' });

  await phone.advanceTime(300_000);

  expect(await phone.listVisibleTitles()).toContain('Test water');
});
