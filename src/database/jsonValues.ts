import { sql } from 'kysely';

/** The right side of `in`. One JSON parameter has no length limit and compiles in constant time. */
export function selectJsonValues(values: readonly string[]) {
  return sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
}
