import { expect, test as baseTest } from '../browser/fixtures';
import { createLargeOrganisation } from '../browser/largeOrganisation';
import {
  chooseRowAction,
  getButton,
  getDialogButton,
  getRow,
} from '../browser/locators';

const MAX_LIST_LENGTH = 200;

/** The map groups activities by status on a fixed grid, so its size does not grow with the organisation. */
const MAX_MAP_POINT_COUNT = 1_200;

function getMaxArrayLength(value) {
  if (typeof value !== 'object' || value === null) {
    return 0;
  }
  return Math.max(
    Array.isArray(value) ? value.length : 0,
    ...Object.values(value).map(getMaxArrayLength),
  );
}

const test = baseTest.extend({
  organisation: [
    async ({ server, coordinator }, provide) =>
      provide(await createLargeOrganisation(server, coordinator)),
    { auto: true },
  ],

  /** One line for each API response so far that holds a list over its limit. */
  oversizedResponses: async ({ page }, provide) => {
    const lines = [];
    await page.route('/admin/**', async route => {
      const response = await route.fetch();
      const { pathname } = new URL(response.url());
      const limit = pathname.endsWith('/map')
        ? MAX_MAP_POINT_COUNT
        : MAX_LIST_LENGTH;
      const length = getMaxArrayLength(await response.json());
      if (length > limit) {
        lines.push(`${pathname}: ${length} items`);
      }
      await route.fulfill({ response });
    });
    await provide(lines);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});

async function openEverySelect(page, scope) {
  await scope.getByRole('combobox').first().waitFor();
  for (const select of await scope
    .getByRole('combobox', { disabled: false })
    .all()) {
    await select.click();
    await page.getByRole('option').first().waitFor();
    await select.blur();
    await expect(page.getByRole('option')).toHaveCount(0);
  }
}

async function openPage(page, path) {
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
}

test.describe('no request loads every activity or user', () => {
  test('on any page, or in its filters', async ({
    page,
    organisation,
    oversizedResponses,
  }) => {
    test.slow();
    for (const path of [
      '/projects',
      `/projects/${organisation.project.id}`,
      '/templates',
      '/reports?tab=results',
      '/reports?tab=project',
      '/data-exchange',
    ]) {
      await openPage(page, path);
    }
    for (const path of [
      '/monitor',
      '/activities',
      '/teams',
      '/teams?tab=people',
      '/reports',
      '/settings?tab=audit',
    ]) {
      await openPage(page, path);
      await openEverySelect(page, page.getByRole('main'));
    }
    expect(oversizedResponses).toEqual([]);
  });

  test('in the activity form', async ({ page, oversizedResponses }) => {
    await openPage(page, '/activities?search=Visit 4996');
    await getButton(page, 'Visit 4996').click();
    await openEverySelect(page, page.getByRole('dialog'));
    expect(oversizedResponses).toEqual([]);
  });

  test('when the last user joins a team', async ({
    page,
    oversizedResponses,
  }) => {
    await openPage(page, '/teams');
    await chooseRowAction(page, 'Team 10', 'Edit');
    await page.getByRole('combobox', { name: 'Members' }).fill('Worker 500');
    await page.getByRole('option', { name: /^Worker 500/ }).click();
    await getDialogButton(page, 'Save').click();
    await expect(
      getRow(page, 'Team 10').getByText('21', { exact: true }),
    ).toBeVisible();
    expect(oversizedResponses).toEqual([]);
  });

  test('when time is entered in the drawer', async ({
    page,
    oversizedResponses,
  }) => {
    await openPage(page, '/monitor?search=Visit 4998');
    await getButton(page, 'Visit 4998').click();
    await page.getByRole('tab', { name: 'Time', exact: true }).click();
    await getButton(page, 'Enter time').click();
    await page.getByRole('combobox', { name: 'Person' }).click();
    await expect(page.getByRole('option')).toHaveCount(20);
    expect(oversizedResponses).toEqual([]);
  });
});

test('a release of all 5,000 activities releases the 1,000 drafts', async ({
  page,
}) => {
  await openPage(page, '/activities');
  await page.getByRole('checkbox', { name: 'Select all on this page' }).check();
  await getButton(page, 'Select all 5,000').click();
  await page.getByText('5,000 selected').waitFor();
  await getButton(page, 'Release').click();
  await getDialogButton(page, 'Release').click();
  await expect(page.getByText('1,000 released, 4,000 skipped')).toBeVisible();
});
