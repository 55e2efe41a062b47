// The child process of the kill test. Prints each note's label once its send has resolved.
import { writeSync } from 'node:fs';
import { sendNote } from '../../src/features/notes';
import { createChangeBus } from '../../src/shared/context';
import { openDatabase } from '../../src/shared/db';
import { createDiskDatabaseFile } from '../support/diskDatabase';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore';

const MAX_NOTE_COUNT = 10_000;

async function writeNotes(databasePath, chatId, runIndex) {
  const database = await openDatabase(
    createDiskDatabaseFile(databasePath),
    createMemoryKeyValueStore(),
  );
  const context = { database, clock: { now: Date.now }, changes: createChangeBus() };
  for (let index = 0; index < MAX_NOTE_COUNT; index += 1) {
    const label = `run ${runIndex} note ${index}.`;
    await sendNote(context, chatId, `${label}\n[ ] first\n[x] second`);
    writeSync(1, `${label}\n`);
  }
}

writeNotes(...process.argv.slice(2));
