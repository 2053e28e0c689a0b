import type { ResultValues } from '@waypost/domain';
import type { Insertable } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';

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

/** The server's count for the other users plus the user's own results, so that none counts twice. */
export async function countTeamResults(
  database: Database,
  activityId: string,
  userId: string,
): Promise<number> {
  const totals = await database
    .selectFrom('activityTotals')
    .select('otherUserResultCount')
    .where('activityId', '=', activityId)
    .executeTakeFirst();
  const ownResults = await database
    .selectFrom('results')
    .leftJoin('outbox', 'outbox.recordId', 'results.id')
    .select('id')
    .where('results.activityId', '=', activityId)
    .where('userId', '=', userId)
    .where('voidedAt', 'is', null)
    .where('failureCause', 'is not', 'rejected')
    .execute();
  return (totals?.otherUserResultCount ?? 0) + ownResults.length;
}
