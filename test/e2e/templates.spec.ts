import { createTemplate } from '../../server/test/support/factories';
import { expect, test as baseTest } from '../browser/fixtures';
import { listAccessibilityViolations } from '../browser/listAccessibilityViolations';
import { SURVEY_FIELDS } from '../browser/monitorData';
import { getButton } from '../browser/locators';

const test = baseTest.extend({
  /** A saved template, open in the builder. */
  template: async ({ server, coordinator, page }, provide) => {
    const { id } = await createTemplate(server, coordinator, {
      name: 'Site survey',
      fields: SURVEY_FIELDS,
    });
    await page.goto(`/templates/${id}`);
    await page.getByRole('heading', { name: 'Site survey' }).waitFor();
    const path = `/admin/templates/${id}`;
    await provide({
      path,
      fetchStored: async () => (await coordinator.client.get(path)).body,
    });
  },
});

function getInput(page, label) {
  return page.locator('form').getByLabel(label, { exact: true });
}

function openField(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

async function chooseOption(page, label, name) {
  await page.getByRole('combobox', { name: label }).click({ force: true });
  await page.getByRole('option', { name }).click();
}

async function saveVersion(page, version) {
  await getButton(page, `Save as version ${version}`).click();
  await page.getByText(`Saved as version ${version}`).waitFor();
}

test('builds a template with options, limits and a condition', async ({
  page,
  coordinator,
}) => {
  await page.goto('/templates/new');
  await page.getByLabel('Name').fill('Pump report');
  await getButton(page, 'Choice').click();
  await getInput(page, 'Label').fill('Is the pump working?');
  await getInput(page, 'Option 1').fill('Yes');
  await getInput(page, 'Option 2').fill('No');
  await getButton(page, 'Number').click();
  await getInput(page, 'Label').fill('Households served');
  await getInput(page, 'Maximum').fill('5000');
  await chooseOption(page, 'Show only when', 'Is the pump working?');
  await chooseOption(page, 'is one of', 'Yes');
  await getButton(page, 'Create template').click();
  await expect(
    page.getByRole('heading', { name: 'Pump report' }),
  ).toBeVisible();

  const { body } = await coordinator.client.get('/admin/templates');
  expect(body.items[0].fields).toMatchObject([
    { key: 'is_the_pump_working', options: ['Yes', 'No'] },
    {
      key: 'households_served',
      maximum: 5000,
      visibilityCondition: {
        fieldKey: 'is_the_pump_working',
        options: ['Yes'],
      },
    },
  ]);
});

test('previews a condition and a limit before saving', async ({
  page,
  template: _template,
}) => {
  await openField(page, 'Depth');
  await chooseOption(page, 'Show only when', 'Road access');
  await chooseOption(page, 'is one of', 'All year');
  const preview = page.getByRole('region', { name: 'Preview on the phone' });
  await expect(preview.getByLabel('Depth')).toBeHidden();
  await preview.getByRole('radio', { name: 'All year' }).check();
  await preview.getByLabel('Depth').fill('301');
  await getButton(preview, 'Check answers').click();
  await expect(preview).toContainText('The maximum is 300.');
});

test('opens a collapsed field at its error', async ({
  page,
  template: _template,
}) => {
  await openField(page, 'Depth');
  await getInput(page, 'Minimum').fill('400');
  await openField(page, 'Remarks');
  await getButton(page, 'Save as version 2').click();
  await expect(getInput(page, 'Maximum')).toBeFocused();
  await expect(
    page.getByText('The maximum is below the minimum.'),
  ).toBeVisible();
});

test('reorders fields by keyboard', async ({ page, template }) => {
  await getButton(page, 'Reorder Remarks').press('Space');
  await page.getByText('Position 3 of 3').waitFor({ state: 'attached' });
  await page.keyboard.press('ArrowUp');
  await page.getByText('Position 2 of 3').waitFor({ state: 'attached' });
  await page.keyboard.press('Space');
  await saveVersion(page, 2);
  expect((await template.fetchStored()).fields.map(({ key }) => key)).toEqual([
    'road',
    'remarks',
    'depth',
  ]);
});

test('reorders fields by dragging', async ({ page, template }) => {
  await getButton(page, 'Reorder Remarks').dragTo(
    getButton(page, 'Reorder Road access'),
    { steps: 10, force: true },
  );
  await expect(
    page.getByRole('button', { name: /^Reorder/ }).first(),
  ).toHaveAccessibleName('Reorder Remarks');
  await page.getByLabel('Name').press('Enter');
  await page.getByText('Saved as version 2').waitFor();
  expect((await template.fetchStored()).fields.map(({ key }) => key)).toEqual([
    'remarks',
    'road',
    'depth',
  ]);
});

test('counts missing translations and stores a new one', async ({
  page,
  template,
}) => {
  await page.getByRole('tab', { name: 'Français 4 missing' }).click();
  await openField(page, 'Remarks');
  await getInput(page, 'Label').fill('Remarques');
  await expect(
    page.getByRole('tab', { name: 'Français 3 missing' }),
  ).toBeVisible();
  await saveVersion(page, 2);
  expect((await template.fetchStored()).fields[2].label).toEqual({
    en: 'Remarks',
    fr: 'Remarques',
  });
});

test('restores an earlier version as the newest', async ({
  page,
  template,
}) => {
  await openField(page, 'Remarks');
  await getButton(page, 'Delete field').click();
  await saveVersion(page, 2);
  await getButton(page, 'Versions').click();
  await page.getByRole('button', { name: /^Version 1/ }).click();
  await getButton(page, 'Load version 1').click();
  await saveVersion(page, 3);
  expect((await template.fetchStored()).fields).toHaveLength(3);
});

test('asks before leaving unsaved changes', async ({
  page,
  template: _template,
}) => {
  await page.getByLabel('Name').fill('Borehole survey');
  await page.getByRole('link', { name: 'Monitor' }).click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Name')).toHaveValue('Borehole survey');
});

test("refuses to overwrite another coordinator's version", async ({
  page,
  coordinator,
  template,
}) => {
  await page.getByLabel('Name').fill('Mine');
  await coordinator.client
    .patch(template.path)
    .send({ name: 'Theirs' })
    .expect(200);
  await getButton(page, 'Save as version 2').click();
  await expect(page.getByText('Someone else changed this')).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Mine');
});

test('duplicates a template', async ({ page, template: _template }) => {
  await page.getByRole('link', { name: 'Duplicate' }).click();
  await getButton(page, 'Create template').click();
  await expect(
    page.getByRole('heading', { name: 'Site survey (copy)' }),
  ).toBeVisible();
});

test('moves an archived template to the archive', async ({
  page,
  template: _template,
}) => {
  await page.goto('/templates');
  await getButton(page, 'Actions for Site survey').click();
  await page.getByRole('menuitem', { name: 'Archive' }).click();
  await page.getByText('No templates yet').waitFor();
  await page.getByText('Archived', { exact: true }).click();
  await expect(page.getByRole('link', { name: 'Site survey' })).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`has no serious accessibility finding in the ${colorScheme} theme`, async ({
    page,
    template: _template,
  }) => {
    await page.emulateMedia({ colorScheme });
    const findings = [];
    async function checkPage(locator) {
      await locator.waitFor();
      findings.push(...(await listAccessibilityViolations(page)));
    }

    await getButton(page, 'Versions').click();
    await checkPage(page.getByRole('button', { name: /^Version 1/ }));
    await page.keyboard.press('Escape');
    await openField(page, 'Road access');
    await checkPage(getInput(page, 'Option 1'));
    await openField(page, 'Depth');
    await chooseOption(page, 'Show only when', 'Road access');
    await chooseOption(page, 'is one of', 'All year');
    await getButton(page, 'Check answers').click();
    await checkPage(getInput(page, 'Minimum'));
    await page.getByRole('link', { name: 'Templates' }).click();
    await checkPage(getButton(page, 'Discard'));
    await getButton(page, 'Discard').click();
    await checkPage(getButton(page, 'Actions for Site survey'));
    await getButton(page, 'Actions for Site survey').click();
    await page.getByRole('menuitem', { name: 'Delete' }).click();
    await checkPage(getButton(page, 'Delete'));
    expect(findings).toEqual([]);
  });
}
