import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import fs from 'node:fs';
import {
  DocumentDirectoryPath,
  mkdir,
  writeTestFile,
} from '../../../test/phone/support/reactNativeFs';
import { createDatabaseProvider } from './databaseProvider';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../test/phone/support/reactNativeFs'),
);
jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(),
  open: jest.fn(),
}));

const directory = `${DocumentDirectoryPath}/databases`;
const databases = createDatabaseProvider();
const database = { execute: jest.fn(), close: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  isSQLCipher.mockReturnValue(true);
  open.mockReturnValue(database);
  database.execute.mockResolvedValue({ rows: [], rowsAffected: 0 });
});

it('opens an encrypted database in a directory that backups exclude', async () => {
  await databases.openDatabase('user.db', 'key');
  expect(open).toHaveBeenCalledWith({
    name: 'user.db',
    location: directory,
    encryptionKey: 'key',
  });
  expect(mkdir).toHaveBeenCalledWith(directory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('verifies the key, then makes commits durable', async () => {
  await databases.openDatabase('user.db', 'key');
  expect(database.execute.mock.calls.flat()).toEqual([
    'pragma busy_timeout = 10000',
    'select count(*) from sqlite_master',
    'pragma journal_mode = wal',
    'pragma synchronous = full',
    'pragma fullfsync = on',
    'pragma foreign_keys = on',
  ]);
});

it('refuses a build that would ignore the key', async () => {
  isSQLCipher.mockReturnValue(false);
  await expect(databases.openDatabase('user.db', 'key')).rejects.toThrow(
    'sqlcipher',
  );
  expect(open).not.toHaveBeenCalled();
});

it('refuses an empty key', async () => {
  await expect(databases.openDatabase('user.db', '')).rejects.toThrow(
    'encryptionKey is empty',
  );
});

it('closes and keeps a database that the key does not open', async () => {
  writeTestFile(`${directory}/user.db`);
  database.execute.mockRejectedValue(new Error('file is not a database'));
  await expect(databases.openDatabase('user.db', 'wrong')).rejects.toThrow(
    'file is not a database',
  );
  expect(database.close).toHaveBeenCalledTimes(1);
  expect(fs.readdirSync(directory)).toEqual(['user.db']);
});

it('binds parameters and returns rows', async () => {
  const connection = await databases.openDatabase('user.db', 'key');
  database.execute.mockResolvedValue({
    rows: [{ minutes: 90 }],
    rowsAffected: 0,
  });
  expect(await connection.executeSql('select ?', [90])).toEqual([
    { minutes: 90 },
  ]);
  expect(database.execute).toHaveBeenLastCalledWith('select ?', [90]);
});

it('deletes one database with its log', async () => {
  ['a.db', 'a.db-wal', 'b.db'].forEach(name =>
    writeTestFile(`${directory}/${name}`),
  );
  await databases.deleteDatabase('a.db');
  expect(fs.readdirSync(directory)).toEqual(['b.db']);
});
