import { describe, expect, it } from 'vitest';
import { activities } from '../../src/database/schema';
import {
  createActivity,
  createCoordinator,
  createFieldFixture,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import { createTimeEntry } from './records';

const server = await setUpServer();

async function getBody({ coordinator }, path) {
  return (await coordinator.client.get(path).expect(200)).body;
}

describe('GET /admin/monitor', () => {
  it('lists completion requests first and omits drafts', async () => {
    const fixture = await createFieldFixture(server);
    for (const status of [
      'completed',
      'draft',
      'completion_requested',
      'in_progress',
    ]) {
      await createActivity(server, fixture.team, { status });
    }
    const { items } = await getBody(fixture, '/admin/monitor');
    expect(items.map(item => item.status)).toEqual([
      'completion_requested',
      'in_progress',
      'released',
      'completed',
    ]);
  });

  it('shows the logged minutes of each activity', async () => {
    const fixture = await createFieldFixture(server);
    await createTimeEntry(server, fixture);
    await createTimeEntry(server, fixture, { minutes: 30 });
    expect(await getBody(fixture, '/admin/monitor')).toMatchObject({
      totalCount: 1,
      items: [
        {
          loggedMinutes: 120,
          projectName: 'Clean Water',
          teamName: 'Pump team',
        },
      ],
    });
  });

  it.each([
    ['ecole', 1],
    ['clean water', 2],
    ['%25', 0],
  ])(
    'searches titles and project names for %s',
    async (search, expectedCount) => {
      const fixture = await createFieldFixture(server);
      await createActivity(server, fixture.team, { title: 'École Nord' });
      expect(
        (await getBody(fixture, `/admin/monitor?search=${search}`)).totalCount,
      ).toBe(expectedCount);
    },
  );

  it('shows an archived project only when it is asked for', async () => {
    const fixture = await createFieldFixture(server);
    const { id } = fixture.project;
    await fixture.coordinator.client
      .patch(`/admin/projects/${id}`)
      .send({ archived: true })
      .expect(200);
    expect((await getBody(fixture, '/admin/monitor')).totalCount).toBe(0);
    expect(
      (await getBody(fixture, `/admin/monitor?projectId=${id}`)).totalCount,
    ).toBe(1);
  });

  it("shows nothing of another organisation's project", async () => {
    const { project } = await createFieldFixture(server);
    const coordinator = await createCoordinator(server);
    expect(
      await getBody({ coordinator }, `/admin/monitor?projectId=${project.id}`),
    ).toEqual({ items: [], totalCount: 0 });
  });
});

describe('Monitor totals', () => {
  it('separates time on activities without planned hours', async () => {
    const fixture = await createFieldFixture(server);
    const activity = await createActivity(server, fixture.team, {
      status: 'in_progress',
      plannedHours: 1,
    });
    await createTimeEntry(server, fixture, { minutes: 30 });
    await createTimeEntry(server, { ...fixture, activity });
    expect(await getBody(fixture, '/admin/monitor/summary')).toEqual({
      activityCount: 2,
      inProgressCount: 1,
      overrunCount: 1,
      completionRequestCount: 0,
      completedCount: 0,
      plannedHours: 1,
      loggedMinutes: 120,
      unplannedMinutes: 30,
    });
  });

  it('counts completion requests', async () => {
    const fixture = await createFieldFixture(server);
    await createActivity(server, fixture.team, {
      status: 'completion_requested',
    });
    expect(
      await getBody(fixture, '/admin/monitor/completion-request-count'),
    ).toEqual({ count: 1 });
  });

  it('lists every day of the period without voided time', async () => {
    const fixture = await createFieldFixture(server);
    await createTimeEntry(server, fixture);
    await createTimeEntry(server, fixture, { voidedAt: new Date() });
    const { days } = await getBody(
      fixture,
      '/admin/monitor/daily-time?from=2026-03-01&to=2026-03-02',
    );
    expect(days).toEqual([
      { date: '2026-03-01', minutes: 0 },
      { date: '2026-03-02', minutes: 90 },
    ]);
  });

  it('refuses a period longer than a year', async () => {
    const { client } = await createCoordinator(server);
    expect(
      await client.get(
        '/admin/monitor/daily-time?from=2020-01-01&to=2026-01-01',
      ),
    ).toMatchObject({ status: 422, body: { details: [{ field: 'to' }] } });
  });
});

describe('GET /admin/monitor/map', () => {
  it('lists the activities that have a position within the bounds', async () => {
    const fixture = await createFieldFixture(server);
    const { id } = await createActivity(server, fixture.team, {
      title: 'Well 4',
      lat: -1.5,
      lng: 38,
    });
    await createActivity(server, fixture.team, { lat: 20, lng: 38 });
    expect(await getBody(fixture, '/admin/monitor/map?north=0')).toEqual({
      isAggregated: false,
      points: [
        {
          activityId: id,
          title: 'Well 4',
          status: 'released',
          lat: -1.5,
          lng: 38,
          activityCount: 1,
        },
      ],
    });
  });

  it('aggregates over 500 activities without losing any', async () => {
    const fixture = await createFieldFixture(server);
    const { id, ...columns } = fixture.activity;
    await server.context.database.insert(activities).values(
      Array.from({ length: 600 }, (_, index) => ({
        ...columns,
        lat: index / 100,
        lng: 38,
      })),
    );
    const { isAggregated, points } = await getBody(
      fixture,
      '/admin/monitor/map',
    );
    expect(isAggregated).toBe(true);
    expect(points).toHaveLength(17);
    expect(points.reduce((sum, point) => sum + point.activityCount, 0)).toBe(
      600,
    );
  });
});
