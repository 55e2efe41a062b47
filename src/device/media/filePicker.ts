import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { FilePicker, PickedFile } from '../../shared/ports';
import { fileSystem } from '../storage/fileSystem';
import { pickFiles, saveFile } from './documentPicker';
import { captureMedia, pickFromGallery } from './imagePicker';

async function releaseFile({ source }: PickedFile): Promise<void> {
  // iOS pickers always return a copy. On Android, a source outside the cache is the original.
  const isTemporaryCopy = Platform.OS === 'ios' || source.startsWith(`${CachesDirectoryPath}/`);
  if (isTemporaryCopy) {
    await fileSystem.remove(source);
  }
}

export const filePicker: FilePicker = {
  takePhoto: () => captureMedia('photo'),
  recordVideo: () => captureMedia('video'),
  pickFromGallery,
  pickFiles,
  releaseFile,
  saveFile,
};
