/** Real SQLite in memory. Its contents outlive `close`, so a test can restart the app on it. */
export function createMemoryDatabaseFile() {
  const sqlite = new globalThis.sqlite3.oo1.DB(':memory:');
  const connection = {
    execute: async (sql, parameters) =>
      sqlite
        .selectObjects(sql, parameters.length > 0 ? parameters : undefined)
        .map((row) => ({ ...row })),
    close: async () => {},
  };
  return { sqlite, connection, open: async () => connection, getSize: async () => null };
}
