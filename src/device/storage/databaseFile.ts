import { open } from '@op-engineering/op-sqlite';
import type { DatabaseFile, SqlConnection, SqlRow } from '../../shared/ports';
import { fileSystem } from './fileSystem';

const DATABASE_NAME = 'jotback.db';

async function openConnection(): Promise<SqlConnection> {
  // op-sqlite would create the directory itself, without excluding it from cloud backup.
  await fileSystem.makeDirectory(fileSystem.dataDirectory);
  const database = open({ name: DATABASE_NAME, location: fileSystem.dataDirectory });
  return {
    async execute(sql, parameters) {
      const { rows } = await database.execute(sql, parameters);
      // The schema has no BLOB column, so no value is an ArrayBuffer.
      return rows as SqlRow[];
    },
    close: () => database.closeAsync(),
  };
}

async function copyTo(directory: string): Promise<string[]> {
  await fileSystem.makeDirectory(directory);
  const copiedPaths: string[] = [];
  for (const fileName of [DATABASE_NAME, `${DATABASE_NAME}-wal`]) {
    const sourcePath = `${fileSystem.dataDirectory}/${fileName}`;
    const targetPath = `${directory}/${fileName}`;
    // iOS refuses to overwrite the copy from an earlier call.
    await fileSystem.remove(targetPath);
    if ((await fileSystem.getSize(sourcePath)) !== null) {
      await fileSystem.copyFile(sourcePath, targetPath);
      copiedPaths.push(targetPath);
    }
  }
  return copiedPaths;
}

export const databaseFile: DatabaseFile = {
  open: openConnection,
  getSize: () => fileSystem.getSize(`${fileSystem.dataDirectory}/${DATABASE_NAME}`),
  copyTo,
};
