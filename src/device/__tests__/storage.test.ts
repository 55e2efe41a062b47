import { open } from '@op-engineering/op-sqlite';
import { subscribe, unzip, zip } from 'react-native-zip-archive';
import { backupExclusions, resetDisk, seedFile } from '../../../test/fakes/reactNativeFs';
import { databaseFile } from '../storage/databaseFile';
import { fileSystem } from '../storage/fileSystem';
import { zipArchiver } from '../storage/zipArchiver';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/fakes/reactNativeFs'),
);
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('react-native-zip-archive', () => ({
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const { dataDirectory, cacheDirectory } = fileSystem;

beforeEach(resetDisk);

describe('fileSystem', () => {
  it('excludes dataDirectory from backup when a subdirectory creates it', async () => {
    await fileSystem.makeDirectory(`${dataDirectory}/attachments`);
    expect(backupExclusions).toContain(dataDirectory);
  });

  it('percent-encodes reserved characters in a URI', () => {
    expect(fileSystem.toUri('/a b/#2 100%?.pdf')).toBe('file:///a%20b/%232%20100%25%3F.pdf');
  });
});

describe('databaseFile', () => {
  it('opens in a directory that is excluded from backup', async () => {
    await databaseFile.open();
    expect(open).toHaveBeenLastCalledWith({ name: 'jotback.db', location: dataDirectory });
    expect(backupExclusions).toContain(dataDirectory);
  });

  it('unwraps the rows of a result', async () => {
    open.mockReturnValue({ execute: async (_sql, [value]) => ({ rows: [{ value }] }) });
    const connection = await databaseFile.open();
    expect(await connection.execute('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
  });

  it('has no size before the file exists', async () => {
    expect(await databaseFile.getSize()).toBeNull();
  });

  it('copies the write-ahead log with the database', async () => {
    seedFile(`${dataDirectory}/jotback.db`);
    seedFile(`${dataDirectory}/jotback.db-wal`);
    expect(await databaseFile.copyTo(cacheDirectory)).toEqual([
      `${cacheDirectory}/jotback.db`,
      `${cacheDirectory}/jotback.db-wal`,
    ]);
  });

  it('replaces an earlier copy', async () => {
    seedFile(`${dataDirectory}/jotback.db`, 'old');
    await databaseFile.copyTo(cacheDirectory);
    seedFile(`${dataDirectory}/jotback.db`, 'new');
    const paths = await databaseFile.copyTo(cacheDirectory);
    expect(await Promise.all(paths.map(fileSystem.readText))).toEqual(['new']);
  });
});

describe('zipArchiver', () => {
  const listeners = new Set();
  subscribe.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  it('forwards progress as a fraction', async () => {
    zip.mockImplementation(async () => listeners.forEach((emit) => emit({ progress: 0.5 })));
    const onProgress = jest.fn();
    await zipArchiver.createArchive('/in', '/out.zip', onProgress);
    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });

  it('unsubscribes when extraction fails', async () => {
    unzip.mockRejectedValue(new Error('ERR_UNSAFE_PATH'));
    await expect(zipArchiver.extractArchive('/in.zip', '/out', jest.fn())).rejects.toThrow(
      'ERR_UNSAFE_PATH',
    );
    expect(listeners.size).toBe(0);
  });
});
