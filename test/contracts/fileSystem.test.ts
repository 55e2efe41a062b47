import { fileURLToPath } from 'node:url';
import { fileSystem } from '../../src/device/storage/fileSystem';
import { resetDisk } from '../fakes/reactNativeFs';
import { createMemoryFileSystem } from '../support/memoryFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../fakes/reactNativeFs'));

function createDeviceFileSystem() {
  resetDisk();
  return fileSystem;
}

describe.each([
  ['in-memory file system', createMemoryFileSystem],
  ['react-native-fs adapter', createDeviceFileSystem],
])('FileSystem: %s', (_name, createFileSystem) => {
  let files;
  let root;

  beforeEach(async () => {
    files = createFileSystem();
    root = files.dataDirectory;
    await files.makeDirectory(root);
    await files.writeText(`${root}/tea.txt`, 'thé');
  });

  it('measures a file in bytes', async () => {
    expect(await files.getSize(`${root}/tea.txt`)).toBe(4);
  });

  it('distinguishes an empty file from a missing one', async () => {
    await files.writeText(`${root}/empty`, '');
    expect(await files.getSize(`${root}/empty`)).toBe(0);
    expect(await files.getSize(`${root}/missing`)).toBeNull();
  });

  it('replaces the content on write', async () => {
    await files.writeText(`${root}/tea.txt`, '🍵');
    expect(await files.readText(`${root}/tea.txt`)).toBe('🍵');
  });

  it('rejects reading a missing file', async () => {
    await expect(files.readText(`${root}/missing`)).rejects.toThrow();
  });

  it('creates missing parent directories', async () => {
    await files.makeDirectory(`${root}/a/b`);
    expect(await files.listDirectory(`${root}/a`)).toEqual(['b']);
  });

  it('keeps the entries of a directory that is created again', async () => {
    await files.makeDirectory(root);
    expect(await files.listDirectory(root)).toEqual(['tea.txt']);
  });

  it('lists a missing directory as empty', async () => {
    expect(await files.listDirectory(`${root}/missing`)).toEqual([]);
  });

  it('keeps a copy after its source is removed', async () => {
    await files.copyFile(`${root}/tea.txt`, `${root}/copy.txt`);
    await files.remove(`${root}/tea.txt`);
    expect(await files.readText(`${root}/copy.txt`)).toBe('thé');
  });

  it('leaves no source after a move', async () => {
    await files.moveFile(`${root}/tea.txt`, `${root}/moved.txt`);
    expect(await files.listDirectory(root)).toEqual(['moved.txt']);
  });

  it.each(['copyFile', 'moveFile'])('rejects %s from a missing source', async (method) => {
    await expect(files[method](`${root}/missing`, `${root}/target`)).rejects.toThrow();
  });

  it.each(['copyFile', 'moveFile'])('rejects %s into a missing directory', async (method) => {
    await expect(files[method](`${root}/tea.txt`, `${root}/missing/target`)).rejects.toThrow();
  });

  it('removes a directory recursively, but not a sibling with its prefix', async () => {
    await files.makeDirectory(`${root}/tea/green`);
    await files.writeText(`${root}/tea/green/sencha`, 'x');
    await files.remove(`${root}/tea`);
    expect(await files.getSize(`${root}/tea/green/sencha`)).toBeNull();
    expect(await files.listDirectory(root)).toEqual(['tea.txt']);
  });

  it('accepts the removal of a missing path', async () => {
    await expect(files.remove(`${root}/missing`)).resolves.toBeUndefined();
  });

  it('keeps dataDirectory when cacheDirectory is removed', async () => {
    await files.makeDirectory(files.cacheDirectory);
    await files.remove(files.cacheDirectory);
    expect(await files.listDirectory(root)).toEqual(['tea.txt']);
  });

  it('reports free space as a number', async () => {
    expect(await files.getFreeSpace()).toBeGreaterThan(0);
  });

  describe.each(['Счёт #2 100%.pdf', 'a%20b.txt', 'LICENSE'])('a file named %s', (name) => {
    it('is listed under that name', async () => {
      await files.copyFile(`${root}/tea.txt`, `${root}/${name}`);
      expect(await files.listDirectory(root)).toContain(name);
    });

    it('has a URI that decodes to its path', () => {
      expect(fileURLToPath(files.toUri(`${root}/${name}`))).toBe(`${root}/${name}`);
    });
  });
});
