import { createFakeDatabases } from '../../test/fakes/fakeDatabases';
import { connectDatabase } from './connection';
import { MIGRATIONS } from './migrations';

/** Unsynced work in the first schema. Every later migration must carry it forward. */
const UNSYNCED_WORK = [
  `insert into timeEntries (id, activityId, userId, createdAt, date, minutes, note)
    values ('entry', 'activity', 'user', '2026-03-10T09:00:00.000Z', '2026-03-10', 90, '')`,
  `insert into outbox (recordId, recordType, activityId) values ('entry', 'time_entry', 'activity')`,
  `insert into uploads (attachmentId, recordId, activityId) values ('photo', 'update', 'activity')`,
  `insert into drafts values ('draft', 'activity', 'update', '{"body":"Pump"}', '2026-03-10T09:00:00.000Z')`,
];

function openConnection() {
  return createFakeDatabases(sqlite3).openDatabase('user', 'key');
}

async function createDatabaseAtVersion(version) {
  const connection = await openConnection();
  const statements = [
    ...MIGRATIONS[0],
    ...UNSYNCED_WORK,
    ...MIGRATIONS.slice(1, version).flat(),
    `pragma user_version = ${version}`,
  ];
  for (const statement of statements) {
    await connection.executeSql(statement, []);
  }
  return connection;
}

test('an empty database reaches the latest version', async () => {
  const connection = await openConnection();

  await connectDatabase(connection);

  expect(await connection.executeSql('pragma user_version', [])).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test.each(MIGRATIONS.map((_statements, index) => index + 1))(
  'unsynced work survives opening a database of version %i',
  async version => {
    const database = await connectDatabase(
      await createDatabaseAtVersion(version),
    );

    const listRows = table => database.selectFrom(table).selectAll().execute();
    expect(await listRows('timeEntries')).toMatchObject([
      { id: 'entry', minutes: 90 },
    ]);
    expect(await listRows('outbox')).toMatchObject([
      { recordId: 'entry', failureCause: null },
    ]);
    expect(await listRows('uploads')).toMatchObject([
      { attachmentId: 'photo' },
    ]);
    expect(await listRows('drafts')).toMatchObject([
      { contentJson: '{"body":"Pump"}' },
    ]);
  },
);

test('a record that version 1 holds as rejected gets a rejection count of 1', async () => {
  const connection = await createDatabaseAtVersion(1);
  await connection.executeSql(
    `update outbox set failureCause = 'rejected'`,
    [],
  );

  await connectDatabase(connection);

  expect(
    await connection.executeSql('select rejectionCount from outbox', []),
  ).toEqual([{ rejectionCount: 1 }]);
});

test('a migration that fails midway leaves nothing behind', async () => {
  const connection = await openConnection();
  const failingConnection = {
    ...connection,
    executeSql: (sql, parameters) =>
      sql.includes('create table outbox')
        ? Promise.reject(new Error('database or disk is full'))
        : connection.executeSql(sql, parameters),
  };

  await expect(connectDatabase(failingConnection)).rejects.toThrow(
    'disk is full',
  );

  expect(
    await connection.executeSql('select name from sqlite_master', []),
  ).toEqual([]);
});
