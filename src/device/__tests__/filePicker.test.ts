import { pick, saveDocuments } from '@react-native-documents/picker';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { listAllFiles, resetDisk, seedFile } from '../../../test/fakes/reactNativeFs';
import { UserFacingError } from '../../shared/lib';
import { PermissionDeniedError } from '../../shared/ports';
import { filePicker } from '../media/filePicker';
import { fileSystem } from '../storage/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/fakes/reactNativeFs'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));

// On iOS the rejection is a plain object.
const CANCELLATION = { code: 'OPERATION_CANCELED' };
const ANDROID_COPY = '/app/cache/rn_image_picker_lib_temp_';

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
  Platform.OS = 'android';
});

describe('gallery', () => {
  it('resolves to no files when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await filePicker.pickFromGallery()).toEqual([]);
  });

  it('sets no selection limit', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    await filePicker.pickFromGallery();
    expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 0 }));
  });

  it('rejects when the library resolves with an error', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file' });
    await expect(filePicker.pickFromGallery()).rejects.toThrow('Unsupported file');
  });

  it.each([
    [{ duration: 2.5 }, { durationMs: 2500 }],
    [{ type: 'image/jpg' }, { mimeType: 'image/jpeg' }],
    [
      { width: 0, height: 0 },
      { width: null, height: null },
    ],
    [{ uri: 'file:///tmp/a%20b.mov' }, { source: '/tmp/a b.mov' }],
  ])('converts %j to %j', async (asset, expected) => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/a', ...asset }] });
    expect(await filePicker.pickFromGallery()).toMatchObject([expected]);
  });

  it("removes only Android's unreported copy of a video", async () => {
    seedFile(`${ANDROID_COPY}earlier.jpg`);
    launchImageLibrary.mockImplementation(async () => {
      seedFile(`${ANDROID_COPY}first.mp4`);
      seedFile(`${ANDROID_COPY}second.mp4`);
      return { assets: [{ uri: `file://${ANDROID_COPY}second.mp4` }] };
    });
    await filePicker.pickFromGallery();
    expect(listAllFiles()).toEqual([`${ANDROID_COPY}earlier.jpg`, `${ANDROID_COPY}second.mp4`]);
  });
});

describe('camera', () => {
  it('does not open after a refusal on iOS', async () => {
    Platform.OS = 'ios';
    request.mockResolvedValueOnce('blocked');
    await expect(filePicker.takePhoto()).rejects.toThrow(PermissionDeniedError);
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('requests no permission on Android', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    await filePicker.takePhoto();
    expect(request).not.toHaveBeenCalled();
  });

  it.each([
    ['permission', PermissionDeniedError],
    ['camera_unavailable', UserFacingError],
  ])('maps errorCode %s to its error class', async (errorCode, errorClass) => {
    launchCamera.mockResolvedValue({ errorCode });
    await expect(filePicker.takePhoto()).rejects.toThrow(errorClass);
  });

  it('names a capture after its time', async () => {
    launchCamera.mockResolvedValue({ assets: [{ uri: `file://${ANDROID_COPY}1.mp4` }] });
    const [file] = await filePicker.recordVideo();
    expect(file.fileName).toMatch(/^video-\d{8}-\d{6}\.mp4$/);
  });
});

describe('documents', () => {
  it('resolves to no files when cancelled', async () => {
    pick.mockRejectedValue(CANCELLATION);
    expect(await filePicker.pickFiles({ allowMultiple: true })).toEqual([]);
  });

  it('rejects on any other failure', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(filePicker.pickFiles({ allowMultiple: true })).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });

  it.each(['Счёт #2 100%.pdf', 'a%20b.txt', 'LICENSE'])(
    'returns a readable source for %s',
    async (name) => {
      seedFile(`/tmp/${name}`, 'picked');
      pick.mockResolvedValue([{ uri: pathToFileURL(`/tmp/${name}`).href, name }]);
      const [file] = await filePicker.pickFiles({ allowMultiple: false });
      expect(await fileSystem.readText(file.source)).toBe('picked');
    },
  );

  it('keeps a content URI encoded and the display name out of it', async () => {
    const uri = 'content://documents/primary%3Ascan';
    pick.mockResolvedValue([{ uri, name: '../x' }]);
    expect(await filePicker.pickFiles({ allowMultiple: false })).toMatchObject([
      { source: uri, fileName: '../x' },
    ]);
  });

  it('accepts a provider that reports no metadata', async () => {
    pick.mockResolvedValue([{ uri: 'content://drive/42', name: null, type: null, size: null }]);
    expect(await filePicker.pickFiles({ allowMultiple: false })).toMatchObject([
      { fileName: '42', mimeType: 'application/octet-stream', sizeBytes: null },
    ]);
  });
});

describe('releaseFile', () => {
  it.each([
    ['android', `${ANDROID_COPY}1.jpg`],
    ['ios', '/private/tmp/app.jotback-Inbox/scan.pdf'],
  ])('removes the temporary copy on %s', async (platform, source) => {
    Platform.OS = platform;
    seedFile(source);
    await filePicker.releaseFile({ source });
    expect(listAllFiles()).toEqual([]);
  });

  it.each(['content://documents/1', '/storage/Download/scan.pdf'])(
    'keeps the original at %s',
    async (source) => {
      seedFile(source);
      await filePicker.releaseFile({ source });
      expect(listAllFiles()).toEqual([source]);
    },
  );
});

describe('saveFile', () => {
  it('proposes a copy under the same name', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);
    expect(await filePicker.saveFile('/cache/a b.zip', 'application/zip')).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/a%20b.zip'],
      fileName: 'a b.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('reports a cancellation', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);
    expect(await filePicker.saveFile('/cache/a.zip', 'application/zip')).toBe('cancelled');
  });

  it('rejects when the library resolves with a write error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'ENOSPC' }]);
    await expect(filePicker.saveFile('/cache/a.zip', 'application/zip')).rejects.toThrow('ENOSPC');
  });
});
