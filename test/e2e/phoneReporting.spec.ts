import { results, updates } from '../../server/src/database/schema';
import {
  clickButton,
  expect,
  takePhotos,
  test,
} from '../browser/reportingFixtures';

test('Acceptance check 8: Update with media', async ({ reporting }) => {
  const phone = await reporting.openActivity();
  await clickButton(phone, 'New update');
  await takePhotos(phone, 2);
  await phone.getByRole('checkbox', { name: 'Declaration' }).click();
  await clickButton(phone, 'Save update');

  await phone.getByText('2 attachments').click();

  await expect(phone.getByText('Uploaded', { exact: true })).toHaveCount(2);
  expect(await reporting.listRows(updates)).toMatchObject([
    { declarationAccepted: true },
  ]);
});

test('Acceptance check 9: Result template', async ({ reporting }) => {
  const phone = await reporting.openActivity({ width: 320 });
  await clickButton(phone, 'Fill result');
  await phone.getByLabel('ملاحظات أخرى؟').scrollIntoViewIfNeeded();

  await clickButton(phone, 'Submit');
  await expect(phone.getByText('Enter a number.')).toBeInViewport();
  await phone.getByLabel('Households served').fill('42');
  await clickButton(phone, 'Submit');

  await expect
    .poll(() => reporting.listRows(results))
    .toMatchObject([{ values: { households: 42 } }]);
});

test('Acceptance check 10: Closed activity', async ({ reporting }) => {
  const phone = await reporting.openActivity();
  await phone.context().setOffline(true);
  await clickButton(phone, 'New update');
  await phone.getByLabel('What happened?').fill('The pump works');
  await clickButton(phone, 'Save update');
  await clickButton(phone, 'Back');
  await phone.getByRole('tab', { name: 'Sync' }).click();
  await reporting.completeActivity();

  await phone.context().setOffline(false);

  await expect(phone.getByText('Activity closed')).toBeVisible();
  expect(await reporting.listRows(updates)).toEqual([]);
});

test('Acceptance check 11: Language', async ({ reporting }) => {
  const phone = await reporting.openActivity({ locale: 'fr-FR' });

  await clickButton(phone, 'Saisir un résultat');

  await expect(phone.getByText('Ménages desservis')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Envoyer' })).toBeVisible();
});

test('an Arabic label runs right to left in the English interface', async ({
  reporting,
}) => {
  const phone = await reporting.openActivity();

  await clickButton(phone, 'Fill result');

  await expect(phone.getByText('ملاحظات أخرى؟')).toHaveCSS('direction', 'rtl');
});

test('a swipe in the photo viewer shows the next photo', async ({
  reporting,
}) => {
  const phone = await reporting.openActivity();
  await clickButton(phone, 'New update');
  await takePhotos(phone, 2);
  await clickButton(phone, 'Open photo-1.jpg');
  await phone.getByText('1 of 2').waitFor();

  await phone.mouse.move(300, 400);
  await phone.mouse.down();
  await phone.mouse.move(80, 400, { steps: 5 });
  await phone.mouse.up();

  await expect(phone.getByText('2 of 2')).toBeVisible();
});
