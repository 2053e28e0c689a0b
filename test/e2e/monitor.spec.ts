import { activities } from '../../server/src/database/schema';
import { createActivity } from '../../server/test/support/factories';
import {
  createTimeEntryItem,
  pushItems,
} from '../../server/test/support/syncItems';
import { expect, test as baseTest } from '../browser/fixtures';
import { listAccessibilityViolations } from '../browser/listAccessibilityViolations';
import { createReviewData } from '../browser/monitorData';
import { getButton, getRow, startBulkAction } from '../browser/locators';

const test = baseTest.extend({
  data: async ({ server, coordinator }, provide) =>
    provide(await createReviewData(server, coordinator)),
  drawer: async ({ page, data }, provide) => {
    await page.goto(`/monitor?activity=${data.activity.id}`);
    const drawer = page.getByRole('dialog', { name: 'Survey borehole sites' });
    await drawer.getByText('Sites 1 and 2').waitFor();
    await provide(drawer);
  },
});

test('shows pushed time without a reload', async ({ page, data }) => {
  const socket = page.waitForEvent('websocket');
  await page.goto('/monitor');
  await socket;
  await expect(getRow(page, 'quality')).toContainText('0 / 4 h');
  await pushItems(data.phone, [createTimeEntryItem(data.releasedActivity)]);
  await expect(getRow(page, 'quality')).toContainText('1.5 / 4 h');
});

test('keeps the status filter across a reload', async ({ page, data }) => {
  await page.goto('/monitor');
  await page.getByRole('combobox', { name: 'Status' }).click();
  await page.getByRole('option', { name: 'Released' }).click();
  await expect(page).toHaveURL(/status=released/);
  await page.reload();
  await expect(page.locator('tbody tr')).toContainText([
    data.releasedActivity.title,
  ]);
  await expect(getRow(page, 'Survey borehole')).toHaveCount(0);
});

test('names unsynced phones before completing a selection', async ({
  page,
  data,
}) => {
  await page.goto('/monitor');
  await startBulkAction(page, 'Mark completed');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(/Faith Njeri.*2 unsent items/);
  await getButton(dialog, 'Mark completed').click();
  await expect(page.getByText('2 activities completed')).toBeVisible();
  await expect(getRow(page, data.activity.title)).toContainText('Completed');
});

test('shows a result as answered, with declaration and distance', async ({
  drawer,
}) => {
  await expect(
    drawer.getByRole('article', { name: 'Result: Site survey' }).locator('dd'),
  ).toHaveText(['Dry season only', '42.5', 'Not answered']);
  await expect(drawer.getByRole('article', { name: 'Update' })).toContainText(
    /Declaration accepted.*40 m from the activity/,
  );
});

test('sends work back with a reason', async ({ page, drawer }) => {
  await getButton(drawer, 'Send back').click();
  const dialog = page.getByRole('dialog', { name: 'Send back to the team' });
  await getButton(dialog, 'Send back').click();
  await expect(dialog).toContainText('This field is required.');
  await dialog.getByLabel('Reason').fill('Add a photo of site 3');
  await getButton(dialog, 'Send back').click();
  await expect(
    drawer.getByRole('article', { name: 'Sent back' }),
  ).toContainText('Add a photo of site 3');
});

test('reopens a completed activity', async ({ drawer }) => {
  await getButton(drawer, 'Mark completed').click();
  await getButton(drawer, 'Reopen').click();
  await expect(drawer.getByText('In progress')).toBeVisible();
});

test('removes a voided entry from the total', async ({ page, drawer }) => {
  await drawer.getByRole('button', { name: /Actions for 6 h 30 min/ }).click();
  await page.getByRole('menuitem', { name: 'Void record' }).click();
  await page.getByLabel('Reason').fill('Logged twice');
  await getButton(page, 'Void record').click();
  await expect(drawer).toContainText(
    'Voided by Test Coordinator: Logged twice',
  );
  await expect(drawer).toContainText('0 h of 12 h planned');
});

test('keeps entered time that exceeds the daily limit for correction', async ({
  page,
  drawer,
}) => {
  await drawer.getByRole('tab', { name: 'Time', exact: true }).click();
  await getButton(drawer, 'Enter time').click();
  const dialog = page.getByRole('dialog', { name: 'Enter time' });
  await dialog.getByRole('combobox', { name: 'Person' }).click();
  await page.getByRole('option', { name: 'Faith Njeri' }).click();
  await dialog.getByLabel('Date').fill('2026-03-02');
  await dialog.getByLabel('Hours').fill('20');
  await dialog.getByLabel('Reason').fill('Phone lost');
  await getButton(dialog, 'Save').click();
  await expect(dialog).toContainText('more than 24 hours in one day');
  await dialog.getByLabel('Hours').fill('2');
  await getButton(dialog, 'Save').click();
  await expect(drawer).toContainText('8 h 30 min of 12 h planned');
});

test('closes the photo viewer and then the drawer with Escape', async ({
  page,
  drawer,
}) => {
  await getButton(drawer, 'site-1.png').click();
  await getButton(page, 'Next file').waitFor();
  await page.keyboard.press('ArrowRight');
  await expect(
    page
      .getByRole('dialog', { name: 'site-2.png' })
      .getByRole('img', { name: 'site-2.png' }),
  ).not.toHaveJSProperty('naturalWidth', 0);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('moves to the next activity after completing one', async ({
  page,
  drawer,
  data,
}) => {
  await getButton(drawer, 'Mark completed').click();
  await getButton(drawer, 'Reopen').waitFor();
  await getButton(drawer, 'Next activity').click();
  await expect(
    page.getByRole('dialog', { name: data.releasedActivity.title }),
  ).toBeVisible();
});

test('moves from the last row of a page to the next page', async ({
  page,
  server,
  data,
}) => {
  await Promise.all(
    Array.from({ length: 24 }, () =>
      createActivity(server, data.team, { status: 'in_progress' }),
    ),
  );
  await page.goto('/monitor');
  await getButton(page, 'Repair hand pump').last().click();
  await getButton(page, 'Next activity').click();
  await expect(
    page.getByRole('dialog', { name: data.releasedActivity.title }),
  ).toBeVisible();
  await expect(page).toHaveURL(/page=2/);
});

test('dismisses a refusal after showing its reason', async ({
  page,
  data: _data,
}) => {
  await page.goto('/monitor');
  await getButton(page, 'See why').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Activity closed.*Faith Njeri/,
  );
  await getButton(page, 'Dismiss').click();
  await expect(page.getByText('1 record was refused.')).toBeHidden();
});

test('shows a title as text on the map and opens its activity', async ({
  page,
  data,
}) => {
  await page.goto('/monitor');
  const pin = getButton(page, 'Test <b>water</b> quality · Released');
  await pin.hover();
  await expect(page.getByRole('tooltip')).toHaveText(
    'Test <b>water</b> quality · Released',
  );
  await pin.press('Enter');
  await expect(
    page.getByRole('dialog', { name: data.releasedActivity.title }),
  ).toBeVisible();
});

test('lists activities that share a position', async ({
  page,
  server,
  data,
}) => {
  await createActivity(server, data.team, {
    title: 'Fence the well',
    lat: -3.2,
    lng: 40.1,
  });
  await page.goto('/monitor');
  const map = page.getByRole('region', { name: 'Map of activities by status' });
  await getButton(map, '2 activities · Released 2').click();
  await getButton(map, 'Fence the well').click();
  await expect(
    page.getByRole('dialog', { name: 'Fence the well' }),
  ).toBeVisible();
});

test('fetches the visible area when zooming into a crowded map', async ({
  page,
  server,
  data,
}) => {
  const columns = { ...data.releasedActivity, id: undefined };
  await server.context.database.insert(activities).values(
    Array.from({ length: 900 }, (_, index) => ({
      ...columns,
      lat: -Math.floor(index / 30) / 5,
      lng: 35 + (index % 30) / 5,
    })),
  );
  await page.goto('/monitor');
  const response = page.waitForResponse(/monitor\/map\?.*south=/);
  await page
    .getByRole('button', { name: /^\d+ activities ·/ })
    .first()
    .click();
  expect((await response).status()).toBe(200);
});

for (const colorScheme of ['light', 'dark']) {
  test(`has no serious accessibility finding in the ${colorScheme} theme`, async ({
    page,
    drawer,
  }) => {
    await page.emulateMedia({ colorScheme });
    const findings = [];
    async function checkPage() {
      await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
      findings.push(...(await listAccessibilityViolations(page)));
    }
    async function checkDialog(opener) {
      await opener.click();
      await checkPage();
      await page.keyboard.press('Escape');
    }

    await checkPage();
    await checkDialog(getButton(drawer, 'Send back'));
    await drawer.getByRole('tab', { name: 'Time', exact: true }).click();
    await checkDialog(getButton(drawer, 'Enter time'));
    await drawer.getByRole('tab', { name: 'Media' }).click();
    await checkDialog(getButton(drawer, 'site-1.png'));
    await getButton(drawer, 'Close').click();
    await checkPage();
    await checkDialog(getButton(page, 'See why'));
    await checkDialog(getButton(page, 'Mark completed'));
    expect(findings).toEqual([]);
  });
}
