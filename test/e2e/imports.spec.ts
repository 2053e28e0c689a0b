import { expect, test } from '../browser/fixtures';
import {
  ACTIVITIES_CSV,
  chooseCsv,
  INVALID_ACTIVITIES_CSV,
  USERS_CSV,
} from '../browser/importFiles';
import { listAccessibilityViolations } from '../browser/listAccessibilityViolations';
import { getButton, getDialogButton, getRow } from '../browser/locators';
import { createPlanningTeam } from '../browser/planningData';

async function openActivityImport(page, server, coordinator) {
  const { projectId } = await createPlanningTeam(server, coordinator);
  await page.goto(`/activities?projectId=${projectId}`);
  await getButton(page, 'Import').click();
}

async function continueTo(page, stepName) {
  await getDialogButton(page, 'Continue').click();
  await page.getByRole('group', { name: stepName }).waitFor();
}

test('imports activities after matching a column and choosing the date order', async ({
  page,
  server,
  coordinator,
}) => {
  await openActivityImport(page, server, coordinator);
  await chooseCsv(page, ACTIVITIES_CSV);
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await continueTo(page, 'Match columns');

  await getDialogButton(page, 'Continue').click();
  await expect(
    page.getByText('Choose the column for this field.'),
  ).toBeVisible();
  await page.getByPlaceholder('Choose a column').first().click();
  await page.getByRole('option', { name: 'A · Task' }).click();
  await expect(page.getByText('Not imported: H · Budget line')).toBeVisible();
  await getDialogButton(page, 'Continue').click();
  await page.getByLabel('Day first').check();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await continueTo(page, 'Preview');

  await expect(getRow(page, 'Repair hand pump')).toContainText('3 Apr 2026');
  await expect(page.getByText('Skipped as repeats: 1')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await getDialogButton(page, 'Import 3 activities').click();
  await expect(page.getByText('3 activities imported')).toBeVisible();
  await page.getByRole('link', { name: 'Show drafts' }).click();
  await expect(getRow(page, 'Chlorinate well 7')).toContainText('Draft');
});

test('lists each error with its row, column and cause', async ({
  page,
  server,
  coordinator,
}) => {
  await openActivityImport(page, server, coordinator);
  await chooseCsv(page, INVALID_ACTIVITIES_CSV);
  await continueTo(page, 'Match columns');
  await continueTo(page, 'Preview');

  await expect(page.getByText('5 errors to correct')).toBeVisible();
  await expect(getRow(page, 'Survey team').getByRole('cell')).toHaveText([
    '3',
    'D · Team',
    'Survey team',
    'This project has no team with this name.',
  ]);
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await getDialogButton(page, 'Choose the corrected file').click();
  await chooseCsv(page, Buffer.from('Title\nForêt', 'latin1'));
  await getDialogButton(page, 'Continue').click();
  await expect(page.getByText('Save it as “CSV UTF-8”')).toBeVisible();
});

test('downloads the template and imports people', async ({
  page,
  coordinator: _coordinator,
}) => {
  await page.goto('/teams');
  await getButton(page, 'Import people').click();
  const download = page.waitForEvent('download');
  await getDialogButton(page, 'Excel template').click();
  expect((await download).suggestedFilename()).toBe('waypost-users.xlsx');

  await chooseCsv(page, USERS_CSV);
  await continueTo(page, 'Match columns');
  await continueTo(page, 'Preview');
  await getDialogButton(page, 'Import 2 people').click();
  await page.getByRole('link', { name: 'Show people' }).click();
  await expect(getRow(page, 'Youssef Haddad')).toContainText('@wp.invalid');
});
