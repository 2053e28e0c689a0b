import { describe, expect, it } from 'vitest';
import {
  createActivity,
  createCoordinator,
  createFieldFixture,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();

const DEPTH_FIELD = {
  key: 'depth',
  label: { en: 'Depth' },
  type: 'number',
  required: true,
  options: [],
};

async function postTemplate({ client }) {
  const { body } = await client
    .post('/admin/templates')
    .send({
      name: 'Well report',
      declarationText: 'I saw it.',
      fields: [DEPTH_FIELD],
    })
    .expect(201);
  return { ...body, path: `/admin/templates/${body.id}` };
}

describe('/admin/templates', () => {
  it('names the field whose key is a duplicate', async () => {
    const { client } = await createCoordinator(server);
    const response = await client
      .post('/admin/templates')
      .send({ name: 'Well report', fields: [DEPTH_FIELD, DEPTH_FIELD] });
    expect(response).toMatchObject({
      status: 422,
      body: { details: [{ field: 'fields.1.key' }] },
    });
  });

  it.each(['', '/versions', '/versions/1'])(
    "answers 404 for another organisation's /{id}%s",
    async suffix => {
      const { path } = await postTemplate(await createCoordinator(server));
      const { client } = await createCoordinator(server);
      expect((await client.get(path + suffix)).status).toBe(404);
    },
  );

  it('adds a version on each save and keeps the earlier one', async () => {
    const { client } = await createCoordinator(server);
    const { path } = await postTemplate({ client });
    const saved = await client.patch(path).send({ fields: [] });
    expect(saved.body).toMatchObject({
      version: 2,
      fields: [],
      declarationText: 'I saw it.',
    });
    expect((await client.get(`${path}/versions/1`)).body.fields).toEqual([
      DEPTH_FIELD,
    ]);
    expect((await client.get(`${path}/versions`)).body).toMatchObject({
      totalCount: 2,
      items: [
        { version: 2, fieldCount: 0 },
        { version: 1, fieldCount: 1 },
      ],
    });
  });

  it('accepts one of two concurrent saves of the same version', async () => {
    const { client } = await createCoordinator(server);
    const { path } = await postTemplate({ client });
    const responses = await Promise.all(
      ['First', 'Second'].map(name =>
        client.patch(path).send({ name, expectedVersion: 1 }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('archives without adding a version', async () => {
    const { client } = await createCoordinator(server);
    const { path } = await postTemplate({ client });
    await client.patch(path).send({ archived: true });
    expect((await client.get('/admin/templates')).body.totalCount).toBe(0);
    expect(
      (await client.get('/admin/templates?archived=true')).body.items,
    ).toMatchObject([{ version: 1 }]);
  });

  it('counts the activities that use a template', async () => {
    const { coordinator, team } = await createFieldFixture(server);
    const { id, path } = await postTemplate(coordinator);
    await createActivity(server, team, { templateId: id });
    expect((await coordinator.client.get(path)).body.activityCount).toBe(1);
  });

  it('refuses to delete a template that a released activity once used', async () => {
    const { coordinator, team } = await createFieldFixture(server);
    const { id, path } = await postTemplate(coordinator);
    const activity = await createActivity(server, team, { templateId: id });
    await coordinator.client
      .patch(`/admin/activities/${activity.id}`)
      .send({ templateId: null })
      .expect(200);
    expect((await coordinator.client.delete(path)).body.code).toBe('in_use');
  });

  it('deletes an unused template', async () => {
    const { client } = await createCoordinator(server);
    const { path } = await postTemplate({ client });
    await client.delete(path).expect(204);
    expect((await client.get(path)).status).toBe(404);
  });
});
