import { expect, it } from 'vitest';
import { createPhoneSession, createTimeEntry } from '../monitor/records';
import {
  createActivity,
  createCoordinator,
  createFieldFixture,
  createProject,
  createTeam,
  createUser,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import { readWorkbook, setTimeZone, VOIDED } from './reportData';

const server = await setUpServer();

async function getTimesheet({ coordinator }, query = {}) {
  const { body } = await coordinator.client
    .get('/admin/reports/timesheet')
    .query({ month: '2026-03', ...query })
    .expect(200);
  return body;
}

async function getWorkerRow(fixture, query) {
  return (await getTimesheet(fixture, query)).items.find(
    ({ id }) => id === fixture.worker.id,
  );
}

async function createTwoProjectFixture(projectOverrides = {}) {
  const fixture = await createFieldFixture(server);
  const project = await createProject(server, fixture.project, {
    name: 'Farming',
    ...projectOverrides,
  });
  const activity = await createActivity(
    server,
    await createTeam(server, project, fixture),
  );
  await createTimeEntry(server, fixture, { minutes: 90 });
  await createTimeEntry(server, { ...fixture, activity }, { minutes: 30 });
  return fixture;
}

it('refuses a month that does not exist', async () => {
  const { client } = await createCoordinator(server);
  const { body } = await client
    .get('/admin/reports/timesheet?month=2026-13')
    .expect(422);
  expect(body.details[0].field).toBe('month');
});

it('has 29 days in February 2028', async () => {
  const coordinator = await createCoordinator(server);
  const { dates } = await getTimesheet({ coordinator }, { month: '2028-02' });
  expect([dates.length, dates.at(-1)]).toEqual([29, '2028-02-29']);
});

it("counts the month's own days, without voided entries", async () => {
  const fixture = await createFieldFixture(server);
  for (const date of ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01']) {
    await createTimeEntry(server, fixture, { date, minutes: 10 });
  }
  await createTimeEntry(server, fixture, VOIDED);
  const { dailyMinutes, totalMinutes } = await getWorkerRow(fixture);
  expect([
    dailyMinutes[0],
    dailyMinutes[1],
    dailyMinutes[30],
    totalMinutes,
  ]).toEqual([10, 0, 10, 20]);
});

it('has a subtotal per project, archived ones included', async () => {
  const fixture = await createTwoProjectFixture({ archivedAt: new Date() });
  expect(await getWorkerRow(fixture)).toMatchObject({
    totalMinutes: 120,
    projects: [
      { name: 'Clean Water', totalMinutes: 90 },
      { name: 'Farming', totalMinutes: 30 },
    ],
  });
});

it("lists a project's members and its hours only", async () => {
  const fixture = await createTwoProjectFixture();
  await createUser(server, fixture.project, { displayName: 'Other Worker' });
  const { items } = await getTimesheet(fixture, {
    projectId: fixture.project.id,
  });
  expect(items).toMatchObject([
    { displayName: 'Test Leader', totalMinutes: 0 },
    { displayName: 'Test Worker', totalMinutes: 90 },
  ]);
});

it('lists a deactivated person only in a month with hours', async () => {
  const fixture = await createFieldFixture(server);
  fixture.worker = await createUser(server, fixture.project, { active: false });
  await createTimeEntry(server, fixture);
  expect(await getWorkerRow(fixture)).toMatchObject({
    active: false,
    totalMinutes: 90,
  });
  expect(await getWorkerRow(fixture, { month: '2026-04' })).toBeUndefined();
});

it('totals every page', async () => {
  const fixture = await createTwoProjectFixture();
  expect(await getTimesheet(fixture, { pageSize: 1 })).toMatchObject({
    items: [{ displayName: 'Test Leader' }],
    totalCount: 2,
    totals: { totalMinutes: 120 },
  });
});

it('tells the time that a coordinator entered', async () => {
  const fixture = await createTwoProjectFixture();
  await createTimeEntry(server, fixture, {
    minutes: 15,
    enteredById: fixture.coordinator.id,
  });
  expect(await getWorkerRow(fixture)).toMatchObject({
    totalMinutes: 135,
    enteredMinutes: 15,
  });
});

it.each([
  ['signed in', {}],
  ['signed out', { revokedAt: new Date('2026-04-03') }],
])('flags the unsent items of a phone that is %s', async (_, session) => {
  const fixture = await createFieldFixture(server);
  await createPhoneSession(server, fixture.worker, {
    lastSyncAt: new Date('2026-04-02T08:00Z'),
    unsentCount: 3,
    ...session,
  });
  expect(await getWorkerRow(fixture)).toMatchObject({
    lastSyncAt: '2026-04-02T08:00:00.000Z',
    unsentCount: 3,
    isIncomplete: true,
  });
});

it.each([
  ['2026-03-31T20:59Z', true],
  ['2026-03-31T21:00Z', false],
])(
  'for a last sync at %s, March in Nairobi has isIncomplete %s',
  async (instant, expected) => {
    server.clock.setNow('2026-04-01T09:00Z');
    const fixture = await createFieldFixture(server);
    await setTimeZone(server, fixture.project, 'Africa/Nairobi');
    await createPhoneSession(server, fixture.worker, {
      lastSyncAt: new Date(instant),
    });
    expect((await getWorkerRow(fixture)).isIncomplete).toBe(expected);
  },
);

it('writes a workbook with hours as numbers, by person and by project', async () => {
  const fixture = await createTwoProjectFixture();
  await createPhoneSession(server, fixture.worker, {
    lastSyncAt: new Date('2026-04-02T06:00Z'),
    unsentCount: 3,
  });
  const workbook = await readWorkbook(
    fixture.coordinator.client.get(
      '/admin/reports/timesheet/file?month=2026-03',
    ),
  );
  expect(workbook['By person'][0][0]).toBe(
    'Timesheet · March 2026 · Test Trust',
  );
  expect(workbook['By person'][4].slice(2, 9)).toEqual([
    new Date('2026-04-02T06:00Z'),
    3,
    'Yes',
    2,
    120,
    null,
    2,
  ]);
  expect(workbook['By project'].slice(3).map(row => row.slice(0, 3))).toEqual([
    ['Clean Water', 1.5, 90],
    ['Farming', 0.5, 30],
    ['Total', 2, 120],
  ]);
});
