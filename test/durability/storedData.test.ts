import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sweepUnownedFiles } from '../../src/entities/message';
import { createPreviewQuery } from '../../src/features/previews';
import { classifyDatabaseError } from '../../src/shared/db';
import expectedContent from '../fixtures/v1/expected.json';
import { restoreFromBytes, snapshotContent } from '../support/backups';
import { createDiskDatabaseFile } from '../support/diskDatabase';
import {
  createTestContext,
  listStoredPaths,
  searchNotes,
  selectRows,
} from '../support/testContext';
import { createTestServices } from '../support/testServices';

// These fixtures are what version 1 stored. Never regenerate them.
const FIXTURE_DIRECTORY = path.resolve(__dirname, '../fixtures/v1');

let directory;
let databasePath;
let services;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'jotback-'));
  databasePath = path.join(directory, 'jotback.db');
  services = createTestServices(createDiskDatabaseFile(databasePath));
  copyFileSync(path.join(FIXTURE_DIRECTORY, 'jotback.db'), databasePath);
  for (const name of readdirSync(path.join(FIXTURE_DIRECTORY, 'attachments'))) {
    await services.files.createFile(
      `/data/attachments/${name}`,
      readFileSync(path.join(FIXTURE_DIRECTORY, 'attachments', name)),
    );
  }
  await services.keyValueStore.setItem('databaseCreated', 'true');
});

afterEach(() => rmSync(directory, { recursive: true }));

async function runApp(operation) {
  const context = await createTestContext(services);
  return operation(context).finally(() => context.database.close());
}

async function expectRefusal(expectedProblem) {
  const bytes = readFileSync(databasePath);
  const storedPaths = listStoredPaths(services);
  expect(await runApp(sweepUnownedFiles).catch(classifyDatabaseError)).toBe(expectedProblem);
  expect(readFileSync(databasePath).equals(bytes)).toBe(true);
  expect(listStoredPaths(services)).toEqual(storedPaths);
}

describe('version 1', () => {
  it('opens its database whole', async () => {
    expect(await runApp(snapshotContent)).toMatchObject(expectedContent);
  });

  it('searches its index', async () => {
    expect(await runApp((context) => searchNotes(context, 'CAFE'))).toMatchObject([
      { text: 'An edited reply about the Café' },
    ]);
  });

  it('reads its link previews', async () => {
    expect(
      await runApp((context) => createPreviewQuery(context, 'https://example.org/tea').queryFn()),
    ).toMatchObject({ title: 'Tea' });
  });

  it('restores its backup whole', async () => {
    const context = await createTestContext();
    await restoreFromBytes(context, readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.zip')));
    expect(await snapshotContent(context)).toMatchObject(expectedContent);
  });
});

it.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
])('opens with %s = %s', async (name, expected) => {
  expect(await runApp((context) => selectRows(context, `PRAGMA ${name}`))).toEqual([
    { [name]: expected },
  ]);
});

it.each([0, 50, 4096, 50_000])(
  'refuses a database truncated to %i bytes, and keeps everything',
  (sizeBytes) => {
    truncateSync(databasePath, sizeBytes);
    return expectRefusal('damaged');
  },
);

it('refuses a database that lacks only the end of its last page', () => {
  truncateSync(databasePath, readFileSync(databasePath).length - 10);
  return expectRefusal('damaged');
});

it('refuses a database from a newer version, and keeps everything', async () => {
  await runApp((context) => selectRows(context, 'PRAGMA user_version = 999'));
  await expectRefusal('newer');
});

it('sweeps no attachment when the database is missing, on that start or the next', async () => {
  const storedPaths = listStoredPaths(services);
  rmSync(databasePath);
  await runApp(sweepUnownedFiles);
  await runApp(sweepUnownedFiles);
  expect(listStoredPaths(services)).toEqual(storedPaths);
});
