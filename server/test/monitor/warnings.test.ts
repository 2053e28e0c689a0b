import { describe, expect, it } from 'vitest';
import {
  createCoordinator,
  createFieldFixture,
  createUser,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import { createPhoneSession, createRefusal } from './records';

const server = await setUpServer();
const PAST_INSTANT = new Date('2026-03-02T10:00:00Z');

describe('refusals', () => {
  async function listRefusals({ client }) {
    return (await client.get('/admin/monitor/refusals')).body.items;
  }

  function dismissRefusal({ client }, key, status = 204) {
    return client
      .post('/admin/monitor/refusals/dismiss')
      .send({ refusals: [key] })
      .expect(status);
  }

  it('names the author, the activity and the reason', async () => {
    const fixture = await createFieldFixture(server);
    await createRefusal(server, fixture);
    expect(await listRefusals(fixture.coordinator)).toMatchObject([
      {
        userName: 'Test Worker',
        activityTitle: 'Repair hand pump',
        code: 'activity_closed',
      },
    ]);
  });

  it('omits a dismissed refusal', async () => {
    const fixture = await createFieldFixture(server);
    await dismissRefusal(
      fixture.coordinator,
      await createRefusal(server, fixture),
    );
    expect(await listRefusals(fixture.coordinator)).toEqual([]);
  });

  it('refuses a dismissal by another organisation', async () => {
    const fixture = await createFieldFixture(server);
    await dismissRefusal(
      await createCoordinator(server),
      await createRefusal(server, fixture),
      404,
    );
    expect(await listRefusals(fixture.coordinator)).toHaveLength(1);
  });
});

describe('unsynced phones', () => {
  async function listPeople(
    { coordinator, activity },
    query = { activityIds: [activity.id] },
  ) {
    return (
      await coordinator.client
        .post('/admin/monitor/unsynced-phones')
        .send(query)
        .expect(200)
    ).body.people;
  }

  it('names a member who has not synced for a day, and not one who has', async () => {
    const fixture = await createFieldFixture(server);
    await createPhoneSession(server, fixture.worker, {
      lastSyncAt: PAST_INSTANT,
    });
    await createPhoneSession(server, fixture.leader);
    expect(await listPeople(fixture)).toMatchObject([
      { displayName: 'Test Worker', lastSyncAt: '2026-03-02T10:00:00.000Z' },
    ]);
  });

  it('names a user who last reported unsent work', async () => {
    const fixture = await createFieldFixture(server);
    await createPhoneSession(server, fixture.worker, { unsentCount: 3 });
    expect(
      await listPeople(fixture, { userId: fixture.worker.id }),
    ).toMatchObject([{ unsentCount: 3 }]);
  });

  it('omits people outside the team', async () => {
    const fixture = await createFieldFixture(server);
    await createPhoneSession(
      server,
      await createUser(server, fixture.coordinator),
      { unsentCount: 3 },
    );
    expect(await listPeople(fixture)).toEqual([]);
  });

  it('names a user who signed out with unsent work until they sign in again', async () => {
    const fixture = await createFieldFixture(server);
    await createPhoneSession(server, fixture.worker, {
      createdAt: PAST_INSTANT,
      revokedAt: PAST_INSTANT,
      unsentCount: 1,
    });
    expect(await listPeople(fixture)).toHaveLength(1);
    await createPhoneSession(server, fixture.worker);
    expect(await listPeople(fixture)).toEqual([]);
  });

  it("refuses another organisation's activity", async () => {
    const fixture = await createFieldFixture(server);
    await createPhoneSession(server, fixture.worker, { unsentCount: 3 });
    const { client } = await createCoordinator(server);
    await client
      .post('/admin/monitor/unsynced-phones')
      .send({ activityIds: [fixture.activity.id] })
      .expect(404);
  });
});
