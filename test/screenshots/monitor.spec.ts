import { saveLoadedPage, VARIANTS } from '../browser/backofficeScreenshots';
import { test } from '../browser/fixtures';
import { createReviewData } from '../browser/monitorData';
import { saveScreenshot } from '../browser/saveScreenshot';

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('Monitor and Templates', async ({ page, demo: _demo }) => {
      await page.goto('/monitor');
      await page.locator('.leaflet-tile-loaded').first().waitFor();
      await saveLoadedPage(page, `monitor-${variant}`);
      await page
        .locator('tbody tr')
        .first()
        .getByRole('button')
        .first()
        .click();
      await page.getByRole('article').first().waitFor();
      await saveLoadedPage(page, `review-${variant}`);

      await page.goto('/templates');
      const link = page.getByRole('link', { name: 'Pump repair report' });
      await link.waitFor();
      await saveLoadedPage(page, `templates-${variant}`);
      await link.click();
      await page.locator('form button[aria-expanded]').nth(1).click();
      await page.getByRole('radio').first().check();
      await saveLoadedPage(page, `template-${variant}`);
    });
  });
}

const PAGES = [
  { name: 'monitor', path: '/monitor', request: /\/admin\/monitor/ },
  { name: 'review', path: '/monitor?activity=1', request: /\/review$/ },
  { name: 'templates', path: '/templates', request: /\/admin\/templates/ },
  { name: 'template', path: '/templates/1', request: /\/admin\/templates/ },
];

for (const { name, path, request } of PAGES) {
  test(`${name} while loading and after an error`, async ({
    page,
    coordinator: _coordinator,
  }) => {
    let failRequests;
    const failure = new Promise(resolve => {
      failRequests = resolve;
    });
    await page.route(request, route => failure.then(() => route.abort()));
    await page.goto(path);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await saveScreenshot(page, `backoffice/${name}-loading`);
    failRequests();
    await page.getByRole('button', { name: 'Retry' }).first().waitFor();
    await saveLoadedPage(page, `${name}-error`);
  });
}

test('empty pages', async ({ page, coordinator: _coordinator }) => {
  await page.goto('/monitor');
  await page.getByText('Form a team').waitFor();
  await saveLoadedPage(page, 'monitor-empty');
  await page.goto('/templates');
  await page.getByText('No templates yet').waitFor();
  await saveLoadedPage(page, 'templates-empty');
  await page.goto('/templates/new');
  await page.getByLabel('Name').waitFor();
  await saveLoadedPage(page, 'template-empty');
  await page.getByRole('button', { name: 'Choice' }).click();
  await page.getByRole('button', { name: 'Create template' }).click();
  await saveLoadedPage(page, 'template-invalid');
});

test('dialogs', async ({ page, server, coordinator }) => {
  const { activity } = await createReviewData(server, coordinator);
  async function saveDialog(buttonName, name) {
    await page.getByRole('button', { name: buttonName }).click();
    await page.waitForLoadState('networkidle');
    await saveLoadedPage(page, name);
    await page.keyboard.press('Escape');
  }

  await page.goto('/monitor');
  await saveDialog('See why', 'monitor-refusals');
  await saveDialog('Mark completed', 'monitor-complete');
  await page.getByRole('searchbox').fill('bridge');
  await page.getByRole('heading', { name: 'No matches' }).waitFor();
  await saveLoadedPage(page, 'monitor-no-matches');

  await page.goto(`/monitor?activity=${activity.id}`);
  await page.getByText('2 unsent items').waitFor();
  await saveLoadedPage(page, 'review-warning');
  await saveDialog('Send back', 'review-send-back');
  await page.getByRole('tab', { name: 'Time', exact: true }).click();
  await saveLoadedPage(page, 'review-time');
  await saveDialog('Enter time', 'review-enter-time');
  await page.getByRole('tab', { name: 'Media' }).click();
  await saveLoadedPage(page, 'review-media');
  await saveDialog('site-1.png', 'review-viewer');

  await page.goto(`/templates/${activity.templateId}`);
  await saveDialog('Versions', 'template-versions');
});
