/** Real SQLite in memory. A database outlives `close`, as a file does. */
export function createFakeDatabases(sqlite3) {
  const databasesByName = new Map();
  return {
    databasesByName,
    async openDatabase(name, encryptionKey) {
      if (!databasesByName.has(name)) {
        databasesByName.set(name, {
          encryptionKey,
          database: new sqlite3.oo1.DB(),
        });
      }
      const { database, encryptionKey: expectedKey } =
        databasesByName.get(name);
      if (encryptionKey !== expectedKey) {
        throw new Error('file is not a database');
      }
      return {
        executeSql: async (sql, parameters) =>
          database.selectObjects(
            sql,
            parameters.length > 0 ? parameters : undefined,
          ),
        close: async () => {},
      };
    },
    async deleteDatabase(name) {
      databasesByName.get(name)?.database.close();
      databasesByName.delete(name);
    },
  };
}
