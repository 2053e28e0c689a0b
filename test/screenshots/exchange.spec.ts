import {
  createDocumentXml,
  createKeyClient,
  createLocationXml,
  identifyOrganisation,
} from '../../server/test/exchange/exchangeData';
import { importIatiFile } from '../browser/exchangeActions';
import { expect, test } from '../browser/fixtures';
import { saveScreenshot } from '../browser/saveScreenshot';

const VARIANTS = {
  filled: {},
  dark: { colorScheme: 'dark' },
  arabic: { locale: 'ar' },
  narrow: { locale: 'fr', viewport: { width: 768, height: 1024 } },
};

const REQUESTS_BY_TAB = {
  keys: '**/admin/api-keys?*',
  iati: '**/admin/exchange/iati/summary',
  log: '**/admin/exchange/logs?*',
};

const IATI_FILE = createDocumentXml([
  {
    extra: `${createLocationXml('Mutomo', '-1.85 38.21')}<budget/><transaction/><transaction/>`,
  },
  { identifier: 'XM-2', title: 'Sand dams in Kitui South', parent: 'XM-0' },
  { identifier: 'XM-3', title: 'School latrines', dates: '' },
]);

async function savePage(page, name) {
  await page.getByRole('tabpanel').waitFor();
  await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
  await saveScreenshot(page, `backoffice/exchange-${name}`);
}

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('Data exchange', async ({ page, server, coordinator }) => {
      await identifyOrganisation(server, coordinator);
      const { client } = await createKeyClient(server, coordinator);
      await client
        .post('/exchange/projects')
        .send({ projects: [{ externalRef: 'P-1' }] });
      await client.get('/exchange/projects');
      const revokedKey = await createKeyClient(server, coordinator, 'read');
      await coordinator.client.delete(`/admin/api-keys/${revokedKey.id}`);
      await revokedKey.client.get('/exchange/projects');

      await page.goto('/data-exchange');
      await savePage(page, `keys-${variant}`);
      await page.getByRole('tab').nth(1).click();
      await importIatiFile(page, IATI_FILE);
      await page.getByRole('table').waitFor();
      await savePage(page, `iati-${variant}`);
      await page.getByRole('tab').nth(2).click();
      await page.locator('.mantine-datatable').waitFor();
      await savePage(page, `log-${variant}`);
    });
  });
}

for (const [tab, request] of Object.entries(REQUESTS_BY_TAB)) {
  test(`${tab} while loading, after an error and empty`, async ({
    page,
    coordinator: _coordinator,
  }) => {
    const pendingRoute = new Promise(resolve =>
      page.route(request, resolve, { times: 1 }),
    );
    await page.goto(`/data-exchange?tab=${tab}`);
    const route = await pendingRoute;
    await saveScreenshot(page, `backoffice/exchange-${tab}-loading`);
    await route.abort();
    const retryButton = page.getByRole('button', { name: 'Retry' });
    await retryButton.waitFor();
    await savePage(page, `${tab}-error`);
    await retryButton.click();
    await retryButton.waitFor({ state: 'detached' });
    await savePage(page, `${tab}-empty`);
  });
}

test('a new key', async ({ page, coordinator: _coordinator }) => {
  await page.goto('/data-exchange');
  await page.getByRole('button', { name: 'New API key' }).click();
  await page.getByLabel('Name').fill('Funder dashboard');
  await saveScreenshot(page, 'backoffice/exchange-key-form');
  await page.getByRole('button', { name: 'Create key' }).click();
  await page.getByRole('button', { name: 'Copy key' }).waitFor();
  await saveScreenshot(page, 'backoffice/exchange-key-issued');
});
