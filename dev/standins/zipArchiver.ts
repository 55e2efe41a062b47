import { BlobReader, BlobWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import type { FileSystem, ZipArchiver } from '../../src/shared/ports';

const ZIP_OPTIONS = { useWebWorkers: false, checkSignature: true };

interface BlobStore {
  readBlob(path: string): Promise<Blob>;
  /** Creates missing parent directories. */
  writeBlob(path: string, blob: Blob): Promise<void>;
}

export function createZipArchiver(
  files: FileSystem,
  { readBlob, writeBlob }: BlobStore,
): ZipArchiver {
  async function listFilesRecursively(path: string): Promise<string[]> {
    if ((await files.getSize(path)) !== null) return [path];
    const names = await files.listDirectory(path);
    return (await Promise.all(names.map((name) => listFilesRecursively(`${path}/${name}`)))).flat();
  }

  async function readEntries(archivePath: string) {
    return new ZipReader(new BlobReader(await readBlob(archivePath)), ZIP_OPTIONS).getEntries();
  }

  return {
    async createArchive(directory, archivePath, onProgress) {
      const writer = new ZipWriter(new BlobWriter(), ZIP_OPTIONS);
      const paths = await listFilesRecursively(directory);
      for (const [index, path] of paths.entries()) {
        await writer.add(path.slice(directory.length + 1), new BlobReader(await readBlob(path)));
        onProgress((index + 1) / paths.length);
      }
      await writeBlob(archivePath, await writer.close());
    },
    async extractArchive(archivePath, directory, onProgress) {
      const entries = await readEntries(archivePath);
      for (const [index, entry] of entries.entries()) {
        if (entry.filename.split('/').includes('..')) {
          throw new Error(`Unsafe entry path ${entry.filename}`);
        }
        if (!entry.directory) {
          await writeBlob(`${directory}/${entry.filename}`, await entry.getData(new BlobWriter()));
        }
        onProgress((index + 1) / entries.length);
      }
    },
    getUncompressedSize: async (archivePath) =>
      (await readEntries(archivePath)).reduce((total, entry) => total + entry.uncompressedSize, 0),
  };
}
