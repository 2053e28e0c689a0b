import { expect, test } from 'vitest';
import { createTimeEntry, createUpdate } from '../monitor/records';
import {
  createField,
  createVersionedTemplate,
  setTimeZone,
  VOIDED,
} from '../reports/reportData';
import { createActivity, createProject } from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import {
  createEmptyExchange,
  createFieldExchange,
  identifyOrganisation,
} from './exchangeData';

const server = await setUpServer();

async function readXml({ getXml }, query = {}) {
  return (
    await getXml(query)
      .expect(200)
      .expect('Content-Type', /application\/xml/)
  ).text;
}

async function createPublishedFixture() {
  const fixture = await createFieldExchange(server);
  await createActivity(server, fixture.team, {
    title: 'Wells <north> & "south"',
    lat: -1.29,
    lng: 0.0000001,
    locationName: 'Mutomo',
  });
  await createActivity(server, fixture.team, {
    title: 'Secret draft',
    status: 'draft',
  });
  return fixture;
}

test("an activity's elements are in the schema's order, with totals as indicators", async () => {
  const fixture = await createFieldExchange(server);
  const template = await createVersionedTemplate(server, fixture, [
    [
      createField('wells', 'number', 'Wells'),
      createField('phone', 'number', 'Phone', { aggregationType: 'none' }),
    ],
  ]);
  await template.submitResult(1, { wells: 3, phone: 700123456 });
  const activityXml = (await readXml(fixture)).split('<iati-activity ')[2];

  expect(
    [...activityXml.matchAll(/^ {2}<([\w-]+)/gm)].map(([, name]) => name),
  ).toEqual([
    'iati-identifier',
    'reporting-org',
    'title',
    'description',
    'participating-org',
    'activity-status',
    'activity-date',
    'activity-date',
    'recipient-region',
    'sector',
    'related-activity',
    'result',
  ]);
  expect(activityXml).toContain(
    `<iati-identifier>XM-TEST-1-${fixture.activity.id}<`,
  );
  expect(activityXml.match(/<actual .*>/g)).toEqual(['<actual value="3"/>']);
});

test("the actual start is the first record that is not voided, in the organisation's time zone", async () => {
  const fixture = await createFieldExchange(server);
  await setTimeZone(server, fixture.project, 'Africa/Nairobi');
  await createTimeEntry(server, fixture, { date: '2026-03-01', ...VOIDED });
  await createTimeEntry(server, fixture, { date: '2026-03-04' });
  await createUpdate(server, fixture, {
    createdAt: new Date('2026-03-02T21:00Z'),
  });

  expect((await readXml(fixture)).match(/<activity-date type="2".*>/g)).toEqual(
    [
      '<activity-date type="2" iso-date="2026-03-03"/>',
      '<activity-date type="2" iso-date="2026-03-03"/>',
    ],
  );
});

test('drafts and people are left out, and positions are decimal', async () => {
  const xml = await readXml(await createPublishedFixture());

  expect(xml).not.toMatch(/Secret draft|Test Leader|Test Worker/);
  expect(xml).toContain('<pos>-1.29 0.0000001</pos>');
});

test('control characters are removed', async () => {
  const fixture = await createFieldExchange(server);
  await createActivity(server, fixture.team, { title: 'Bell\u0007\uFFFF 🚰' });

  expect(await readXml(fixture)).toContain('<narrative>Bell 🚰</narrative>');
});

test("an export posted back changes nothing, also after the organisation's identifier changed", async () => {
  const fixture = await createPublishedFixture();
  const xml = await readXml(fixture);
  await identifyOrganisation(server, fixture.coordinator, 'XM-OTHER');

  expect((await fixture.postXml(xml)).body).toMatchObject({
    projectCounts: { created: 0, updated: 0, unchanged: 1 },
    activityCounts: { created: 0, updated: 0, unchanged: 2 },
    notices: [],
  });
});

test('a second organisation receives the same projects and activities', async () => {
  const target = await createEmptyExchange(server);
  await target
    .postXml(await readXml(await createPublishedFixture()))
    .expect(200);
  const { projects } = await target.readPage();

  expect(projects).toMatchObject([
    { name: 'Clean Water', description: '', sectorCode: null },
  ]);
  expect(projects[0].activities.map(({ title }) => title).sort()).toEqual([
    'Repair hand pump',
    'Wells <north> & "south"',
  ]);
});

test('XML is paged only on request', async () => {
  const fixture = await createEmptyExchange(server);
  await Promise.all(
    Array.from({ length: 51 }, () =>
      createProject(server, fixture.coordinator),
    ),
  );

  expect((await readXml(fixture)).match(/<iati-activity /g)).toHaveLength(51);
  expect(
    (await readXml(fixture, { page: 2 })).match(/<iati-activity /g),
  ).toHaveLength(1);
});

test('an export without projects has no content', async () => {
  await (await createEmptyExchange(server)).getXml().expect(204);
});

test("an export needs the organisation's identifier", async () => {
  const fixture = await createFieldExchange(server);
  await identifyOrganisation(server, fixture.coordinator, null);

  expect((await fixture.getXml().expect(422)).body.details).toMatchObject([
    { field: 'iatiIdentifier' },
  ]);
});
