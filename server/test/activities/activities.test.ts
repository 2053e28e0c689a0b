import { describe, expect, it } from 'vitest';
import {
  createActivity,
  createFieldFixture,
  createProject,
  createTeam,
  createTemplate,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();

function postActivity({ coordinator, project }, overrides = {}) {
  return coordinator.client.post('/admin/activities').send({
    projectId: project.id,
    title: 'Dig test pit',
    startDate: '2026-03-01',
    ...overrides,
  });
}

function patchActivity({ coordinator, activity }, changes) {
  return coordinator.client
    .patch(`/admin/activities/${activity.id}`)
    .send(changes);
}

async function listTitles({ coordinator }, query) {
  const { body } = await coordinator.client
    .get('/admin/activities')
    .query(query)
    .expect(200);
  return body.items.map(({ title }) => title);
}

describe('POST /admin/activities', () => {
  it.each([
    ['title', { title: ' ' }],
    ['startDate', { startDate: '2026-02-30' }],
    ['plannedHours', { plannedHours: 0 }],
    ['plannedHours', { plannedHours: 0.001 }],
    ['lat', { lat: 91, lng: 0 }],
    ['lng', { lat: 1 }],
  ])('names %s in the refusal of %j', async (field, overrides) => {
    const response = await postActivity(
      await createFieldFixture(server),
      overrides,
    );
    expect(response).toMatchObject({
      status: 422,
      body: { details: [{ field }] },
    });
  });

  it.each(['projectId', 'teamId', 'templateId'])(
    "answers 404 for another organisation's %s",
    async field => {
      const other = await createFieldFixture(server);
      const template = await createTemplate(server, other.coordinator, {
        fields: [],
      });
      const ids = {
        projectId: other.project.id,
        teamId: other.team.id,
        templateId: template.id,
      };
      const response = await postActivity(await createFieldFixture(server), {
        [field]: ids[field],
      });
      expect(response).toMatchObject({
        status: 404,
        body: { details: [{ field }] },
      });
    },
  );

  it('refuses a team of another project', async () => {
    const fixture = await createFieldFixture(server);
    const project = await createProject(server, fixture.coordinator);
    const response = await postActivity(fixture, {
      projectId: project.id,
      teamId: fixture.team.id,
    });
    expect(response).toMatchObject({
      status: 422,
      body: { details: [{ field: 'teamId' }] },
    });
  });

  it('refuses an archived project', async () => {
    const fixture = await createFieldFixture(server);
    const project = await createProject(server, fixture.coordinator, {
      archivedAt: new Date(),
    });
    expect(
      (await postActivity(fixture, { projectId: project.id })).status,
    ).toBe(422);
  });

  it('creates a draft whatever status is sent', async () => {
    const response = await postActivity(await createFieldFixture(server), {
      status: 'completed',
      plannedHours: 2.5,
    });
    expect(response).toMatchObject({
      status: 201,
      body: {
        status: 'draft',
        teamId: null,
        plannedHours: 2.5,
        projectName: 'Clean Water',
        version: 1,
      },
    });
  });
});

describe('/admin/activities/{id}', () => {
  it.each(['get', 'patch', 'delete'])(
    "answers %s of another organisation's activity with 404",
    async method => {
      const { activity } = await createFieldFixture(server);
      const { coordinator } = await createFieldFixture(server);
      expect(
        (
          await coordinator.client[method](
            `/admin/activities/${activity.id}`,
          ).send({})
        ).status,
      ).toBe(404);
    },
  );

  it('refuses an edit of an outdated version', async () => {
    const fixture = await createFieldFixture(server);
    await patchActivity(fixture, { title: 'First', expectedVersion: 1 }).expect(
      200,
    );
    expect(
      (await patchActivity(fixture, { title: 'Second', expectedVersion: 1 }))
        .body.code,
    ).toBe('version_conflict');
  });

  it('does not count a release as a conflicting edit', async () => {
    const fixture = await createFieldFixture(server);
    const activity = await createActivity(server, fixture.team, {
      status: 'draft',
    });
    await fixture.coordinator.client
      .post('/admin/activities/release')
      .send({ activityIds: [activity.id] });
    const response = await patchActivity(
      { ...fixture, activity },
      { title: 'Renamed', expectedVersion: 1 },
    );
    expect(response.body).toMatchObject({
      title: 'Renamed',
      status: 'released',
      version: 2,
    });
  });

  it('refuses to remove the team of a released activity', async () => {
    const response = await patchActivity(await createFieldFixture(server), {
      teamId: null,
    });
    expect(response).toMatchObject({
      status: 422,
      body: { details: [{ field: 'teamId' }] },
    });
  });

  it('refuses to move a released activity to another project', async () => {
    const fixture = await createFieldFixture(server);
    const team = await createTeam(
      server,
      await createProject(server, fixture.coordinator),
      fixture,
    );
    const response = await patchActivity(fixture, {
      projectId: team.projectId,
      teamId: team.id,
    });
    expect(response.body.code).toBe('invalid_status');
  });

  it('keeps a template that was archived after it was chosen', async () => {
    const fixture = await createFieldFixture(server);
    const { id: templateId } = await createTemplate(
      server,
      fixture.coordinator,
      { fields: [] },
    );
    await patchActivity(fixture, { templateId }).expect(200);
    await fixture.coordinator.client
      .patch(`/admin/templates/${templateId}`)
      .send({ archived: true })
      .expect(200);
    expect(
      (await patchActivity(fixture, { templateId, title: 'Renamed' })).status,
    ).toBe(200);
  });

  it('refuses to delete a released activity', async () => {
    const { coordinator, activity } = await createFieldFixture(server);
    expect(
      (await coordinator.client.delete(`/admin/activities/${activity.id}`)).body
        .code,
    ).toBe('invalid_status');
  });

  it('deletes a draft', async () => {
    const fixture = await createFieldFixture(server);
    const { body } = await postActivity(fixture);
    await fixture.coordinator.client
      .delete(`/admin/activities/${body.id}`)
      .expect(204);
    expect(await listTitles(fixture, {})).toEqual(['Repair hand pump']);
  });
});

describe('GET /admin/activities', () => {
  it.each([
    [{ search: 'ecole' }, ['École Nord']],
    [{ search: 'mutomo' }, ['100% cover']],
    [{ search: '%' }, ['100% cover']],
    [{ search: 'clean water', status: 'released' }, ['Repair hand pump']],
    [
      { startDateFrom: '2026-03-02', startDateTo: '2026-03-02' },
      ['École Nord'],
    ],
    [{}, ['100% cover', 'École Nord', 'Repair hand pump']],
    [
      { sort: 'plannedHours', direction: 'desc' },
      ['École Nord', '100% cover', 'Repair hand pump'],
    ],
    [
      { sort: 'title', direction: 'asc', page: 2, pageSize: 2 },
      ['Repair hand pump'],
    ],
  ])('answers %j with %j', async (query, expectedTitles) => {
    const fixture = await createFieldFixture(server);
    await postActivity(fixture, {
      title: 'École Nord',
      startDate: '2026-03-02',
      plannedHours: 10,
    });
    await postActivity(fixture, {
      title: '100% cover',
      startDate: '2026-03-03',
      plannedHours: 9,
      locationName: 'Mutomo',
    });
    expect(await listTitles(fixture, query)).toEqual(expectedTitles);
  });

  it("lists an archived project's activities only under its projectId", async () => {
    const fixture = await createFieldFixture(server);
    const projectId = fixture.project.id;
    await fixture.coordinator.client
      .patch(`/admin/projects/${projectId}`)
      .send({ archived: true });
    expect([
      await listTitles(fixture, {}),
      await listTitles(fixture, { projectId }),
    ]).toEqual([[], ['Repair hand pump']]);
  });
});
