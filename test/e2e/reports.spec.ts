import { readFile } from 'node:fs/promises';
import {
  createPhoneSession,
  createTimeEntry,
  createUpdate,
} from '../../server/test/monitor/records';
import {
  createField,
  createVersionedTemplate,
  insertManyTimeEntries,
} from '../../server/test/reports/reportData';
import {
  createActivity,
  createFieldFixture,
} from '../../server/test/support/factories';
import {
  expect,
  signInToBackoffice,
  test as baseTest,
} from '../browser/fixtures';
import { listAccessibilityViolations } from '../browser/listAccessibilityViolations';

const test = baseTest.extend({
  fixture: async ({ server, page }, provide) => {
    const fixture = await createFieldFixture(server);
    await signInToBackoffice(page, fixture.coordinator.email);
    await provide(fixture);
  },
});

async function downloadFile(page, buttonName) {
  const pendingDownload = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

async function chooseOption(page, label, name) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await page.getByRole('option', { name }).click();
}

test("the timesheet shows a month's hours and unsent work, and downloads", async ({
  page,
  server,
  fixture,
}) => {
  await createTimeEntry(server, fixture);
  await createPhoneSession(server, fixture.worker, { unsentCount: 3 });
  await page.goto('/reports?month=2026-04');
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page
    .getByRole('button', { name: 'Hours by project: Test Worker' })
    .click();

  await expect(page.getByRole('row', { name: /Test Worker/ })).toContainText(
    /3 unsent.*1:30/,
  );
  await expect(
    page.locator('tbody').getByRole('row', { name: /Clean Water/ }),
  ).toContainText('1:30');
  await expect(page.getByText('1 person may have hours')).toBeVisible();
  expect((await downloadFile(page, 'Download for Excel')).name).toBe(
    'timesheet-2026-03.xlsx',
  );
});

test('result totals follow the period', async ({ page, server, fixture }) => {
  const template = await createVersionedTemplate(server, fixture, [
    [createField('households', 'number', 'Households')],
  ]);
  await template.submitResult(1, { households: 40 });
  await template.submitResult(
    1,
    { households: 2 },
    { createdAt: new Date('2026-04-02') },
  );
  await page.goto('/reports?tab=results');
  const total = page.getByRole('group', { name: 'Households' });
  await expect(total).toContainText('42');

  await chooseOption(page, 'Period', 'Choose dates');
  await page.getByLabel('Until').fill('2026-03-31');
  await expect(total).toContainText('40');
  await page.getByLabel('From').fill('2026-04-01');
  await expect(page.getByText('This is before the start.')).toBeVisible();
});

test('an export follows the filters of Activities', async ({
  page,
  server,
  fixture,
}) => {
  await createActivity(server, fixture.team, { title: 'Forêt' });
  await page.goto('/activities?search=foret');
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByText('CSV', { exact: true }).click();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  const { text } = await downloadFile(page, 'Download');
  expect(text).toContain('Forêt');
  expect(text).not.toContain('Repair hand pump');
});

test('too many rows for Excel get a message that offers CSV', async ({
  page,
  server,
  fixture,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/422 GET/);
  await insertManyTimeEntries(server, fixture, 50_001);
  await page.goto('/monitor');
  await page.getByRole('button', { name: 'Export' }).click();
  await chooseOption(page, 'Data', 'Time entries');
  await page.getByRole('button', { name: 'Download' }).click();
  await expect(page.getByRole('alert')).toContainText(
    'too many rows for an Excel file. Choose CSV',
  );
});

test("a report's summary and selection survive a reload, and it downloads", async ({
  page,
  server,
  fixture,
}) => {
  await createUpdate(server, fixture);
  await page.goto('/reports?tab=project&from=2026-03-01&to=2026-03-31');
  await chooseOption(page, 'Project', 'Clean Water');
  await page.getByLabel('Your summary').fill('Water flows again.');
  await page.getByRole('checkbox', { name: /Seal replaced/ }).check();
  await page.reload();

  await expect(page.getByLabel('Your summary')).toHaveValue(
    'Water flows again.',
  );
  await expect(
    page.getByRole('checkbox', { name: /Seal replaced/ }),
  ).toBeChecked();
  const { name, text } = await downloadFile(page, 'Download PDF');
  expect([name, text.slice(0, 5)]).toEqual([
    'report-2026-03-01-2026-03-31-en.pdf',
    '%PDF-',
  ]);
});

test('a report shows progress, and can be cancelled', async ({
  page,
  fixture,
}) => {
  await page.route('**/admin/reports/project', () => {});
  await page.goto(`/reports?tab=project&projectId=${fixture.project.id}`);
  await page.getByRole('button', { name: 'Download PDF' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(
    page.getByRole('button', { name: 'Download PDF' }),
  ).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every tab is accessible in ${colorScheme} mode`, async ({
    page,
    demo,
  }) => {
    await page.emulateMedia({ colorScheme });
    for (const [tab, selector] of Object.entries({
      timesheet: 'tfoot',
      results: '.recharts-pie',
      project: 'li img',
    })) {
      await page.goto(
        `/reports?tab=${tab}&projectId=${demo.teams[0].activities[0].projectId}`,
      );
      await page.locator(selector).first().waitFor();
      expect(await listAccessibilityViolations(page)).toEqual([]);
    }
  });
}
