import { addDays, getLocalDate } from '@waypost/domain';
import {
  createActivity,
  createCoordinator,
  createProject,
  createTeam,
  createTemplate,
  createUser,
  signInPhone,
} from '../../server/test/support/factories';
import {
  createTimeEntryItem,
  pushItems,
} from '../../server/test/support/syncItems';
import { getButton } from '../browser/locators';
import { expect, test } from '../browser/phoneFixtures';
import { PHONE_VARIANTS } from '../browser/phoneVariants';
import { saveScreenshot } from '../browser/saveScreenshot';

const PUMP_TITLE = 'Repair hand pump at well 4';
const LONG_TITLE =
  'Train the water committee of Kanyangi and its neighbouring villages in bookkeeping, tariff collection and hand pump care';

const getDate = dayOffset => addDays(getLocalDate(new Date()), dayOffset);

async function pushEntries(server, user, entries) {
  const items = entries.map(([activity, dayOffset, minutes, note = '']) =>
    createTimeEntryItem(activity, {
      createdAt: new Date().toISOString(),
      date: getDate(dayOffset),
      minutes,
      note,
    }),
  );
  await pushItems(await signInPhone(server, user), items);
}

async function seedWeek(server) {
  const coordinator = await createCoordinator(server);
  const leader = await createUser(server, coordinator, {
    displayName: 'Grace Mwende',
    role: 'leader',
  });
  const worker = await createUser(server, coordinator, {
    displayName: 'John Kilonzo',
  });
  const members = [
    worker,
    await createUser(server, coordinator, { displayName: 'Faith Ndunge' }),
  ];
  const addTeam = async name =>
    createTeam(server, await createProject(server, coordinator, { name }), {
      leader,
      members,
    });
  const water = await addTeam('Kitui Clean Water');
  const farming = await addTeam('Dryland Farming');
  const template = await createTemplate(server, coordinator, { fields: [] });
  const addActivity = (team, title, dayOffset, fields) =>
    createActivity(server, team, {
      title,
      startDate: getDate(dayOffset),
      locationName: 'Mutomo',
      plannedHours: 10,
      ...fields,
    });
  const pump = await addActivity(water, PUMP_TITLE, 0, {
    description: 'Replace the worn cylinder and seals, then measure the flow.',
    templateId: template.id,
    lat: -1.8467,
    lng: 38.2085,
  });
  const terraces = await addActivity(farming, 'Dig terraces', -6, {
    status: 'in_progress',
    plannedHours: 60,
    sendBackReason: 'Please add a photo of the lower terraces.',
  });
  await addActivity(water, 'Test water quality', 0, { plannedHours: null });
  await addActivity(farming, 'Distribute seed kits', 1);
  await addActivity(water, LONG_TITLE, 4);
  await addActivity(water, 'Survey borehole sites', -9, {
    status: 'completed',
    completedAt: new Date(),
  });
  await pushEntries(server, leader, [
    [terraces, -6, 390],
    [terraces, -5, 480, 'Marked the contours'],
    [terraces, -3, 300],
    [pump, 0, 210, 'Fitted the new seals'],
  ]);
  await pushEntries(server, worker, [
    [pump, 0, 90, 'Removed the old cylinder'],
  ]);
  return { leader, worker };
}

for (const { variant, options, texts: allTexts } of PHONE_VARIANTS) {
  test(`activities, ${variant}`, async ({ server, openPhone }) => {
    const { activities: texts, common, progress } = allTexts;
    const phone = await openPhone({
      ...options,
      user: (await seedWeek(server)).leader,
    });
    const capture = name => saveScreenshot(phone, `phone/${name}-${variant}`);

    await expect(phone.getByText(PUMP_TITLE)).toBeVisible();
    await capture('activities');

    await phone.getByRole('tab').nth(1).click();
    await expect(phone.getByText(progress.recentDays)).toBeVisible();
    await capture('progress');
    await phone.getByText(progress.entries.title).click();
    await expect(phone.getByText('Fitted the new seals')).toBeVisible();
    await capture('time-entries');
    await getButton(phone, common.back).click();

    await phone.getByRole('tab').first().click();
    await phone.getByText(PUMP_TITLE).click();
    await expect(phone.getByText(texts.detail.memberHours)).toBeAttached();
    await phone.waitForLoadState('networkidle');
    await capture('activity');

    await phone.context().setOffline(true);
    await getButton(phone, texts.actions.LogTime).click();
    await phone.getByLabel(texts.logTime.hours).fill('1');
    await phone.getByLabel(texts.note).fill('Primed the pump');
    await phone.getByLabel(texts.logTime.minutes).fill('30');
    await capture('log-time');
    await phone.getByRole('button', { name: texts.logTime.save }).click();
    await getButton(phone, texts.timer.start).click();
    await expect(phone.getByText(common.savedOnPhone)).toBeHidden();
    await phone
      .getByText(texts.timeline.teamTitle)
      .evaluate(title => title.scrollIntoView());
    await expect(phone.getByText('Removed the old cylinder')).toBeVisible();
    await capture('activity-timeline');

    await getButton(phone, common.back).click();
    await expect(phone.getByText(texts.banner.offline)).toBeVisible();
    await capture('activities-offline-timer');

    await phone.getByLabel(texts.list.search).fill('committee');
    await expect(phone.getByText('Dig terraces')).toBeHidden();
    await capture('activities-long-title');
    await phone.getByText(LONG_TITLE).click();
    await expect(phone.getByText(texts.notice.notStarted)).toBeVisible();
    await capture('activity-long-title');
  });
}

test('activity states', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: (await seedWeek(server)).leader });
  const searchBox = phone.getByLabel('Search title or project');

  await phone.getByText('Dig terraces').click();
  await expect(phone.getByText('Sent back by your coordinator')).toBeVisible();
  await saveScreenshot(phone, 'phone/activity-sent-back');
  await getButton(phone, 'Request completion').click();
  await phone.getByLabel('Note (optional)').fill('Photos added');
  await saveScreenshot(phone, 'phone/activity-request-completion');
  await getButton(phone, 'Cancel').click();
  await getButton(phone, 'Back').click();

  await searchBox.fill('s');
  await phone
    .getByLabel('Project', { exact: true })
    .selectOption({ label: 'Kitui Clean Water' });
  await expect(phone.getByText('Survey borehole sites')).toBeVisible();
  await saveScreenshot(phone, 'phone/activities-filtered');
  await phone.getByText('Survey borehole sites').click();
  await expect(phone.getByText('This activity is completed.')).toBeVisible();
  await saveScreenshot(phone, 'phone/activity-read-only');
  await getButton(phone, 'Back').click();

  await searchBox.fill('bridge');
  await expect(phone.getByText('No matching activities')).toBeVisible();
  await saveScreenshot(phone, 'phone/activities-no-matches');
});

test('log time states', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: (await seedWeek(server)).leader });
  await phone.getByText(PUMP_TITLE).click();
  await getButton(phone, 'Start').click();
  await getButton(phone, 'Stop').click();
  await expect(phone.getByText('Discard timer')).toBeVisible();
  await saveScreenshot(phone, 'phone/log-time-from-timer');

  await phone.getByLabel('Hours').fill('22');
  await phone.getByRole('button', { name: 'Save' }).click();
  await expect(phone.getByRole('alert')).toBeVisible();
  await saveScreenshot(phone, 'phone/log-time-error');
  await getButton(phone, 'Close').click();
  await expect(phone.getByText('Discard your changes?')).toBeVisible();
  await saveScreenshot(phone, 'phone/log-time-discard');
});

test('empty and first-sync states', async ({ server, openPhone }) => {
  const user = await createUser(server, await createCoordinator(server));
  const phone = await openPhone({ user, switches: { network: 'offline' } });
  await expect(
    phone.getByText('Your activities have not arrived yet'),
  ).toBeVisible();
  await saveScreenshot(phone, 'phone/activities-not-loaded');

  await phone.route('**/sync/pull*', () => {});
  await phone.evaluate(() => localStorage.removeItem('switch.network'));
  await phone.reload();
  await expect(phone.getByRole('tab').first()).toBeVisible();
  await expect(phone.getByLabel('Loading')).toBeVisible();
  await saveScreenshot(phone, 'phone/activities-loading');

  await phone.unrouteAll();
  await phone.reload();
  await expect(
    phone.getByText('No activities released to you yet.'),
  ).toBeVisible();
  await saveScreenshot(phone, 'phone/activities-empty');
  await phone.getByRole('tab', { name: 'Progress' }).click();
  await expect(phone.getByText('No projects yet')).toBeVisible();
  await saveScreenshot(phone, 'phone/progress-empty');
});
