import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import Share, { type ShareOptions } from 'react-native-share';
import type { SharedFile, ShareSheet } from '../../shared/ports';
import { encodeFileUri } from '../uris';

function buildFileOptions(files: SharedFile[]): ShareOptions {
  if (files.length > 1) {
    return { urls: files.map((file) => encodeFileUri(file.path)) };
  }
  // On Android `urls` means SEND_MULTIPLE, which fewer apps accept.
  const [file] = files;
  return file ? { url: encodeFileUri(file.path), type: file.mimeType } : {};
}

async function share(text: string, files: SharedFile[]): Promise<void> {
  await Share.open({
    // iOS would share an empty message as an item of its own.
    message: text === '' ? undefined : text,
    failOnCancel: false,
    ...buildFileOptions(files),
  });
}

async function openFile(file: SharedFile): Promise<void> {
  try {
    await viewDocument({ uri: encodeFileUri(file.path), mimeType: file.mimeType });
  } catch (error) {
    if (!isErrorWithCode(error) || error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
      throw error;
    }
    await share('', [file]);
  }
}

export const shareSheet: ShareSheet = { share, openFile };
