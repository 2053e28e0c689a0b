import { VARIANTS } from '../browser/backofficeScreenshots';
import { expect, test } from '../browser/fixtures';
import { chooseRowAction } from '../browser/locators';
import { createPeople } from '../browser/peopleData';
import { saveScreenshot } from '../browser/saveScreenshot';

const PAGE_PATHS = {
  teams: '/teams',
  people: '/teams?tab=people',
  settings: '/settings',
  account: '/settings?tab=account',
  audit: '/settings?tab=audit',
};
const PAGE_REQUESTS = /\/admin\/(teams|users|organisation|audit-logs)/;

async function savePage(page, path, name) {
  await page.goto(path, { waitUntil: 'networkidle' });
  await saveScreenshot(page, `backoffice/${name}`);
}

async function savePages(page, state) {
  for (const [name, path] of Object.entries(PAGE_PATHS)) {
    await savePage(page, path, `${name}-${state}`);
  }
}

async function saveDialog(page, name, expectedText) {
  await expect(page.getByRole('dialog').last()).toContainText(expectedText);
  await saveScreenshot(page, `backoffice/${name}`);
  await page.keyboard.press('Escape');
}

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('Teams and Settings', async ({ page, server, coordinator }) => {
      const { teams } = await createPeople(server, coordinator);
      await savePages(page, variant);
      await savePage(
        page,
        `/teams?team=${teams[0].id}`,
        `team-dialog-${variant}`,
      );
      await savePage(
        page,
        `/teams/${teams[0].id}/codes`,
        `code-sheet-start-${variant}`,
      );
      await page.getByRole('main').getByRole('button').click();
      await expect(page.getByRole('article')).toHaveCount(4);
      await saveScreenshot(page, `backoffice/code-sheet-${variant}`);
      await page.emulateMedia({ media: 'print' });
      await page.setViewportSize({ width: 720, height: 1000 });
      await saveScreenshot(page, `backoffice/code-sheet-print-${variant}`);
    });
  });
}

test('teams and settings: empty, error and loading', async ({
  page,
  consoleMonitor,
  coordinator: _coordinator,
}) => {
  consoleMonitor.allowMessage(/^500 GET/);
  await savePages(page, 'empty');
  await page.route(PAGE_REQUESTS, route =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await savePages(page, 'error');
  await page.route(PAGE_REQUESTS, () => {});
  for (const [name, path] of Object.entries(PAGE_PATHS)) {
    await page.goto(path);
    await expect(page.getByRole('tabpanel')).toBeVisible();
    await saveScreenshot(page, `backoffice/${name}-loading`);
  }
});

test('person dialogs', async ({ page, server, coordinator }) => {
  await createPeople(server, coordinator);
  await page.goto('/teams?tab=people');
  await page.getByRole('button', { name: 'Login code' }).first().click();
  await saveDialog(page, 'code-dialog', 'Expires in');
  await chooseRowAction(page, 'Amina Yusuf', 'Phones');
  await saveDialog(page, 'phones-dialog', 'Tecno');
  await chooseRowAction(page, 'Amina Yusuf', 'Deactivate');
  await saveDialog(page, 'deactivate-dialog', 'Unsent work');
  await chooseRowAction(page, coordinator.displayName, 'Password link');
  await page.getByRole('button', { name: 'Create link' }).click();
  await saveDialog(page, 'password-link-dialog', 'Works once');
  await page.getByRole('button', { name: 'New person' }).click();
  await saveDialog(page, 'person-dialog', 'No mailbox?');
});

test('session states', async ({
  page,
  context,
  consoleMonitor,
  coordinator,
}) => {
  consoleMonitor.allowMessage(/^401 GET/);
  await savePage(page, '/no-such-page', 'not-found');
  await page.getByRole('button', { name: coordinator.displayName }).click();
  await context.setOffline(true);
  await expect(page.getByText('No connection to the server')).toBeVisible();
  await saveScreenshot(page, 'backoffice/offline');
  await context.clearCookies();
  await context.setOffline(false);
  await saveDialog(page, 'session-expired', 'Your session has ended');
});
