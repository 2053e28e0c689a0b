import { failRequest, setUpPhone } from './setUpPhone';

test('push, pull and upload share one refresh', async () => {
  const { server, phone, activity } = await setUpPhone();
  const removeFault = server.intercept('/media', failRequest);
  await phone.createUpdate(activity, { files: [{ bytes: 100 }] });
  await phone.setNetwork({ isOnline: false });
  await phone.logTime(activity, 90);
  removeFault();
  server.changeActivity(activity, { title: 'Replace hand pump' });
  server.expireAccessTokens();

  await phone.setNetwork({ isOnline: true });

  expect(phone.countRequests('/auth/refresh')).toBe(1);
  expect(server.store.timeEntries).toHaveLength(1);
  expect(server.store.filesByAttachmentId.size).toBe(1);
  expect(await phone.listVisibleTitles()).toContain('Replace hand pump');
});

test('a pull and an upload that get 401 at the same time share one refresh', async () => {
  const { server, phone, activity } = await setUpPhone();
  const removeFault = server.intercept(
    '/sync/push',
    async (_request, forward) => {
      const response = await forward();
      server.expireAccessTokens();
      removeFault();
      return response;
    },
  );
  const uploadRefusal = new Promise(resolve =>
    server.intercept('/media', (_request, forward) =>
      forward().finally(resolve),
    ),
  );
  server.intercept('/auth/refresh', (_request, forward) =>
    uploadRefusal.then(() => forward()),
  );

  await phone.createUpdate(activity, { files: [{ bytes: 100 }] });

  expect(phone.countRequests('/auth/refresh')).toBe(1);
  expect(server.store.filesByAttachmentId.size).toBe(1);
});

test('the user stays signed in when the network drops during a refresh', async () => {
  const { server, phone, activity } = await setUpPhone();
  server.expireAccessTokens();
  const removeFault = server.intercept('/auth/refresh', failRequest);
  await phone.logTime(activity, 90);
  expect(phone.getStatus().isSessionExpired).toBe(false);

  removeFault();
  await phone.advanceTime(30_000);

  expect(server.store.timeEntries).toHaveLength(1);
});

test('a refreshed token survives a restart', async () => {
  const { server, phone } = await setUpPhone();
  server.expireAccessTokens();
  await phone.syncNow();

  await phone.restartApp();

  expect(phone.countRequests('/auth/refresh')).toBe(1);
});

test('work continues after the session expires, and syncs after signing in again', async () => {
  const { server, phone, activity, user } = await setUpPhone();
  server.expireSessions();
  await phone.logTime(activity, 10);
  await phone.logTime(activity, 20);
  expect(phone.getStatus().isSessionExpired).toBe(true);
  expect(await phone.listRows('outbox')).toMatchObject([
    { attemptCount: 0 },
    { attemptCount: 0 },
  ]);

  await phone.signIn(server.issueCode(user));

  expect(server.store.timeEntries).toMatchObject([
    { minutes: 10 },
    { minutes: 20 },
  ]);
});

test("on a shared phone B sees nothing of A's, and A's entries sync when A returns", async () => {
  const { server, phone, activity, user, leader } = await setUpPhone({
    isOnline: false,
  });
  await phone.logTime(activity, 10);
  await phone.logTime(activity, 20);
  await phone.signOut();
  await phone.setNetwork({ isOnline: true });

  await phone.signIn(server.issueCode(leader));
  expect(await phone.listRows('timeEntries')).toEqual([]);
  expect(server.store.timeEntries).toEqual([]);
  await phone.signOut();
  await phone.signIn(server.issueCode(user));

  expect(server.store.timeEntries).toMatchObject([
    { userId: user.id },
    { userId: user.id },
  ]);
});

test("the user's new name and the organisation's new language apply, also after an offline restart", async () => {
  const { server, phone, user } = await setUpPhone();
  const expectedUser = {
    displayName: 'Amina Diallo',
    organisation: { defaultLocale: 'fr', timeZone: 'UTC' },
  };
  server.store.change(user, { displayName: 'Amina Diallo' });
  server.store.organisation.defaultLocale = 'fr';

  await phone.syncNow();
  expect(phone.getContext().user).toMatchObject(expectedUser);
  await phone.setNetwork({ isOnline: false });
  await phone.restartApp();

  expect(phone.getContext().user).toMatchObject(expectedUser);
});
