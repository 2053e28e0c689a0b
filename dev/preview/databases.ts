import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { DatabaseProvider } from '../../src/services/databaseProvider';
import { openBlobCache } from './blobCache';
import { getSwitch } from './switches';

const STALL_POLL_INTERVAL_MS = 100;

async function applyStorageSwitch(sql: string): Promise<void> {
  while (getSwitch('storage') === 'stalled') {
    await new Promise(resolve => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
  }
  if (getSwitch('storage') === 'unreadable') {
    throw new Error('SQLITE_IOERR: disk I/O error');
  }
  if (getSwitch('storage') === 'full' && /^(insert|replace|update)/.test(sql)) {
    throw new Error('SQLITE_FULL: database or disk is full');
  }
}

/** Real, unencrypted SQLite in memory, saved whole after each committed change. */
export async function createBrowserDatabases(): Promise<DatabaseProvider> {
  const [{ capi, oo1, wasm }, snapshots] = await Promise.all([
    initializeSqlite(),
    openBlobCache('databases'),
  ]);
  return {
    async openDatabase(name) {
      const database = new oo1.DB();
      const snapshot = await snapshots.readBlob(name)?.arrayBuffer();
      if (snapshot) {
        const flags =
          capi.SQLITE_DESERIALIZE_FREEONCLOSE +
          capi.SQLITE_DESERIALIZE_RESIZEABLE;
        const pointer = wasm.allocFromTypedArray(snapshot);
        database.checkRc(
          capi.sqlite3_deserialize(
            database,
            'main',
            pointer,
            snapshot.byteLength,
            snapshot.byteLength,
            flags,
          ),
        );
      }
      let savedChangeCount = 0;
      return {
        async executeSql(sql, parameters) {
          await applyStorageSwitch(sql);
          const rows = database.selectObjects(
            sql,
            parameters.length > 0 ? parameters : undefined,
          );
          if (
            capi.sqlite3_get_autocommit(database) &&
            database.changes(true) !== savedChangeCount
          ) {
            savedChangeCount = database.changes(true);
            await snapshots.writeBlob(
              name,
              new Blob([capi.sqlite3_js_db_export(database)]),
            );
          }
          return rows;
        },
        close: async () => database.close(),
      };
    },
    deleteDatabase: snapshots.deleteBlob,
  };
}
