import { createPhoneSession } from '../../server/test/monitor/records';
import { createFieldFixture } from '../../server/test/support/factories';
import { expect, signInToBackoffice, test } from '../browser/fixtures';
import { getButton, startBulkAction } from '../browser/locators';

const WARNING_PATTERN = /will be refused.*Test Worker.*2 unsent items/;

test.beforeEach(async ({ page, server }) => {
  const { coordinator, worker } = await createFieldFixture(server);
  await createPhoneSession(server, worker, { unsentCount: 2 });
  await signInToBackoffice(page, coordinator.email);
  await page.goto('/activities');
});

test('a later start date names the people with unsent work', async ({
  page,
}) => {
  await getButton(page, 'Repair hand pump').click();
  await page.getByRole('dialog').getByLabel('Start date').fill('2026-03-09');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    WARNING_PATTERN,
  );
});

test('"Move dates" names the people with unsent work', async ({ page }) => {
  await startBulkAction(page, 'Move dates');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    WARNING_PATTERN,
  );
});
