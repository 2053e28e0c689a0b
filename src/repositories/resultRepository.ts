import type { ResultValues } from '@waypost/domain';
import type { Insertable } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { REJECTED_RECORD_IDS } from './activityColumns';

export async function insertResult(
  transaction: Database,
  result: Insertable<Tables['results']>,
): Promise<void> {
  await transaction.insertInto('results').values(result).execute();
}

export async function findResult(database: Database, id: string) {
  const row = await database
    .selectFrom('results')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row && { ...row, values: JSON.parse(row.valuesJson) as ResultValues };
}

/** Leaves out voided and rejected results. */
export async function countOwnResults(
  database: Database,
  activityId: string,
  userId: string,
): Promise<number> {
  const { resultCount } = await database
    .selectFrom('results')
    .select(({ fn }) => fn.countAll<number>().as('resultCount'))
    .where('activityId', '=', activityId)
    .where('userId', '=', userId)
    .where('voidedAt', 'is', null)
    .where('id', 'not in', REJECTED_RECORD_IDS)
    .executeTakeFirstOrThrow();
  return resultCount;
}
