import { PHONE_VARIANTS } from '../browser/phoneVariants';
import {
  ACTIVITY_TITLE,
  attachFile,
  clickButton,
  test,
} from '../browser/reportingFixtures';

const DAY_MS = 86_400_000;

function setSwitch(phone, name, value) {
  return phone.evaluate(
    entry => localStorage.setItem(...entry),
    [`switch.${name}`, value],
  );
}

function openTab(phone, name) {
  return phone.getByRole('tab', { name }).click();
}

for (const { variant, options, texts, captureScreen } of PHONE_VARIANTS) {
  const {
    activities,
    auth,
    common,
    errors,
    reporting: reports,
    settings,
    sync,
  } = texts;

  test(`unsent work, ${variant}`, async ({ reporting }) => {
    const phone = await reporting.openActivity({
      ...options,
      switches: { network: 'cellular' },
    });
    await clickButton(phone, activities.actions.LogTime);
    await phone.getByLabel(activities.logTime.minutes).fill('90');
    await phone.getByLabel(activities.note).fill('Fitted the new seals');
    await phone.getByRole('button', { name: activities.logTime.save }).click();
    await clickButton(phone, activities.completion.request);
    await phone.getByLabel(activities.note).fill('The pump works again');
    await clickButton(phone, activities.completion.send);
    await phone.getByRole('button', { name: 'Fitted the new seals' }).click();
    await captureScreen(phone, 'record-detail-time', reports.record.duration);
    await clickButton(phone, common.back);
    await phone.getByRole('button', { name: 'The pump works again' }).click();
    await captureScreen(phone, 'record-detail-completion', reports.record.note);
    await clickButton(phone, common.back);
    await clickButton(phone, common.back);

    await openTab(phone, common.tabs.Settings);
    await phone.getByRole('switch').click();
    await openTab(phone, common.tabs.Activities);
    await phone.getByText(ACTIVITY_TITLE).click();
    await clickButton(phone, activities.actions.NewUpdate);
    await attachFile(phone, reports.sources.video, {
      name: 'pump.mp4',
      mimeType: 'video/mp4',
      buffer: Buffer.alloc(2_500_000),
    });
    await setSwitch(phone, 'storage', 'low');
    await clickButton(phone, reports.sources.photo);
    await captureScreen(
      phone,
      'new-update-low-storage',
      reports.files.continueAnyway,
    );
    await clickButton(phone, reports.update.save);
    await clickButton(phone, common.back);
    await openTab(phone, common.tabs.Sync);
    await captureScreen(phone, 'sync-center-wifi', sync.waitingForWifi);

    await openTab(phone, common.tabs.Settings);
    await clickButton(phone, settings.signOut.action);
    await captureScreen(
      phone,
      'settings-sign-out-warning',
      settings.signOut.unsyncedMessage,
    );
  });

  test(`sync problems, ${variant}`, async ({ reporting, consoleMonitor }) => {
    consoleMonitor.allowMessage(/401 GET/);
    const phone = await reporting.openActivity(options);
    await clickButton(phone, common.back);
    await openTab(phone, common.tabs.Sync);
    await phone.getByText(sync.states.synced).waitFor();
    await phone.clock.setSystemTime(Date.now() - DAY_MS);
    await clickButton(phone, sync.syncNow);
    await captureScreen(phone, 'sync-center-clock', sync.clockWrong);

    await phone.clock.setSystemTime(Date.now());
    await setSwitch(phone, 'storage', 'full');
    await clickButton(phone, sync.syncNow);
    await captureScreen(phone, 'sync-center-storage-full', sync.storageFull);

    await setSwitch(phone, 'storage', 'normal');
    await phone.route(/\/(sync\/|auth\/refresh)/, route =>
      route.fulfill({
        status: 401,
        json: { code: 'session_expired', message: 'Session expired' },
      }),
    );
    await clickButton(phone, sync.syncNow);
    await captureScreen(
      phone,
      'sync-center-session-expired',
      sync.sessionExpired,
    );
    await openTab(phone, common.tabs.Activities);
    const banner = phone.getByRole('button', {
      name: activities.banner.sessionExpired.title,
    });
    await captureScreen(phone, 'activities-session-expired', banner);
    await banner.click();
    await captureScreen(phone, 'reauthenticate', auth.expired.heading);
  });

  test(`slow and failing reads, ${variant}`, async ({
    reporting,
    consoleMonitor,
  }) => {
    consoleMonitor.allowMessage(/SQLITE_IOERR/);
    const phone = await reporting.openActivity(options);
    await phone.getByText(activities.timeline.empty).waitFor();
    await setSwitch(phone, 'storage', 'stalled');
    await clickButton(phone, activities.actions.ResultForm);
    await captureScreen(
      phone,
      'form-loading',
      phone.getByLabel(common.loading),
    );
    await setSwitch(phone, 'storage', 'unreadable');
    await captureScreen(phone, 'form-read-error', errors.screenTitle);
    await clickButton(phone, common.close);
    await clickButton(phone, common.back);

    await setSwitch(phone, 'storage', 'stalled');
    await openTab(phone, common.tabs.Progress);
    await captureScreen(
      phone,
      'progress-loading',
      phone.getByLabel(common.loading),
    );
    await setSwitch(phone, 'storage', 'unreadable');
    await captureScreen(phone, 'progress-read-error', errors.screenTitle);

    await phone.reload();
    await captureScreen(phone, 'start-unreadable', errors.unreadableTitle);
  });
}
