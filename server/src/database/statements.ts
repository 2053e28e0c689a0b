import { createHash } from 'node:crypto';
import type pg from 'pg';

/** The pool, or the connection of an open transaction. */
export type Connection = pg.Pool | pg.PoolClient;

/**
 * Declares SQL that PostgreSQL parses and plans once per connection. The paths that every phone
 * calls use this, because building a query for each request costs more than running it.
 */
export function defineStatement<Row extends pg.QueryResultRow = never>(
  text: string,
) {
  const name = createHash('sha256').update(text).digest('base64url');
  return async (connection: Connection, values: unknown[]): Promise<Row[]> =>
    (await connection.query<Row>({ name, text, values })).rows;
}

/** Runs `operation` in a READ COMMITTED transaction, for the statements of `defineStatement`. */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  operation: (connection: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.connect();
  try {
    await connection.query('begin isolation level read committed');
    const result = await operation(connection);
    await connection.query('commit');
    connection.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, also when the connection itself has failed.
    connection.release(true);
    throw error;
  }
}
