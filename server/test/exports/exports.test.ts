import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { createTimeEntry, createUpdate } from '../monitor/records';
import {
  createField,
  createVersionedTemplate,
  insertManyTimeEntries,
  readWorkbook,
  setTimeZone,
  VOIDED,
} from '../reports/reportData';
import {
  createActivity,
  createCoordinator,
  createFieldFixture,
  createTeam,
  signInPhone,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();

function requestExport({ coordinator }, dataset, query = {}) {
  return coordinator.client.get(`/admin/exports/${dataset}`).query(query);
}

async function readCsv(fixture, dataset, query) {
  const { text } = await requestExport(fixture, dataset, query).expect(200);
  return parse(text, { bom: true, columns: true });
}

async function readColumn(fixture, dataset, header, query) {
  return (await readCsv(fixture, dataset, query)).map(row => row[header]);
}

describe('refusals', () => {
  it('refuses a phone', async () => {
    const { worker } = await createFieldFixture(server);
    const { client } = await signInPhone(server, worker);
    await client.get('/admin/exports/activities').expect(401);
  });

  it.each([
    ['users', {}, 'dataset'],
    ['activities', { format: 'pdf' }, 'format'],
    ['time-entries', { format: 'geojson' }, 'format'],
    ['updates', { from: '2026-02-30' }, 'from'],
    ['updates', { from: '2026-03-02', to: '2026-03-01' }, 'to'],
  ])('refuses %s with %o and names %s', async (dataset, query, field) => {
    const coordinator = await createCoordinator(server);
    const { body } = await requestExport(
      { coordinator },
      dataset,
      query,
    ).expect(422);
    expect(body.details[0].field).toBe(field);
  });

  it("exports nothing of another organisation's project", async () => {
    const fixture = await createFieldFixture(server);
    await createTimeEntry(server, fixture);
    const coordinator = await createCoordinator(server);
    expect(
      await readCsv({ coordinator }, 'time-entries', {
        projectId: fixture.project.id,
      }),
    ).toEqual([]);
  });
});

describe('CSV', () => {
  it('writes Forêt as UTF-8 after a byte order mark', async () => {
    const fixture = await createFieldFixture(server);
    await createActivity(server, fixture.team, { title: 'Forêt' });
    const { body, headers } = await requestExport(fixture, 'activities', {
      format: 'csv',
    }).responseType('blob');
    expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(body.toString('utf8')).toContain(',Forêt,');
    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  });

  it.each([
    ['=> done', "'=> done"],
    ['+254 700', "'+254 700"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['a, "b"\nc', 'a, "b"\nc'],
  ])('keeps the note %j as text', async (note, expected) => {
    const fixture = await createFieldFixture(server);
    await createTimeEntry(server, fixture, { note });
    expect(await readColumn(fixture, 'time-entries', 'Note')).toEqual([
      expected,
    ]);
  });

  it('quotes text with a semicolon, and escapes the formula after it', async () => {
    const fixture = await createFieldFixture(server);
    await createTimeEntry(server, fixture, { note: 'done;=1+1' });
    expect((await requestExport(fixture, 'time-entries')).text).toContain(
      `,"done;'=1+1",`,
    );
  });

  it('keeps a negative latitude a number', async () => {
    const fixture = await createFieldFixture(server);
    await createUpdate(server, fixture, { lat: -1.29, lng: 36.82 });
    expect(await readColumn(fixture, 'updates', 'Latitude')).toEqual(['-1.29']);
  });

  it('keeps the start date 1 March at UTC−5', async () => {
    const fixture = await createFieldFixture(server);
    await setTimeZone(server, fixture.project, 'America/Bogota');
    expect(await readColumn(fixture, 'activities', 'Start date')).toEqual([
      '2026-03-01',
    ]);
  });

  it('writes headers and statuses in the requested language', async () => {
    const fixture = await createFieldFixture(server);
    expect(
      await readColumn(fixture, 'activities', 'Statut', { locale: 'fr' }),
    ).toEqual(['Publiée']);
  });

  it('names the coordinator who entered time', async () => {
    const fixture = await createFieldFixture(server);
    await createTimeEntry(server, fixture, {
      enteredById: fixture.coordinator.id,
      entryReason: 'Lost phone',
    });
    expect(await readCsv(fixture, 'time-entries')).toMatchObject([
      {
        Person: 'Test Worker',
        Minutes: '90',
        Hours: '1.5',
        'Entered by': 'Test Coordinator',
        'Reason for entry': 'Lost phone',
      },
    ]);
  });
});

describe('filters', () => {
  it('leaves out voided records', async () => {
    const fixture = await createFieldFixture(server);
    await createTimeEntry(server, fixture, { minutes: 30 });
    await createTimeEntry(server, fixture, VOIDED);
    expect(await readColumn(fixture, 'time-entries', 'Minutes')).toEqual([
      '30',
    ]);
  });

  it("exports the records of the filter's activities", async () => {
    const fixture = await createFieldFixture(server);
    const team = await createTeam(server, fixture.project, fixture);
    const activity = await createActivity(server, team, {
      title: 'École Nord',
    });
    await createTimeEntry(server, fixture);
    await createTimeEntry(server, { ...fixture, activity });
    for (const query of [{ teamId: team.id }, { search: 'ecole' }]) {
      expect(
        await readColumn(fixture, 'time-entries', 'Activity', query),
      ).toEqual(['École Nord']);
    }
  });

  it('leaves out drafts for Monitor', async () => {
    const fixture = await createFieldFixture(server);
    await createActivity(server, fixture.team, {
      title: 'Dig',
      status: 'draft',
    });
    expect(await readColumn(fixture, 'activities', 'Status')).toEqual([
      'Draft',
      'Released',
    ]);
    expect(
      await readColumn(fixture, 'activities', 'Status', { screen: 'monitor' }),
    ).toEqual(['Released']);
  });

  it("places updates in a period by the organisation's time zone", async () => {
    const fixture = await createFieldFixture(server);
    await setTimeZone(server, fixture.project, 'Africa/Nairobi');
    for (const instant of [
      '02-28T20:59',
      '02-28T21:00',
      '03-31T20:59',
      '03-31T21:00',
    ]) {
      await createUpdate(server, fixture, {
        createdAt: new Date(`2026-${instant}Z`),
      });
    }
    expect(
      await readColumn(fixture, 'updates', 'Created (Africa/Nairobi)', {
        from: '2026-03-01',
        to: '2026-03-31',
      }),
    ).toEqual(['2026-03-01 00:00:00', '2026-03-31 23:59:00']);
  });
});

describe('results', () => {
  it('exports a version 1 result as version 1, with a column per field of every version', async () => {
    const fixture = await createFieldFixture(server);
    const flow = createField('flow', 'number', 'Flow');
    const template = await createVersionedTemplate(server, fixture, [
      [flow, createField('remarks', 'text', 'Remarks')],
      [flow, createField('depth', 'number', 'Depth', { required: true })],
    ]);
    await template.submitResult(1, { flow: 0, remarks: 'Dry' });
    await template.submitResult(
      2,
      { flow: -2.5, depth: 40 },
      { createdAt: new Date('2026-03-03') },
    );
    expect(await readCsv(fixture, 'results')).toMatchObject([
      { 'Template version': '1', Flow: '0', Remarks: 'Dry', Depth: '' },
      { 'Template version': '2', Flow: '-2.5', Remarks: '', Depth: '40' },
    ]);
  });

  it('gives a field whose type changed a column per type', async () => {
    const fixture = await createFieldFixture(server);
    const template = await createVersionedTemplate(server, fixture, [
      [createField('visit', 'text', 'Visit')],
      [createField('visit', 'date', 'Visit')],
    ]);
    await template.submitResult(1, { visit: 'Monday' });
    expect(await readCsv(fixture, 'results')).toMatchObject([
      { Visit: '', 'Visit (2)': 'Monday' },
    ]);
  });

  it("keeps two templates' fields apart, and writes option labels", async () => {
    const fixture = await createFieldFixture(server);
    const fields = [
      createField('state', 'choice', 'State', {
        options: ['ok'],
        optionLabels: { ok: { en: 'Working' } },
      }),
    ];
    const pump = await createVersionedTemplate(
      server,
      fixture,
      [fields],
      'Pump',
    );
    const tank = await createVersionedTemplate(
      server,
      fixture,
      [fields],
      'Tank',
    );
    await pump.submitResult(1, { state: 'ok' });
    await tank.submitResult(
      1,
      { state: 'ok' },
      { createdAt: new Date('2026-03-03') },
    );
    expect(await readColumn(fixture, 'results', 'Pump: State')).toEqual([
      'Working',
      '',
    ]);
    expect(
      await readColumn(fixture, 'results', 'State', { templateId: tank.id }),
    ).toEqual(['Working']);
  });

  it('keeps a field label from becoming a formula', async () => {
    const fixture = await createFieldFixture(server);
    const template = await createVersionedTemplate(server, fixture, [
      [createField('sum', 'number', '=1+1')],
    ]);
    await template.submitResult(1, { sum: 2 });
    expect(await readColumn(fixture, 'results', "'=1+1")).toEqual(['2']);
  });
});

describe('XLSX', () => {
  it('keeps text, numbers and dates in their own cell types', async () => {
    const fixture = await createFieldFixture(server);
    await setTimeZone(server, fixture.project, 'America/Bogota');
    await createActivity(server, fixture.team, {
      title: '=> done',
      description: '007',
      lat: -1.29,
      lng: 36.82,
    });
    const workbook = await readWorkbook(
      requestExport(fixture, 'activities', { format: 'xlsx' }),
    );
    expect(workbook.Activities[1].slice(1, 7)).toEqual([
      '=> done',
      '007',
      null,
      -1.29,
      36.82,
      new Date('2026-03-01'),
    ]);
  });
});

describe('GeoJSON', () => {
  it('writes longitude first, and leaves out rows without a position', async () => {
    const fixture = await createFieldFixture(server);
    await createActivity(server, fixture.team, {
      title: '=Well',
      lat: -1.29,
      lng: 36.82,
    });
    const { text } = await requestExport(fixture, 'activities', {
      format: 'geojson',
    });
    expect(JSON.parse(text)).toMatchObject({
      type: 'FeatureCollection',
      features: [
        {
          geometry: { type: 'Point', coordinates: [36.82, -1.29] },
          properties: { title: '=Well', startDate: '2026-03-01' },
        },
      ],
    });
  });
});

describe('50,001 rows', async () => {
  const fixture = await createFieldFixture(server);
  await insertManyTimeEntries(server, fixture, 50_001);

  it('are refused as XLSX', async () => {
    const { body } = await requestExport(fixture, 'time-entries', {
      format: 'xlsx',
    }).expect(422);
    expect(body.code).toBe('file_too_large');
  });

  it('are all written once as CSV', async () => {
    const ids = await readColumn(fixture, 'time-entries', 'ID');
    expect([ids.length, new Set(ids).size]).toEqual([50_001, 50_001]);
  });

  it('release their connection and queue slot when the client leaves', async () => {
    const request = requestExport(fixture, 'time-entries')
      .buffer(false)
      .parse((response, done) =>
        response.once('data', () => {
          response.destroy();
          done(null, null);
        }),
      );
    await request;
    const { exportQueue, database } = server.context;
    await expect
      .poll(
        () => [
          exportQueue.activeCount,
          database.$client.totalCount - database.$client.idleCount,
        ],
        { timeout: 20_000 },
      )
      .toEqual([0, 0]);
  });
});
