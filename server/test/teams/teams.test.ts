import { describe, expect, it } from 'vitest';
import {
  createCoordinator,
  createFieldFixture,
  createProject,
  createTeam,
  createUser,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();

async function getLeftAt(team, user) {
  const { rows } = await server.context.database.$client.query(
    'select left_at from team_members where team_id = $1 and user_id = $2',
    [team.id, user.id],
  );
  return rows[0].left_at;
}

async function createTeamRequest() {
  const { coordinator, project, worker } = await createFieldFixture(server);
  const postTeam = (overrides = {}) =>
    coordinator.client.post('/admin/teams').send({
      projectId: project.id,
      name: 'Well team',
      leaderId: worker.id,
      memberIds: [],
      ...overrides,
    });
  return { coordinator, worker, postTeam };
}

describe('POST /admin/teams', () => {
  it('makes the leader a member', async () => {
    const { worker, postTeam } = await createTeamRequest();
    const { body } = await postTeam().expect(201);
    expect(body).toMatchObject({
      memberIds: [worker.id],
      leaderName: 'Test Worker',
      projectName: 'Clean Water',
    });
  });

  it('gives a worker who leads the leader role', async () => {
    const { coordinator, worker, postTeam } = await createTeamRequest();
    await postTeam();
    expect(
      (await coordinator.client.get(`/admin/users/${worker.id}`)).body.role,
    ).toBe('leader');
  });

  it('keeps the role of a coordinator who leads', async () => {
    const { coordinator, postTeam } = await createTeamRequest();
    await postTeam({ leaderId: coordinator.id });
    expect(
      (await coordinator.client.get(`/admin/users/${coordinator.id}`)).body
        .role,
    ).toBe('coordinator');
  });

  it.each(['projectId', 'leaderId', 'memberIds'])(
    'answers 404 when %s is another organisation’s',
    async field => {
      const { postTeam } = await createTeamRequest();
      const { project, worker } = await createFieldFixture(server);
      const foreignIds = {
        projectId: project.id,
        leaderId: worker.id,
        memberIds: [worker.id],
      };
      const { body } = await postTeam({ [field]: foreignIds[field] }).expect(
        404,
      );
      expect(body.details[0].field).toBe(field);
    },
  );
});

describe('PATCH /admin/teams/{id}', () => {
  it('keeps a leaver’s row and updates the team row', async () => {
    const { coordinator, team, leader, worker } =
      await createFieldFixture(server);
    const { body } = await coordinator.client
      .patch(`/admin/teams/${team.id}`)
      .send({ memberIds: [] });
    expect(body.memberIds).toEqual([leader.id]);
    expect(Date.parse(body.updatedAt)).toBeGreaterThan(
      team.updatedAt.getTime(),
    );
    expect(await getLeftAt(team, worker)).toBeInstanceOf(Date);
  });

  it('clears leftAt when a leaver returns', async () => {
    const { coordinator, team, worker } = await createFieldFixture(server);
    await coordinator.client
      .patch(`/admin/teams/${team.id}`)
      .send({ memberIds: [] });
    await coordinator.client
      .patch(`/admin/teams/${team.id}`)
      .send({ memberIds: [worker.id] });
    expect(await getLeftAt(team, worker)).toBeNull();
  });

  it('keeps the members when only the leader changes', async () => {
    const { coordinator, team } = await createFieldFixture(server);
    const newLeader = await createUser(server, coordinator);
    const { body } = await coordinator.client
      .patch(`/admin/teams/${team.id}`)
      .send({ leaderId: newLeader.id });
    expect(body.memberIds).toHaveLength(3);
  });

  it('refuses a stale version', async () => {
    const { coordinator, team } = await createFieldFixture(server);
    await coordinator.client
      .patch(`/admin/teams/${team.id}`)
      .send({ name: 'First' });
    const { body } = await coordinator.client
      .patch(`/admin/teams/${team.id}`)
      .send({ name: 'Second', expectedVersion: 1 });
    expect(body.code).toBe('version_conflict');
  });
});

describe('POST /admin/teams/{id}/copy', () => {
  it('copies name, leader and members to the other project', async () => {
    const { coordinator, team, leader, worker } =
      await createFieldFixture(server);
    const { id: projectId } = await createProject(server, coordinator);
    const { body } = await coordinator.client
      .post(`/admin/teams/${team.id}/copy`)
      .send({ projectId })
      .expect(201);
    expect(body).toMatchObject({
      projectId,
      name: 'Pump team',
      leaderId: leader.id,
      memberIds: [leader.id, worker.id],
    });
  });
});

describe('GET /admin/teams', () => {
  it('filters by project and name', async () => {
    const { coordinator, project, leader } = await createFieldFixture(server);
    const { id } = await createTeam(server, project, { leader, name: 'École' });
    await createTeam(server, await createProject(server, coordinator), {
      leader,
      name: 'École',
    });
    const { body } = await coordinator.client.get(
      `/admin/teams?projectId=${project.id}&search=ecole`,
    );
    expect(body).toMatchObject({ totalCount: 1, items: [{ id }] });
  });

  it('answers 404 for another organisation’s team', async () => {
    const { team } = await createFieldFixture(server);
    const { client } = await createCoordinator(server);
    await client.get(`/admin/teams/${team.id}`).expect(404);
  });
});

describe('DELETE /admin/teams/{id}', () => {
  it('deletes a team without activities', async () => {
    const { coordinator, project, leader } = await createFieldFixture(server);
    const { id } = await createTeam(server, project, { leader });
    await coordinator.client.delete(`/admin/teams/${id}`).expect(204);
  });

  it('refuses a team with activities', async () => {
    const { coordinator, team } = await createFieldFixture(server);
    expect(
      (await coordinator.client.delete(`/admin/teams/${team.id}`)).body.code,
    ).toBe('in_use');
  });
});
