import {
  createDraftSaver,
  deleteNote,
  deleteNoteAttachment,
  editNote,
  moveNote,
  removeTickedItems,
  sendNote,
  setItemDone,
  setNotePinned,
  untickAllItems,
} from '..';
import {
  createChat,
  createTestContext,
  listNotes,
  listStoredPaths,
  readNote,
  searchNotes,
  selectRows,
  sendWithFiles,
} from '../../../../test/support/testContext';
import { formatSource, readDraft } from '../../../entities/message';

let context;
let chatId;

beforeEach(async () => {
  context = await createTestContext();
  chatId = await createChat(context);
});

const readSource = async (messageId) => formatSource(await readNote(context, messageId));

async function tickItem(messageId, itemIndex) {
  await setItemDone(
    context,
    messageId,
    (await readNote(context, messageId)).items[itemIndex].id,
    true,
  );
}

describe('sending', () => {
  it.each(['', ' \n\t', '[ ] '])('refuses %j', async (source) => {
    await expect(sendNote(context, chatId, source)).rejects.toThrow('Write something');
  });

  it('stores SQL and control characters as text', async () => {
    const source = `'); DROP TABLE messages; -- "\\ \0 end`;
    expect(await readSource(await sendNote(context, chatId, source))).toBe(source);
  });

  it('puts a note last although the clock has gone back', async () => {
    await sendNote(context, chatId, 'first');
    context.clock.advance(-3_600_000);
    await sendNote(context, chatId, 'second');
    expect((await listNotes(context, chatId)).map((note) => note.body)).toEqual([
      'first',
      'second',
    ]);
  });
});

describe('editing', () => {
  it('keeps createdAt and sets editedAt', async () => {
    const createdAt = context.clock.now();
    const id = await sendNote(context, chatId, 'old');
    context.clock.advance(5000);
    await editNote(context, id, 'new');
    expect(await readNote(context, id)).toMatchObject({
      body: 'new',
      createdAt,
      editedAt: createdAt + 5000,
    });
  });

  it('does not mark a note edited when it is saved unchanged', async () => {
    const id = await sendNote(context, chatId, '**Shop**\n- [X] eggs\n\n[] tea');
    await editNote(context, id, await readSource(id));
    expect((await readNote(context, id)).editedAt).toBeNull();
  });

  it('keeps the tick on the right one of two equal items after a restart', async () => {
    const id = await sendNote(context, chatId, '[ ] eggs\n[ ] tea\n[ ] eggs');
    await tickItem(id, 2);
    await editNote(context, id, (await readSource(id)).replace('[ ] eggs\n', ''));
    context = await createTestContext(context);
    expect(await readSource(id)).toBe('[ ] tea\n[x] eggs');
  });
});

describe('checklists', () => {
  it('does not mark a note edited on a tick', async () => {
    const id = await sendNote(context, chatId, '[ ] eggs');
    await tickItem(id, 0);
    expect(await readNote(context, id)).toMatchObject({ editedAt: null, items: [{ done: true }] });
  });

  it('unticks all items', async () => {
    const id = await sendNote(context, chatId, '[x] eggs\n[x] tea');
    await untickAllItems(context, id);
    expect(await readSource(id)).toBe('[ ] eggs\n[ ] tea');
  });

  it('removes ticked items and keeps the order of the rest', async () => {
    const id = await sendNote(context, chatId, 'Shop\n[x] eggs\nthen\n[ ] tea\n[x] rice\nend');
    await removeTickedItems(context, id);
    expect(await readSource(id)).toBe('Shop\nthen\n[ ] tea\nend');
  });
});

describe('deleting', () => {
  it('keeps nothing readable of a note that still has a reply', async () => {
    const parentId = await sendWithFiles(
      context,
      chatId,
      'secret https://example.org/secret\n[ ] secret item',
      ['secret.jpg'],
    );
    await setNotePinned(context, parentId, true);
    await sendNote(context, chatId, 'reply', parentId);
    await createDraftSaver(context, chatId).saveDraft({
      text: '',
      replyToId: null,
      edit: { messageId: parentId, text: 'secret' },
    });
    await deleteNote(context, parentId);

    for (const { name } of await selectRows(
      context,
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    )) {
      expect(
        (await selectRows(context, `SELECT * FROM ${name}`)).flatMap(Object.values).join(),
      ).not.toContain('secret');
    }
    expect(listStoredPaths(context)).toEqual([]);
  });

  it('removes one attachment with its files and its search entry', async () => {
    const id = await sendWithFiles(context, chatId, '', ['first.jpg', 'second.pdf']);
    const [first, second] = (await readNote(context, id)).attachments;
    await deleteNoteAttachment(context, id, first.id);
    expect(listStoredPaths(context)).toEqual([second.path]);
    expect(await searchNotes(context, 'first')).toEqual([]);
  });

  it.each([
    ['', 0],
    ['caption', 1],
  ])(
    'with text %j, removing the only attachment leaves %i notes',
    async (source, expectedCount) => {
      const id = await sendWithFiles(context, chatId, source, ['photo.jpg']);
      await deleteNoteAttachment(context, id, (await readNote(context, id)).attachments[0].id);
      expect(await listNotes(context, chatId)).toHaveLength(expectedCount);
    },
  );
});

it("clears a draft's reply target when that note moves away, and keeps its text", async () => {
  const id = await sendNote(context, chatId, 'parent');
  await createDraftSaver(context, chatId).saveDraft({ text: 'unsent', replyToId: id, edit: null });
  await moveNote(context, id, await createChat(context, 'Other'));
  expect(await context.database.read((sql) => readDraft(sql, chatId))).toEqual({
    text: 'unsent',
    replyToId: null,
    edit: null,
  });
});
