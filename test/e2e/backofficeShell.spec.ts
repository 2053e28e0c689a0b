import { gzipSync } from 'node:zlib';
import {
  createActivity,
  createCoordinator,
  createProject,
  createTeam,
  TEST_PASSWORD,
} from '../../server/test/support/factories';
import { listAccessibilityViolations } from '../browser/listAccessibilityViolations';
import { expect, test } from '../browser/fixtures';
import { submitSignIn } from '../browser/backofficeAccess';

const MAX_FIRST_LOAD_BYTES = 350_000;

async function openPersonForm(page) {
  await page.goto('/teams?tab=people');
  await page.getByRole('button', { name: 'New person' }).click();
  const dialog = page.getByRole('dialog', { name: 'New person' });
  await dialog.getByLabel('Name').fill('Amina Yusuf');
  return dialog;
}

test('sign-in returns to the requested page', async ({
  page,
  server,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/^401 GET \/auth\/session/);
  const { email } = await createCoordinator(server);
  await page.goto('/teams?tab=people');
  await submitSignIn(page, email, TEST_PASSWORD);
  await expect(page).toHaveURL('/teams?tab=people');
  await expect(page).toHaveTitle('Teams · Waypost');
});

test('a wrong password is explained and the e-mail is kept', async ({
  page,
  server,
}) => {
  const { email } = await createCoordinator(server);
  await page.goto('/sign-in');
  await submitSignIn(page, email, 'incorrect');
  await expect(page.getByRole('alert')).toHaveText(
    'The e-mail or password is wrong.',
  );
  await expect(page.getByLabel('E-mail')).toHaveValue(email);
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('a password link sets the password', async ({ page, server }) => {
  const { id, email, client } = await createCoordinator(server);
  await page.goto(
    (await client.post(`/admin/users/${id}/password-links`)).body.url,
  );
  await page.getByLabel('New password').fill('a new long password');
  await page.getByLabel('Repeat it').fill('a new long password');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Set password' }).click();
  await submitSignIn(page, email, 'a new long password');
  await expect(page).toHaveURL('/monitor');
});

test('a password link without a token says what to do', async ({ page }) => {
  await page.goto('/set-password');
  await expect(page.getByText('Ask a coordinator for a new one')).toBeVisible();
});

test('sign-out ends the session', async ({ page, coordinator }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: coordinator.displayName }).click();
  await expect(page.getByRole('menu')).toHaveCSS('opacity', '1');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
  expect((await page.request.get('/auth/session')).status()).toBe(401);
});

test.describe('signed in', () => {
  test.beforeEach(({ coordinator: _coordinator }) => {});

  test('an expired session keeps an open form', async ({
    page,
    consoleMonitor,
  }) => {
    consoleMonitor.allowMessage(/^401 GET/);
    const form = await openPersonForm(page);
    await page.context().clearCookies();
    await form.getByRole('button', { name: 'Add person' }).click();

    const signInDialog = page.getByRole('dialog', {
      name: 'Your session has ended',
    });
    await expect(
      signInDialog.getByLabel('Password', { exact: true }),
    ).toBeFocused();
    await page.keyboard.press('Escape');
    expect(await listAccessibilityViolations(page)).toEqual([]);
    await page.keyboard.type(TEST_PASSWORD);
    await page.keyboard.press('Enter');
    await expect(signInDialog).toBeHidden();

    await form.getByRole('button', { name: 'Add person' }).click();
    await expect(page.getByRole('row', { name: 'Amina Yusuf' })).toBeVisible();
  });

  test('a lost connection shows a banner and keeps an open form', async ({
    page,
    context,
  }) => {
    const form = await openPersonForm(page);
    const banner = page.getByText('No connection to the server');
    await context.setOffline(true);
    await form.getByRole('button', { name: 'Add person' }).click();
    await expect(banner).toBeVisible();
    await context.setOffline(false);
    await expect(banner).toBeHidden();
    await form.getByRole('button', { name: 'Add person' }).click();
    await expect(page.getByRole('row', { name: 'Amina Yusuf' })).toBeVisible();
  });

  test('a colleague’s change appears without disturbing an open form', async ({
    page,
    coordinator,
  }) => {
    const socketConnected = page
      .waitForEvent('websocket')
      .then(socket =>
        socket.waitForEvent('framereceived', ({ payload }) =>
          payload.startsWith('40'),
        ),
      );
    const form = await openPersonForm(page);
    await socketConnected;
    await coordinator.client
      .post('/admin/users')
      .send({ displayName: 'Peter Mutua' });
    await expect(page.getByText('Peter Mutua')).toBeVisible();
    await expect(form.getByLabel('Name')).toHaveValue('Amina Yusuf');
  });

  test('the sidebar counts completion requests', async ({
    page,
    server,
    coordinator,
  }) => {
    const team = await createTeam(
      server,
      await createProject(server, coordinator),
      { leader: coordinator },
    );
    await createActivity(server, team, { status: 'completion_requested' });
    await page.goto('/settings');
    await expect(
      page.getByRole('link', { name: 'Monitor' }),
    ).toHaveAccessibleName('Monitor Completion requests: 1');
    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  test('the skip link moves the focus to the page', async ({ page }) => {
    await page.goto('/settings');
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('main')).toBeFocused();
  });

  test('an unknown address shows the not-found page', async ({ page }) => {
    await page.goto('/no-such-page');
    await expect(page).toHaveTitle('Page not found · Waypost');
    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  test('a page whose code cannot load leaves the navigation usable', async ({
    page,
    consoleMonitor,
  }) => {
    consoleMonitor.allowMessage(/Failed to fetch dynamically imported module/);
    await page.goto('/settings');
    await page.route('**/assets/TeamsPage-*.js', route => route.abort());
    await page.getByRole('link', { name: 'Teams' }).click();
    await expect(
      page.getByRole('button', { name: 'Reload the page' }),
    ).toBeVisible();
    await expect(page.getByRole('navigation')).toBeVisible();
  });

  test('the first load has at most 350 KB of gzipped JavaScript', async ({
    page,
  }) => {
    const scriptUrls = new Set();
    page.on('request', request => {
      if (request.url().endsWith('.js')) {
        scriptUrls.add(request.url());
      }
    });
    await page.goto('/', { waitUntil: 'networkidle' });
    await page
      .getByRole('heading', { name: 'Get your first team into the field' })
      .waitFor();
    const sizes = await Promise.all(
      [...scriptUrls].map(
        async url =>
          gzipSync(await (await page.request.get(url)).body()).length,
      ),
    );
    expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(
      MAX_FIRST_LOAD_BYTES,
    );
  });
});

test.describe('in a French browser', () => {
  test.use({ locale: 'fr-FR' });

  test('the browser’s language precedes the organisation’s', async ({
    page,
    coordinator,
  }) => {
    await coordinator.client
      .patch('/admin/organisation')
      .send({ defaultLocale: 'es' });
    await page.goto('/settings');
    await expect(
      page.getByRole('heading', { name: 'Paramètres' }),
    ).toBeVisible();
  });

  test('the user’s choice precedes the browser’s, and sets the direction', async ({
    page,
    coordinator: _coordinator,
  }) => {
    await page.goto('/settings?tab=account');
    await page.getByRole('combobox', { name: 'Langue' }).click();
    await page.getByRole('option', { name: 'العربية' }).click();
    await expect(
      page.getByRole('heading', { name: 'الإعدادات' }),
    ).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  });
});

test.describe('in a browser with an unsupported language', () => {
  test.use({ locale: 'sw-KE' });

  test('the organisation’s default language applies', async ({
    page,
    coordinator,
  }) => {
    await coordinator.client
      .patch('/admin/organisation')
      .send({ defaultLocale: 'es' });
    await page.goto('/settings');
    await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  });
});
