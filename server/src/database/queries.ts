import { createSearchPattern } from '@waypost/domain';
import { eq, like, sql, type Column, type SQL } from 'drizzle-orm';

/** Returns no condition for an absent filter value, which `and` then skips. */
export function matchOptional(
  column: Column,
  value: string | boolean | undefined,
): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

export function matchSearch(
  searchTextColumn: Column,
  search: string | undefined,
): SQL | undefined {
  return search
    ? like(searchTextColumn, createSearchPattern(search))
    : undefined;
}

/** Sends `ids` as one array parameter, so the statement's size does not depend on their count. */
export function matchAnyId(column: Column, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

export function getPageOffset({
  page,
  pageSize,
}: {
  page: number;
  pageSize: number;
}): number {
  return (page - 1) * pageSize;
}

/** For statements that always return a row, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (!row) {
    throw new Error('Expected the statement to return one row, received none');
  }
  return row;
}
