import { getLatestDateOnEarth, getLocalDate } from '@waypost/domain';
import {
  createActivity,
  createFieldFixture,
  createProject,
  createTeam,
  signInPhone,
} from '../../server/test/support/factories';
import {
  createTimeEntryItem,
  pushItems,
} from '../../server/test/support/syncItems';
import { signInToBackoffice } from '../browser/fixtures';
import { expect, test } from '../browser/phoneFixtures';

async function logMinutes(phone, minutes) {
  await phone.getByRole('button', { name: 'Log time' }).click();
  await phone.getByLabel('Minutes').fill(String(minutes));
  await phone.getByRole('button', { name: 'Save' }).click();
}

async function pushEntry(server, user, activity, fields) {
  await pushItems(await signInPhone(server, user), [
    createTimeEntryItem(activity, fields),
  ]);
}

test('Acceptance check 5: Offline time entry', async ({
  server,
  page,
  openPhone,
}) => {
  const { coordinator, worker } = await createFieldFixture(server);
  const phone = await openPhone({ user: worker });
  await phone.getByText('Repair hand pump').click();
  await phone.context().setOffline(true);

  await logMinutes(phone, 90);

  const entry = phone.getByRole('button', { name: '1 h 30 min logged' });
  await expect(entry).toContainText('Pending');

  await phone.context().setOffline(false);

  await expect(entry).toContainText('Synced', { timeout: 60_000 });
  await signInToBackoffice(page, coordinator.email);
  await page.goto('/monitor');
  const row = page.getByRole('row').filter({ hasText: 'Repair hand pump' });
  await expect(row).toContainText('1.5 h');
  await expect(row).toContainText('In progress');
});

test('Acceptance check 6: Daily time limit', async ({ server, openPhone }) => {
  const { worker, activity } = await createFieldFixture(server);
  await pushEntry(server, worker, activity, {
    date: getLocalDate(new Date()),
    minutes: 1400,
  });
  const phone = await openPhone({ user: worker });
  await phone.getByText('Repair hand pump').click();

  await logMinutes(phone, 60);

  await expect(phone.getByRole('alert')).toContainText(
    'You have already logged 23 h 20 min on this date.',
  );
  await phone.getByRole('button', { name: 'Close' }).click();
  await phone.getByRole('button', { name: 'Discard' }).click();
  await expect(phone.getByText('1 entry')).toBeVisible();
});

test('Acceptance check 7: Progress formula', async ({ server, openPhone }) => {
  const { worker, team } = await createFieldFixture(server);
  const activity = await createActivity(server, team, {
    title: 'Dig terraces',
    plannedHours: 10,
  });
  await pushEntry(server, worker, activity, { minutes: 300 });
  const phone = await openPhone({ user: worker });

  await phone.getByRole('tab', { name: 'Progress' }).click();

  await expect(phone.getByText('50%')).toBeVisible();
  await expect(phone.getByText('5 h of 10 h planned')).toBeVisible();
});

test('Acceptance check 12: Search', async ({ server, openPhone }) => {
  const { coordinator, leader, worker, team } =
    await createFieldFixture(server);
  const project = await createProject(server, coordinator, {
    name: 'Wellness Clinics',
  });
  const clinicTeam = await createTeam(server, project, {
    leader,
    members: [worker],
  });
  await createActivity(server, clinicTeam, { title: 'Weigh infants' });
  await createActivity(server, team, { title: 'Deepen WELL 4' });
  for (let index = 1; index <= 17; index++) {
    await createActivity(server, team, { title: `Dig terrace ${index}` });
  }
  const phone = await openPhone({ user: worker });
  await expect(phone.getByText('20 unfinished')).toBeVisible();
  await phone.context().setOffline(true);

  await phone.getByLabel('Search title or project').fill('well');

  await expect(phone.getByRole('button', { name: 'Released' })).toHaveCount(2);
  await expect(phone.getByText('Deepen WELL 4')).toBeVisible();
  await expect(phone.getByText('Weigh infants')).toBeVisible();
});

test('accepts an entry for the local today of a phone at UTC+13', async ({
  server,
  openPhone,
}) => {
  const { worker } = await createFieldFixture(server);
  const phone = await openPhone({
    user: worker,
    timezoneId: 'Pacific/Tongatapu',
  });
  // At 00:30 on the latest date on earth, UTC is still on the date before.
  await phone.clock.setFixedTime(
    `${getLatestDateOnEarth(new Date())}T00:30:00+13:00`,
  );
  await phone.getByText('Repair hand pump').click();

  await logMinutes(phone, 20);

  const entry = phone.getByRole('button', { name: '20 min logged' });
  await expect(entry).toContainText('Synced');
  await expect(entry).toContainText('Today at 0:30');
});

test('shows the start date 1 March at UTC−5', async ({ server, openPhone }) => {
  const { worker } = await createFieldFixture(server);

  const phone = await openPhone({ user: worker, timezoneId: 'America/Bogota' });

  await expect(phone.getByRole('heading', { name: /\b1 March/ })).toBeVisible();
});
