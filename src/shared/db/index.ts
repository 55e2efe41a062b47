export type { Database, SqlExecutor } from './database';
export { classifyDatabaseError, openDatabase, type DatabaseProblem } from './openDatabase';
