import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createCoordinator, TEST_PASSWORD } from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();
const NEW_PASSWORD = 'another long password';

describe('PATCH /admin/organisation', () => {
  it('stores the settings', async () => {
    const { client } = await createCoordinator(server);
    const settings = {
      name: 'Maji Trust',
      defaultLocale: 'fr',
      timeZone: 'Africa/Nairobi',
      iatiIdentifier: 'KE-NCB-123',
      iatiOrganisationType: '22',
    };
    await client.patch('/admin/organisation').send(settings).expect(200);
    expect((await client.get('/admin/organisation')).body).toMatchObject(
      settings,
    );
  });

  it.each([
    ['timeZone', 'Mars/Olympus'],
    ['timeZone', '+03:00'],
    ['defaultLocale', 'xx'],
    ['iatiIdentifier', 'KE/123'],
    ['iatiOrganisationType', '99'],
  ])('refuses the %s %s', async (field, value) => {
    const { client } = await createCoordinator(server);
    const { body } = await client
      .patch('/admin/organisation')
      .send({ [field]: value })
      .expect(422);
    expect(body.details[0].field).toBe(field);
  });
});

describe('/admin/account', () => {
  it('stores the user’s language', async () => {
    const { client } = await createCoordinator(server);
    await client.patch('/admin/account').send({ locale: 'ar' }).expect(200);
    expect((await client.get('/auth/session')).body.user.locale).toBe('ar');
  });

  it('needs the current password to change it', async () => {
    const { client } = await createCoordinator(server);
    const { body } = await client
      .post('/admin/account/password')
      .send({ currentPassword: 'incorrect', newPassword: NEW_PASSWORD })
      .expect(422);
    expect(body.details[0].field).toBe('currentPassword');
  });

  it('ends only the other browser sessions on a password change', async () => {
    const { client, email } = await createCoordinator(server);
    const otherBrowser = supertest.agent(server.url);
    await otherBrowser
      .post('/auth/password')
      .send({ email, password: TEST_PASSWORD })
      .expect(200);
    await client
      .post('/admin/account/password')
      .send({ currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD })
      .expect(204);
    await otherBrowser.get('/auth/session').expect(401);
    await client.get('/auth/session').expect(200);
  });
});

describe('GET /admin/audit-logs', () => {
  it('lists the organisation’s actions newest first, also for a deleted entity', async () => {
    const { client } = await createCoordinator(server);
    const { body: user } = await client
      .post('/admin/users')
      .send({ displayName: 'Amina' });
    await client.delete(`/admin/users/${user.id}`);
    expect((await client.get('/admin/audit-logs')).body).toMatchObject({
      totalCount: 2,
      items: [
        {
          action: 'delete',
          entityName: 'Amina',
          actorName: 'Test Coordinator',
        },
        { action: 'create' },
      ],
    });
  });

  it('filters by entity type, and lists only the fields that changed', async () => {
    const { client } = await createCoordinator(server);
    await client.post('/admin/users').send({ displayName: 'Amina' });
    await client
      .patch('/admin/organisation')
      .send({ name: 'Maji Trust', timeZone: 'UTC' });
    const { body } = await client.get(
      '/admin/audit-logs?entityType=organisation',
    );
    expect(body.items).toMatchObject([
      { details: { changedFields: ['name'] } },
    ]);
  });
});
