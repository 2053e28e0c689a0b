import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { auditLogs } from '../../src/database/schema';
import {
  createActivity,
  createFieldFixture,
  createProject,
  createTeam,
  createTemplate,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();

/** Creates one activity per item of `overridesList`, and a function that sends a bulk action for them. */
async function createSelection(overridesList) {
  const fixture = await createFieldFixture(server);
  const { client } = fixture.coordinator;
  const activities = await Promise.all(
    overridesList.map(overrides =>
      createActivity(server, fixture.team, overrides),
    ),
  );
  const activityIds = activities.map(({ id }) => id);
  return {
    ...fixture,
    client,
    activityIds,
    runAction: (action, body = {}) =>
      client.post(`/admin/activities/${action}`).send({ activityIds, ...body }),
    listValues: name =>
      Promise.all(
        activityIds.map(
          async id => (await client.get(`/admin/activities/${id}`)).body[name],
        ),
      ),
  };
}

const DRAFT = { status: 'draft' };
const COMPLETED = { status: 'completed' };

describe('release', () => {
  it("answers 404 for another organisation's drafts and leaves them", async () => {
    const other = await createSelection([DRAFT]);
    const { runAction } = await createSelection([]);
    await runAction('release', { activityIds: other.activityIds }).expect(404);
    expect(await other.listValues('status')).toEqual(['draft']);
  });

  it('refuses more than 10,000 ids', async () => {
    const { runAction } = await createSelection([]);
    const response = await runAction('release', {
      activityIds: Array(10_001).fill(randomUUID()),
    });
    expect(response.body.details).toMatchObject([{ field: 'activityIds' }]);
  });

  it('releases three drafts and skips a completed activity', async () => {
    const { runAction, listValues } = await createSelection([
      DRAFT,
      DRAFT,
      DRAFT,
      COMPLETED,
    ]);
    expect((await runAction('release')).body).toEqual({
      releasedCount: 3,
      skippedCount: 1,
      skips: [{ reason: 'not_draft', count: 1 }],
    });
    expect(await listValues('status')).toEqual([
      'released',
      'released',
      'released',
      'completed',
    ]);
  });

  it('gives the reason of each skip', async () => {
    const { runAction, activityIds } = await createSelection([
      { ...DRAFT, teamId: null },
    ]);
    const { body } = await runAction('release', {
      activityIds: [...activityIds, randomUUID()],
    });
    expect(body.skips).toEqual([
      { reason: 'no_team', count: 1 },
      { reason: 'not_found', count: 1 },
    ]);
  });

  it('skips the drafts of an archived project', async () => {
    const { runAction, client, project } = await createSelection([DRAFT]);
    await client
      .patch(`/admin/projects/${project.id}`)
      .send({ archived: true });
    expect((await runAction('release')).body.skips).toEqual([
      { reason: 'project_archived', count: 1 },
    ]);
  });

  it('counts a repeated id once', async () => {
    const { runAction, activityIds } = await createSelection([DRAFT]);
    const { body } = await runAction('release', {
      activityIds: [...activityIds, ...activityIds],
    });
    expect(body).toMatchObject({ releasedCount: 1, skippedCount: 0 });
  });

  it('logs each release once under concurrent requests', async () => {
    const { runAction, project } = await createSelection([DRAFT, DRAFT]);
    await Promise.all([
      runAction('release'),
      runAction('release'),
      runAction('release'),
    ]);
    expect(
      await server.context.database.$count(
        auditLogs,
        and(
          eq(auditLogs.orgId, project.orgId),
          eq(auditLogs.action, 'release'),
        ),
      ),
    ).toBe(2);
  });

  it('releases the 5,000 drafts of a filter in one request', async () => {
    const { runAction, client, team } = await createSelection([]);
    await server.context.database.execute(sql`
      insert into activities (org_id, project_id, team_id, title, search_text, start_date)
      select ${team.orgId}, ${team.projectId}, ${team.id}, 'Visit', 'visit', '2026-03-01' from generate_series(1, 5000)
    `);
    const { body } = await client.get('/admin/activities/ids?status=draft');
    expect((await runAction('release', body)).body).toMatchObject({
      releasedCount: 5000,
      skippedCount: 0,
    });
  });
});

describe('change-team', () => {
  it("answers 404 for another organisation's team", async () => {
    const { team } = await createFieldFixture(server);
    const { runAction } = await createSelection([DRAFT]);
    expect((await runAction('change-team', { teamId: team.id })).status).toBe(
      404,
    );
  });

  it('skips activities of another project than the team', async () => {
    const { runAction, coordinator, leader } = await createSelection([DRAFT]);
    const team = await createTeam(
      server,
      await createProject(server, coordinator),
      { leader },
    );
    expect(
      (await runAction('change-team', { teamId: team.id })).body.skips,
    ).toEqual([{ reason: 'other_project', count: 1 }]);
  });

  it('changes all but completed activities', async () => {
    const { runAction, listValues, project, leader } = await createSelection([
      DRAFT,
      {},
      COMPLETED,
    ]);
    const team = await createTeam(server, project, {
      leader,
      name: 'Survey team',
    });
    await runAction('change-team', { teamId: team.id });
    expect(await listValues('teamName')).toEqual([
      'Survey team',
      'Survey team',
      'Pump team',
    ]);
  });
});

describe('change-template', () => {
  it('changes all but completed activities', async () => {
    const { runAction, listValues, coordinator } = await createSelection([
      {},
      COMPLETED,
    ]);
    const template = await createTemplate(server, coordinator, { fields: [] });
    await runAction('change-template', { templateId: template.id });
    expect(await listValues('templateName')).toEqual(['Pump report', null]);
  });
});

describe('move-dates', () => {
  it('moves each date by dayCount, except past the supported range', async () => {
    const { runAction, listValues } = await createSelection([
      { startDate: '2026-03-01' },
      { startDate: '1900-01-01' },
    ]);
    await runAction('move-dates', { dayCount: -2 });
    expect(await listValues('startDate')).toEqual(['2026-02-27', '1900-01-01']);
  });

  it('counts as an edit for expectedVersion', async () => {
    const { runAction, listValues } = await createSelection([DRAFT]);
    await runAction('move-dates', { dayCount: 1 });
    expect(await listValues('version')).toEqual([2]);
  });
});

describe('duplicate', () => {
  it('copies as a draft without externalRef', async () => {
    const { runAction, client } = await createSelection([
      { ...COMPLETED, externalRef: 'A-1', plannedHours: 8 },
    ]);
    await runAction('duplicate', { dayCount: 7 }).expect(200);
    const { body } = await client.get('/admin/activities?status=draft');
    expect(body.items).toMatchObject([
      {
        title: 'Repair hand pump',
        teamName: 'Pump team',
        startDate: '2026-03-08',
        plannedHours: 8,
        externalRef: null,
      },
    ]);
  });
});

describe('delete-drafts', () => {
  it('deletes drafts only', async () => {
    const { runAction, listValues } = await createSelection([DRAFT, {}]);
    await runAction('delete-drafts');
    expect(await listValues('status')).toEqual([undefined, 'released']);
  });
});
