import type { AppContext } from '../../shared/context';
import { createId, getExtension, UserFacingError } from '../../shared/lib';
import type { FileSystem } from '../../shared/ports';
import { strings } from '../../shared/strings';

// The `unowned_files` table lists every file that no attachment row owns: a path enters it before
// the file is written and when its row is deleted, and leaves it when a row is inserted. Only
// listed paths are ever removed, so a lost or replaced database cannot cost an attachment.

const ATTACHMENT_DIRECTORY = 'attachments';
// Android reports reserved blocks as free, and the database needs space to commit.
const FREE_SPACE_MARGIN_BYTES = 20 * 1024 * 1024;

/** Unowned paths that a running operation is still writing. */
const reservedPaths = new Set<string>();

export function createAttachmentPath(fileName: string): string {
  return `${ATTACHMENT_DIRECTORY}/${createId()}${getExtension(fileName).toLowerCase()}`;
}

export function getAbsolutePath(files: FileSystem, relativePath: string): string {
  return `${files.dataDirectory}/${relativePath}`;
}

export function getShareDirectory(files: FileSystem): string {
  return `${files.cacheDirectory}/share`;
}

export async function hasFreeSpace(files: FileSystem, sizeBytes: number): Promise<boolean> {
  return (await files.getFreeSpace()) >= sizeBytes + FREE_SPACE_MARGIN_BYTES;
}

export async function requireFreeSpace(files: FileSystem, sizeBytes: number): Promise<void> {
  if (!(await hasFreeSpace(files, sizeBytes))) {
    throw new UserFacingError(strings.errors.notEnoughStorage);
  }
}

/** Never rejects: a path that cannot be removed is logged and stays listed for the next sweep. */
export async function sweepUnownedFiles({ database, files, logError }: AppContext): Promise<void> {
  try {
    // Filtered inside the read, because a reservation can commit and end right after it.
    const paths = await database.read(async (sql) => {
      const rows = await sql.selectAll<{ path: string }>('SELECT path FROM unowned_files');
      return rows.map((row) => row.path).filter((path) => !reservedPaths.has(path));
    });
    if (paths.length === 0) return;

    const removedPaths: string[] = [];
    for (const path of paths) {
      await files
        .remove(getAbsolutePath(files, path))
        .then(() => removedPaths.push(path), logError);
    }
    await files.remove(getShareDirectory(files));
    await database.write((sql) =>
      sql.execute('DELETE FROM unowned_files WHERE path IN (SELECT value FROM json_each(?))', [
        JSON.stringify(removedPaths),
      ]),
    );
  } catch (error) {
    logError(error);
  }
}

/**
 * Runs `operation`, which writes files at `relativePaths` and then inserts their rows. A file left
 * without a row is removed afterwards or, after a crash, at the next start.
 */
export async function writeAttachmentFiles<Result>(
  context: AppContext,
  relativePaths: string[],
  operation: () => Promise<Result>,
): Promise<Result> {
  const { database, files } = context;
  relativePaths.forEach((path) => reservedPaths.add(path));
  try {
    await database.write((sql) =>
      sql.execute('INSERT INTO unowned_files SELECT value FROM json_each(?)', [
        JSON.stringify(relativePaths),
      ]),
    );
    await files.makeDirectory(getAbsolutePath(files, ATTACHMENT_DIRECTORY));
    return await operation();
  } finally {
    relativePaths.forEach((path) => reservedPaths.delete(path));
    await sweepUnownedFiles(context);
  }
}
