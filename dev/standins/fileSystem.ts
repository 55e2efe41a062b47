import { getBaseName } from '../../src/shared/lib';
import type { FileSystem } from '../../src/shared/ports';
import { useSimulator } from '../simulator';

const SIMULATED_FREE_BYTES = 16 * 1024 ** 3;

/** Files that the picker has handed out, by their `content://` source. */
export const pickedBlobs = new Map<string, Blob>();

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

async function openDirectory(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

async function resolveMissingAsNull<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && /NotFound|TypeMismatch/.test(error.name)) return null;
    throw error;
  }
}

export async function readBlob(path: string): Promise<Blob> {
  const pickedBlob = pickedBlobs.get(path);
  if (pickedBlob) return pickedBlob;
  const directory = await openDirectory(getParentPath(path));
  return (await directory.getFileHandle(getBaseName(path))).getFile();
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  if (useSimulator.getState().isDiskFull) throw new Error(`ENOSPC: cannot write ${path}`);
  const directory = await openDirectory(getParentPath(path), true);
  const writable = await (
    await directory.getFileHandle(getBaseName(path), { create: true })
  ).createWritable();
  await writable.write(blob);
  await writable.close();
}

export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const isControlled = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register('/file-worker.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await isControlled;
}

export const fileSystem: FileSystem = {
  dataDirectory: '/data',
  cacheDirectory: '/cache',
  toUri: (path) => `/files${path.split('/').map(encodeURIComponent).join('/')}`,
  getSize: async (path) => (await resolveMissingAsNull(readBlob(path)))?.size ?? null,
  getFreeSpace: async () => (useSimulator.getState().isDiskFull ? 0 : SIMULATED_FREE_BYTES),
  async makeDirectory(path) {
    await openDirectory(path, true);
  },
  async listDirectory(path) {
    const names: string[] = [];
    for await (const name of (await resolveMissingAsNull(openDirectory(path)))?.keys() ?? []) {
      names.push(name);
    }
    return names;
  },
  copyFile: async (source, targetPath) => writeBlob(targetPath, await readBlob(source)),
  async moveFile(sourcePath, targetPath) {
    await fileSystem.copyFile(sourcePath, targetPath);
    await fileSystem.remove(sourcePath);
  },
  async remove(path) {
    await resolveMissingAsNull(
      openDirectory(getParentPath(path)).then((directory) =>
        directory.removeEntry(getBaseName(path), { recursive: true }),
      ),
    );
  },
  readText: async (path) => (await readBlob(path)).text(),
  writeText: (path, text) => writeBlob(path, new Blob([text])),
};
