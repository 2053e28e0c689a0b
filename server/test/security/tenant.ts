import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import * as tables from '../../src/database/schema';
import {
  createBrowserSession,
  createPhoneSession,
} from '../../src/modules/auth/sessionService';
import { createToken, hashToken } from '../../src/modules/auth/tokens';
import { createOrganisation } from '../../src/modules/organisation/setupService';
import { createRefusal } from '../monitor/records';
import {
  createActivity,
  createEmail,
  createProject,
  createTeam,
  createTemplate,
  createUser,
  TEST_PASSWORD,
} from '../support/factories';
import { createUpload, postFile } from '../support/mediaRequests';
import { redirectPhone } from '../support/serverProcess';
import {
  createResultItem,
  createStatusItem,
  createTimeEntryItem,
  createUpdateWithFile,
  pushItems,
  queryRows,
} from '../support/syncItems';

export const FILE_CONTENT = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'grey' },
})
  .jpeg()
  .toBuffer();
const passwordHash = await hash(TEST_PASSWORD);

async function createPeople(server, marker) {
  const { database } = server.context;
  const email = createEmail();
  await createOrganisation(server.context, {
    name: marker,
    email,
    displayName: marker,
  });
  const [coordinator] = await database
    .update(tables.users)
    .set({ passwordHash })
    .where(eq(tables.users.email, email))
    .returning();
  await database
    .update(tables.organisations)
    .set({ iatiIdentifier: 'XM-1', iatiOrganisationType: '21' })
    .where(eq(tables.organisations.id, coordinator.orgId));
  const [worker, leader, otherLeader, unusedUser, otherCoordinator] =
    await Promise.all(
      ['worker', 'leader', 'leader', 'worker', 'coordinator'].map(role =>
        createUser(server, coordinator, { role, displayName: marker }),
      ),
    );
  return {
    coordinator,
    worker,
    leader,
    otherLeader,
    unusedUser,
    otherCoordinator,
  };
}

async function createPlan(server, marker, { worker, leader, otherLeader }) {
  const name = `${marker} 1`;
  const unusedName = `${marker} 2`;
  const fields = [
    {
      key: 'count',
      type: 'number',
      label: { en: marker },
      required: true,
      options: [],
    },
  ];
  const project = await createProject(server, worker, { name });
  const template = await createTemplate(server, worker, { name, fields });
  const team = await createTeam(server, project, {
    name,
    leader,
    members: [worker],
  });
  const addActivity = status =>
    createActivity(server, team, {
      status,
      title: marker,
      templateId: template.id,
      lat: 1,
      lng: 1,
    });
  return {
    project,
    template,
    team,
    unusedProject: await createProject(server, worker, { name: unusedName }),
    unusedTemplate: await createTemplate(server, worker, {
      name: unusedName,
      fields,
    }),
    otherTeam: await createTeam(server, project, {
      name: unusedName,
      leader: otherLeader,
    }),
    activity: await addActivity('released'),
    draft: await addActivity('draft'),
    requestedActivity: await addActivity('completion_requested'),
    completedActivity: await addActivity('completed'),
  };
}

async function createRecords(server, marker, session, { activity }) {
  const phone = redirectPhone(session, server);
  const createFileItems = () =>
    createUpdateWithFile(activity, FILE_CONTENT, { fileName: marker });
  const [update, attachment] = createFileItems();
  const [pendingUpdate, pendingAttachment] = createFileItems();
  const timeEntry = createTimeEntryItem(activity, { note: marker });
  const result = createResultItem(activity, { count: 1 });
  await pushItems(phone, [
    createStatusItem(activity, 'activity_start'),
    timeEntry,
    { ...update, body: marker },
    attachment,
    pendingUpdate,
    pendingAttachment,
    result,
  ]);
  await postFile(phone, attachment, FILE_CONTENT).expect(201);
  await createUpload(phone, pendingAttachment).expect(201);
  return { timeEntry, result, update, attachment, pendingAttachment };
}

async function createApiKey(server, { orgId }, name, scope) {
  const token = createToken();
  const [{ id }] = await server.context.database
    .insert(tables.apiKeys)
    .values({ orgId, name, scope, keyHash: hashToken(token) })
    .returning();
  return { id, token };
}

/** The cookie checks that no other kind of token passes for a coordinator's session. */
function createTokenHeaders(token) {
  return {
    Authorization: `Bearer ${token}`,
    Cookie: `waypost_session=${token}`,
  };
}

/** An organisation with a row of every kind. Its names and notes contain `marker`, and `ids` names its rows. */
export async function createTenant(server) {
  const { database } = server.context;
  const now = server.context.getNow();
  const marker = `marker${randomUUID().slice(0, 8)}`;
  const people = await createPeople(server, marker);
  const { coordinator, worker, otherLeader } = people;
  const plan = await createPlan(server, marker, people);
  const browserSession = await createBrowserSession(
    database,
    coordinator.id,
    now,
  );
  const workerSession = await createPhoneSession(database, worker.id, now);
  const leaderSession = await createPhoneSession(database, otherLeader.id, now);
  const readKey = await createApiKey(server, worker, marker, 'read');
  const writeKey = await createApiKey(server, worker, marker, 'write');
  const refusal = await createRefusal(server, { ...plan, worker });
  const [phone] = await queryRows(
    server,
    "update sessions set last_sync_at = '2026-03-01' where user_id = $1 returning id",
    [worker.id],
  );
  const rows = {
    ...people,
    ...plan,
    ...(await createRecords(server, marker, workerSession, plan)),
    phone,
    readKey,
    refusedRecord: { id: refusal.recordId },
  };
  return {
    ...rows,
    server,
    marker,
    orgId: worker.orgId,
    refreshToken: workerSession.refreshToken,
    ids: Object.fromEntries(
      Object.entries(rows).map(([name, { id }]) => [name, id]),
    ),
    headersByRole: {
      anonymous: {},
      coordinator: { Cookie: `waypost_session=${browserSession.token}` },
      worker: createTokenHeaders(workerSession.accessToken),
      otherLeader: createTokenHeaders(leaderSession.accessToken),
      readKey: createTokenHeaders(readKey.token),
      writeKey: createTokenHeaders(writeKey.token),
    },
  };
}

/** Every row of the organisation as JSON text, except the log of exchange calls. */
export async function listTenantRows({ server, orgId }) {
  const tableRows = await queryRows(
    server,
    "select relname from pg_class c join pg_attribute on attrelid = c.oid where attname = 'org_id' and relkind = 'r' and relname <> 'exchange_logs'",
  );
  const selects = tableRows.map(
    ({ relname }) =>
      `select to_jsonb(t)::text from ${relname} t where org_id = $1`,
  );
  const rows = await queryRows(
    server,
    `select to_jsonb(t)::text as content from organisations t where id = $1 union all ${selects.join(' union all ')} order by 1`,
    [orgId],
  );
  return rows.map(({ content }) => content);
}
