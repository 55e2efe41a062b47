import {
  attachFiles,
  createChat,
  createTestContext,
  listNotes,
  readNote,
} from '../../../../test/support/testContext';
import { listDraftAttachments, readDraft } from '../../../entities/message';
import { sendNote } from '../../../features/notes';
import { describeError } from '../../../shared/lib';
import { createComposerModel, getFieldText } from '../composerModel';

let context;
let chatId;
let composer;
let errorMessages;

async function openComposer() {
  const draft = await context.database.read((sql) => readDraft(sql, chatId));
  return createComposerModel(context, chatId, draft, (error, fallback) =>
    errorMessages.push(describeError(error, fallback)),
  );
}

const readField = (model) => getFieldText(model.store.getState());
const listBodies = async () => (await listNotes(context, chatId)).map((note) => note.body);

function fillDisk() {
  const { sqlite } = context.databaseFile;
  sqlite.exec(`PRAGMA max_page_count = ${sqlite.selectValue('PRAGMA page_count')}`);
}

async function startEditOverDraft() {
  const message = await readNote(context, await sendNote(context, chatId, 'old'));
  composer.changeText('unsent');
  composer.startEdit(message);
}

beforeEach(async () => {
  context = await createTestContext();
  chatId = await createChat(context);
  errorMessages = [];
  composer = await openComposer();
});

it('keeps the draft through leaving, returning, leaving at once and a restart', async () => {
  composer.changeText('call the');
  composer.changeText('call the vet');
  await openComposer();
  context = await createTestContext(context);
  expect(readField(await openComposer())).toBe('call the vet');
});

it('has an empty field after a send and a restart', async () => {
  composer.changeText('call the vet');
  await composer.submit();
  context = await createTestContext(context);
  expect(readField(await openComposer())).toBe('');
});

it('sends once on a double tap', async () => {
  composer.changeText('once');
  await Promise.all([composer.submit(), composer.submit()]);
  expect(await listBodies()).toEqual(['once']);
  expect(errorMessages).toEqual([]);
});

it('keeps what is typed while a send is being written as the next draft', async () => {
  composer.changeText('first');
  const sending = composer.submit();
  composer.changeText('s');
  await sending;
  expect([await listBodies(), readField(composer), readField(await openComposer())]).toEqual([
    ['first'],
    's',
    's',
  ]);
});

it('keeps the text and the tray when the disk is full', async () => {
  const text = 'long note '.repeat(900);
  await attachFiles(context, chatId, ['photo.jpg']);
  fillDisk();
  composer.changeText(text);
  await composer.submit();
  expect(errorMessages).toContain('Not enough storage. Free up some space and try again.');
  expect(readField(composer)).toBe(text);
  expect(await context.database.read((sql) => listDraftAttachments(sql, chatId))).toHaveLength(1);
});

it('returns to the draft after an edit, also on a double tap', async () => {
  await startEditOverDraft();
  composer.changeText('new');
  await composer.submit();
  await composer.submit();
  expect([await listBodies(), readField(composer)]).toEqual([['new'], 'unsent']);
});

it('resumes an unfinished edit', async () => {
  await startEditOverDraft();
  composer.changeText('half done');
  expect((await openComposer()).store.getState()).toMatchObject({
    text: 'unsent',
    edit: { text: 'half done' },
  });
});

it('keeps an edit in the field when it cannot be saved', async () => {
  const text = 'long edit '.repeat(900);
  await startEditOverDraft();
  fillDisk();
  composer.changeText(text);
  await composer.submit();
  expect([await listBodies(), readField(composer)]).toEqual([['old'], text]);
});
