import { createHash, randomUUID } from 'node:crypto';
import {
  createActivity,
  createFieldFixture,
  createTemplate,
  signInPhone,
} from './factories';

function createItem(type, fields) {
  return {
    type,
    id: randomUUID(),
    createdAt: '2026-03-10T09:00:00.000Z',
    ...fields,
  };
}

export function createTimeEntryItem(activity, overrides = {}) {
  return createItem('time_entry', {
    activityId: activity.id,
    date: '2026-03-10',
    minutes: 90,
    note: '',
    ...overrides,
  });
}

export function createUpdateItem(activity, overrides = {}) {
  return createItem('update', {
    activityId: activity.id,
    body: 'Pump repaired',
    attachmentIds: [],
    declarationAccepted: false,
    ...overrides,
  });
}

export function createResultItem(activity, values, overrides = {}) {
  return createItem('result', {
    activityId: activity.id,
    templateId: activity.templateId,
    templateVersion: 1,
    values,
    ...overrides,
  });
}

export function createStatusItem(activity, type) {
  return createItem(type, { activityId: activity.id });
}

export function createAttachmentItem(content, overrides = {}) {
  return createItem('attachment', {
    fileName: 'pump.jpg',
    mime: 'image/jpeg',
    bytes: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
    ...overrides,
  });
}

/** An update and the metadata of its one file, in the order in which they are pushed. */
export function createUpdateWithFile(activity, content, overrides = {}) {
  const updateId = randomUUID();
  const attachment = createAttachmentItem(content, { updateId, ...overrides });
  return [
    createUpdateItem(activity, {
      id: updateId,
      attachmentIds: [attachment.id],
    }),
    attachment,
  ];
}

export async function pushItems(phone, items) {
  const { body } = await phone.client
    .post('/sync/push')
    .send({ items })
    .expect(200);
  return body.itemStatuses;
}

/** Each item's error code, or its status when it has none. */
export async function pushForOutcomes(phone, items) {
  return (await pushItems(phone, items)).map(
    ({ status, code }) => code ?? status,
  );
}

export async function pullPage(phone, query = {}) {
  return (await phone.client.get('/sync/pull').query(query).expect(200)).body;
}

/** `createFieldFixture`, with the worker signed in on `phone`. */
export async function createPhoneFixture(server) {
  const fixture = await createFieldFixture(server);
  return { ...fixture, phone: await signInPhone(server, fixture.worker) };
}

export async function queryRows(server, statement, parameters = []) {
  return (await server.context.database.$client.query(statement, parameters))
    .rows;
}

/** `createPhoneFixture`, whose activity has a template with a required number and a photo. */
export async function createResultFixture(server) {
  const fixture = await createPhoneFixture(server);
  const defaults = { label: {}, required: false, options: [] };
  const template = await createTemplate(server, fixture.project, {
    fields: [
      { ...defaults, key: 'count', type: 'number', required: true },
      { ...defaults, key: 'photo', type: 'photo' },
    ],
  });
  const activity = await createActivity(server, fixture.team, {
    templateId: template.id,
  });
  return { ...fixture, template, activity };
}

export function setActivityStatus(server, activity, status) {
  return queryRows(server, 'update activities set status = $2 where id = $1', [
    activity.id,
    status,
  ]);
}
