import pg from 'pg';

/** Connection failures, lack of resources, shutdown, and a transaction that lost a deadlock. */
const TEMPORARY_SQL_STATE = /^(08|53|57P|40|25006)/;
const NETWORK_ERROR_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)$/;
/** pg gives these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client .* not queryable)/;

export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return (
      error.severity === 'FATAL' || TEMPORARY_SQL_STATE.test(error.code ?? '')
    );
  }
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    ('code' in error && NETWORK_ERROR_CODE.test(String(error.code))) ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    isDatabaseOutage(error.cause)
  );
}
