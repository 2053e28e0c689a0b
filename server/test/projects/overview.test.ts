import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { timeEntries, updates } from '../../src/database/schema';
import {
  createActivity,
  createCoordinator,
  createFieldFixture,
  createProject,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();

function insertRecord(table, activity, user, values) {
  return server.context.database.insert(table).values({
    id: randomUUID(),
    orgId: user.orgId,
    activityId: activity.id,
    userId: user.id,
    createdAt: new Date(),
    ...values,
  });
}

async function fetchOverview({ coordinator, project }) {
  return (
    await coordinator.client.get(`/admin/projects/${project.id}/overview`)
  ).body;
}

describe('project overview', () => {
  it("answers 404 for another organisation's project", async () => {
    const { project } = await createFieldFixture(server);
    expect(
      (
        await fetchOverview({
          coordinator: await createCoordinator(server),
          project,
        })
      ).code,
    ).toBe('not_found');
  });

  it('sums time on activities with planned hours apart from the others', async () => {
    const fixture = await createFieldFixture(server);
    const planned = await createActivity(server, fixture.team, {
      plannedHours: 10,
      status: 'in_progress',
    });
    await insertRecord(timeEntries, planned, fixture.worker, {
      date: '2026-03-01',
      minutes: 300,
    });
    await insertRecord(timeEntries, fixture.activity, fixture.worker, {
      date: '2026-03-01',
      minutes: 45,
    });
    expect((await fetchOverview(fixture)).project.progress).toEqual({
      plannedHours: 10,
      loggedMinutes: 300,
      unplannedLoggedMinutes: 45,
      statusCounts: {
        draft: 0,
        released: 1,
        in_progress: 1,
        completion_requested: 0,
        completed: 0,
      },
    });
  });

  it('starts weeks on Monday', async () => {
    const fixture = await createFieldFixture(server);
    await createActivity(server, fixture.team, { startDate: '2026-03-02' });
    await createActivity(server, fixture.team, { startDate: '2026-03-08' });
    expect((await fetchOverview(fixture)).weeks).toMatchObject([
      { startDate: '2026-02-23', statusCounts: { released: 1 } },
      { startDate: '2026-03-02', statusCounts: { released: 2 } },
    ]);
  });

  it('leaves voided updates out', async () => {
    const fixture = await createFieldFixture(server);
    const content = { attachmentIds: [], declarationAccepted: false };
    await insertRecord(updates, fixture.activity, fixture.worker, {
      ...content,
      body: 'Pump works',
    });
    await insertRecord(updates, fixture.activity, fixture.worker, {
      ...content,
      body: 'Wrong site',
      voidedAt: new Date(),
    });
    expect((await fetchOverview(fixture)).latestUpdates).toMatchObject([
      { body: 'Pump works', authorName: 'Test Worker' },
    ]);
  });
});

describe('/admin/project-progress', () => {
  it('includes a project without activities', async () => {
    const coordinator = await createCoordinator(server);
    await createProject(server, coordinator);
    const { body } = await coordinator.client.get('/admin/project-progress');
    expect(body.items).toMatchObject([
      {
        progress: {
          plannedHours: null,
          loggedMinutes: 0,
          statusCounts: { draft: 0 },
        },
      },
    ]);
  });
});

describe('/admin/onboarding', () => {
  it("reports only the caller's own steps", async () => {
    await createFieldFixture(server);
    const coordinator = await createCoordinator(server);
    await createProject(server, coordinator);
    expect((await coordinator.client.get('/admin/onboarding')).body).toEqual({
      hasProject: true,
      hasTeam: false,
      hasActivity: false,
      hasReleasedActivity: false,
      hasAccessCode: false,
    });
  });
});
