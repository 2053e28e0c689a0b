import { describe, expect, it } from 'vitest';
import { assignMissingEmails } from '../../src/modules/users/generatedEmail';
import {
  createCoordinator,
  createEmail,
  createFieldFixture,
  createUser,
  signInPhone,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();

describe('POST /admin/users', () => {
  it('creates an active worker with a normalised e-mail', async () => {
    const { client } = await createCoordinator(server);
    const { body } = await client
      .post('/admin/users')
      .send({ displayName: 'Amina', email: ' Amina@Example.ORG ' })
      .expect(201);
    expect(body).toMatchObject({
      email: 'amina@example.org',
      role: 'worker',
      active: true,
    });
  });

  it.each([
    ['Éloïse Diallo', /^eloise\d{3}@wp\.invalid$/],
    ['فاطمة', /^user\d{3}@wp\.invalid$/],
  ])('generates an address for %s', async (displayName, expectedPattern) => {
    const { client } = await createCoordinator(server);
    const { body } = await client.post('/admin/users').send({ displayName });
    expect(body.email).toMatch(expectedPattern);
  });

  it('refuses an e-mail that another organisation uses', async () => {
    const { client } = await createCoordinator(server);
    const { email } = await createCoordinator(server);
    const { body } = await client
      .post('/admin/users')
      .send({ displayName: 'Amina', email: email.toUpperCase() })
      .expect(409);
    expect(body).toMatchObject({
      code: 'already_exists',
      details: [{ field: 'email' }],
    });
  });

  it.each([
    ['displayName', { displayName: ' ' }],
    ['email', { email: 'amina' }],
    ['role', { role: 'admin' }],
  ])('names an invalid %s', async (field, overrides) => {
    const { client } = await createCoordinator(server);
    const { body } = await client
      .post('/admin/users')
      .send({ displayName: 'Amina', ...overrides })
      .expect(422);
    expect(body.details[0].field).toBe(field);
  });
});

describe('assignMissingEmails', () => {
  it('gives 2,000 users of one name distinct addresses', async () => {
    const users = await assignMissingEmails(
      server.context.database,
      Array(2000).fill({ displayName: 'Amina' }),
    );
    expect(new Set(users.map(({ email }) => email)).size).toBe(2000);
  });
});

describe('GET /admin/users', () => {
  it('searches without regard to case and accents', async () => {
    const coordinator = await createCoordinator(server);
    await createUser(server, coordinator, { displayName: 'Éloïse' });
    const { body } = await coordinator.client.get('/admin/users?search=ELOISE');
    expect(body).toMatchObject({
      totalCount: 1,
      items: [{ displayName: 'Éloïse' }],
    });
  });

  it('filters by team and role, and names each user’s teams and phones', async () => {
    const { coordinator, team, worker } = await createFieldFixture(server);
    await createUser(server, coordinator);
    await signInPhone(server, worker);
    const { body } = await coordinator.client.get(
      `/admin/users?teamId=${team.id}&role=worker`,
    );
    expect(body).toMatchObject({
      totalCount: 1,
      items: [
        {
          id: worker.id,
          teamNames: ['Pump team'],
          phoneCount: 1,
          lastSyncAt: null,
          unsentCount: 0,
        },
      ],
    });
  });

  it('lists inactive users on request', async () => {
    const coordinator = await createCoordinator(server);
    const { id } = await createUser(server, coordinator, { active: false });
    const { body } = await coordinator.client.get('/admin/users?active=false');
    expect(body.items).toMatchObject([{ id }]);
  });

  it('never returns a password hash', async () => {
    const { client } = await createCoordinator(server);
    expect((await client.get('/admin/users')).text).not.toContain('argon2');
  });
});

describe('PATCH /admin/users/{id}', () => {
  it('refuses a stale version', async () => {
    const { coordinator, worker } = await createFieldFixture(server);
    const rename = displayName =>
      coordinator.client
        .patch(`/admin/users/${worker.id}`)
        .send({ displayName, expectedVersion: 1 });
    await rename('First').expect(200);
    expect((await rename('Second')).body.code).toBe('version_conflict');
  });

  it('keeps a phone signed out after its user is reactivated', async () => {
    const { coordinator, worker } = await createFieldFixture(server);
    const phone = await signInPhone(server, worker);
    await coordinator.client
      .patch(`/admin/users/${worker.id}`)
      .send({ active: false })
      .expect(200);
    await coordinator.client
      .patch(`/admin/users/${worker.id}`)
      .send({ active: true })
      .expect(200);
    expect((await phone.client.get('/auth/session')).body.code).toBe(
      'session_revoked',
    );
  });

  it('keeps a phone signed in after its user is edited', async () => {
    const { coordinator, worker } = await createFieldFixture(server);
    const phone = await signInPhone(server, worker);
    await coordinator.client
      .patch(`/admin/users/${worker.id}`)
      .send({ email: createEmail() })
      .expect(200);
    expect((await phone.client.get('/auth/session')).status).toBe(200);
  });

  it('refuses the worker role for a team’s leader', async () => {
    const { coordinator, leader } = await createFieldFixture(server);
    const { body } = await coordinator.client
      .patch(`/admin/users/${leader.id}`)
      .send({ role: 'worker' });
    expect(body).toMatchObject({
      code: 'in_use',
      details: [{ field: 'role' }],
    });
  });

  it.each([{ role: 'worker' }, { active: false }])(
    'refuses %o for the last active coordinator',
    async changes => {
      const coordinator = await createCoordinator(server);
      await createUser(server, coordinator, {
        role: 'coordinator',
        active: false,
      });
      const { body } = await coordinator.client
        .patch(`/admin/users/${coordinator.id}`)
        .send(changes);
      expect(body.code).toBe('last_coordinator');
    },
  );

  it('leaves one coordinator when all are deactivated concurrently', async () => {
    const coordinator = await createCoordinator(server);
    const others = await Promise.all(
      Array.from({ length: 5 }, () =>
        createUser(server, coordinator, { role: 'coordinator' }),
      ),
    );
    await Promise.all(
      [...others, coordinator].map(({ id }) =>
        coordinator.client.patch(`/admin/users/${id}`).send({ active: false }),
      ),
    );
    const { rowCount } = await server.context.database.$client.query(
      'select from users where org_id = $1 and active',
      [coordinator.orgId],
    );
    expect(rowCount).toBeGreaterThanOrEqual(1);
  });
});

describe('DELETE /admin/users/{id}', () => {
  it('deletes a user that nothing refers to', async () => {
    const coordinator = await createCoordinator(server);
    const { id } = await createUser(server, coordinator);
    await coordinator.client.delete(`/admin/users/${id}`).expect(204);
    expect((await coordinator.client.get(`/admin/users/${id}`)).status).toBe(
      404,
    );
  });

  it('refuses a team member', async () => {
    const { coordinator, worker } = await createFieldFixture(server);
    expect(
      (await coordinator.client.delete(`/admin/users/${worker.id}`)).body.code,
    ).toBe('in_use');
  });

  it('refuses a user who has signed in', async () => {
    const coordinator = await createCoordinator(server);
    const user = await createUser(server, coordinator);
    await signInPhone(server, user);
    expect(
      (await coordinator.client.delete(`/admin/users/${user.id}`)).body.code,
    ).toBe('in_use');
  });
});

describe('another organisation’s user', () => {
  it.each([
    ['get', ''],
    ['patch', ''],
    ['delete', ''],
    ['post', '/access-codes'],
    ['post', '/password-links'],
    ['get', '/phones'],
  ])('answers 404 to %s /admin/users/{id}%s', async (method, suffix) => {
    const { client } = await createCoordinator(server);
    const stranger = await createCoordinator(server);
    expect(
      (await client[method](`/admin/users/${stranger.id}${suffix}`).send({}))
        .status,
    ).toBe(404);
  });
});
