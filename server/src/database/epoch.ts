import type { Connection } from './statements';

/** A phone that sees another `databaseEpoch` resends its own records and pulls everything again. */
export async function renewDatabaseEpoch(connection: Connection) {
  await connection.query('update installation set database_epoch = default');
}
