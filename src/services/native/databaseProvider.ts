import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import type { DatabaseProvider } from '../databaseProvider';
import {
  createDirectoryWithoutBackup,
  DATABASE_DIRECTORY,
  deleteIfPresent,
} from './fileSystem';

const OPENING_STATEMENTS = [
  // The connection of a previous JavaScript context, such as before a reload, may hold a lock.
  'pragma busy_timeout = 10000',
  // SQLCipher checks the key at the first read, which must come before any write.
  'select count(*) from sqlite_master',
  'pragma journal_mode = wal',
  'pragma synchronous = full',
  'pragma fullfsync = on',
  'pragma foreign_keys = on',
];

/** The main file goes last: a log that outlived it would be applied to its successor. */
const FILE_SUFFIXES = ['-wal', '-shm', ''];

export function createDatabaseProvider(): DatabaseProvider {
  return {
    async openDatabase(name, encryptionKey) {
      // In either case op-sqlite would store plain text without an error.
      if (!isSQLCipher()) {
        throw new Error('op-sqlite was built without "sqlcipher": true');
      }
      if (!encryptionKey) {
        throw new Error('encryptionKey is empty');
      }
      await createDirectoryWithoutBackup(DATABASE_DIRECTORY);
      const database = open({
        name,
        location: DATABASE_DIRECTORY,
        encryptionKey,
      });
      try {
        for (const statement of OPENING_STATEMENTS) {
          await database.execute(statement);
        }
      } catch (error) {
        database.close();
        throw error;
      }
      return {
        executeSql: async (sql, parameters) =>
          (await database.execute(sql, [...parameters])).rows,
        close: async () => database.close(),
      };
    },

    async deleteDatabase(name) {
      for (const suffix of FILE_SUFFIXES) {
        await deleteIfPresent(`${DATABASE_DIRECTORY}/${name}${suffix}`);
      }
    },
  };
}
