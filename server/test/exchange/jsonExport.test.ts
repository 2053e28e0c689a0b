import { expect, test } from 'vitest';
import { createTimeEntry } from '../monitor/records';
import { createField, createVersionedTemplate } from '../reports/reportData';
import { createActivity, createProject } from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import { queryRows } from '../support/syncItems';
import { createFieldExchange } from './exchangeData';

const server = await setUpServer();

/** The cursor is inclusive, so a read in the millisecond of the last write repeats that write. */
async function readQuietCursor({ readPage }) {
  let cursor;
  await expect
    .poll(async () => {
      ({ cursor } = await readPage());
      return (await readPage({ changedSince: cursor })).projects;
    })
    .toEqual([]);
  return cursor;
}

test('projects come with activities, status, hours and result totals', async () => {
  const fixture = await createFieldExchange(server);
  await createFieldExchange(server);
  await createTimeEntry(server, fixture);
  const template = await createVersionedTemplate(server, fixture, [
    [createField('wells', 'number', 'Wells')],
  ]);
  await template.submitResult(1, { wells: 3 });
  await template.submitResult(1, { wells: 4 });
  const totals = {
    loggedMinutes: 90,
    loggedHours: 1.5,
    resultTotals: [
      { resultCount: 2, numberFields: [{ key: 'wells', value: 7 }] },
    ],
  };

  expect(await fixture.readPage()).toMatchObject({
    totalCount: 1,
    projects: [
      {
        name: 'Clean Water',
        ...totals,
        activities: [
          { title: 'Repair hand pump', status: 'released', ...totals },
        ],
      },
    ],
  });
});

test('page and afterId both continue in id order', async () => {
  const fixture = await createFieldExchange(server);
  const [firstId, secondId] = [
    fixture.project.id,
    (await createProject(server, fixture.coordinator)).id,
  ].sort();

  expect(await fixture.readPage({ pageSize: 1, page: 2 })).toMatchObject({
    totalCount: 2,
    projects: [{ id: secondId }],
  });
  expect(await fixture.readPage({ afterId: firstId })).toMatchObject({
    projects: [{ id: secondId }],
  });
});

test('an invalid filter is refused by name', async () => {
  const { client } = await createFieldExchange(server);
  const { body } = await client
    .get('/exchange/projects?changedSince=yesterday')
    .expect(422);

  expect(body.details[0].field).toBe('changedSince');
});

test('changedSince returns only the activity with new hours', async () => {
  const fixture = await createFieldExchange(server);
  await createActivity(server, fixture.team, { title: 'Untouched' });
  const changedSince = await readQuietCursor(fixture);
  await createTimeEntry(server, fixture);

  expect((await fixture.readPage({ changedSince })).projects).toMatchObject([
    { activities: [{ loggedMinutes: 90 }] },
  ]);
});

test('changedSince sees a voided result', async () => {
  const fixture = await createFieldExchange(server);
  const template = await createVersionedTemplate(server, fixture, [
    [createField('wells', 'number', 'Wells')],
  ]);
  await template.submitResult(1, { wells: 3 });
  const changedSince = await readQuietCursor(fixture);
  await queryRows(
    server,
    'update results set voided_at = now() where activity_id = $1',
    [fixture.activity.id],
  );

  expect((await fixture.readPage({ changedSince })).projects).toMatchObject([
    { activities: [{ resultTotals: [] }] },
  ]);
});

test('changedSince sees a write that commits after the previous read', async () => {
  const fixture = await createFieldExchange(server);
  const connection = await server.context.database.$client.connect();
  await connection.query('begin');
  await connection.query("update activities set title = 'Late' where id = $1", [
    fixture.activity.id,
  ]);
  const { cursor } = await fixture.readPage();
  await connection.query('commit');
  connection.release();

  expect(
    (await fixture.readPage({ changedSince: cursor })).projects,
  ).toMatchObject([{ activities: [{ title: 'Late' }] }]);
});
