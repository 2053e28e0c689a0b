import { setUpPhone } from './setUpPhone';

test('a phone resends the records and files that a restored server lacks', async () => {
  const { server, phone, activity } = await setUpPhone();
  await phone.logTime(activity, 10);
  const restoreBackup = server.createBackup();
  await phone.logTime(activity, 20);
  await phone.createUpdate(activity, { files: [{ bytes: 100 }] });
  restoreBackup();

  await phone.syncNow();

  expect(server.store.timeEntries).toMatchObject([
    { minutes: 10 },
    { minutes: 20 },
  ]);
  expect(server.store.filesByAttachmentId.size).toBe(1);
  expect(await phone.getLoggedMinutes(activity)).toBe(30);
});

test('a file that the restored server still has is not sent again', async () => {
  const { server, phone, activity } = await setUpPhone();
  await phone.createUpdate(activity, { files: [{ bytes: 100 }] });
  server.createBackup()();

  await phone.syncNow();

  expect(phone.countRequests('/media')).toBe(1);
  expect(await phone.listRows('uploads')).toEqual([]);
});

test('what the office added after the backup leaves the phone', async () => {
  const { server, phone, team, user, leader, activity } = await setUpPhone();
  const restoreBackup = server.createBackup();
  server.addActivity(team, { title: 'Added after the backup' });
  server.addTimeEntry(user, activity, { enteredById: leader.id });
  server.addTimeEntry(leader, activity);
  await phone.syncNow();
  restoreBackup();

  await phone.syncNow();

  expect(await phone.listVisibleTitles()).toEqual([
    'Clean the well',
    'Repair hand pump',
  ]);
  expect(await phone.getLoggedMinutes(activity)).toBe(0);
});
