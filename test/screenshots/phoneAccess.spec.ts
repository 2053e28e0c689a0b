import { formatQrPayload } from '@waypost/domain';
import { expect, test } from '../browser/phoneFixtures';
import { PHONE_VARIANTS } from '../browser/phoneVariants';
import { saveScreenshot } from '../browser/saveScreenshot';

for (const { variant, options } of PHONE_VARIANTS) {
  test(`access, ${variant}`, async ({ openPhone }) => {
    const phone = await openPhone({
      ...options,
      switches: { camera: 'blocked' },
    });
    const scanButton = phone.getByRole('button', { name: /QR/ });
    await expect(scanButton).toBeVisible();
    await saveScreenshot(phone, `phone/welcome-${variant}`);

    await scanButton.click();
    await phone.getByRole('textbox').first().fill('unknown@example.org');
    await phone.getByRole('textbox').last().fill('482915');
    await phone.keyboard.press('Enter');
    await expect(phone.getByRole('alert')).toBeVisible();
    await saveScreenshot(phone, `phone/enter-code-error-${variant}`);
  });

  test(`settings, ${variant}`, async ({ openPhone, demo }) => {
    const phone = await openPhone({ ...options, user: demo.leader });
    await phone.getByRole('tab').last().click();
    await expect(phone.getByText(demo.leader.email)).toBeVisible();
    await saveScreenshot(phone, `phone/settings-${variant}`);
  });
}

test('server address', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getByText('Change').click();
  await phone.getByLabel('Server address').fill('not an address');
  await phone.getByRole('button', { name: 'Use this server' }).click();
  await expect(phone.getByRole('alert')).toBeVisible();
  await saveScreenshot(phone, 'phone/server-address');
});

test('scanner', async ({ openPhone }) => {
  const qrPayload = formatQrPayload({
    serverUrl: 'https://field.example.org',
    qrToken: 'token',
  });
  const phone = await openPhone({ switches: { qrPayload } });
  await phone.getByRole('button', { name: 'Scan QR' }).click();
  await expect(phone.getByText('Connect to field.example.org?')).toBeVisible();
  await saveScreenshot(phone, 'phone/scan-qr-other-server');
  await phone.getByRole('button', { name: 'Cancel' }).click();
  await saveScreenshot(phone, 'phone/scan-qr');
});

test('settings dialogs', async ({ openPhone, demo }) => {
  const phone = await openPhone({ user: demo.worker });
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await phone.getByText('Language').click();
  await saveScreenshot(phone, 'phone/settings-language');
  await phone.getByRole('radio', { name: 'English', exact: true }).click();
  await phone.getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.getByText('Sign out?')).toBeVisible();
  await saveScreenshot(phone, 'phone/settings-sign-out');
  await phone.getByRole('button', { name: 'Cancel' }).click();
  await phone.getByText('About and diagnostics').click();
  await saveScreenshot(phone, 'phone/about');
});
