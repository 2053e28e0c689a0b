import { PHONE_VARIANTS } from '../browser/phoneVariants';
import {
  attachFile,
  clickButton,
  takePhotos,
  test,
} from '../browser/reportingFixtures';
import { saveScreenshot } from '../browser/saveScreenshot';

for (const {
  variant,
  options,
  texts: allTexts,
  captureScreen,
} of PHONE_VARIANTS) {
  test(`reporting and Sync center, ${variant}`, async ({ reporting }) => {
    test.slow();
    const { activities, common, reporting: texts, sync } = allTexts;
    const phone = await reporting.openActivity(options);

    await phone.context().setOffline(true);
    await clickButton(phone, activities.actions.NewUpdate);
    await clickButton(phone, texts.update.save);
    await captureScreen(phone, 'new-update-empty', texts.update.empty);
    await phone
      .getByLabel(texts.update.body)
      .fill(
        'The pump works again. The apron is cracked on the north side and needs cement before the rains.',
      );
    await takePhotos(phone, 2, texts.sources.photo);
    await attachFile(phone, texts.sources.file, {
      name: 'receipt.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.alloc(90_000),
    });
    await phone.getByRole('checkbox').click();
    await captureScreen(phone, 'new-update-filled', 'receipt.pdf');
    await phone
      .getByRole('button', { name: 'photo-1.jpg' })
      .first()
      .click({ position: { x: 30, y: 55 } });
    await phone.getByRole('img', { name: 'photo-1.jpg' }).first().waitFor();
    await captureScreen(phone, 'photo-viewer', 'photo-1.jpg');
    await clickButton(phone, common.close);
    await clickButton(phone, texts.update.save);

    await clickButton(phone, activities.actions.ResultForm);
    await phone.getByRole('radio').first().click();
    await clickButton(phone, texts.sources.photo);
    await phone.getByRole('button', { name: 'photo-3.jpg' }).first().waitFor();
    await clickButton(phone, texts.result.submit);
    await captureScreen(phone, 'result-form-error', texts.required.number);
    await clickButton(phone, common.close);

    await clickButton(phone, common.back);
    await phone.getByRole('tab', { name: common.tabs.Sync }).click();
    await captureScreen(phone, 'sync-center-offline', sync.offlineHint);
    await reporting.completeActivity();
    await phone.context().setOffline(false);
    await phone.getByText(sync.states.failed).waitFor();
    await captureScreen(phone, 'sync-center-rejected', sync.sections.drafts);
    await phone
      .getByRole('button', { name: sync.view, exact: true })
      .first()
      .click();
    await captureScreen(
      phone,
      'record-detail-rejected',
      texts.record.declarationAccepted,
    );
    await clickButton(phone, common.back);
    await phone
      .getByRole('button', { name: sync.view, exact: true })
      .last()
      .click();
    await captureScreen(phone, 'result-form-read-only', texts.draft.closed);
    await clickButton(phone, common.close);
    await phone
      .getByRole('button', { name: sync.discard, exact: true })
      .first()
      .click();
    await captureScreen(phone, 'sync-center-discard', sync.discardTitle);
    await clickButton(phone, common.cancel);

    await phone.getByRole('tab', { name: common.tabs.Settings }).click();
    await phone.getByText(sync.storage.title).click();
    await captureScreen(phone, 'storage', sync.storage.used);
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

test('a result with an upload in progress', async ({ reporting }) => {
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
});
