import { CompiledQuery, type DatabaseConnection, type Driver } from 'kysely';
import type { SqlConnection, SqlValue } from '../services/databaseProvider';

/** Kysely serialises access to the single connection, so no statement joins another's transaction. */
export function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      return {
        rows: (await sqlConnection.executeSql(
          sql,
          parameters as SqlValue[],
        )) as Row[],
      };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported by the SQLite driver');
    },
  };

  async function executeStatement(sql: string) {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: () => executeStatement('begin immediate'),
    commitTransaction: () => executeStatement('commit'),
    // On a full disk SQLite rolls back by itself; the failure of this statement would hide that cause.
    rollbackTransaction: () => executeStatement('rollback').catch(() => {}),
    destroy: () => sqlConnection.close(),
  };
}
