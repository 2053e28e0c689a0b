import {
  createActivity,
  createTeam,
  createTemplate,
} from '../../server/test/support/factories';
import { expect, test as baseTest } from '../browser/fixtures';
import { createPlanningTeam } from '../browser/planningData';
import {
  chooseDialogOption,
  getDialogButton,
  getRow,
  startBulkAction,
} from '../browser/locators';

const test = baseTest.extend({
  team: async ({ server, coordinator }, provide) =>
    provide(await createPlanningTeam(server, coordinator)),
});

function createDrafts(server, team, titles) {
  return Promise.all(
    titles.map(title =>
      createActivity(server, team, { title, status: 'draft' }),
    ),
  );
}

async function tabTo(page, locator) {
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(
      await locator.evaluate(node => node === document.activeElement),
    ).toBe(true);
  }).toPass({ intervals: [0], timeout: 30_000 });
}

test('Acceptance check 4: Bulk release', async ({ page, server, team }) => {
  await createDrafts(server, team, ['Dig pit', 'Test water', 'Map routes']);
  await createActivity(server, team, {
    title: 'Clear pipe',
    status: 'completed',
  });
  await page.goto('/activities');
  await startBulkAction(page, 'Release');
  await getDialogButton(page, 'Release').click();
  await expect(page.getByText('3 released, 1 skipped')).toBeVisible();
  await expect(
    page.getByRole('cell', { name: 'Released', exact: true }),
  ).toHaveCount(3);
  await expect(getRow(page, 'Clear pipe')).toContainText('Completed');
});

test('a draft is released by keyboard alone', async ({
  page,
  server,
  team,
}) => {
  await createDrafts(server, team, ['Dig pit']);
  await page.goto('/activities');
  await tabTo(page, page.getByRole('checkbox', { name: 'Select Dig pit' }));
  await page.keyboard.press('Space');
  await tabTo(page, page.getByRole('button', { name: 'Release' }));
  await page.keyboard.press('Enter');
  await expect(getDialogButton(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(getRow(page, 'Dig pit')).toContainText('Released');
});

test.describe('with 30 drafts', () => {
  test.beforeEach(async ({ page, server, team }) => {
    await createDrafts(
      server,
      team,
      Array.from({ length: 30 }, (_, index) => `Visit ${index + 10}`),
    );
    await page.goto('/activities');
    await page.getByRole('checkbox', { name: 'Select Visit 10' }).check();
  });

  test('the selection spans pages', async ({ page }) => {
    await page.getByRole('button', { name: 'Next page' }).click();
    await page.getByRole('checkbox', { name: 'Select Visit 39' }).check();
    await expect(page.getByText('2 selected')).toBeVisible();
  });

  test('"Select all" reaches the rows of every page', async ({ page }) => {
    await page.getByRole('button', { name: 'Select all 30' }).click();
    await page.getByText('30 selected').waitFor();
    await page.getByRole('button', { name: 'Release' }).click();
    await getDialogButton(page, 'Release').click();
    await expect(page.getByText('30 released')).toBeVisible();
  });

  test('a search clears the selection', async ({ page }) => {
    await page.getByRole('searchbox').fill('visit 2');
    await expect(page.getByText('1–10 of 10')).toBeVisible();
    await expect(page.getByText('1 selected')).toBeHidden();
  });

  test('the search and the order survive a reload', async ({ page }) => {
    await page.getByRole('searchbox').fill('visit 2');
    await page.getByRole('button', { name: 'Title' }).click();
    await page.waitForURL(/search=.*sort=title|sort=title.*search=/);
    await page.reload();
    await expect(page.getByRole('row').nth(1)).toContainText('Visit 29');
  });
});

test.describe('with one draft', () => {
  test.beforeEach(async ({ page, server, team }) => {
    await createDrafts(server, team, ['Dig pit']);
    await page.goto('/activities');
  });

  test('"Change team" assigns the chosen team', async ({
    page,
    server,
    team,
  }) => {
    await createTeam(
      server,
      { id: team.projectId, orgId: team.orgId },
      { leader: { id: team.leaderId }, name: 'Survey team' },
    );
    await startBulkAction(page, 'Change team');
    await chooseDialogOption(page, 'Team', 'Survey team');
    await getDialogButton(page, 'Change team').click();
    await expect(getRow(page, 'Dig pit')).toContainText('Survey team');
  });

  test('"Change template" assigns the chosen template', async ({
    page,
    server,
    team,
  }) => {
    await createTemplate(server, team, { fields: [] });
    await startBulkAction(page, 'Change template');
    await chooseDialogOption(page, 'Template', 'Pump report');
    await getDialogButton(page, 'Change template').click();
    await expect(getRow(page, 'Dig pit')).toContainText('Pump report');
  });

  test('"Move dates" reads Arabic-Indic digits', async ({ page }) => {
    await startBulkAction(page, 'Move dates');
    await page.getByLabel('Number of days').fill('١٠');
    await getDialogButton(page, 'Move dates').click();
    await expect(getRow(page, 'Dig pit')).toContainText('11 Mar');
  });

  test('"Duplicate" adds a copy', async ({ page }) => {
    await startBulkAction(page, 'Duplicate');
    await getDialogButton(page, 'Duplicate').click();
    await expect(getRow(page, 'Dig pit')).toHaveCount(2);
  });

  test('"Delete drafts" removes it', async ({ page }) => {
    await startBulkAction(page, 'Delete drafts');
    await getDialogButton(page, 'Delete').click();
    await expect(page.getByText('1 deleted')).toBeVisible();
    await expect(getRow(page, 'Dig pit')).toHaveCount(0);
  });
});

test.describe('the activity form', () => {
  let activityPath;

  test.beforeEach(async ({ page, server, team }) => {
    const [{ id }] = await createDrafts(server, team, ['Dig pit']);
    activityPath = `/admin/activities/${id}`;
    await page.goto('/activities');
    await page.getByRole('button', { name: 'Dig pit', exact: true }).click();
    await page.getByLabel('Title').fill('<b>Dig well</b>');
  });

  test('saves a decimal comma and pasted coordinates', async ({ page }) => {
    await page.getByLabel('Planned hours').fill('2,5');
    await page.getByLabel('Coordinates').fill('1.29° S, 36.82° E');
    await getDialogButton(page, 'Save').click();
    await expect(getRow(page, '<b>Dig well</b>')).toBeVisible();
    expect(await (await page.request.get(activityPath)).json()).toMatchObject({
      plannedHours: 2.5,
      lat: -1.29,
      lng: 36.82,
    });
  });

  test('takes the coordinates from a click on the map', async ({ page }) => {
    await page.getByLabel('Click to set the location').click();
    await expect(page.getByLabel('Coordinates')).toHaveValue(
      /^-?[\d.]+, -?[\d.]+$/,
    );
  });

  test('focuses a number that it cannot read', async ({ page }) => {
    await page.getByLabel('Planned hours').fill('1,2,3');
    await getDialogButton(page, 'Save').click();
    await expect(page.getByLabel('Planned hours')).toBeFocused();
    await expect(page.getByLabel('Planned hours')).toHaveAccessibleDescription(
      /Enter a number/,
    );
  });

  test('keeps the typed text through a lost connection', async ({
    page,
    context,
  }) => {
    await context.setOffline(true);
    await getDialogButton(page, 'Save').click();
    await expect(page.getByRole('dialog')).toContainText(
      'The server can’t be reached',
    );
    await context.setOffline(false);
    await getDialogButton(page, 'Save').click();
    await expect(getRow(page, 'Dig well')).toBeVisible();
  });

  test("never overwrites another coordinator's edit", async ({
    page,
    coordinator,
  }) => {
    await coordinator.client.patch(activityPath).send({ title: 'Drill hole' });
    await getDialogButton(page, 'Save').click();
    await expect(getRow(page, 'Drill hole')).toBeVisible();
    await getDialogButton(page, 'Save').click();
    await expect(page.getByRole('dialog')).toContainText(
      'Someone else changed this',
    );
    await expect(page.getByLabel('Title')).toHaveValue('<b>Dig well</b>');
  });

  test('asks before it discards edits', async ({ page }) => {
    await page.keyboard.press('Escape');
    await getDialogButton(page, 'Keep editing').click();
    await expect(page.getByLabel('Title')).toHaveValue('<b>Dig well</b>');
  });

  test('returns focus to the row when it closes', async ({ page }) => {
    await getDialogButton(page, 'Cancel').click();
    await getDialogButton(page, 'Discard').click();
    await expect(
      page.getByRole('button', { name: 'Dig pit', exact: true }),
    ).toBeFocused();
  });
});

test('a new activity is saved as a draft of the chosen team', async ({
  page,
  team,
}) => {
  await page.goto(`/activities?status=draft&teamId=${team.id}`);
  await page.getByRole('button', { name: 'New activity' }).click();
  await page.getByLabel('Title').fill('Dig pit');
  await chooseDialogOption(page, 'Project', 'Kitui Clean Water');
  await chooseDialogOption(page, 'Team', 'Pump team');
  await getDialogButton(page, 'Save draft').click();
  await expect(getRow(page, 'Dig pit')).toContainText('Pump team');
});

test.describe('at UTC−5', () => {
  test.use({ timezoneId: 'America/Bogota' });

  test('a start date keeps its day', async ({ page, server, team }) => {
    await createActivity(server, team, { startDate: '2026-03-01' });
    await page.goto('/activities');
    await expect(getRow(page, 'Repair hand pump')).toContainText('1 Mar 2026');
  });
});
