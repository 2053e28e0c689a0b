import ar from '../../backoffice/src/i18n/locales/ar/imports.json' with { type: 'json' };
import en from '../../backoffice/src/i18n/locales/en/imports.json' with { type: 'json' };
import fr from '../../backoffice/src/i18n/locales/fr/imports.json' with { type: 'json' };
import { test } from '../browser/fixtures';
import {
  ACTIVITIES_CSV,
  chooseCsv,
  INVALID_ACTIVITIES_CSV,
} from '../browser/importFiles';
import { getButton, getDialogButton } from '../browser/locators';
import { createPlanningTeam } from '../browser/planningData';
import { saveScreenshot } from '../browser/saveScreenshot';

const VARIANTS = [
  ['light', en, {}],
  ['dark', en, { colorScheme: 'dark' }],
  ['arabic', ar, { locale: 'ar' }],
  ['narrow', fr, { locale: 'fr', viewport: { width: 768, height: 1024 } }],
];

for (const [variant, texts, options] of VARIANTS) {
  test.describe(variant, () => {
    test.use(options);

    test('Import dialog', async ({ page, server, coordinator }) => {
      const saveStep = name =>
        saveScreenshot(page, `backoffice/import-${name}-${variant}`);
      async function advanceTo(step) {
        await page.getByRole('dialog').getByRole('button').last().click();
        await page.getByRole('group', { name: texts.steps[step] }).waitFor();
      }

      const { projectId } = await createPlanningTeam(server, coordinator);
      await page.goto(`/activities?projectId=${projectId}`);
      await getButton(page, texts.activities.open).click();
      await page.getByText(texts.file.drop).waitFor();
      await saveStep('file');

      await chooseCsv(page, INVALID_ACTIVITIES_CSV);
      await advanceTo('columns');
      await advanceTo('preview');
      await saveStep('errors');

      await getDialogButton(page, texts.errors.chooseCorrected).click();
      await chooseCsv(page, ACTIVITIES_CSV.replace('Task', 'Title'));
      await advanceTo('columns');
      await page.getByLabel(texts.dateOrder.dayFirst).check();
      await saveStep('columns');
      await advanceTo('preview');
      await saveStep('preview');
      await advanceTo('done');
      await saveStep('done');
    });
  });
}
