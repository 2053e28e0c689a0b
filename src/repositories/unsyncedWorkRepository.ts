import type { Database } from '../database/connection';

/** A record counts once, whether it, its files or both are unsent. */
export async function countUnsentRecords(database: Database): Promise<number> {
  const unsentRecords = database
    .selectFrom('outbox')
    .select('recordId')
    .union(database.selectFrom('uploads').select('recordId'));
  const { recordCount } = await database
    .selectFrom(unsentRecords.as('unsent'))
    .select(({ fn }) => fn.countAll<number>().as('recordCount'))
    .executeTakeFirstOrThrow();
  return recordCount;
}

/** Counts what exists only on this phone: unsent records, drafts and a running timer. */
export async function countUnsyncedWork(database: Database): Promise<number> {
  const drafts = await database.selectFrom('drafts').select('id').execute();
  const timers = await database
    .selectFrom('timers')
    .select('activityId')
    .execute();
  return (await countUnsentRecords(database)) + drafts.length + timers.length;
}
