import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { getBaseName } from '../../shared/lib';
import type { PickedFile } from '../../shared/ports';
import { decodeFileUri, encodeFileUri } from '../uris';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

function convertDocument(document: DocumentPickerResponse): PickedFile {
  const source = decodeFileUri(document.uri);
  return {
    source,
    fileName: document.name ?? getBaseName(source),
    mimeType: document.type ?? 'application/octet-stream',
    sizeBytes: document.size,
    durationMs: null,
    width: null,
    height: null,
  };
}

export async function pickFiles(options: { allowMultiple: boolean }): Promise<PickedFile[]> {
  try {
    const documents = await pick({ mode: 'import', allowMultiSelection: options.allowMultiple });
    return documents.map(convertDocument);
  } catch (error) {
    if (isCancellation(error)) {
      return [];
    }
    throw error;
  }
}

export async function saveFile(path: string, mimeType: string): Promise<'saved' | 'cancelled'> {
  try {
    const [result] = await saveDocuments({
      sourceUris: [encodeFileUri(path)],
      fileName: getBaseName(path),
      mimeType,
      copy: true,
    });
    // Android resolves when the write fails.
    if (result.error) {
      throw new Error(`saveDocuments failed: ${result.error}`);
    }
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) {
      return 'cancelled';
    }
    throw error;
  }
}
