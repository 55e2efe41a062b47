import { createTaskQueue } from '../lib';
import type { SqlConnection, SqlValue } from '../ports';

/** The first argument of every repository function. */
export interface SqlExecutor {
  execute(statement: string, parameters?: SqlValue[]): Promise<void>;
  selectAll<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  selectOne<Row>(statement: string, parameters?: SqlValue[]): Promise<Row | null>;
}

type Operation<Result> = (sql: SqlExecutor) => Promise<Result>;

/** Operations run one at a time, in call order. Nesting one inside another deadlocks. */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs the operation in a transaction. The result is durable once the promise resolves. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  close(): Promise<void>;
}

function createExecutor(connection: SqlConnection): SqlExecutor {
  async function selectAll<Row>(statement: string, parameters: SqlValue[] = []) {
    return (await connection.execute(statement, parameters)) as Row[];
  }
  return {
    selectAll,
    async selectOne<Row>(statement: string, parameters?: SqlValue[]) {
      return (await selectAll<Row>(statement, parameters))[0] ?? null;
    },
    async execute(statement, parameters) {
      await selectAll(statement, parameters);
    },
  };
}

async function rollBackTransaction(sql: SqlExecutor): Promise<void> {
  try {
    await sql.execute('ROLLBACK');
  } catch (error) {
    // SQLite has already rolled back after SQLITE_FULL and SQLITE_IOERR.
    if (!String(error).includes('no transaction is active')) throw error;
  }
}

async function runTransaction<Result>(sql: SqlExecutor, operation: Operation<Result>) {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    await rollBackTransaction(sql);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const sql = createExecutor(connection);
  const enqueueTask = createTaskQueue();
  return {
    read: (operation) => enqueueTask(() => operation(sql)),
    write: (operation) => enqueueTask(() => runTransaction(sql, operation)),
    close: () => enqueueTask(() => connection.close()),
  };
}
