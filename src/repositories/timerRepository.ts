import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';

export type Timer = NonNullable<Awaited<ReturnType<typeof findTimer>>>;

/** A stopped timer keeps its row until its time is logged or discarded. */
export async function findTimer(database: Database) {
  const timer = await database
    .selectFrom('timers')
    .leftJoin('activities', 'activities.id', 'timers.activityId')
    .selectAll('timers')
    .select('title as activityTitle')
    .executeTakeFirst();
  return timer ?? null;
}

export async function insertTimer(
  transaction: Database,
  timer: Tables['timers'],
): Promise<void> {
  await transaction.insertInto('timers').values(timer).execute();
}

export async function updateTimer(
  database: Database,
  changes: Partial<Tables['timers']>,
): Promise<void> {
  await database.updateTable('timers').set(changes).execute();
}

export async function deleteTimer(database: Database): Promise<void> {
  await database.deleteFrom('timers').execute();
}
