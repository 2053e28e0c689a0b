import { readFileSync } from 'node:fs';
import { clickButton, takePhotos, test } from '../browser/reportingFixtures';
import { saveScreenshot } from '../browser/saveScreenshot';

const VARIANTS = {
  light: { locale: 'en-GB' },
  dark: { locale: 'en-GB', colorScheme: 'dark' },
  'french-320': { locale: 'fr-FR', width: 320 },
  arabic: { locale: 'ar' },
};

async function attachReceipt(phone, buttonName) {
  const fileChooser = phone.waitForEvent('filechooser');
  await clickButton(phone, buttonName);
  await (
    await fileChooser
  ).setFiles({
    name: 'receipt.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(90_000),
  });
  await phone.getByText('receipt.pdf').waitFor();
}

for (const [variant, phoneOptions] of Object.entries(VARIANTS)) {
  test(`reporting and Sync center, ${variant}`, async ({ reporting }) => {
    test.slow();
    const [activities, common, texts, sync] = [
      'activities',
      'common',
      'reporting',
      'sync',
    ].map(area =>
      JSON.parse(
        readFileSync(
          `src/i18n/locales/${phoneOptions.locale.slice(0, 2)}/${area}.json`,
          'utf8',
        ),
      ),
    );
    const phone = await reporting.openActivity(phoneOptions);
    const captureScreen = async (name, visibleText) => {
      await phone
        .getByText(visibleText)
        .filter({ visible: true })
        .first()
        .waitFor();
      await phone
        .getByText(common.savedOnPhone, { exact: true })
        .waitFor({ state: 'hidden' });
      await saveScreenshot(phone, `phone/${name}-${variant}`);
    };

    await phone.context().setOffline(true);
    await clickButton(phone, activities.actions.NewUpdate);
    await clickButton(phone, texts.update.save);
    await captureScreen('new-update-empty', texts.update.empty);
    await phone
      .getByLabel(texts.update.body)
      .fill(
        'The pump works again. The apron is cracked on the north side and needs cement before the rains.',
      );
    await takePhotos(phone, 2, texts.sources.photo);
    await attachReceipt(phone, texts.sources.file);
    await phone.getByRole('checkbox').click();
    await captureScreen('new-update-filled', 'receipt.pdf');
    await phone
      .getByRole('button', { name: 'photo-1.jpg' })
      .first()
      .click({ position: { x: 30, y: 55 } });
    await phone.getByRole('img', { name: 'photo-1.jpg' }).first().waitFor();
    await captureScreen('photo-viewer', 'photo-1.jpg');
    await clickButton(phone, common.close);
    await clickButton(phone, texts.update.save);

    await clickButton(phone, activities.actions.ResultForm);
    await phone.getByRole('radio').first().click();
    await clickButton(phone, texts.sources.photo);
    await phone.getByRole('button', { name: 'photo-3.jpg' }).first().waitFor();
    await clickButton(phone, texts.result.submit);
    await captureScreen('result-form-error', texts.required.number);
    await clickButton(phone, common.close);

    await clickButton(phone, common.back);
    await phone.getByRole('tab', { name: common.tabs.Sync }).click();
    await captureScreen('sync-center-offline', sync.offlineHint);
    await reporting.completeActivity();
    await phone.context().setOffline(false);
    await phone.getByText(sync.states.failed).waitFor();
    await captureScreen('sync-center-rejected', sync.sections.drafts);
    await phone
      .getByRole('button', { name: sync.view, exact: true })
      .first()
      .click();
    await captureScreen(
      'record-detail-rejected',
      texts.record.declarationAccepted,
    );
    await clickButton(phone, common.back);
    await phone
      .getByRole('button', { name: sync.view, exact: true })
      .last()
      .click();
    await captureScreen('result-form-read-only', texts.draft.closed);
    await clickButton(phone, common.close);
    await phone
      .getByRole('button', { name: sync.discard, exact: true })
      .first()
      .click();
    await captureScreen('sync-center-discard', sync.discardTitle);
    await clickButton(phone, common.cancel);

    await phone.getByRole('tab', { name: common.tabs.Settings }).click();
    await phone.getByText(sync.storage.title).click();
    await captureScreen('storage', sync.storage.used);
  });
}

test('a refused camera and a synced phone', async ({ reporting }) => {
  const phone = await reporting.openActivity({
    switches: { camera: 'denied' },
  });
  await clickButton(phone, 'New update');
  await clickButton(phone, 'Photo');
  await phone.getByText('The camera is off').waitFor();
  await saveScreenshot(phone, 'phone/new-update-camera-denied');

  await clickButton(phone, 'Close');
  await clickButton(phone, 'Back');
  await phone.getByRole('tab', { name: 'Sync' }).click();
  await phone.getByText('Everything is synced').waitFor();
  await saveScreenshot(phone, 'phone/sync-center-synced');
});

test('a result with an upload in progress, then an expired session', async ({
  reporting,
}) => {
  const phone = await reporting.openActivity();
  await phone.route('**/media', () => {});
  await clickButton(phone, 'Fill result');
  await phone.getByLabel('Households served').fill('42');
  await takePhotos(phone, 1);
  await clickButton(phone, 'Submit');
  await phone.getByText('1 attachment').click();
  await phone.getByText('Uploading').waitFor();
  await phone.getByText('Saved on your phone').waitFor({ state: 'hidden' });
  await saveScreenshot(phone, 'phone/record-detail-result');

  await clickButton(phone, 'Back');
  await clickButton(phone, 'Back');
  await phone.getByRole('tab', { name: 'Sync' }).click();
  await phone.getByRole('progressbar', { name: 'Uploading' }).waitFor();
  await saveScreenshot(phone, 'phone/sync-center-uploading');

  await phone.route(/\/(sync\/|auth\/refresh)/, route =>
    route.fulfill({
      status: 401,
      json: { code: 'session_expired', message: 'Session expired' },
    }),
  );
  await clickButton(phone, 'Sync now');
  await phone.getByText('Sync is paused').waitFor();
  await saveScreenshot(phone, 'phone/sync-center-session-expired');
});
