import type { Connection } from '../../database/statements';

export async function pingDatabase(connection: Connection) {
  await connection.query('select');
}
