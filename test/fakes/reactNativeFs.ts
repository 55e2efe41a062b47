// An in-memory @dr.pogodin/react-native-fs. Where the platforms differ it follows the stricter
// one: `file://` is stripped but never decoded, and copying never overwrites.
import { posix } from 'node:path';

export const DocumentDirectoryPath = '/app/files';
export const CachesDirectoryPath = '/app/cache';

const contents = new Map<string, string>();
const directories = new Set<string>();
export const backupExclusions = new Set<string>();

export function resetDisk() {
  contents.clear();
  backupExclusions.clear();
  directories.clear();
  directories.add(DocumentDirectoryPath).add(CachesDirectoryPath);
}

/** Creates a file as another library or app would. `path` can be a content URI. */
export function seedFile(path: string, content = 'content') {
  contents.set(path, content);
}

export function listAllFiles() {
  return [...contents.keys()];
}

function stripScheme(path: string) {
  return path.replace(/^file:\/\//, '');
}

async function requireEntry(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
}

export async function exists(path: string) {
  return contents.has(stripScheme(path)) || directories.has(stripScheme(path));
}

export async function mkdir(path: string, options = { NSURLIsExcludedFromBackupKey: false }) {
  for (let directory = path; directory !== '/'; directory = posix.dirname(directory)) {
    directories.add(directory);
  }
  if (options.NSURLIsExcludedFromBackupKey) {
    backupExclusions.add(path);
  }
}

export async function readdir(path: string) {
  await requireEntry(path);
  return [...directories, ...contents.keys()]
    .filter((entry) => posix.dirname(entry) === path)
    .map((entry) => posix.basename(entry));
}

export async function readFile(path: string) {
  await requireEntry(path);
  return contents.get(stripScheme(path));
}

export async function writeFile(path: string, content: string) {
  await requireEntry(posix.dirname(path));
  contents.set(stripScheme(path), content);
}

export async function stat(path: string) {
  return { size: Buffer.byteLength(await readFile(path)) };
}

export async function unlink(path: string) {
  await requireEntry(path);
  for (const entry of [...directories, ...contents.keys()]) {
    if (`${entry}/`.startsWith(`${stripScheme(path)}/`)) {
      directories.delete(entry);
      contents.delete(entry);
    }
  }
}

export async function copyFile(source: string, targetPath: string) {
  if (await exists(targetPath)) {
    throw new Error(`An item with the same name already exists at '${targetPath}'`);
  }
  await writeFile(targetPath, await readFile(source));
}

export async function moveFile(sourcePath: string, targetPath: string) {
  await copyFile(sourcePath, targetPath);
  await unlink(sourcePath);
}

export async function getFSInfo() {
  return { totalSpace: 64e9, freeSpace: 8e9 };
}
