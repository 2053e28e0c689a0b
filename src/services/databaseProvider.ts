export type SqlValue = string | number | null;

export interface SqlConnection {
  executeSql: (
    sql: string,
    parameters: readonly SqlValue[],
  ) => Promise<Record<string, unknown>[]>;
  close: () => Promise<void>;
}

export interface DatabaseProvider {
  /** Creates the file if needed. Rejects, and changes nothing, when `encryptionKey` does not open it. */
  openDatabase: (name: string, encryptionKey: string) => Promise<SqlConnection>;
  /** The database must be closed. */
  deleteDatabase: (name: string) => Promise<void>;
}
