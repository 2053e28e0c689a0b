import {
  Kysely,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { SqlConnection } from '../services/databaseProvider';
import { createDriver } from './driver';
import { MIGRATIONS } from './migrations';
import type { Tables } from './tables';

/** The database or an open transaction. Repositories take one as their first parameter. */
export type Database = Kysely<Tables>;

async function applyMigrations(database: Database): Promise<void> {
  const { rows } = await sql<{
    user_version: number;
  }>`pragma user_version`.execute(database);
  for (
    let version = rows[0]?.user_version ?? 0;
    version < MIGRATIONS.length;
    version++
  ) {
    const statements = [
      ...(MIGRATIONS[version] ?? []),
      `pragma user_version = ${version + 1}`,
    ];
    await database.transaction().execute(async transaction => {
      for (const statement of statements) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}

export async function connectDatabase(
  connection: SqlConnection,
): Promise<Database> {
  const database = new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(connection),
      createIntrospector: kysely => new SqliteIntrospector(kysely),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  await applyMigrations(database);
  return database;
}
