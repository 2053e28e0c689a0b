import { expect, test } from 'vitest';
import { setUpServer } from '../support/setUpServer';
import {
  createDocumentXml,
  createEmptyExchange,
  createLocationXml,
} from './exchangeData';

const server = await setUpServer();

async function importXml(xml) {
  const exchange = await createEmptyExchange(server);
  const { body: report } = await exchange.postXml(xml).expect(200);
  const { projects } = await exchange.readPage();
  return {
    ...exchange,
    report,
    projects,
    noticeCodes: report.notices.map(({ code }) => code),
  };
}

function importEntries(...entries) {
  return importXml(createDocumentXml(entries));
}

const CHILD = { identifier: 'XM-1-A1', title: 'Dig well', parent: 'XM-1-P1' };

test('pos is latitude then longitude, and GeoJSON has the reverse order', async () => {
  const { projects, coordinator } = await importEntries(
    { ...CHILD, extra: createLocationXml('Mutomo', '-1.29 36.82') },
    {},
  );
  const { body } = await coordinator.client
    .get('/admin/exports/activities?format=geojson')
    .expect(200);

  expect(projects).toMatchObject([
    {
      activities: [
        { lat: -1.29, lng: 36.82, locationName: 'Mutomo', status: 'draft' },
      ],
    },
  ]);
  expect(body.features[0].geometry.coordinates).toEqual([36.82, -1.29]);
});

test('an identifier keeps spaces, commas and ampersands, and an actual start serves as the start', async () => {
  const { projects } = await importEntries({
    identifier: 'XM-Food, water &amp; health',
    dates: '<activity-date type="2" iso-date="2019-02-04Z"/>',
  });

  expect(projects).toMatchObject([
    {
      externalRef: 'XM-Food, water & health',
      startDate: '2019-02-04',
      endDate: null,
    },
  ]);
});

test("the organisation's language wins, in any letter case", async () => {
  const { projects } = await importEntries({
    attributes: 'xml:lang="EN"',
    titles:
      '<narrative xml:lang="FR">Eau</narrative><narrative>Water</narrative>',
  });

  expect(projects[0].name).toBe('Water');
});

test.each([
  ['Caf&#xE9; &#233; &lt;b&gt;', 'Café é <b>'],
  ['&amp;lt;', '&lt;'],
  ['A <![CDATA[&amp; <b>]]> c', 'A &amp; <b> c'],
  ['A\u0001B&#1;C', 'ABC'],
  ['007', '007'],
])('the text %j is read as %j', async (title, expectedName) => {
  expect((await importEntries({ title })).projects[0].name).toBe(expectedName);
});

test.each([
  ['ISO-8859-1', 'latin1', ''],
  ['UTF-16', 'utf16le', '\uFEFF'],
  ['UTF-8', 'utf8', '\uFEFF'],
])('a file in %s is decoded', async (label, encoding, byteOrderMark) => {
  const xml = `${byteOrderMark}<?xml version="1.0" encoding="${label}"?>${createDocumentXml([{ title: 'Bénin' }], '2.01')}`;

  expect((await importXml(Buffer.from(xml, encoding))).projects[0].name).toBe(
    'Bénin',
  );
});

test('a long title is shortened, kept whole in the description and reported', async () => {
  const { projects, noticeCodes } = await importEntries({
    title: 'x'.repeat(130),
  });

  expect(projects).toMatchObject([
    { name: `${'x'.repeat(119)}…`, description: 'x'.repeat(130) },
  ]);
  expect(noticeCodes).toEqual(['title_shortened']);
});

test("a project's points become activities once, in whatever order", async () => {
  const locations = [
    createLocationXml('North', '36.75 4.25'),
    createLocationXml('South', '36.5 3'),
  ];
  const { projects, postXml } = await importEntries({
    extra: locations.join(''),
  });
  const { body } = await postXml(
    createDocumentXml([{ extra: locations.reverse().join('') }]),
  );

  expect(projects[0].activities.map(({ lat }) => lat).sort()).toEqual([
    36.5, 36.75,
  ]);
  expect(body.activityCounts).toEqual({ created: 0, updated: 0, unchanged: 2 });
});

test.each([
  ['invalid_identifier', { identifier: '' }, 1],
  ['duplicate_identifier', { identifier: 'XM-1-P1' }, 1],
  ['missing_title', { title: ' ' }, 1],
  [
    'missing_start_date',
    { dates: '<activity-date type="1" iso-date="2026-02-30"/>' },
    1,
  ],
  ['unknown_parent', { parent: 'elsewhere' }, 2],
  ['unknown_parent', { parent: 'XM-1-P2' }, 2],
  [
    'invalid_end_date',
    { extra: '<activity-date type="3" iso-date="2020-01-01"/>' },
    2,
  ],
  [
    'invalid_end_date',
    { extra: '<activity-date type="3" iso-date="31/12/2026"/>' },
    2,
  ],
  [
    'activity_end_date',
    {
      parent: 'XM-1-P1',
      extra: '<activity-date type="3" iso-date="2026-12-31"/>',
    },
    1,
  ],
  [
    'activity_codes',
    { parent: 'XM-1-P1', extra: '<recipient-country code="UG"/>' },
    1,
  ],
  ['invalid_position', { extra: '<location><point/></location>' }, 2],
  ['invalid_position', { extra: createLocationXml('', '91 10') }, 2],
  [
    'extra_countries',
    { extra: '<recipient-country code="KE"/><recipient-country code="ug"/>' },
    2,
  ],
])('%s is reported for %j', async (code, entry, expectedProjectCount) => {
  const { noticeCodes, projects } = await importEntries(
    {},
    { identifier: 'XM-1-P2', ...entry },
  );

  expect(noticeCodes).toEqual([code]);
  expect(projects).toHaveLength(expectedProjectCount);
});

test("a file without an end date keeps the project's stored one", async () => {
  const { postXml } = await importEntries({
    extra: '<activity-date type="3" iso-date="2026-12-31"/>',
  });
  const { body } = await postXml(createDocumentXml([{}]));

  expect(body.projectCounts).toEqual({ created: 0, updated: 0, unchanged: 1 });
});

test('elements without a counterpart are counted', async () => {
  const { report } = await importEntries({
    extra: '<transaction/><transaction/>',
  });

  expect(report.ignoredElements).toEqual([{ name: 'transaction', count: 2 }]);
});

test('children and grandchildren join a project of an earlier import', async () => {
  const { postXml, readPage } = await importEntries({});
  await postXml(
    createDocumentXml([{ identifier: 'XM-1-B1', parent: 'XM-1-A1' }, CHILD]),
  ).expect(200);

  expect((await readPage()).projects).toMatchObject([{ activities: [{}, {}] }]);
});

test('an entry that became a project stays one when its parent arrives', async () => {
  const { postXml } = await importEntries(CHILD);
  const { body } = await postXml(createDocumentXml([{}, CHILD]));

  expect(body).toMatchObject({
    projectCounts: { created: 1, unchanged: 1 },
    activityCounts: { created: 0 },
  });
});

test.each([
  ['IATI version 1.05 is not supported', createDocumentXml([{}], '1.05')],
  [
    'IATI version 1 is not supported',
    createDocumentXml([{ titles: 'Water' }], ''),
  ],
  [
    'DOCTYPE',
    `<!DOCTYPE iati-activities [<!ENTITY name "Water">]>${createDocumentXml([{ title: '&name;' }])}`,
  ],
  ['DOCTYPE', `<!DOCTYPE iati-activities>${createDocumentXml([{}])}`],
  ['cannot be read', createDocumentXml([{}]).replace('</iati-activities>', '')],
  [
    'cannot be read',
    Buffer.from(createDocumentXml([{ title: 'Bénin' }]), 'latin1'),
  ],
  ['must be the root element', '<iati-organisations version="2.03"/>'],
])('a file is refused with "%s"', async (message, xml) => {
  const { postXml } = await createEmptyExchange(server);
  const { body } = await postXml(xml).expect(422);

  expect(body).toMatchObject({
    code: 'invalid_file',
    message: expect.stringContaining(message),
  });
});
