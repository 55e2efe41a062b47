import { posix } from 'node:path';

export function createMemoryFileSystem() {
  const contents = new Map();
  const directories = new Set(['/']);

  function readBytes(path) {
    if (!contents.has(path)) throw new Error(`ENOENT: no such file ${path}`);
    return contents.get(path);
  }

  function writeBytes(path, bytes) {
    if (!directories.has(posix.dirname(path))) throw new Error(`ENOENT: no directory for ${path}`);
    if (bytes.length > files.freeSpace) throw new Error(`ENOSPC: cannot write ${path}`);
    contents.set(path, bytes);
  }

  const files = {
    dataDirectory: '/data',
    cacheDirectory: '/cache',
    freeSpace: 2 ** 34,

    toUri: (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`,
    getSize: async (path) => contents.get(path)?.length ?? null,
    getFreeSpace: async () => files.freeSpace,
    async makeDirectory(path) {
      for (let parent = path; !directories.has(parent); parent = posix.dirname(parent)) {
        directories.add(parent);
      }
    },
    listDirectory: async (path) =>
      [...directories, ...contents.keys()]
        .filter((entry) => posix.dirname(entry) === path)
        .map((entry) => posix.basename(entry)),
    copyFile: async (source, targetPath) => writeBytes(targetPath, readBytes(source)),
    async moveFile(sourcePath, targetPath) {
      if (!directories.has(posix.dirname(targetPath))) {
        throw new Error(`ENOENT: no directory for ${targetPath}`);
      }
      contents.set(targetPath, readBytes(sourcePath));
      contents.delete(sourcePath);
    },
    async remove(path) {
      if (contents.delete(path) || !directories.delete(path)) return;
      files.listFiles(path).forEach((entry) => contents.delete(entry));
      [...directories]
        .filter((entry) => entry.startsWith(`${path}/`))
        .forEach((entry) => directories.delete(entry));
    },
    readText: async (path) => readBytes(path).toString(),
    writeText: async (path, text) => writeBytes(path, Buffer.from(text)),

    readBytes,
    async createFile(path, bytes) {
      await files.makeDirectory(posix.dirname(path));
      writeBytes(path, Buffer.from(bytes));
    },
    listFiles: (directory) =>
      [...contents.keys()].filter((path) => path.startsWith(`${directory}/`)).sort(),
  };
  return files;
}
