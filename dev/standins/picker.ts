import { getBaseName } from '../../src/shared/lib';
import { PermissionDeniedError, type FilePicker, type PickedFile } from '../../src/shared/ports';
import { useSimulator } from '../simulator';
import { pickedBlobs, readBlob } from './fileSystem';
import { decodeVideo } from './mediaDecoder';

export async function registerPickedFile(file: File): Promise<PickedFile> {
  const source = `content://picker/${crypto.randomUUID()}/${file.name}`;
  pickedBlobs.set(source, file);
  const video = file.type.startsWith('video/') ? await decodeVideo(file).catch(console.warn) : null;
  return {
    source,
    fileName: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
    durationMs: video?.durationMs ?? null,
    width: null,
    height: null,
  };
}

async function chooseFiles(accept: string, multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple,
    hidden: true,
  });
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Promise.all([...(input.files ?? [])].map(registerPickedFile));
}

async function captureFile(accept: string): Promise<PickedFile[]> {
  if (!useSimulator.getState().cameraAllowed) {
    throw new PermissionDeniedError('Camera permission is denied');
  }
  return chooseFiles(accept, false);
}

export const picker: FilePicker = {
  takePhoto: () => captureFile('image/*'),
  recordVideo: () => captureFile('video/*'),
  pickFromGallery: () => chooseFiles('image/*,video/*', true),
  pickFiles: ({ allowMultiple }) => chooseFiles('', allowMultiple),
  async releaseFile({ source }) {
    pickedBlobs.delete(source);
  },
  async saveFile(path, mimeType) {
    // Copied into memory, because the app removes the file while the download is still reading.
    const blob = new Blob([await (await readBlob(path)).arrayBuffer()], { type: mimeType });
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(blob),
      download: getBaseName(path),
    }).click();
    return 'saved';
  },
};
