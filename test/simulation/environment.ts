import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import pg from 'pg';
import { parseConfig } from '../../server/src/config';
import { createContext } from '../../server/src/context';
import { startServer } from '../../server/src/server';
import {
  createTestDatabase,
  queryPostgres,
} from '../../server/test/support/testDatabase';

/** The real server on a database of its own, which several seeds use one after another. */
export async function startEnvironment() {
  const database = await createTestDatabase();
  // PostgreSQL is not among the things that crash, so waiting for its disk would prove nothing.
  await queryPostgres(
    `alter database ${database.name} set synchronous_commit = off`,
  );
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'waypost-media-'));
  const pool = new pg.Pool({ connectionString: database.url });
  let server;

  const environment = {
    sqlite3: await initializeSqlite(),
    pool,
    databaseName: database.name,
    mediaDirectory,
    context: undefined,
    /** Null while the server is down. */
    url: null,
    queryRows: async (statement, parameters = []) =>
      (await pool.query(statement, parameters)).rows,
    async restartServer(runWhileStopped = undefined) {
      environment.url = null;
      await server?.stop();
      await runWhileStopped?.();
      const config = parseConfig({
        DATABASE_URL: database.url,
        MEDIA_DIRECTORY: mediaDirectory,
        PORT: '0',
        LOG_LEVEL: 'error',
      });
      environment.context = createContext(config);
      server = await startServer(environment.context);
      environment.url = config.publicUrl = `http://127.0.0.1:${server.port}`;
    },
    async stop() {
      await server.stop();
      await pool.end();
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
  await environment.restartServer();
  return environment;
}
