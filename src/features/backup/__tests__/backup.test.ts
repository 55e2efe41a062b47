import { BlobWriter, TextReader, ZipWriter } from '@zip.js/zip.js';
import {
  addEveryKindOfContent,
  exportToBytes,
  restoreFromBytes,
  snapshotContent,
} from '../../../../test/support/backups';
import {
  createChat,
  createTestContext,
  listNotes,
  listStoredPaths,
  readNote,
  sendWithFiles,
} from '../../../../test/support/testContext';
import { deleteNote, editNote, moveNote, sendNote } from '../../notes';
import { reconcileReminders } from '../../reminders/reconcile';
import { exportBackup } from '../exportBackup';

let source;
let target;

beforeEach(async () => {
  source = await createTestContext();
  target = await createTestContext();
});

async function createZip(entries) {
  const writer = new ZipWriter(new BlobWriter(), { useWebWorkers: false });
  for (const [name, text] of Object.entries(entries)) {
    if (text !== undefined) await writer.add(name, new TextReader(text));
  }
  return Buffer.from(await (await writer.close()).arrayBuffer());
}

async function readZip(bytes) {
  const { files, archiver } = await createTestContext();
  await files.createFile('/in.zip', bytes);
  await archiver.extractArchive('/in.zip', '/out', () => {});
  return Object.fromEntries(
    files
      .listFiles('/out')
      .map((path) => [path.slice('/out/'.length), files.readBytes(path).toString()]),
  );
}

describe('a backup with every kind of content', () => {
  let bytes;

  beforeEach(async () => {
    await addEveryKindOfContent(source);
    bytes = await exportToBytes(source);
  });

  it('gives everything back in an empty app', async () => {
    expect(await restoreFromBytes(target, bytes)).toMatchObject({
      chatCount: 3,
      noteCount: 7,
      fileCount: 6,
    });
    expect(await snapshotContent(target)).toEqual(await snapshotContent(source));
  });

  it('adds nothing the second time', async () => {
    await restoreFromBytes(target, bytes);
    const storedPaths = listStoredPaths(target);
    expect(await restoreFromBytes(target, bytes)).toMatchObject({
      chatCount: 0,
      noteCount: 0,
      fileCount: 0,
    });
    expect(await snapshotContent(target)).toEqual(await snapshotContent(source));
    expect(listStoredPaths(target)).toEqual(storedPaths);
  });

  it('arms only its future reminders', async () => {
    await restoreFromBytes(target, bytes);
    await reconcileReminders(target);
    expect(await target.scheduler.listScheduled()).toMatchObject([
      { fireAt: Date.parse('2040-01-01T09:00:00Z') },
    ]);
  });

  it('leaves no temporary files', async () => {
    await restoreFromBytes(target, bytes);
    expect(
      [source, target].flatMap(({ files }) => [
        ...files.listFiles('/cache'),
        ...files.listFiles('/picker'),
      ]),
    ).toEqual([]);
  });

  it('restores after being unpacked and zipped again on a computer', async () => {
    const nested = Object.entries(await readZip(bytes)).map(([name, text]) => [
      `jotback backup/${name}`,
      text,
    ]);
    await restoreFromBytes(
      target,
      await createZip({ '__MACOSX/._x': 'metadata', ...Object.fromEntries(nested) }),
    );
    expect(await snapshotContent(target)).toEqual(await snapshotContent(source));
  });

  async function expectRefusal(badBytes, message) {
    await expect(restoreFromBytes(target, badBytes)).rejects.toThrow(message);
    expect([await snapshotContent(target), target.files.listFiles('')]).toEqual([[], []]);
  }

  const replaceIn = (name, pattern, replacement) => (entries) => ({
    ...entries,
    [name]: entries[name].replace(pattern, replacement),
  });
  const replacePdf = (text) => (entries) => ({
    ...entries,
    [Object.keys(entries).find((name) => name.endsWith('.pdf'))]: text,
  });

  it.each([
    ['no manifest', () => ({ 'photo.jpg': 'x' }), 'isn’t a Jotback backup'],
    [
      "another app's manifest",
      () => ({ 'manifest.json': '{"name":"extension"}' }),
      'isn’t a Jotback backup',
    ],
    ['a newer version', replaceIn('manifest.json', '"version":1', '"version":2'), 'newer version'],
    ['a cut-off manifest', replaceIn('manifest.json', /.{20}$/, ''), 'damaged'],
    ['a missing chunk', (entries) => ({ ...entries, 'notes-0.json': undefined }), 'damaged'],
    ['fewer notes than it lists', (entries) => ({ ...entries, 'notes-0.json': '[]' }), 'damaged'],
    ['a missing file', replacePdf(undefined), 'damaged'],
    ['a truncated file', replacePdf('by'), 'damaged'],
    [
      'an attachment path outside it',
      replaceIn('notes-0.json', /attachments\/[^"]+/, '../../../data/jotback.db'),
      'damaged',
    ],
    ['an entry outside it', (entries) => ({ ...entries, '../../../data/x': 'x' }), 'damaged'],
  ])('is refused with %s, and nothing changes', async (_name, alterEntries, message) => {
    await expectRefusal(await createZip(alterEntries(await readZip(bytes))), message);
  });

  it('is refused when its download was cut short', () =>
    expectRefusal(bytes.subarray(0, bytes.length / 2), 'damaged'));

  it('is refused when it would not fit once unpacked', async () => {
    target.files.freeSpace = 21 * 1024 * 1024;
    await expectRefusal(
      await createZip({ ...(await readZip(bytes)), padding: '0'.repeat(4_000_000) }),
      'too large',
    );
  });
});

describe('restoring over newer notes', () => {
  let chatId;
  let parentId;
  let replyId;
  let bytes;

  beforeEach(async () => {
    chatId = await createChat(source);
    parentId = await sendNote(source, chatId, 'parent');
    replyId = await sendNote(source, chatId, 'reply', parentId);
    bytes = await exportToBytes(source);
  });

  it('keeps a later edit', async () => {
    await editNote(source, parentId, 'edited');
    await restoreFromBytes(source, bytes);
    expect(await readNote(source, parentId)).toMatchObject({ body: 'edited' });
  });

  it('brings back a deleted note that still has a reply', async () => {
    await deleteNote(source, parentId);
    await restoreFromBytes(source, bytes);
    expect(await readNote(source, replyId)).toMatchObject({ parentSummary: { text: 'parent' } });
  });

  it('detaches a restored reply whose parent has moved', async () => {
    await deleteNote(source, replyId);
    await moveNote(source, parentId, await createChat(source, 'Other'));
    await restoreFromBytes(source, bytes);
    expect(await readNote(source, replyId)).toMatchObject({ chatId, replyToId: null });
  });

  it('keeps notes from two phones that were written in the same millisecond', async () => {
    const localChatId = await createChat(target);
    await sendNote(target, localChatId, 'local');
    await restoreFromBytes(target, bytes);
    const notes = [...(await listNotes(target, localChatId)), ...(await listNotes(target, chatId))];
    expect(notes.map((note) => note.body)).toEqual(['local', 'parent', 'reply']);
  });
});

it('keeps a reply to a note in an earlier chunk', async () => {
  const chatId = await createChat(source);
  const parentId = await sendNote(source, chatId, 'parent');
  for (let index = 0; index < 501; index += 1) {
    await sendNote(source, chatId, `reply ${index}`, parentId);
  }
  await restoreFromBytes(target, await exportToBytes(source));
  expect(await listNotes(target, chatId)).toEqual(await listNotes(source, chatId));
});

it('exports a note whose file is missing, and reports the file', async () => {
  const id = await sendWithFiles(source, await createChat(source), 'caption', ['lost.pdf']);
  await source.files.remove(`/data/${listStoredPaths(source)[0]}`);
  expect(await exportBackup(source, () => {})).toMatchObject({ missingFileCount: 1 });
  await restoreFromBytes(target, await exportToBytes(source));
  expect(await readNote(target, id)).toMatchObject({
    body: 'caption',
    attachments: [{ fileName: 'lost.pdf' }],
  });
});
