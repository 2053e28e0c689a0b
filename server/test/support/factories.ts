import { randomUUID } from 'node:crypto';
import { normalizeSearchText } from '@waypost/domain';
import supertest from 'supertest';
import * as tables from '../../src/database/schema';
import { issueAccessCodes } from '../../src/modules/auth/accessCodeService';
import { createOrganisation } from '../../src/modules/organisation/setupService';

export const TEST_PASSWORD = 'correct horse battery';

export function createEmail() {
  return `${randomUUID()}@example.org`;
}

async function insertRow(server, table, row) {
  const searchText = normalizeSearchText(
    row.title ?? row.name ?? row.displayName ?? '',
  );
  const [inserted] = await server.context.database
    .insert(table)
    .values({ searchText, ...row })
    .returning();
  return inserted;
}

/** Creates an organisation. `client` sends its coordinator's session cookie. */
export async function createCoordinator(server) {
  const email = createEmail();
  const link = await createOrganisation(server.context, {
    name: 'Test Trust',
    email,
    displayName: 'Test Coordinator',
  });
  const client = supertest.agent(server.url);
  await client
    .post('/auth/password-setup')
    .send({ token: link.url.split('#token=')[1], password: TEST_PASSWORD })
    .expect(204);
  const { body } = await client
    .post('/auth/password')
    .send({ email, password: TEST_PASSWORD })
    .expect(200);
  return { ...body.user, client };
}

export function createUser(server, { orgId }, overrides = {}) {
  return insertRow(server, tables.users, {
    orgId,
    displayName: 'Test Worker',
    email: createEmail(),
    role: 'worker',
    ...overrides,
  });
}

export function createProject(server, { orgId }, overrides = {}) {
  return insertRow(server, tables.projects, {
    orgId,
    name: 'Clean Water',
    startDate: '2026-01-01',
    ...overrides,
  });
}

export async function createTeam(
  server,
  project,
  { leader, members = [], name = 'Pump team' },
) {
  const { orgId } = project;
  const team = await insertRow(server, tables.teams, {
    orgId,
    projectId: project.id,
    name,
    leaderId: leader.id,
  });
  await server.context.database.insert(tables.teamMembers).values(
    [leader, ...members].map(user => ({
      orgId,
      teamId: team.id,
      userId: user.id,
    })),
  );
  return team;
}

export async function createTemplate(
  server,
  { orgId },
  { name = 'Pump report', ...content },
) {
  const template = await insertRow(server, tables.templates, { orgId, name });
  await server.context.database
    .insert(tables.templateVersions)
    .values({ orgId, templateId: template.id, version: 1, ...content });
  return template;
}

export function createActivity(server, team, overrides = {}) {
  return insertRow(server, tables.activities, {
    orgId: team.orgId,
    projectId: team.projectId,
    teamId: team.id,
    title: 'Repair hand pump',
    startDate: '2026-03-01',
    status: 'released',
    ...overrides,
  });
}

export async function issueAccessCode(server, user) {
  const [accessCode] = await issueAccessCodes(
    server.context,
    server.context.database,
    [user],
  );
  return accessCode;
}

/** Signs `user` in on a new phone. `client` sends its bearer token. */
export async function signInPhone(server, user) {
  const { qrToken } = await issueAccessCode(server, user);
  const { body } = await supertest(server.url)
    .post('/auth/qr')
    .send({ qrToken })
    .expect(200);
  return {
    ...body,
    client: supertest
      .agent(server.url)
      .auth(body.accessToken, { type: 'bearer' }),
  };
}

/** An organisation with one project, one team of a leader and a worker, and one released activity. */
export async function createFieldFixture(server) {
  const coordinator = await createCoordinator(server);
  const leader = await createUser(server, coordinator, {
    displayName: 'Test Leader',
    role: 'leader',
  });
  const worker = await createUser(server, coordinator);
  const project = await createProject(server, coordinator);
  const team = await createTeam(server, project, { leader, members: [worker] });
  const activity = await createActivity(server, team);
  return { coordinator, leader, worker, project, team, activity };
}
