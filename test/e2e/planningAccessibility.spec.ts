import { expect, test } from '../browser/fixtures';
import { listAccessibilityViolations } from '../browser/listAccessibilityViolations';
import { createPlanningData } from '../browser/planningData';

const ACTIVITY_DIALOGS = [
  'New activity',
  'Change team',
  'Change template',
  'Move dates',
  'Duplicate',
  'Delete drafts',
  'Release',
  'Any date',
];

async function expectNoViolations(page) {
  await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
  expect.soft(await listAccessibilityViolations(page)).toEqual([]);
}

async function checkDialog(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').waitFor();
  await expectNoViolations(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds nothing serious in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('in the first steps', async ({ page, coordinator: _coordinator }) => {
      await page.goto('/projects');
      await page
        .getByRole('heading', { name: 'Get your first team' })
        .waitFor();
      await checkDialog(page, 'New project');
      await expectNoViolations(page);
    });

    test('in Projects', async ({ page, server, coordinator }) => {
      await createPlanningData(server, coordinator);
      await page.goto('/projects');
      await page.getByRole('button', { name: 'Actions for Kitui' }).click();
      await expectNoViolations(page);
      await page.getByRole('menuitem', { name: 'Archive' }).click();
      await expectNoViolations(page);
      await page.getByRole('button', { name: 'Cancel' }).click();
      await page.getByRole('link', { name: 'Kitui Clean Water' }).click();
      await page.getByText('Latest updates').waitFor();
      await expectNoViolations(page);
    });

    test('in Activities', async ({ page, server, coordinator }) => {
      await createPlanningData(server, coordinator);
      await page.goto('/activities');
      await page
        .getByRole('checkbox', { name: 'Select all on this page' })
        .check();
      await expectNoViolations(page);
      for (const name of ACTIVITY_DIALOGS) {
        await checkDialog(page, name);
      }
    });
  });
}
