import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { resolveServerPath } from '../paths';
import type { Connection } from './statements';

const MIGRATION_CONFIG = { migrationsFolder: resolveServerPath('migrations') };

export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    // drizzle's migrator takes no lock. Ending the connection releases this one.
    await client.query(
      "select pg_advisory_lock(hashtext('waypost.migrations'))",
    );
    await migrate(drizzle({ client }), MIGRATION_CONFIG);
  } finally {
    await client.end();
  }
}

export async function hasPendingMigrations(
  connection: Connection,
): Promise<boolean> {
  const journal = await connection.query(
    "select where to_regclass('drizzle.__drizzle_migrations') is not null",
  );
  if (journal.rowCount === 0) {
    return true;
  }
  const latestMs = readMigrationFiles(MIGRATION_CONFIG).at(-1)?.folderMillis;
  const applied = await connection.query(
    'select from drizzle.__drizzle_migrations where created_at >= $1',
    [latestMs],
  );
  return applied.rowCount === 0;
}
