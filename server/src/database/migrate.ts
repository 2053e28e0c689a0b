import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { resolveServerPath } from '../paths';

export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    // drizzle's migrator takes no lock. Ending the connection releases this one.
    await client.query(
      "select pg_advisory_lock(hashtext('waypost.migrations'))",
    );
    await migrate(drizzle({ client }), {
      migrationsFolder: resolveServerPath('migrations'),
    });
  } finally {
    await client.end();
  }
}
