import { TEST_PASSWORD } from '../../server/test/support/factories';
import { listAccessibilityViolations } from '../browser/listAccessibilityViolations';
import { expect, test } from '../browser/fixtures';

test.beforeEach(({ page, coordinator: _coordinator }) =>
  page.goto('/settings'),
);

async function submitPasswordChange(page, currentPassword) {
  await page.getByRole('tab', { name: 'My account' }).click();
  await page.getByLabel('Current password').fill(currentPassword);
  await page.getByLabel('New password').fill('a new long password');
  await page.getByLabel('Repeat it').fill('a new long password');
  await page.getByRole('button', { name: 'Change password' }).click();
}

test('saved settings appear in the sidebar and the audit log', async ({
  page,
}) => {
  await page.getByLabel('Organisation name').fill('Maji Trust');
  await page.getByRole('combobox', { name: 'Time zone' }).fill('Nairobi');
  await page.getByRole('option', { name: 'Africa/Nairobi' }).click();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('navigation')).toContainText('Maji Trust');
  await page.getByRole('tab', { name: 'Audit log' }).click();
  await expect(page.getByRole('row', { name: 'Maji Trust' })).toContainText(
    'name and time zone',
  );
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('a colleague’s save is a conflict, and the typed name stays', async ({
  page,
  coordinator,
}) => {
  await page.getByLabel('Organisation name').fill('Maji Trust');
  await coordinator.client
    .patch('/admin/organisation')
    .send({ name: 'Water Trust' });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText(
    'Someone else changed this',
  );
  await expect(page.getByLabel('Organisation name')).toHaveValue('Maji Trust');
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await page.getByLabel('Organisation name').fill('Maji Trust');
  await page.getByRole('link', { name: 'Teams' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Organisation name')).toHaveValue('Maji Trust');
});

test('a wrong current password is refused beside the field', async ({
  page,
}) => {
  await submitPasswordChange(page, 'incorrect');
  await expect(
    page.getByText('This is not your current password.'),
  ).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the password is changed', async ({ page }) => {
  await submitPasswordChange(page, TEST_PASSWORD);
  await expect(page.getByText('Password changed')).toBeVisible();
});

test('the dark appearance survives a reload', async ({ page }) => {
  await page.getByRole('tab', { name: 'My account' }).click();
  await page.locator('label', { hasText: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(17, 20, 29)',
  );
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
