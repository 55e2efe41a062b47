import fc from 'fast-check';
import { findPinnedMessage, formatSource } from '../../src/entities/message';
import { listChatOverviews } from '../../src/features/chats/chatOverviews';
import {
  deleteNote,
  editNote,
  moveNote,
  sendNote,
  setItemDone,
  setNotePinned,
} from '../../src/features/notes';
import { exportToBytes, restoreFromBytes } from '../support/backups';
import {
  attachFiles,
  createChat,
  createTestContext,
  listNotes,
  listStoredPaths,
  readNote,
  searchNotes,
  selectRows,
} from '../support/testContext';
import { createNoteModel } from './noteModel';

const WORDS = ['milk', 'Oat Milk', 'Café', 'tea', '茶叶', 'МОЛОКО', '50%'];
const QUERIES = ['milk', 'oat m', 'cafe', 'te', '茶叶', 'молок', '0%', '.pdf', 'absent'];

const isItem = (line) => line.startsWith('[');
const stripCheckbox = (line) => line.replace(/^\[.\] /, '');

/** Each action runs on the app and on the model. `note` is a random live note. */
const ACTIONS = {
  async send({ context, model }, { chatId, lines, fileNames }, replyToId = null) {
    await attachFiles(context, chatId, fileNames);
    const id = await sendNote(context, chatId, lines.join('\n'), replyToId);
    model.sendNote({ id, chatId, lines, fileNames, replyToId });
  },
  reply: (state, step) => ACTIONS.send(state, { ...step, chatId: step.note.chatId }, step.note.id),
  async edit({ context, model }, { note, lines }) {
    await editNote(context, note.id, lines.join('\n'));
    model.editNote(note, lines);
  },
  async tick({ context, model }, { note }) {
    const [item] = (await readNote(context, note.id)).items;
    if (!item) return;
    await setItemDone(context, note.id, item.id, true);
    const index = note.lines.findIndex(isItem);
    model.editNote(note, note.lines.with(index, note.lines[index].replace('[ ]', '[x]')));
  },
  async pin({ context, model }, { note }) {
    await setNotePinned(context, note.id, note.pinOrder === null);
    model.togglePin(note);
  },
  async move({ context, model }, { note, chatId }) {
    if (chatId === note.chatId) return;
    await moveNote(context, note.id, chatId);
    model.moveNote(note, chatId);
  },
  async delete({ context, model }, { note }) {
    await deleteNote(context, note.id);
    model.deleteNote(note);
  },
  async export(state) {
    state.backup = {
      bytes: await exportToBytes(state.context),
      notes: state.model.listAll().map((note) => ({ ...note })),
    };
  },
  async restore({ context, model, backup }) {
    if (!backup) return;
    await restoreFromBytes(context, backup.bytes);
    model.restoreNotes(backup.notes);
  },
};

const lineArbitrary = fc
  .tuple(fc.constantFrom('', '[ ] ', '[x] '), fc.constantFrom(...WORDS))
  .map((parts) => parts.join(''));
const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom('reply', ...Object.keys(ACTIONS)),
    noteIndex: fc.nat(),
    chatIndex: fc.nat(2),
    lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }),
    fileNames: fc.subarray(['tea.pdf']),
    clockStepMs: fc.constantFrom(0, 1, 60_000, -60_000),
  }),
  { minLength: 20, maxLength: 50 },
);

async function runSteps(steps, checkState) {
  const context = await createTestContext();
  const chatIds = [await createChat(context), await createChat(context), await createChat(context)];
  const state = { context, chatIds, model: createNoteModel(), backup: null };
  for (const step of steps) {
    const liveNotes = state.model.listLive();
    const note = liveNotes[step.noteIndex % liveNotes.length];
    context.clock.advance(step.clockStepMs);
    await ACTIONS[note ? step.action : 'send'](state, {
      ...step,
      note,
      chatId: chatIds[step.chatIndex],
    });
    await checkState(state);
  }
}

function checkProperty(seed, checkState) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(steps, checkState)),
    { seed, numRuns: 12 },
  );
}

it('shows the same timelines as the model', () =>
  checkProperty(11, async ({ context, model, chatIds }) => {
    for (const chatId of chatIds) {
      const actual = (await listNotes(context, chatId)).map((note) => [
        note.id,
        formatSource(note),
        note.editedAt !== null,
        note.replyToId,
        note.parentSummary !== null,
      ]);
      const liveNotes = model.listLive(chatId);
      const expected = liveNotes.map((note) => [
        note.id,
        note.lines.join('\n'),
        note.isEdited,
        note.replyToId,
        liveNotes.some(({ id }) => id === note.replyToId),
      ]);
      expect(actual).toEqual(expected);
    }
  }));

it('shows the same chat list as the model', () =>
  checkProperty(12, async ({ context, model, chatIds }) => {
    const getOrder = (id) =>
      model.listLive(id).at(-1)?.order ?? chatIds.indexOf(id) - chatIds.length;
    const expected = chatIds
      .toSorted((first, second) => getOrder(second) - getOrder(first))
      .map((id) => {
        const lines = model.listLive(id).at(-1)?.lines;
        const lastSummary = lines && {
          text:
            lines.filter((line) => !isItem(line)).join(' ') || lines.map(stripCheckbox).join(', '),
          doneCount: lines.filter((line) => line.startsWith('[x]')).length,
        };
        return {
          id,
          lastSummary: lastSummary ?? null,
          pinCount: model.listLive(id).filter((note) => note.pinOrder).length,
        };
      });
    expect(await context.database.read(listChatOverviews)).toMatchObject(expected);
  }));

it('orders pins by pin time, newest first', () =>
  checkProperty(13, async ({ context, model, chatIds: [chatId] }) => {
    const expectedIds = model
      .listLive(chatId)
      .filter((note) => note.pinOrder)
      .map(({ id }) => id);
    const pins = await Promise.all(
      expectedIds.map((_id, index) =>
        context.database.read((sql) => findPinnedMessage(sql, chatId, index)),
      ),
    );
    expect(pins.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
    expect(pins).toEqual(pins.toSorted((first, second) => second.pinnedAt - first.pinnedAt));
  }));

it('keeps only the rows and files that the model has', () =>
  checkProperty(14, async ({ context, model }) => {
    const rows = await selectRows(context, 'SELECT id FROM messages');
    expect(rows.map(({ id }) => id).sort()).toEqual(
      model
        .listAll()
        .map(({ id }) => id)
        .sort(),
    );
    expect(listStoredPaths(context)).toHaveLength(
      model.listLive().flatMap((note) => note.fileNames).length,
    );
  }));

it('finds the same notes as a plain scan', () =>
  checkProperty(15, async ({ context, model, chatIds }) => {
    const getText = (note) =>
      [...note.lines.map(stripCheckbox), ...note.fileNames]
        .join(' ')
        .toLowerCase()
        .replaceAll('é', 'e');
    for (const query of QUERIES) {
      for (const chatId of [null, chatIds[0]]) {
        const expected = model
          .listLive(chatId)
          .filter((note) => getText(note).includes(query))
          .reverse();
        const hits = await searchNotes(context, query, chatId);
        expect(hits.map((hit) => hit.messageId)).toEqual(expected.map(({ id }) => id));
      }
    }
  }));
