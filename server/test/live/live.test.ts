import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  createCoordinator,
  signInPhone,
  TEST_PASSWORD,
} from '../support/factories';
import { connectSocket } from '../support/liveSocket';
import { setUpServer } from '../support/setUpServer';
import {
  createPhoneFixture,
  createTimeEntryItem,
  pushItems,
} from '../support/syncItems';

const server = await setUpServer();
const POLL_OPTIONS = { timeout: 20_000 };

function connectPhone({ accessToken }) {
  return connectSocket(server, { auth: { token: accessToken } });
}

async function connectOffice({ email }, origin = server.url) {
  const response = await supertest(server.url)
    .post('/auth/password')
    .send({ email, password: TEST_PASSWORD });
  return connectSocket(server, {
    extraHeaders: {
      cookie: response.get('Set-Cookie')[0].split(';')[0],
      origin,
    },
  });
}

/** Notifications arrive in order, so a later one for another organisation proves that the earlier ones are through. */
async function waitForDelivery() {
  await server.context.changePublisher.flushChanges();
  const { phone, worker } = await createPhoneFixture(server);
  const messages = await connectPhone(phone);
  server.context.changePublisher.publishOfficeChange(worker.orgId);
  await server.context.changePublisher.flushChanges();
  await expect.poll(() => messages, POLL_OPTIONS).toHaveLength(1);
}

describe('live messages', () => {
  it('refuses an unknown token and a missing cookie', async () => {
    await expect(connectPhone({ accessToken: 'unknown' })).rejects.toThrow(
      'unauthenticated',
    );
    await expect(connectSocket(server, {})).rejects.toThrow('unauthenticated');
  });

  it('refuses the cookie from another origin', async () => {
    await expect(
      connectOffice(await createCoordinator(server), 'https://other.example'),
    ).rejects.toThrow('cross_site_request');
  });

  it("sends an office write, without data, to the organisation's phones and back-office", async () => {
    const { coordinator, phone, project } = await createPhoneFixture(server);
    const listeners = [
      await connectPhone(phone),
      await connectOffice(coordinator),
      await connectOffice(await createCoordinator(server)),
    ];
    await coordinator.client
      .patch(`/admin/projects/${project.id}`)
      .send({ name: 'Wells' })
      .expect(200);
    await expect.poll(() => listeners, POLL_OPTIONS).toEqual([[[]], [[]], []]);
  });

  it('sends a field record to the back-office and the leader, but to no worker', async () => {
    const { coordinator, phone, leader, activity } =
      await createPhoneFixture(server);
    const listeners = [
      await connectOffice(coordinator),
      await connectPhone(await signInPhone(server, leader)),
      await connectPhone(phone),
    ];
    await pushItems(phone, [createTimeEntryItem(activity)]);
    await waitForDelivery();
    expect(listeners).toEqual([[[]], [[]], []]);
  });

  it('sends nothing after the check for unsynced phones', async () => {
    const { coordinator, phone, activity } = await createPhoneFixture(server);
    const messages = await connectPhone(phone);
    await coordinator.client
      .post('/admin/monitor/unsynced-phones')
      .send({ activityIds: [activity.id] })
      .expect(200);
    await waitForDelivery();
    expect(messages).toEqual([]);
  });

  it('sends nothing after a read or a refused write', async () => {
    const { coordinator, phone } = await createPhoneFixture(server);
    const messages = await connectPhone(phone);
    await coordinator.client.get('/admin/projects').expect(200);
    await coordinator.client.post('/admin/projects').send({}).expect(422);
    await waitForDelivery();
    expect(messages).toEqual([]);
  });

  it('coalesces a burst of changes', async () => {
    const { phone, worker } = await createPhoneFixture(server);
    const messages = await connectPhone(phone);
    Array(20)
      .fill(worker.orgId)
      .forEach(server.context.changePublisher.publishOfficeChange);
    await waitForDelivery();
    expect(messages).toHaveLength(1);
  });
});
