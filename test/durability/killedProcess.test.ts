import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { formatSource } from '../../src/entities/message';
import { createDiskDatabaseFile } from '../support/diskDatabase';
import { createChat, createTestContext, listNotes, selectRows } from '../support/testContext';
import { createTestServices } from '../support/testServices';

const KILL_COUNT = 100;
const WRITER_PATH = path.resolve(__dirname, '../../.cache/noteWriter.js');

const directory = mkdtempSync(path.join(tmpdir(), 'jotback-'));
const databasePath = path.join(directory, 'jotback.db');
const acknowledgedLabels = [];
let context;
let notes;

const openContext = () =>
  createTestContext(createTestServices(createDiskDatabaseFile(databasePath)));

async function runWriterUntilKilled(chatId, runIndex, delayMs) {
  const child = spawn(process.execPath, [WRITER_PATH, databasePath, chatId, runIndex], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delayMs));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  // This SQLite build locks with a directory, which a killed process leaves behind.
  rmSync(`${databasePath}.lock`, { recursive: true });
  return output.trim().split('\n');
}

beforeAll(async () => {
  buildSync({
    entryPoints: [path.join(__dirname, 'noteWriter.ts')],
    outfile: WRITER_PATH,
    bundle: true,
    platform: 'node',
    external: ['node-sqlite3-wasm'],
  });
  context = await openContext();
  const chatId = await createChat(context);
  await context.database.close();

  const delaysMs = fc.sample(fc.noBias(fc.nat(80)), { seed: 31, numRuns: KILL_COUNT });
  for (const [runIndex, delayMs] of delaysMs.entries()) {
    acknowledgedLabels.push(...(await runWriterUntilKilled(chatId, runIndex, delayMs)));
  }
  context = await openContext();
  notes = await listNotes(context, chatId);
}, 600_000);

afterAll(async () => {
  await context.database.close();
  rmSync(directory, { recursive: true });
});

it('keeps every acknowledged note', () => {
  const storedLabels = new Set(notes.map((note) => note.body));
  expect(acknowledgedLabels.length).toBeGreaterThanOrEqual(KILL_COUNT);
  expect(acknowledgedLabels.filter((label) => !storedLabels.has(label))).toEqual([]);
});

it('stores no partial note', async () => {
  expect(
    notes.filter((note) => formatSource(note) !== `${note.body}\n[ ] first\n[x] second`),
  ).toEqual([]);
  expect(
    await selectRows(context, "SELECT rowid FROM search_index WHERE search_index MATCH 'run'"),
  ).toHaveLength(notes.length);
});

it("passes SQLite's integrity check", async () => {
  expect(await selectRows(context, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});
