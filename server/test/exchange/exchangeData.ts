import supertest from 'supertest';
import { createCoordinator, createFieldFixture } from '../support/factories';
import { queryRows } from '../support/syncItems';

/** `client` sends a new API key of the coordinator's organisation. */
export async function createKeyClient(server, coordinator, scope = 'write') {
  const { body } = await coordinator.client
    .post('/admin/api-keys')
    .send({ name: 'Planner', scope })
    .expect(201);
  return {
    ...body,
    client: supertest.agent(server.url).auth(body.apiKey, { type: 'bearer' }),
  };
}

export function identifyOrganisation(
  server,
  { orgId },
  identifier = 'XM-TEST-1',
) {
  return queryRows(
    server,
    "update organisations set iati_identifier = $2, iati_organisation_type = '22' where id = $1",
    [orgId, identifier],
  );
}

async function addExchangeCalls(server, fixture) {
  const { client } = await createKeyClient(server, fixture.coordinator);
  await identifyOrganisation(server, fixture.coordinator);
  return {
    ...fixture,
    client,
    readPage: async (query = {}) =>
      (await client.get('/exchange/projects').query(query).expect(200)).body,
    postProjects: projects =>
      client.post('/exchange/projects').send({ projects }),
    getXml: (query = {}) =>
      client.get('/exchange/projects').query(query).accept('application/xml'),
    postXml: xml =>
      client.post('/exchange/projects').type('application/xml').send(xml),
  };
}

export async function createEmptyExchange(server) {
  return addExchangeCalls(server, {
    coordinator: await createCoordinator(server),
  });
}

/** `createFieldFixture`, with the calls of a write key. */
export async function createFieldExchange(server) {
  return addExchangeCalls(server, await createFieldFixture(server));
}

export function createEntryXml({
  identifier = 'XM-1-P1',
  title = 'Rural water',
  attributes = '',
  titles = `<narrative>${title}</narrative>`,
  dates = '<activity-date type="1" iso-date="2026-03-01"/>',
  parent = '',
  extra = '',
} = {}) {
  const relation = parent && `<related-activity type="1" ref="${parent}"/>`;
  return `<iati-activity ${attributes}><iati-identifier>${identifier}</iati-identifier><title>${titles}</title>${dates}${relation}${extra}</iati-activity>`;
}

export function createDocumentXml(entries, version = '2.03') {
  return `<iati-activities version="${version}">${entries.map(createEntryXml).join('')}</iati-activities>`;
}

export function createLocationXml(name, position) {
  return `<location><name><narrative>${name}</narrative></name><point><pos>${position}</pos></point></location>`;
}
