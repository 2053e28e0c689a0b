import {
  getDatabaseUrl,
  queryPostgres,
} from '../server/test/support/testDatabase';

const DATABASE_NAME = 'waypost_development';

export const DEVELOPMENT_DATABASE_URL = getDatabaseUrl(DATABASE_NAME);

/** Resolves to true when the database was created by this call. */
export async function ensureDevelopmentDatabase(): Promise<boolean> {
  const { rowCount } = await queryPostgres(
    'select from pg_database where datname = $1',
    [DATABASE_NAME],
  );
  if (rowCount === 0) {
    await queryPostgres(`create database ${DATABASE_NAME}`);
  }
  return rowCount === 0;
}
