import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { getBaseName, UserFacingError } from '../../shared/lib';
import { PermissionDeniedError, type PickedFile } from '../../shared/ports';
import { strings } from '../../shared/strings';
import { fileSystem } from '../storage/fileSystem';
import { decodeFileUri } from '../uris';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

function convertAsset(asset: Asset): PickedFile {
  if (!asset.uri) {
    throw new Error('The image picker returned an asset without a uri');
  }
  const source = decodeFileUri(asset.uri);
  const mimeType = asset.type ?? 'application/octet-stream';
  return {
    source,
    fileName: asset.fileName ?? getBaseName(source),
    mimeType: mimeType === 'image/jpg' ? 'image/jpeg' : mimeType,
    sizeBytes: asset.fileSize ?? null,
    // Zero means that the library could not read the value.
    durationMs: asset.duration ? Math.round(asset.duration * 1000) : null,
    width: asset.width || null,
    height: asset.height || null,
  };
}

/** The library resolves on failure too. A cancelled response has no `assets`. */
function parseResponse({ errorCode, errorMessage, assets }: ImagePickerResponse): PickedFile[] {
  switch (errorCode) {
    case 'permission':
      throw new PermissionDeniedError('The image picker was refused a permission');
    case 'camera_unavailable':
      throw new UserFacingError(strings.attachments.cameraUnavailable);
    case 'others':
      throw new Error(`The image picker failed: ${errorMessage ?? 'no errorMessage'}`);
    case undefined:
      return (assets ?? []).map(convertAsset);
  }
}

async function listAndroidCopies(): Promise<string[]> {
  const fileNames = await fileSystem.listDirectory(CachesDirectoryPath);
  return fileNames
    .filter((fileName) => fileName.startsWith(ANDROID_COPY_PREFIX))
    .map((fileName) => `${CachesDirectoryPath}/${fileName}`);
}

export async function captureMedia(mediaType: 'photo' | 'video'): Promise<PickedFile[]> {
  // After a refusal on iOS the library shows a black viewfinder and reports no error.
  // Android delegates to the camera app, which needs no permission.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED) {
    throw new PermissionDeniedError('The camera permission is blocked');
  }
  const files = parseResponse(await launchCamera({ mediaType, presentationStyle: 'fullScreen' }));

  // The library's temporary name would otherwise appear in search results and shared files.
  const baseName = `${mediaType}-${dayjs().format('YYYYMMDD-HHmmss')}`;
  return files.map((file) => ({ ...file, fileName: file.fileName.replace(/^[^.]*/, baseName) }));
}

export async function pickFromGallery(): Promise<PickedFile[]> {
  const earlierCopies = await listAndroidCopies();
  const files = parseResponse(
    await launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit: 0,
      assetRepresentationMode: 'compatible',
    }),
  );

  // Android copies each video twice and returns only the second copy.
  const referencedPaths = new Set([...earlierCopies, ...files.map((file) => file.source)]);
  for (const path of await listAndroidCopies()) {
    if (!referencedPaths.has(path)) {
      await fileSystem.remove(path);
    }
  }
  return files;
}
