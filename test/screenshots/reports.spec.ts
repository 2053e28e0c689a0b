import { expect, test } from '../browser/fixtures';
import { saveScreenshot } from '../browser/saveScreenshot';

const VARIANTS = {
  filled: {},
  dark: { colorScheme: 'dark' },
  arabic: { locale: 'ar' },
  narrow: { locale: 'fr', viewport: { width: 768, height: 1024 } },
};

const SUMMARIES = {
  en: 'The pump team returned most of the broken hand pumps in Kitui East to service, and the survey team chose the sites for next quarter’s boreholes.\nTwo repairs wait for cylinders from Nairobi. We expect to finish them within the budget, before the long rains.',
  ar: 'أعاد فريق المضخات تشغيل معظم المضخات اليدوية المعطلة في Kitui East (12 مضخة من أصل 15)، واختار فريق المسح مواقع الآبار للربع القادم. تخدم هذه المضخات نحو 3,400 أسرة، أي بزيادة 25% عن العام الماضي.\nما زال إصلاحان ينتظران وصول الأسطوانات من نيروبي، ونتوقع إنجازهما ضمن الميزانية قبل موسم الأمطار.',
};

function getReportPath({ teams }) {
  return `/reports?tab=project&projectId=${teams[0].activities[0].projectId}`;
}

async function savePage(page, name) {
  await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
  await saveScreenshot(page, `backoffice/reports-${name}`);
}

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('Reports', async ({ page, demo }) => {
      await page.goto('/reports');
      await page.locator('tbody button:visible').first().click();
      await savePage(page, `timesheet-${variant}`);

      await page.goto('/reports?tab=results');
      await page.locator('.recharts-pie').first().waitFor();
      await savePage(page, `results-${variant}`);
      await page.locator('main button[aria-haspopup="dialog"]').click();
      await page.getByRole('dialog').waitFor();
      await savePage(page, `export-${variant}`);

      await page.goto(getReportPath(demo));
      await page.locator('li img').first().click();
      await page
        .locator('textarea')
        .first()
        .fill(SUMMARIES[options.locale] ?? SUMMARIES.en);
      await savePage(page, `project-${variant}`);
    });
  });
}

for (const [tab, request] of Object.entries({
  timesheet: '**/admin/reports/timesheet?*',
  results: '**/admin/reports/results*',
  project: '**/admin/reports/updates?*',
})) {
  test(`${tab} while loading and after an error`, async ({ page, demo }) => {
    const pendingRoute = new Promise(resolve => page.route(request, resolve));
    await page.goto(
      tab === 'project' ? getReportPath(demo) : `/reports?tab=${tab}`,
    );
    const route = await pendingRoute;
    await saveScreenshot(page, `backoffice/reports-${tab}-loading`);
    await route.abort();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await savePage(page, `${tab}-error`);
  });
}

test('empty tabs', async ({ page, coordinator: _coordinator }) => {
  for (const [tab, title] of Object.entries({
    timesheet: 'No field workers yet',
    results: 'No results yet',
    project: 'A report for your funder',
  })) {
    await page.goto(`/reports?tab=${tab}`);
    await page.getByRole('heading', { name: title }).waitFor();
    await savePage(page, `${tab}-empty`);
  }
});

test('a report that is being prepared', async ({ page, demo }) => {
  await page.route('**/admin/reports/project', () => {});
  await page.goto(`${getReportPath(demo)}&from=2026-01-15`);
  await page.getByRole('button', { name: 'Download PDF' }).click();
  await page.getByRole('progressbar').waitFor();
  await savePage(page, 'project-preparing');
});

for (const [locale, language] of Object.entries({
  en: 'English',
  ar: 'العربية',
})) {
  test(`the PDF report in ${locale}`, async ({ page, demo }) => {
    await page.goto(getReportPath(demo));
    await page.getByRole('combobox', { name: 'Reader’s language' }).click();
    await page.getByRole('option', { name: language }).click();
    await page.getByLabel('Your summary').fill(SUMMARIES[locale]);
    const updates = page.getByRole('tabpanel').getByRole('listitem');
    for (const index of [0, 1, 2, 3, 4, 5]) {
      await updates.nth(index).getByRole('checkbox').first().check();
    }
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Download PDF' }).click();
    await (await download).saveAs(`screenshots/project-report-${locale}.pdf`);
  });
}
