import {
  createFieldFixture,
  issueAccessCode,
} from '../../server/test/support/factories';
import { expect, test } from '../browser/phoneFixtures';
import { submitCode } from '../browser/phoneAccess';

test('Acceptance check 1: Code sign-in', async ({ server, openPhone }) => {
  const { coordinator, worker, activity } = await createFieldFixture(server);
  const { body } = await coordinator.client.post(
    `/admin/users/${worker.id}/access-codes`,
  );
  const phone = await openPhone();
  await submitCode(phone, worker.email, body.code);
  await expect(phone.getByText(activity.title)).toBeVisible();
});

test('Acceptance check 2: Reused code', async ({ server, openPhone }) => {
  const { worker, activity } = await createFieldFixture(server);
  const { code } = await issueAccessCode(server, worker);
  const firstPhone = await openPhone();
  await submitCode(firstPhone, worker.email, code);
  await expect(firstPhone.getByText(activity.title)).toBeVisible();

  const secondPhone = await openPhone();
  await submitCode(secondPhone, worker.email, code);
  await expect(secondPhone.getByRole('alert')).toContainText(
    'invalid or expired',
  );
  await secondPhone.reload();
  await expect(
    secondPhone.getByRole('button', { name: 'Scan QR' }),
  ).toBeVisible();
});

test('Acceptance check 3: QR without camera', async ({ openPhone }) => {
  const phone = await openPhone({ switches: { camera: 'denied' } });
  await phone.getByRole('button', { name: 'Scan QR' }).click();
  await expect(phone.getByText('The camera is off for Waypost')).toBeVisible();
  await expect(phone.getByLabel('6-digit code')).toBeVisible();
});

test('a scanned QR code signs the phone in to the server that issued it', async ({
  server,
  openPhone,
}) => {
  const { worker, activity } = await createFieldFixture(server);
  const { qrPayload } = await issueAccessCode(server, worker);
  const phone = await openPhone({ switches: { qrPayload } });
  await phone.getByRole('button', { name: 'Scan QR' }).click();
  await phone.getByRole('button', { name: 'Use this server' }).click();
  await expect(phone.getByText(activity.title)).toBeVisible();
});
