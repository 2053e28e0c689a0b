import { describe, expect, it } from 'vitest';
import {
  createProject,
  createTeam,
  createTemplate,
  createUser,
  signInPhone,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import {
  createImportFixture,
  listErrors,
  postActivities,
  postFile,
  previewActivities,
} from './importRequests';

const server = await setUpServer();
const HEADER =
  'Title,Description,Location,Latitude,Longitude,Start date,Planned hours,Team,Template';

function createCsv(rowCount) {
  return [
    'Title,Start date',
    ...Array.from(
      { length: rowCount },
      (_, index) => `Well ${index},2026-03-01`,
    ),
  ].join('\n');
}

async function listActivities({ coordinator }, query = {}) {
  return (
    await coordinator.client.get('/admin/activities').query(query).expect(200)
  ).body;
}

describe('POST /admin/imports/activities', () => {
  it('refuses a phone session', async () => {
    const { coordinator, project } = await createImportFixture(server);
    const phone = await signInPhone(
      server,
      await createUser(server, coordinator),
    );
    const { status } = await postFile(phone, 'activities', createCsv(1), {
      projectId: project.id,
    });
    expect([401, 403]).toContain(status);
  });

  it("refuses another organisation's project", async () => {
    const { coordinator } = await createImportFixture(server);
    const { project } = await createImportFixture(server);
    await postActivities({ coordinator, project }, createCsv(1)).expect(404);
  });

  it.each([
    ['projectId', { projectId: 'x' }],
    ['dryRun', { dryRun: 'perhaps' }],
    ['sheetName', { sheetName: 'Absent' }],
    ['columnIndexes', { columnIndexes: '{' }],
    ['columnIndexes', { columnIndexes: '{"title":0,"startDate":0}' }],
    ['columnIndexes', { columnIndexes: '{"title":0,"startDate":9}' }],
  ])('names the invalid %s in %j', async (field, fields) => {
    const { body } = await postActivities(
      await createImportFixture(server),
      createCsv(1),
      fields,
    ).expect(422);
    expect(body.details[0].field).toBe(field);
  });

  it('requires a file', async () => {
    const { coordinator, project } = await createImportFixture(server);
    const { body } = await coordinator.client
      .post('/admin/imports/activities')
      .send({ projectId: project.id })
      .expect(422);
    expect(body.details[0].field).toBe('file');
  });

  it('creates searchable drafts with every field', async () => {
    const fixture = await createImportFixture(server);
    const { body } = await postActivities(
      fixture,
      `${HEADER}\nRepair pump,Seals,Forêt,-1.29,36.82,2026-03-01,7.5,PUMP TEAM,pump report`,
    ).expect(200);
    expect(body).toMatchObject({
      createdCount: 1,
      skippedCount: 0,
      errors: [],
    });
    expect(
      (await listActivities(fixture, { search: 'foret' })).items,
    ).toMatchObject([
      {
        title: 'Repair pump',
        description: 'Seals',
        locationName: 'Forêt',
        lat: -1.29,
        lng: 36.82,
        startDate: '2026-03-01',
        plannedHours: 7.5,
        teamId: fixture.team.id,
        templateId: fixture.template.id,
        status: 'draft',
      },
    ]);
  });

  it('logs each imported activity', async () => {
    const fixture = await createImportFixture(server);
    await postActivities(fixture, createCsv(1)).expect(200);
    const { rows } = await server.context.database.execute(
      `select action, entity_name from audit_logs where entity_type = 'activity' and actor_id = '${fixture.coordinator.id}'`,
    );
    expect(rows).toEqual([{ action: 'import', entity_name: 'Well 0' }]);
  });

  it('stores nothing in a dry run', async () => {
    const fixture = await createImportFixture(server);
    const { body } = await postActivities(fixture, createCsv(3), {
      dryRun: 'true',
    }).expect(200);
    expect(body.createdCount).toBe(3);
    expect((await listActivities(fixture)).totalCount).toBe(0);
  });

  it('stores nothing when one row is invalid, and names its row and column', async () => {
    const fixture = await createImportFixture(server);
    const errors = await listErrors(
      postActivities(
        fixture,
        'Plan\n\nTITRE,Date de début\n"Two\nlines",2026-03-01\n,\nDig,2026-02-30',
      ),
    );
    expect(errors).toMatchObject([
      {
        row: 6,
        column: 'Date de début',
        field: 'startDate',
        value: '2026-02-30',
        code: 'invalid_date',
      },
    ]);
    expect((await listActivities(fixture)).totalCount).toBe(0);
  });

  it.each([
    [',,,,,2026-03-01,,,', 'title', 'required'],
    [`${'x'.repeat(121)},,,,,2026-03-01,,,`, 'title', 'too_long'],
    ['Dig,,#REF!,,,2026-03-01,,,', 'location', 'formula_error'],
    ['Dig,,,91,36,2026-03-01,,,', 'latitude', 'too_large'],
    ['Dig,,,1.5,,2026-03-01,,,', 'longitude', 'incomplete_position'],
    ['Dig,,,,,2026-03-01,0,,', 'plannedHours', 'too_small'],
    ['Dig,,,,,2026-03-01,2 days,,', 'plannedHours', 'invalid_number'],
    ['Dig,,,,,2026-03-01,"1,250",,', 'plannedHours', 'ambiguous_number'],
    ['Dig,,,,,2026-03-01,1.250,,', 'plannedHours', 'ambiguous_number'],
    ['Dig,,,,,2026-03-01,,Farm team,', 'team', 'unknown_team'],
    ['Dig,,,,,2026-03-01,,,Absent', 'template', 'unknown_template'],
    ['Dig,,,,,2026-03-01,,,Survey', 'template', 'ambiguous_name'],
    ['Dig,,,,,2026-03-01,,,,surplus', undefined, 'extra_cells'],
  ])('refuses %s', async (line, field, code) => {
    const fixture = await createImportFixture(server);
    const { coordinator } = fixture;
    await createTeam(server, await createProject(server, coordinator), {
      leader: coordinator,
      name: 'Farm team',
    });
    await createTemplate(server, coordinator, { name: 'Survey', fields: [] });
    await createTemplate(server, coordinator, { name: 'Survey', fields: [] });
    const errors = await listErrors(
      postActivities(fixture, `${HEADER}\n${line}`),
    );
    expect(errors.map(error => [error.row, error.field, error.code])).toEqual([
      [2, field, code],
    ]);
  });

  it('adds nothing when the same 50 rows are imported twice', async () => {
    const fixture = await createImportFixture(server);
    await postActivities(fixture, createCsv(50)).expect(200);
    const { body } = await postActivities(fixture, createCsv(50)).expect(200);
    expect(body).toMatchObject({ createdCount: 0, skippedCount: 50 });
    expect((await listActivities(fixture)).totalCount).toBe(50);
  });

  it('creates each row once under concurrent imports', async () => {
    const fixture = await createImportFixture(server);
    const responses = await Promise.all(
      [1, 2, 3].map(() => postActivities(fixture, createCsv(500)).expect(200)),
    );
    expect(responses.map(({ body }) => body.createdCount).sort()).toEqual([
      0, 0, 500,
    ]);
  });

  it('skips a repeat within the file, but not a row at another location', async () => {
    const content =
      'Title,Start date,Location\nDig,2026-03-01,North\nDIG,2026-03-01,north\nDig,2026-03-01,South';
    const { body } = await postActivities(
      await createImportFixture(server),
      content,
    ).expect(200);
    expect(body).toMatchObject({ createdCount: 2, skippedCount: 1 });
  });

  it('reads the columns that columnIndexes names', async () => {
    const fixture = await createImportFixture(server);
    const rows = await previewActivities(
      fixture,
      'Plan\nWhen;What\n2026-03-01;Team',
      { columnIndexes: '{"title":1,"startDate":0}' },
    );
    expect(rows).toMatchObject([{ title: 'Team', startDate: '2026-03-01' }]);
  });

  it(
    'imports 20,000 rows and refuses 20,001',
    { timeout: 120_000 },
    async () => {
      const fixture = await createImportFixture(server);
      expect(
        await listErrors(postActivities(fixture, createCsv(20_001))),
      ).toMatchObject([{ code: 'too_many_rows', limit: 20_000 }]);
      expect(
        (await postActivities(fixture, createCsv(20_000)).expect(200)).body
          .createdCount,
      ).toBe(20_000);
    },
  );

  it('refuses an upload over 10 MB', async () => {
    await postActivities(
      await createImportFixture(server),
      Buffer.alloc(10 * 1024 * 1024 + 1, 'a'),
    ).expect(413);
  });
});

describe.each(['en', 'fr', 'es', 'pt', 'ar'])(
  'files that the server writes in %s',
  locale => {
    it.each(['csv', 'xlsx'])(
      'imports its own %s export unchanged',
      async format => {
        const fixture = await createImportFixture(server);
        const content = `${HEADER}\n=> Forêt,- seals,North,-1.29,36.82,2026-03-04,7.5,Pump team,Pump report`;
        await postActivities(fixture, content).expect(200);
        const { body } = await fixture.coordinator.client
          .get('/admin/exports/activities')
          .query({ format, locale })
          .responseType('blob')
          .expect(200);
        expect(await previewActivities(fixture, body)).toEqual([
          {
            title: '=> Forêt',
            description: '- seals',
            location: 'North',
            latitude: -1.29,
            longitude: 36.82,
            startDate: '2026-03-04',
            plannedHours: 7.5,
            team: 'Pump team',
            template: 'Pump report',
          },
        ]);
      },
    );

    it('imports its filled-in template', async () => {
      const fixture = await createImportFixture(server);
      const { text } = await fixture.coordinator.client
        .get('/admin/imports/activities/template')
        .query({ format: 'csv', locale })
        .expect(200);
      const rows = await previewActivities(
        fixture,
        `${text}Dig,,,,,2026-03-01,4,,`,
      );
      expect(rows).toMatchObject([
        { title: 'Dig', startDate: '2026-03-01', plannedHours: 4 },
      ]);
    });
  },
);
