import { posix } from 'node:path';
import {
  attachFiles,
  createChat,
  createPickedFile,
  createTestContext,
  listStoredPaths,
  readNote,
  searchNotes,
  sendWithFiles,
} from '../../../../test/support/testContext';
import { listDraftAttachments, sweepUnownedFiles } from '../../../entities/message';
import { deleteNote } from '../../notes';
import { addFilesToTray, removeFromTray } from '../importFiles';
import { shareAllFiles, stageFiles } from '../shareFiles';

const MEGABYTE = 1024 * 1024;

let context;
let chatId;

beforeEach(async () => {
  context = await createTestContext();
  chatId = await createChat(context);
});

const readTray = () => context.database.read((sql) => listDraftAttachments(sql, chatId));
const addToTray = (files, onProgress = () => {}) =>
  addFilesToTray(context, chatId, files, onProgress);

async function sendAndStage(fileNames) {
  const id = await sendWithFiles(context, chatId, '', fileNames);
  return { id, stagedFiles: await stageFiles(context, (await readNote(context, id)).attachments) };
}

describe('attaching', () => {
  it('refuses a file over 500 MB by name and keeps the others', async () => {
    const largeFile = {
      ...(await createPickedFile(context, 'film.mp4')),
      sizeBytes: 500 * MEGABYTE + 1,
    };
    await expect(
      addToTray([largeFile, await createPickedFile(context, 'small.pdf')]),
    ).rejects.toThrow('File too large: “film.mp4”');
    expect(await readTray()).toMatchObject([{ fileName: 'small.pdf' }]);
  });

  it('measures a file whose size the picker does not know', async () => {
    const file = { ...(await createPickedFile(context, 'film.mp4')), sizeBytes: null };
    jest.spyOn(context.files, 'getSize').mockResolvedValueOnce(501 * MEGABYTE);
    await expect(addToTray([file])).rejects.toThrow('File too large');
    expect(listStoredPaths(context)).toEqual([]);
  });

  it('refuses a file when there is too little free space', async () => {
    context.files.freeSpace = 1000;
    await expect(attachFiles(context, chatId, ['photo.jpg'])).rejects.toThrow('Not enough storage');
  });

  it('refuses a truncated copy', async () => {
    context.files.copyFile = (_source, targetPath) => context.files.writeText(targetPath, 'by');
    await expect(attachFiles(context, chatId, ['scan.pdf'])).rejects.toThrow(
      '“scan.pdf” couldn’t be attached',
    );
    expect(listStoredPaths(context)).toEqual([]);
  });

  it('keeps a photo that cannot be decoded', async () => {
    context.mediaDecoder.createThumbnail = () => Promise.reject(new Error('Cannot decode'));
    await attachFiles(context, chatId, ['photo.jpg']);
    expect(await readTray()).toMatchObject([{ kind: 'image', thumbnailPath: null }]);
  });

  it("releases the picker's copy", async () => {
    await attachFiles(context, chatId, ['photo.jpg']);
    expect(context.files.listFiles('/picker')).toEqual([]);
  });

  it('reports progress during a long copy', async () => {
    const fractions = [];
    let finishCopy;
    context.files.copyFile = async (_source, targetPath) => {
      await context.files.writeText(targetPath, '12');
      await new Promise((resolve) => (finishCopy = resolve));
      await context.files.writeText(targetPath, '1234');
    };
    await addToTray([await createPickedFile(context, 'film.mp4', '1234')], ({ fileFraction }) => {
      fractions.push(fileFraction);
      finishCopy?.();
    });
    expect(fractions).toEqual([0, 0.5]);
  });

  it('is not disturbed by a sweep during the copy', async () => {
    const { copyFile } = context.files;
    context.files.copyFile = (source, targetPath) =>
      copyFile(source, targetPath).then(() => sweepUnownedFiles(context));
    await attachFiles(context, chatId, ['scan.pdf']);
    expect(listStoredPaths(context)).toEqual([(await readTray())[0].path]);
  });

  it('deletes the files of an attachment that is removed from the tray', async () => {
    await attachFiles(context, chatId, ['photo.jpg']);
    await removeFromTray(context, chatId, (await readTray())[0].id);
    expect(listStoredPaths(context)).toEqual([]);
  });
});

describe.each([
  ['Счёт #2 100%.pdf', 'Счёт #2 100%.pdf'],
  ['a%20b.txt', 'a%20b.txt'],
  ['../x', '.._x'],
  ['..', '_'],
  ['README', 'README'],
])('a file named %s', (fileName, sharedName) => {
  it('is stored under a generated name', async () => {
    await sendWithFiles(context, chatId, '', [fileName]);
    expect(context.files.listFiles('/data')).toEqual([
      expect.stringMatching(/^\/data\/attachments\/[0-9a-f-]{36}(\.\w+)?$/),
    ]);
  });

  it('is found by name', async () => {
    const messageId = await sendWithFiles(context, chatId, '', [fileName]);
    expect(await searchNotes(context, fileName)).toMatchObject([{ messageId }]);
  });

  it(`is shared as ${sharedName}`, async () => {
    const [{ path }] = (await sendAndStage([fileName])).stagedFiles;
    expect([posix.basename(path), await context.files.readText(path)]).toEqual([
      sharedName,
      `bytes of ${fileName}`,
    ]);
  });
});

describe('sharing', () => {
  it('shares two files of the same name separately', async () => {
    await sendAndStage(['scan.pdf', 'scan.pdf']);
    expect(context.files.listFiles('/cache').map((path) => posix.basename(path))).toEqual([
      'scan.pdf',
      'scan.pdf',
    ]);
  });

  it('shortens a name to what a file system accepts', async () => {
    const [{ path }] = (await sendAndStage([`${'茶'.repeat(200)}.pdf`])).stagedFiles;
    expect(Buffer.byteLength(posix.basename(path))).toBeLessThanOrEqual(255);
    expect(path).toMatch(/茶\.pdf$/);
  });

  it('shares the first file and copies the text when several files are refused', async () => {
    context.shareSheet = { share: jest.fn().mockRejectedValueOnce(new Error('Refused')) };
    const { stagedFiles } = await sendAndStage(['a.pdf', 'b.pdf']);
    expect(await shareAllFiles(context, 'text', stagedFiles)).toBe('first-file');
    expect(context.shareSheet.share).toHaveBeenLastCalledWith('', [stagedFiles[0]]);
    expect(context.system.clipboardText).toBe('text');
  });

  it('removes the shared copies when the note is deleted', async () => {
    await deleteNote(context, (await sendAndStage(['a.pdf'])).id);
    expect(context.files.listFiles('/cache')).toEqual([]);
  });
});
