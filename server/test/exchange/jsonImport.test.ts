import { expect, test } from 'vitest';
import { setUpServer } from '../support/setUpServer';
import { queryRows } from '../support/syncItems';
import { createEmptyExchange, createFieldExchange } from './exchangeData';

const server = await setUpServer();

const ACTIVITY = {
  externalRef: 'A-1',
  title: 'Dig well',
  startDate: '2026-03-02',
  lat: -1.29,
  lng: 36.82,
  plannedHours: 1.005,
};
const PROJECT = {
  externalRef: 'P-1',
  name: 'Rural water',
  startDate: '2026-03-01',
  activities: [ACTIVITY],
};

test('new activities arrive as searchable drafts, and are audited', async () => {
  const { postProjects, coordinator } = await createEmptyExchange(server);
  const { body } = await postProjects([
    { ...PROJECT, activities: [{ ...ACTIVITY, status: 'completed' }] },
  ]).expect(200);

  expect(body.projects).toMatchObject([
    {
      externalRef: 'P-1',
      outcome: 'created',
      activities: [{ outcome: 'created' }],
    },
  ]);
  expect(
    (await coordinator.client.get('/admin/activities?search=dig')).body.items,
  ).toMatchObject([{ status: 'draft', lat: -1.29 }]);
  expect(
    (await coordinator.client.get('/admin/audit-logs?action=import')).body
      .totalCount,
  ).toBe(2);
});

test('repeating a request rewrites nothing', async () => {
  const { postProjects, readPage } = await createEmptyExchange(server);
  await postProjects([PROJECT]).expect(200);
  const { projects } = await readPage();
  const { body } = await postProjects([PROJECT]).expect(200);

  expect(body.activityCounts).toEqual({ created: 0, updated: 0, unchanged: 1 });
  expect((await readPage()).projects).toEqual(projects);
});

test('concurrent identical requests create each record once', async () => {
  const { postProjects, readPage } = await createEmptyExchange(server);
  await Promise.all([1, 2, 3].map(() => postProjects([PROJECT]).expect(200)));

  expect((await readPage()).projects).toMatchObject([
    { activities: [{ title: 'Dig well' }] },
  ]);
});

test('an update by id keeps the status, the team and omitted fields', async () => {
  const { postProjects, project, activity, team } =
    await createFieldExchange(server);
  await postProjects([
    {
      id: project.id,
      activities: [
        { id: activity.id, title: 'Renamed', status: 'draft', teamId: null },
      ],
    },
  ]).expect(200);

  expect(
    await queryRows(
      server,
      'select title, status, team_id, start_date::text, version from activities where id = $1',
      [activity.id],
    ),
  ).toEqual([
    {
      title: 'Renamed',
      status: 'released',
      team_id: team.id,
      start_date: '2026-03-01',
      version: 2,
    },
  ]);
});

test('an export posted back changes nothing', async () => {
  const { postProjects, readPage } = await createFieldExchange(server);
  const { body } = await postProjects((await readPage()).projects).expect(200);

  expect(body.projects).toMatchObject([
    { outcome: 'unchanged', activities: [{ outcome: 'unchanged' }] },
  ]);
});

test("another organisation's ids create repeatable copies and leave the originals alone", async () => {
  const source = await createFieldExchange(server);
  const target = await createEmptyExchange(server);
  const { projects } = await source.readPage();
  const renamed = projects.map(project => ({ ...project, name: 'Copy' }));
  await target.postProjects(renamed).expect(200);
  const { body } = await target.postProjects(renamed).expect(200);

  expect(body.projects).toMatchObject([
    {
      externalRef: source.project.id,
      outcome: 'unchanged',
      activities: [{ outcome: 'unchanged' }],
    },
  ]);
  expect((await source.readPage()).projects).toEqual(projects);
});

test.each([
  ['projects.1.name', { name: undefined }],
  ['projects.1.name', { name: 'x'.repeat(121) }],
  ['projects.1.endDate', { endDate: '2026-02-01' }],
  ['projects.1.externalRef', { externalRef: 'P-1' }],
  ['projects.1.externalRef', { externalRef: undefined }],
  ['projects.1.activities.0.externalRef', { activities: [ACTIVITY] }],
  [
    'projects.1.activities.0.lng',
    { activities: [{ ...ACTIVITY, externalRef: 'A-2', lng: null }] },
  ],
])('an invalid %s stores nothing of the request', async (field, overrides) => {
  const { postProjects, readPage } = await createEmptyExchange(server);
  const { body } = await postProjects([
    PROJECT,
    { ...PROJECT, externalRef: 'P-2', activities: [], ...overrides },
  ]).expect(422);

  expect(body.details).toMatchObject([{ field }]);
  expect((await readPage()).totalCount).toBe(0);
});

test('an activity with a team does not move to another project', async () => {
  const { postProjects, activity } = await createFieldExchange(server);
  const { body } = await postProjects([
    { ...PROJECT, activities: [{ id: activity.id }] },
  ]).expect(422);

  expect(body.details).toMatchObject([
    { field: 'projects.0.activities.0.projectId' },
  ]);
});

test('an archived project takes no new activity', async () => {
  const { postProjects, project } = await createFieldExchange(server);
  await queryRows(
    server,
    'update projects set archived_at = now() where id = $1',
    [project.id],
  );

  await postProjects([{ id: project.id, activities: [ACTIVITY] }]).expect(422);
});

test('more than 20,000 records are refused', async () => {
  const { postProjects } = await createEmptyExchange(server);

  await postProjects([
    { ...PROJECT, activities: Array(20_000).fill({}) },
  ]).expect(413);
});
