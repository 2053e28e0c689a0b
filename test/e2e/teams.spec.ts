import { createProject } from '../../server/test/support/factories';
import { listAccessibilityViolations } from '../browser/listAccessibilityViolations';
import { expect, test as baseTest } from '../browser/fixtures';
import { chooseRowAction } from '../browser/locators';
import { createPeople } from '../browser/peopleData';

const test = baseTest.extend({
  people: [
    async ({ server, coordinator }, provide) =>
      provide(await createPeople(server, coordinator)),
    { auto: true },
  ],
});

async function openCodeDialog(page) {
  await page.goto('/teams?tab=people');
  await page
    .getByRole('row', { name: 'Peter Mutua' })
    .getByRole('button', { name: 'Login code' })
    .click();
  return page.getByRole('dialog', { name: 'Login code for Peter Mutua' });
}

test('a team is created from an existing and a new person', async ({
  page,
}) => {
  await page.goto('/teams');
  await expect(page.getByRole('row', { name: 'Pump team' })).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'New team' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Team name').fill('Well team');
  await dialog.getByRole('combobox', { name: 'Project' }).click();
  await page.getByRole('option', { name: 'Kitui Clean Water' }).click();
  await dialog
    .getByRole('combobox', { name: 'Members' })
    .pressSequentially('eloise');
  await page.getByRole('option', { name: 'Éloïse Diallo' }).click();
  await dialog
    .getByRole('combobox', { name: 'Members' })
    .pressSequentially('Ruth Achieng');
  await page
    .getByRole('option', { name: 'Add “Ruth Achieng” as a new person' })
    .click();
  await dialog.getByRole('radio', { name: 'Leader: Ruth Achieng' }).check();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await dialog.getByRole('button', { name: 'Create team' }).click();
  await expect(page.getByRole('row', { name: 'Well team' })).toContainText(
    'Ruth Achieng2Éloïse Diallo and Ruth Achieng',
  );
});

test('a team without its leader is refused beside the field', async ({
  page,
}) => {
  await page.goto('/teams');
  await chooseRowAction(page, 'Pump team', 'Edit');
  await page
    .getByRole('button', { name: 'Remove Grace Mwende from the team' })
    .click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('combobox', { name: 'Members' }),
  ).toHaveAccessibleDescription('The team needs a member who is its leader.');
});

test('a team is copied to another project', async ({
  page,
  server,
  coordinator,
}) => {
  await createProject(server, coordinator, { name: 'Dryland Farming' });
  await page.goto('/teams');
  await chooseRowAction(page, 'Pump team', 'Copy to another project');
  await page
    .getByRole('dialog')
    .getByRole('combobox', { name: 'Project' })
    .click();
  await page.getByRole('option', { name: 'Dryland Farming' }).click();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Copy team' }).click();
  await expect(
    page.getByRole('row', { name: 'Dryland Farming' }),
  ).toContainText('Grace Mwende');
});

test('a team without activities is deleted after a confirmation', async ({
  page,
}) => {
  await page.goto('/teams');
  await chooseRowAction(page, 'Pump team', 'Delete');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByRole('row', { name: 'Pump team' })).toBeHidden();
});

test('an e-mail that is in use is refused beside the field', async ({
  page,
  coordinator,
}) => {
  await page.goto('/teams?tab=people');
  await expect(page.getByRole('row', { name: 'Amina Yusuf' })).toContainText(
    '3 unsent',
  );
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'New person' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ruth Achieng');
  await page.getByLabel('E-mail').fill(coordinator.email);
  await page.getByRole('button', { name: 'Add person' }).click();
  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(
    /This is already in use/,
  );
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the copied message signs a phone in', async ({
  page,
  context,
  request,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const dialog = await openCodeDialog(page);
  await dialog.getByRole('button', { name: 'Copy as a message' }).click();
  await expect(dialog.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  const message = await page.evaluate(() => navigator.clipboard.readText());
  const [, serverUrl, email, code] =
    /Server: (.+)\nE-mail: (.+)\nCode: (\d{6})/.exec(message);
  await expect(
    await request.post(`${serverUrl}/auth/code`, { data: { email, code } }),
  ).toBeOK();
});

test('an expired code is hidden and can be replaced', async ({ page }) => {
  await page.clock.install();
  const dialog = await openCodeDialog(page);
  await expect(dialog.getByRole('timer')).toHaveText(/Expires in 1[45]:\d\d/);
  await page.clock.fastForward('15:01');
  await expect(dialog.getByText('This code has expired')).toBeVisible();
  await dialog.getByRole('button', { name: 'New code' }).click();
  await expect(
    dialog.getByRole('img', { name: 'QR code for Peter Mutua' }),
  ).toBeVisible();
});

test('the printed sheet has a card per member and no navigation', async ({
  page,
}) => {
  await page.goto('/teams');
  await page
    .getByRole('row', { name: 'Pump team' })
    .getByRole('link', { name: 'Login codes' })
    .click();
  await page.getByRole('button', { name: 'Issue the codes' }).click();
  await expect(
    page.getByRole('article').filter({ hasText: 'Works once, until' }),
  ).toHaveCount(4);
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('a phone is signed out remotely', async ({ page }) => {
  await page.goto('/teams?tab=people');
  await chooseRowAction(page, 'Amina Yusuf', 'Phones');
  await expect(page.getByRole('dialog')).toContainText('App version 1.0.0');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog', { name: 'Sign this phone out?' })
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(page.getByRole('dialog')).toContainText('Not signed in');
});

test('deactivation names unsent work first', async ({ page }) => {
  await page.goto('/teams?tab=people');
  await chooseRowAction(page, 'Amina Yusuf', 'Deactivate');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    /Amina Yusuf.*3/,
  );
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Deactivate' })
    .click();
  await expect(page.getByRole('row', { name: 'Amina Yusuf' })).toContainText(
    'Deactivated',
  );
});

test('the last coordinator cannot be deactivated', async ({
  page,
  coordinator,
}) => {
  await page.goto('/teams?tab=people');
  await chooseRowAction(page, coordinator.displayName, 'Deactivate');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Deactivate' })
    .click();
  await expect(page.getByRole('dialog')).toContainText(
    'needs at least one active coordinator',
  );
});

test('a coordinator gets a password link', async ({ page, coordinator }) => {
  await page.goto('/teams?tab=people');
  await chooseRowAction(page, coordinator.displayName, 'Password link');
  await page.getByRole('button', { name: 'Create link' }).click();
  await expect(
    page.getByRole('textbox', { name: 'Password link' }),
  ).toHaveValue(/\/set-password#token=/);
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
