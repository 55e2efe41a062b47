import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import type { Dimensions, ThumbnailRequest } from '../../shared/ports';
import { fileSystem } from '../storage/fileSystem';
import { encodeFileUri } from '../uris';

const JPEG_QUALITY = 0.8;

/**
 * Insets one axis by one thumbnail pixel. Android rounds the crop up and the subsampled bitmap
 * down, so it can reject a crop that touches the edge.
 */
function getCropInset(length: number, scale: number): number {
  const inset = scale < 1 ? Math.ceil(1 / scale) : 0;
  return length > 2 * inset ? inset : 0;
}

export async function createImageThumbnail(request: ThumbnailRequest): Promise<Dimensions> {
  const uri = encodeFileUri(request.sourcePath);
  // `getSize` and `cropImage` both measure the image after applying its EXIF orientation.
  const { width, height } = await Image.getSize(uri);
  if (width === 0 || height === 0) {
    throw new Error(`Cannot decode the image at sourcePath ${request.sourcePath}`);
  }

  const scale = Math.min(1, request.maxEdgePixels / Math.max(width, height));
  const offset = { x: getCropInset(width, scale), y: getCropInset(height, scale) };
  const displaySize = {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
  const { path } = await ImageEditor.cropImage(uri, {
    offset,
    size: { width: width - 2 * offset.x, height: height - 2 * offset.y },
    displaySize,
    format: 'jpeg',
    quality: JPEG_QUALITY,
  });
  await fileSystem.moveFile(path, request.targetPath);
  // Android keeps the EXIF orientation tag, so its result has the dimensions before rotation.
  return displaySize;
}
