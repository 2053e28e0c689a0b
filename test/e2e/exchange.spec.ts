import { readFile } from 'node:fs/promises';
import {
  createDocumentXml,
  identifyOrganisation,
} from '../../server/test/exchange/exchangeData';
import { importIatiFile } from '../browser/exchangeActions';
import { expect, test } from '../browser/fixtures';
import { listAccessibilityViolations } from '../browser/listAccessibilityViolations';
import { sendCurlCommand } from '../browser/sendCurlCommand';

async function runExample(page, name, apiKey) {
  const command = await page
    .getByRole('group', { name })
    .locator('pre')
    .textContent();
  const response = await sendCurlCommand(command, { WAYPOST_API_KEY: apiKey });
  return response.json();
}

test('a key is shown once, runs the curl examples until it is revoked, and fills the log', async ({
  page,
  coordinator: _coordinator,
}) => {
  await page.goto('/data-exchange');
  await page.getByRole('button', { name: 'New API key' }).click();
  await page.getByLabel('Name').fill('Planner');
  await page.getByRole('radio', { name: 'Read and write' }).check();
  await page.getByRole('button', { name: 'Create key' }).click();
  const apiKey = await page.getByLabel('Key', { exact: true }).inputValue();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.locator('body')).not.toContainText(apiKey);

  await runExample(page, 'Add or update a project', apiKey);
  expect(await runExample(page, 'Read projects', apiKey)).toMatchObject({
    projects: [{ name: 'Example project' }],
  });

  await page.getByRole('button', { name: 'Revoke Planner' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByRole('row', { name: /Planner/ })).toContainText(
    'Revoked',
  );
  expect(await listAccessibilityViolations(page)).toEqual([]);
  expect(await runExample(page, 'Read projects', apiKey)).toMatchObject({
    code: 'unauthenticated',
  });

  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.locator('tbody tr')).toHaveText([
    /The key is revoked/,
    /Export.*Succeeded/,
    /Import.*Projects: 1 · Activities: 1/,
  ]);
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('an IATI file is imported with a report, and downloads once the organisation is identified', async ({
  page,
  server,
  coordinator,
}) => {
  await page.goto('/data-exchange?tab=iati');
  await importIatiFile(page, createDocumentXml([{}], '1.05'));
  await expect(
    page.getByText('This file is in IATI version 1.05.'),
  ).toBeVisible();

  await importIatiFile(
    page,
    createDocumentXml([
      {},
      { identifier: 'XM-2', title: 'Undated', dates: '' },
    ]),
  );
  await expect(
    page.getByRole('region', { name: 'Import finished' }),
  ).toContainText(/no valid start date.*Undated/);
  await expect(
    page.getByRole('button', { name: 'Download IATI file' }),
  ).toBeDisabled();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await identifyOrganisation(server, coordinator);
  await page.reload();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download IATI file' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '<narrative>Rural water</narrative>',
  );
});
