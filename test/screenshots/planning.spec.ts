import { saveLoadedPage, VARIANTS } from '../browser/backofficeScreenshots';
import { test } from '../browser/fixtures';
import {
  createPlanningData,
  createPlanningTeam,
} from '../browser/planningData';
import { saveScreenshot } from '../browser/saveScreenshot';

const PAGES = [
  {
    name: 'projects',
    getPath: () => '/projects',
    request: '**/admin/project-progress*',
    text: 'Dryland Farming',
  },
  {
    name: 'project',
    getPath: id => `/projects/${id}`,
    request: '**/overview',
    text: 'Pump team',
  },
  {
    name: 'activities',
    getPath: () => '/activities',
    request: '**/admin/activities?*',
    text: 'Dig test pit 1',
  },
];

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('Projects and Activities', async ({ page, server, coordinator }) => {
      const [team] = await createPlanningData(server, coordinator);
      for (const { name, getPath, text } of PAGES) {
        await page.goto(getPath(team.projectId));
        await page.getByText(text).first().waitFor();
        await saveLoadedPage(page, `${name}-${variant}`);
      }
      for (const index of [1, 2, 3, 7]) {
        await page.getByRole('checkbox').nth(index).check();
      }
      await saveLoadedPage(page, `activities-selection-${variant}`);
      await page.getByText('Dig test pit 1', { exact: true }).click();
      await page.locator('.leaflet-marker-icon').waitFor();
      await saveLoadedPage(page, `activity-form-${variant}`);
    });
  });
}

for (const { name, getPath, request } of PAGES) {
  test(`${name} while loading and after an error`, async ({
    page,
    server,
    coordinator,
  }) => {
    const team = await createPlanningTeam(server, coordinator);
    const pendingRoute = new Promise(resolve => page.route(request, resolve));
    await page.goto(getPath(team.projectId));
    await page.getByRole('status', { name: 'Loading…' }).first().waitFor();
    const route = await pendingRoute;
    await saveScreenshot(page, `backoffice/${name}-loading`);
    await route.abort();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await saveLoadedPage(page, `${name}-error`);
  });
}

test('empty pages', async ({ page, server, coordinator }) => {
  await page.goto('/projects');
  await page.getByRole('heading', { name: 'Get your first team' }).waitFor();
  await saveLoadedPage(page, 'projects-empty');
  await page.getByRole('link', { name: 'Create a project' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await saveLoadedPage(page, 'project-form-invalid');

  const team = await createPlanningTeam(server, coordinator);
  await page.goto(`/projects/${team.projectId}`);
  await page.getByText('Pump team').waitFor();
  await saveLoadedPage(page, 'project-empty');
  await page.goto('/activities');
  await page.getByRole('heading', { name: 'Get your first team' }).waitFor();
  await saveLoadedPage(page, 'activities-empty');
  await page.getByRole('searchbox').fill('bridge');
  await page.getByText('No matches').first().waitFor();
  await saveLoadedPage(page, 'activities-no-matches');
});

test('bulk actions', async ({ page, server, coordinator }) => {
  await createPlanningData(server, coordinator);
  await page.goto('/activities');
  await page.getByRole('checkbox', { name: 'Select all on this page' }).check();
  await page.getByRole('button', { name: 'Move dates' }).click();
  await saveLoadedPage(page, 'activities-move-dates');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Change team' }).click();
  await page.getByRole('dialog').getByRole('combobox').click();
  await page.getByRole('option').first().waitFor();
  await saveLoadedPage(page, 'activities-change-team');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Release', exact: true }).click();
  await saveLoadedPage(page, 'activities-release');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Release' })
    .click();
  await page.getByText('8 released').waitFor();
  await page.getByRole('button', { name: 'Any date' }).click();
  await saveLoadedPage(page, 'activities-release-report');
});
