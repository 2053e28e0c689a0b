import { submitNewPassword, submitSignIn } from '../browser/backofficeAccess';
import { saveLoadedPage, VARIANTS } from '../browser/backofficeScreenshots';
import { test } from '../browser/fixtures';
import { saveScreenshot } from '../browser/saveScreenshot';

const PAGE_PATHS = {
  'sign-in': '/sign-in',
  'set-password': '/set-password#token=sample',
};

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('Sign in and Set password', async ({ page }) => {
      for (const [name, path] of Object.entries(PAGE_PATHS)) {
        await page.goto(path);
        await page.getByRole('heading').waitFor();
        await saveLoadedPage(page, `${name}-${variant}`);
      }
    });
  });
}

test('a wrong password and an invalid link', async ({ page }) => {
  await page.goto(PAGE_PATHS['sign-in']);
  await submitSignIn(page, 'amina@example.org', 'incorrect');
  await page.getByRole('alert').waitFor();
  await saveLoadedPage(page, 'sign-in-error');
  await page.goto(PAGE_PATHS['set-password']);
  await submitNewPassword(page, 'a new long password');
  await page.getByRole('link', { name: 'Go to sign-in' }).waitFor();
  await saveLoadedPage(page, 'set-password-error');
});

test('the code sheet while loading and after an error', async ({
  page,
  coordinator: _coordinator,
}) => {
  const pendingRoute = new Promise(resolve =>
    page.route('**/admin/teams/1', resolve),
  );
  await page.goto('/teams/1/codes');
  const route = await pendingRoute;
  await saveScreenshot(page, 'backoffice/code-sheet-loading');
  await route.abort();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await saveLoadedPage(page, 'code-sheet-error');
});
