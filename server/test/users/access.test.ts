import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  createFieldFixture,
  createUser,
  signInPhone,
  TEST_PASSWORD,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();
const { coordinator, leader, worker, team } = await createFieldFixture(server);
const { client } = coordinator;

describe('access codes', () => {
  it('returns everything that a user needs to sign in', async () => {
    const { body } = await client
      .post(`/admin/users/${worker.id}/access-codes`)
      .expect(201);
    expect(body).toMatchObject({ serverUrl: server.url, email: worker.email });
    await supertest(server.url)
      .post('/auth/code')
      .send({ email: body.email, code: body.code })
      .expect(200);
  });

  it('issues a code for each active member of a team', async () => {
    const inactiveUser = await createUser(server, coordinator, {
      active: false,
    });
    await client
      .patch(`/admin/teams/${team.id}`)
      .send({ memberIds: [worker.id, inactiveUser.id] })
      .expect(200);
    const { body } = await client
      .post(`/admin/teams/${team.id}/access-codes`)
      .expect(201);
    expect(body.items.map(({ userId }) => userId)).toEqual([
      leader.id,
      worker.id,
    ]);
  });
});

describe('password links', () => {
  it('lets a new coordinator set a password and sign in', async () => {
    const { id, email } = await createUser(server, coordinator, {
      role: 'coordinator',
    });
    const { body } = await client
      .post(`/admin/users/${id}/password-links`)
      .expect(201);
    await supertest(server.url)
      .post('/auth/password-setup')
      .send({ token: body.url.split('#token=')[1], password: TEST_PASSWORD })
      .expect(204);
    await supertest(server.url)
      .post('/auth/password')
      .send({ email, password: TEST_PASSWORD })
      .expect(200);
  });

  it('is refused for a worker', async () => {
    expect(
      (await client.post(`/admin/users/${worker.id}/password-links`)).status,
    ).toBe(409);
  });

  it('is revoked when its user is deactivated', async () => {
    const { id } = await createUser(server, coordinator, {
      role: 'coordinator',
    });
    const { body } = await client.post(`/admin/users/${id}/password-links`);
    await client.patch(`/admin/users/${id}`).send({ active: false });
    await supertest(server.url)
      .post('/auth/password-setup')
      .send({ token: body.url.split('#token=')[1], password: TEST_PASSWORD })
      .expect(401);
  });
});

describe('remote sign-out', () => {
  it('ends the chosen phone’s session and no other', async () => {
    const user = await createUser(server, coordinator);
    const oldPhone = await signInPhone(server, user);
    server.clock.advance(1000);
    const newPhone = await signInPhone(server, user);
    const { body } = await client.get(`/admin/users/${user.id}/phones`);
    await client
      .delete(`/admin/users/${user.id}/phones/${body.items[1].id}`)
      .expect(204);
    expect((await oldPhone.client.get('/auth/session')).body.code).toBe(
      'session_revoked',
    );
    expect((await newPhone.client.get('/auth/session')).status).toBe(200);
  });

  it('answers 404 for another user’s phone', async () => {
    await signInPhone(server, leader);
    const { body } = await client.get(`/admin/users/${leader.id}/phones`);
    await client
      .delete(`/admin/users/${worker.id}/phones/${body.items[0].id}`)
      .expect(404);
  });
});
