import { statSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';

export function createDiskDatabaseFile(path) {
  return {
    async open() {
      const sqlite = new Database(path);
      // This build has no shared memory, so WAL needs an exclusive lock.
      sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
      return {
        execute: async (sql, parameters) => sqlite.all(sql, parameters),
        close: async () => sqlite.close(),
      };
    },
    getSize: async () => statSync(path, { throwIfNoEntry: false })?.size ?? null,
  };
}
