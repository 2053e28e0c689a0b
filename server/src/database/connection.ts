import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Connection } from './statements';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
/** An open write transaction holds back every pull cursor, so an idle one is ended. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
/**
 * Compiling a statement takes longer than any statement of this server runs. PostgreSQL's default page
 * cost assumes a rotating disk, and makes a report on one project scan every project's records.
 */
const PLANNER_OPTIONS = '-c jit=off -c random_page_cost=1.1 -c work_mem=16MB';

/** The pool or an open transaction. Repositories take one as their first parameter. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export type Database = ReturnType<typeof connectDatabase>;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  options: pg.PoolConfig,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
    ...options,
  });
  pool.on('error', error =>
    logger.warn({ reason: error.message }, 'Idle PostgreSQL connection failed'),
  );
  // A connection that fails while checked out rejects its query, and also emits this event.
  pool.on('connect', connection => connection.on('error', () => {}));
  return pool;
}

export function createExecutor<Client extends Connection>(client: Client) {
  return drizzle({ client, casing: 'snake_case' });
}

export function connectDatabase(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
) {
  const pool = createPool(databaseUrl, logger, { max: poolSize });
  const database = createExecutor(pool);
  // drizzle does not release a connection whose BEGIN fails, so each outage would shrink the pool.
  database.transaction = async (operation, options) => {
    const connection = await pool.connect();
    return createExecutor(connection)
      .transaction(operation, options)
      .finally(() => connection.release());
  };
  return database;
}
