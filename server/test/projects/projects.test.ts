import { describe, expect, it } from 'vitest';
import {
  createCoordinator,
  createFieldFixture,
  createProject,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();

describe('/admin/projects', () => {
  it('names the field when the end date precedes the start date', async () => {
    const { client } = await createCoordinator(server);
    const response = await client
      .post('/admin/projects')
      .send({ name: 'Wells', startDate: '2026-03-02', endDate: '2026-03-01' });
    expect(response).toMatchObject({
      status: 422,
      body: { details: [{ field: 'endDate' }] },
    });
  });

  it("answers 404 for another organisation's project", async () => {
    const project = await createProject(
      server,
      await createCoordinator(server),
    );
    const { client } = await createCoordinator(server);
    expect((await client.get(`/admin/projects/${project.id}`)).status).toBe(
      404,
    );
  });

  it('refuses an edit of an outdated version', async () => {
    const { coordinator, project } = await createFieldFixture(server);
    await coordinator.client
      .patch(`/admin/projects/${project.id}`)
      .send({ name: 'First', expectedVersion: 1 })
      .expect(200);
    const response = await coordinator.client
      .patch(`/admin/projects/${project.id}`)
      .send({ name: 'Second', expectedVersion: 1 });
    expect(response.body.code).toBe('version_conflict');
  });

  it('refuses to delete a project that has teams', async () => {
    const { coordinator, project } = await createFieldFixture(server);
    expect(
      (await coordinator.client.delete(`/admin/projects/${project.id}`)).body
        .code,
    ).toBe('in_use');
  });

  it('finds a project without regard to case and accents', async () => {
    const { client } = await createCoordinator(server);
    await client
      .post('/admin/projects')
      .send({ name: 'École Nord', startDate: '2026-03-01' })
      .expect(201);
    await client
      .post('/admin/projects')
      .send({ name: 'Wells', startDate: '2026-03-01' })
      .expect(201);
    const { body } = await client.get('/admin/projects?search=ecole');
    expect(body).toMatchObject({
      totalCount: 1,
      items: [{ name: 'École Nord' }],
    });
  });
});
