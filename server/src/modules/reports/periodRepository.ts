import { and, gte, lt, lte, sql, type Column } from 'drizzle-orm';

/** Calendar dates, both inclusive. An absent end is open. */
export interface Period {
  from?: string;
  to?: string;
}

export function matchDateInPeriod(column: Column, { from, to }: Period) {
  return and(
    from ? gte(column, from) : undefined,
    to ? lte(column, to) : undefined,
  );
}

/** Converts the bounds instead of the column, so that the column's index applies. */
export function matchInstantInPeriod(
  column: Column,
  { from, to }: Period,
  timeZone: string,
) {
  const getMidnight = (date: string, dayOffset: number) =>
    sql`(${date}::date + ${dayOffset}::integer)::timestamp at time zone ${timeZone}`;
  return and(
    from ? gte(column, getMidnight(from, 0)) : undefined,
    to ? lt(column, getMidnight(to, 1)) : undefined,
  );
}
