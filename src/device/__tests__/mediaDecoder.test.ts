import ImageEditor from '@react-native-community/image-editor';
import { Image, Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import Sound from 'react-native-sound';
import { listAllFiles, resetDisk, seedFile } from '../../../test/fakes/reactNativeFs';
import { mediaDecoder } from '../media/mediaDecoder';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/fakes/reactNativeFs'),
);
jest.mock('@react-native-community/image-editor', () => ({ cropImage: jest.fn() }));
jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }));
jest.mock('react-native-sound', () => jest.fn());

const IMAGE_REQUEST = {
  kind: 'image',
  sourcePath: '/app/files/a b',
  targetPath: '/app/files/thumbnail.jpg',
  maxEdgePixels: 640,
};
const VIDEO_REQUEST = { ...IMAGE_REQUEST, kind: 'video' };

function mockImageSize(width, height) {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width, height });
}

function mockSound({ error = null, durationSeconds = 1 }) {
  const sound = { getDuration: () => durationSeconds, release: jest.fn() };
  Sound.mockImplementation((_uri, _basePath, onLoad) => {
    setImmediate(() => onLoad(error));
    return sound;
  });
  return sound;
}

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
  Platform.OS = 'android';
  mockImageSize(3840, 2160);
  mockSound({});
  ImageEditor.cropImage.mockImplementation(async (_uri, { displaySize }) => {
    seedFile('/app/cache/cropped.jpg');
    // What Android reports for a photo whose EXIF orientation is 90 degrees.
    return { path: '/app/cache/cropped.jpg', width: displaySize.height, height: displaySize.width };
  });
  createThumbnail.mockImplementation(async () => {
    seedFile('/app/cache/frame');
    return { path: Platform.OS === 'android' ? 'file:///app/cache/frame' : '/app/cache/frame' };
  });
});

describe('image thumbnails', () => {
  it.each([
    [3024, 4032, { width: 480, height: 640 }],
    [100, 50, { width: 100, height: 50 }],
    [20000, 4, { width: 640, height: 1 }],
  ])('fits %i x %i into %j', async (width, height, expected) => {
    mockImageSize(width, height);
    expect(await mediaDecoder.createThumbnail(IMAGE_REQUEST)).toEqual(expected);
  });

  it('moves the result to targetPath', async () => {
    await mediaDecoder.createThumbnail(IMAGE_REQUEST);
    expect(listAllFiles()).toEqual([IMAGE_REQUEST.targetPath]);
  });

  it("keeps the crop of an odd width inside Android's subsampled bitmap", async () => {
    const sampleSize = 2;
    mockImageSize(1179, 2556);
    await mediaDecoder.createThumbnail(IMAGE_REQUEST);
    const [, { offset, size }] = ImageEditor.cropImage.mock.lastCall;
    const rightEdge = Math.round(offset.x / sampleSize) + Math.round(size.width / sampleSize);
    expect(rightEdge).toBeLessThanOrEqual(Math.floor(1179 / sampleSize));
  });

  it('rejects a file that iOS measures as 0 x 0', async () => {
    mockImageSize(0, 0);
    await expect(mediaDecoder.createThumbnail(IMAGE_REQUEST)).rejects.toThrow('Cannot decode');
  });
});

describe('video thumbnails', () => {
  it.each([
    ['android', 'file:///app/files/a%20b'],
    ['ios', '/app/files/a b'],
  ])('addresses the video on %s as %s', async (platform, url) => {
    Platform.OS = platform;
    await mediaDecoder.createThumbnail(VIDEO_REQUEST);
    expect(createThumbnail).toHaveBeenCalledWith(expect.objectContaining({ url }));
  });

  it('downscales the full-size frame that iOS returns', async () => {
    Platform.OS = 'ios';
    expect(await mediaDecoder.createThumbnail(VIDEO_REQUEST)).toEqual({ width: 640, height: 360 });
  });

  it('removes the intermediate frame', async () => {
    await mediaDecoder.createThumbnail(VIDEO_REQUEST);
    expect(listAllFiles()).toEqual([VIDEO_REQUEST.targetPath]);
  });

  it("never passes an unreadable container to Android's frame extractor", async () => {
    mockSound({ error: { what: 1, extra: -2147483648 } });
    await expect(mediaDecoder.createThumbnail(VIDEO_REQUEST)).rejects.toThrow('Cannot decode');
    expect(createThumbnail).not.toHaveBeenCalled();
  });
});

describe('readAudioDurationMs', () => {
  it('converts seconds to milliseconds', async () => {
    mockSound({ durationSeconds: 3.0204 });
    expect(await mediaDecoder.readAudioDurationMs('/app/files/a.mp3')).toBe(3020);
  });

  it('releases the native player', async () => {
    const sound = mockSound({});
    await mediaDecoder.readAudioDurationMs('/app/files/a.mp3');
    expect(sound.release).toHaveBeenCalled();
  });
});
