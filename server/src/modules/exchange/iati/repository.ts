import { and, isNull, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../../database/connection';
import { matchAnyId } from '../../../database/queries';
import { results, timeEntries, updates } from '../../../database/schema';

/** Returns the date in `timeZone` of each activity's first record that is not voided, by activity id. */
export async function findActualStartDates(
  executor: Executor,
  activityIds: string[],
  timeZone: string,
) {
  const selectDates = (
    table: typeof timeEntries | typeof updates | typeof results,
    firstDate: SQLWrapper,
  ) => sql`
    select ${table.activityId} as id, ${firstDate} as date from ${table}
    where ${and(matchAnyId(table.activityId, activityIds), isNull(table.voidedAt))}
    group by ${table.activityId}`;
  const selectCreationDates = (table: typeof updates | typeof results) =>
    selectDates(
      table,
      sql`(min(${table.createdAt}) at time zone ${timeZone})::date`,
    );
  const { rows } = await executor.execute<{ id: string; date: string }>(sql`
    select id, min(date)::text as date from (
      ${selectDates(timeEntries, sql`min(${timeEntries.date})`)}
      union all ${selectCreationDates(updates)}
      union all ${selectCreationDates(results)}
    ) as first_dates
    group by id
  `);
  return new Map(rows.map(({ id, date }) => [id, date]));
}
