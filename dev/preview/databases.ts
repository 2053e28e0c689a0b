import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { DatabaseProvider } from '../../src/services/databaseProvider';
import { openBlobCache } from './blobCache';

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
