import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '../../src/shared/ports';

const FILE_NAME = '/jotback.db';

const poolPromise = initializeSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs({}));
let database: Database | null = null;

const methods = {
  async open() {
    database = new (await poolPromise).OpfsSAHPoolDb(FILE_NAME);
    // This VFS has no shared memory, so WAL needs an exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
  },
  async execute(sql: string, parameters: SqlValue[]) {
    if (!database) throw new Error('The database is not open');
    return database.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as SqlRow[];
  },
  async close() {
    database?.close();
  },
  async exportFiles() {
    const pool = await poolPromise;
    return Promise.all(
      pool.getFileNames().map(async (name) => ({ name, bytes: await pool.exportFile(name) })),
    );
  },
};

export type WorkerMethods = typeof methods;

self.onmessage = ({
  data,
}: MessageEvent<{ id: number; method: keyof WorkerMethods; parameters: [string, SqlValue[]] }>) => {
  methods[data.method](...data.parameters).then(
    (result) => self.postMessage({ id: data.id, result }),
    (error: unknown) => self.postMessage({ id: data.id, error: String(error) }),
  );
};
