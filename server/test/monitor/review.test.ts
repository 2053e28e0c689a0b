import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { templateVersions } from '../../src/database/schema';
import {
  createActivity,
  createCoordinator,
  createFieldFixture,
  createTemplate,
  signInPhone,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import {
  createAttachment,
  createCompletionRequest,
  createResult,
  createTimeEntry,
  createUpdate,
} from './records';

const server = await setUpServer();

async function getBody({ coordinator, activity }, path) {
  return (
    await coordinator.client
      .get(`/admin/activities/${activity.id}/${path}`)
      .expect(200)
  ).body;
}

describe('activity review', () => {
  it.each(['review', 'timeline', 'attachments'])(
    "answers 404 for the %s of another organisation's activity",
    async path => {
      const { activity } = await createFieldFixture(server);
      const { client } = await createCoordinator(server);
      await client.get(`/admin/activities/${activity.id}/${path}`).expect(404);
    },
  );

  it('lists time per person, including members without time', async () => {
    const fixture = await createFieldFixture(server);
    await createTimeEntry(server, fixture);
    expect((await getBody(fixture, 'review')).people).toMatchObject([
      { displayName: 'Test Worker', loggedMinutes: 90 },
      { displayName: 'Test Leader', loggedMinutes: 0 },
    ]);
  });

  it('pages records and status changes together, newest first', async () => {
    const fixture = await createFieldFixture(server);
    await createTimeEntry(server, fixture, {
      createdAt: new Date('2026-03-01'),
    });
    await createUpdate(server, fixture, { createdAt: new Date('2026-03-02') });
    await createCompletionRequest(server, fixture, {
      createdAt: new Date('2026-03-03'),
      note: 'Done',
    });
    await fixture.coordinator.client
      .post(`/admin/activities/${fixture.activity.id}/complete`)
      .expect(200);
    expect(await getBody(fixture, 'timeline?pageSize=3')).toMatchObject({
      totalCount: 4,
      items: [
        { action: 'complete', userName: 'Test Coordinator' },
        { action: 'request_completion', note: 'Done' },
        { type: 'update', userName: 'Test Worker' },
      ],
    });
  });

  it("dates the start of work by the phone's clock", async () => {
    const fixture = await createFieldFixture(server);
    const { client } = await signInPhone(server, fixture.worker);
    const createdAt = '2026-03-02T08:00:00.000Z';
    await client
      .post('/sync/push')
      .send({
        items: [
          {
            type: 'activity_start',
            id: randomUUID(),
            activityId: fixture.activity.id,
            createdAt,
          },
        ],
      })
      .expect(200);
    expect((await getBody(fixture, 'timeline')).items).toMatchObject([
      { action: 'start', createdAt },
    ]);
  });

  it('shows a result with the fields of the version that it was written on', async () => {
    const fixture = await createFieldFixture(server);
    const field = {
      key: 'depth',
      label: { en: 'Depth' },
      type: 'number',
      required: true,
      options: [],
    };
    const { id: templateId, orgId } = await createTemplate(
      server,
      fixture.coordinator,
      { fields: [field] },
    );
    await server.context.database
      .insert(templateVersions)
      .values({ orgId, templateId, version: 2, fields: [] });
    await createResult(server, fixture, {
      templateId,
      templateVersion: 1,
      values: { depth: 42.5 },
    });
    await createUpdate(server, fixture);
    expect(
      (await getBody(fixture, 'timeline?type=result')).items,
    ).toMatchObject([
      {
        templateVersion: 1,
        fields: [{ key: 'depth' }],
        values: { depth: 42.5 },
      },
    ]);
  });

  it("gives an update's distance from the activity", async () => {
    const fixture = await createFieldFixture(server);
    fixture.activity = await createActivity(server, fixture.team, {
      lat: 0,
      lng: 38,
    });
    await createUpdate(server, fixture, { lat: 0.001, lng: 38 });
    expect((await getBody(fixture, 'timeline')).items[0].distanceMeters).toBe(
      111,
    );
  });

  it('lists an attachment whose file has not arrived', async () => {
    const fixture = await createFieldFixture(server);
    const update = await createUpdate(server, fixture);
    await createAttachment(server, fixture, { updateId: update.id });
    const expected = [{ fileName: 'pump.jpg', isUploaded: false }];
    expect(
      (await getBody(fixture, 'timeline')).items[0].attachments,
    ).toMatchObject(expected);
    expect((await getBody(fixture, 'attachments')).items).toMatchObject(
      expected,
    );
  });
});
