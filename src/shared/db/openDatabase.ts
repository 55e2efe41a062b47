import type { DatabaseFile, KeyValueStore } from '../ports';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';

const PAGE_BYTES = 4096;
const CORRUPTION_PATTERN = /disk image is malformed|malformed database schema|not a database/i;
const DATABASE_CREATED_KEY = 'databaseCreated';

class UnusableDatabaseError extends Error {
  override name = 'UnusableDatabaseError';

  constructor(
    readonly problem: DatabaseProblem,
    message: string,
  ) {
    super(message);
  }
}

export type DatabaseProblem = 'damaged' | 'newer' | 'unavailable';

export function classifyDatabaseError(error: unknown): DatabaseProblem {
  if (error instanceof UnusableDatabaseError) return error.problem;
  return CORRUPTION_PATTERN.test(String(error)) ? 'damaged' : 'unavailable';
}

async function readSchemaVersion(database: Database): Promise<number> {
  const row = await database.read((sql) =>
    sql.selectOne<{ user_version: number }>('PRAGMA user_version'),
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new UnusableDatabaseError(
      'newer',
      `user_version ${version} exceeds the supported ${MIGRATIONS.length}`,
    );
  }
  return version;
}

/** SQLite would read the missing bytes as zeros. The write-ahead log may still hold the page. */
async function repairPartialPage(database: Database, file: DatabaseFile): Promise<void> {
  await database.read((sql) => sql.execute('PRAGMA wal_checkpoint'));
  const sizeBytes = (await file.getSize()) ?? 0;
  if (sizeBytes % PAGE_BYTES !== 0) {
    throw new UnusableDatabaseError('damaged', `Database size ${sizeBytes} ends inside a page`);
  }
}

function configureConnection(database: Database): Promise<void> {
  return database.read(async (sql) => {
    await sql.execute('PRAGMA journal_mode = WAL');
    await sql.execute('PRAGMA synchronous = FULL');
    // On iOS, plain fsync leaves data in the drive's cache.
    await sql.execute('PRAGMA fullfsync = ON');
    await sql.execute('PRAGMA foreign_keys = ON');
    await sql.execute('PRAGMA secure_delete = ON');
    // Android gives SQLite no writable directory for temporary files.
    await sql.execute('PRAGMA temp_store = MEMORY');
  });
}

async function migrateSchema(database: Database, currentVersion: number): Promise<void> {
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < currentVersion) continue;
    await database.write(async (sql) => {
      for (const statement of statements) await sql.execute(statement);
      await sql.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Rejects, leaving the file untouched, if it is damaged or newer. */
export async function openDatabase(
  file: DatabaseFile,
  keyValueStore: KeyValueStore,
): Promise<Database> {
  const [sizeBytes, wasCreated] = await Promise.all([
    file.getSize(),
    keyValueStore.getItem(DATABASE_CREATED_KEY),
  ]);
  // SQLite would treat a file truncated to nothing as a new database.
  if (wasCreated && sizeBytes !== null && sizeBytes < PAGE_BYTES) {
    throw new UnusableDatabaseError('damaged', `Database file is truncated to ${sizeBytes} bytes`);
  }

  const database = createDatabase(await file.open());
  try {
    const version = await readSchemaVersion(database);
    if ((sizeBytes ?? 0) % PAGE_BYTES !== 0) await repairPartialPage(database, file);
    await configureConnection(database);
    await migrateSchema(database, version);
    if (!wasCreated) await keyValueStore.setItem(DATABASE_CREATED_KEY, 'true');
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
