import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../../shared/ports';
import { encodeFileUri } from '../uris';

const dataDirectory = `${DocumentDirectoryPath}/jotback`;

async function makeDirectory(path: string): Promise<void> {
  // iOS flags only the directory that `mkdir` names, not the parents that it creates.
  await mkdir(dataDirectory, { NSURLIsExcludedFromBackupKey: true });
  await mkdir(path);
}

async function remove(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const fileSystem: FileSystem = {
  dataDirectory,
  // A subdirectory, because libraries keep their own files in the system's cache directory.
  cacheDirectory: `${CachesDirectoryPath}/jotback`,
  toUri: encodeFileUri,
  getSize: async (path) => ((await exists(path)) ? (await stat(path)).size : null),
  getFreeSpace: async () => (await getFSInfo()).freeSpace,
  makeDirectory,
  listDirectory: async (path) => ((await exists(path)) ? readdir(path) : []),
  copyFile,
  moveFile,
  remove,
  readText: (path) => readFile(path, 'utf8'),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
};
