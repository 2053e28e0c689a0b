import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { auditLogs } from '../../src/database/schema';
import {
  createActivity,
  createCoordinator,
  createFieldFixture,
  createUser,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import { createTimeEntry } from './records';

const server = await setUpServer();

async function createFixture(status) {
  const fixture = await createFieldFixture(server);
  return {
    ...fixture,
    activity: await createActivity(server, fixture.team, { status }),
  };
}

function postAction({ coordinator, activity }, action, body = {}) {
  return coordinator.client
    .post(`/admin/activities/${activity.id}/${action}`)
    .send(body);
}

async function getBody({ coordinator, activity }, path) {
  return (
    await coordinator.client.get(`/admin/activities/${activity.id}/${path}`)
  ).body;
}

function listAuditLogs(entityId) {
  return server.context.database
    .select()
    .from(auditLogs)
    .where(eq(auditLogs.entityId, entityId));
}

describe('status actions', () => {
  it.each([
    ['released', 'complete', 'completed', 'complete'],
    ['completed', 'reopen', 'in_progress', 'reopen'],
    [
      'completion_requested',
      'reject-completion',
      'in_progress',
      'reject_completion',
    ],
  ])(
    'takes a %s activity through %s to %s and audits it',
    async (status, path, expectedStatus, action) => {
      const fixture = await createFixture(status);
      const { body } = await postAction(fixture, path, {
        reason: 'Photo missing',
      });
      expect(body.status).toBe(expectedStatus);
      expect(await listAuditLogs(body.id)).toMatchObject([
        { action, actorId: fixture.coordinator.id },
      ]);
    },
  );

  it.each([
    ['draft', 'complete'],
    ['completed', 'complete'],
    ['in_progress', 'reopen'],
    ['in_progress', 'reject-completion'],
  ])('refuses a %s activity for %s', async (status, path) => {
    const response = await postAction(await createFixture(status), path, {
      reason: 'Why',
    });
    expect(response).toMatchObject({
      status: 409,
      body: { code: 'invalid_status' },
    });
  });

  it('requires a reason to send work back', async () => {
    const response = await postAction(
      await createFixture('completion_requested'),
      'reject-completion',
      { reason: ' ' },
    );
    expect(response.body.details).toMatchObject([{ field: 'reason' }]);
  });

  it('keeps the reason for sending back until completion', async () => {
    const fixture = await createFixture('completion_requested');
    expect(
      (
        await postAction(fixture, 'reject-completion', {
          reason: 'Photo missing',
        })
      ).body.sendBackReason,
    ).toBe('Photo missing');
    expect(
      (await postAction(fixture, 'complete')).body.sendBackReason,
    ).toBeNull();
  });

  it('counts what a bulk completion skips', async () => {
    const { coordinator, activity, team } = await createFieldFixture(server);
    const draft = await createActivity(server, team, { status: 'draft' });
    const { body } = await coordinator.client
      .post('/admin/activities/complete')
      .send({ activityIds: [activity.id, draft.id] });
    expect(body).toEqual({ completedCount: 1, skippedCount: 1 });
  });

  it("answers 404 for another organisation's activity", async () => {
    const { activity } = await createFieldFixture(server);
    const coordinator = await createCoordinator(server);
    await postAction({ coordinator, activity }, 'complete').expect(404);
    await coordinator.client
      .post('/admin/activities/complete')
      .send({ activityIds: [activity.id] })
      .expect(404);
  });
});

describe('entering time for a worker', () => {
  function postTime(fixture, overrides = {}) {
    return postAction(fixture, 'time-entries', {
      userId: fixture.worker.id,
      date: '2026-03-02',
      minutes: 60,
      reason: 'Phone lost',
      ...overrides,
    });
  }

  it('starts the activity and names the coordinator', async () => {
    const fixture = await createFieldFixture(server);
    await postTime(fixture).expect(201);
    expect(await getBody(fixture, 'review')).toMatchObject({
      status: 'in_progress',
      loggedMinutes: 60,
    });
    expect(
      (await getBody(fixture, 'timeline?type=time_entry')).items,
    ).toMatchObject([
      {
        userName: 'Test Worker',
        enteredByName: 'Test Coordinator',
        entryReason: 'Phone lost',
      },
    ]);
  });

  it.each([
    [{ minutes: 0 }, 'invalid_minutes', 'minutes'],
    [{ date: '2999-01-01' }, 'date_in_future', 'date'],
    [{ date: '2026-02-28' }, 'date_before_start', 'date'],
  ])('refuses %o with %s', async (overrides, code, field) => {
    const { body } = await postTime(
      await createFieldFixture(server),
      overrides,
    );
    expect(body).toMatchObject({ code, details: [{ field }] });
  });

  it('holds the daily limit under concurrent requests', async () => {
    const fixture = await createFieldFixture(server);
    const activities = await Promise.all(
      [1, 2, 3, 4].map(() => createActivity(server, fixture.team)),
    );
    const responses = await Promise.all(
      activities.map(activity =>
        postTime({ ...fixture, activity }, { minutes: 800 }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      201, 422, 422, 422,
    ]);
  });

  it('refuses a completed activity', async () => {
    expect((await postTime(await createFixture('completed'))).body.code).toBe(
      'activity_closed',
    );
  });

  it('refuses a person outside the team', async () => {
    const fixture = await createFieldFixture(server);
    const { id: userId } = await createUser(server, fixture.coordinator);
    expect((await postTime(fixture, { userId })).body.details).toMatchObject([
      { field: 'userId' },
    ]);
  });
});

describe('voiding a record', () => {
  function postVoid({ client }, { id }, reason = 'Duplicate') {
    return client
      .post(`/admin/records/${id}/void`)
      .send({ recordType: 'time_entry', reason });
  }

  it('keeps the record visible and removes it from the total', async () => {
    const fixture = await createFieldFixture(server);
    await postVoid(
      fixture.coordinator,
      await createTimeEntry(server, fixture),
    ).expect(204);
    expect((await getBody(fixture, 'review')).loggedMinutes).toBe(0);
    expect((await getBody(fixture, 'timeline')).items).toMatchObject([
      {
        minutes: 90,
        voidReason: 'Duplicate',
        voidedByName: 'Test Coordinator',
      },
    ]);
  });

  it('changes nothing the second time', async () => {
    const fixture = await createFieldFixture(server);
    const entry = await createTimeEntry(server, fixture);
    await postVoid(fixture.coordinator, entry);
    await postVoid(fixture.coordinator, entry, 'Again').expect(204);
    expect(await listAuditLogs(entry.id)).toMatchObject([
      { action: 'void', details: { reason: 'Duplicate' } },
    ]);
  });

  it("answers 404 for another organisation's record", async () => {
    const entry = await createTimeEntry(
      server,
      await createFieldFixture(server),
    );
    await postVoid(await createCoordinator(server), entry).expect(404);
  });
});
