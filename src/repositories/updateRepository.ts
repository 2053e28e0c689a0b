import type { Insertable } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';

export async function insertUpdate(
  transaction: Database,
  update: Insertable<Tables['updates']>,
): Promise<void> {
  await transaction.insertInto('updates').values(update).execute();
}

export function findUpdate(database: Database, id: string) {
  return database
    .selectFrom('updates')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}
