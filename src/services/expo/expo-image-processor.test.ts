import type { Size } from '@/domain/photo';
import { FULL_IMAGE_ENCODING, PREVIEW_IMAGE_ENCODING } from '@/domain/photo-file';

import { expoImageProcessor } from './expo-image-processor';

/** The state of the mocked native side. A URI such as `4000x3000` decodes to that size; any other is corrupt. */
const mockNative = {
  liveObjectCount: 0,
  largestDecodedSidePx: 0,
  isDiskFull: false,
  hasDiskCacheEntry: false,
};

function mockParseSize(uri: string): Size {
  const match = /^(\d+)x(\d+)$/.exec(uri);
  if (match === null) throw new Error(`Cannot decode ${uri}`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

function mockCreateSharedObject<Fields>(fields: Fields): Fields & { release(): void } {
  mockNative.liveObjectCount += 1;
  return { ...fields, release: () => (mockNative.liveObjectCount -= 1) };
}

function mockCreateImage({ width, height }: Size): Size {
  mockNative.largestDecodedSidePx = Math.max(mockNative.largestDecodedSidePx, width, height);
  async function saveAsync({ format, compress }: { format: string; compress: number }): Promise<object> {
    if (mockNative.isDiskFull) throw new Error('No space left on device');
    return { uri: `file:///cache/quality-${compress}.${format}`, width, height };
  }
  return mockCreateSharedObject({ width, height, saveAsync });
}

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source: string | Size) {
      let targetSize: Size | undefined;
      return mockCreateSharedObject({
        resize: (size: Size) => (targetSize = size),
        renderAsync: async () =>
          mockCreateImage(targetSize ?? (typeof source === 'string' ? mockParseSize(source) : source)),
      });
    },
  },
}));

jest.mock('expo-image', () => ({
  Image: {
    async loadAsync(
      { uri }: { uri: string },
      { maxWidth, maxHeight }: { maxWidth: number; maxHeight: number },
    ) {
      const { width, height } = mockParseSize(uri);
      const scale = Math.min(maxWidth / width, maxHeight / height);
      mockNative.hasDiskCacheEntry = true;
      return mockCreateImage({ width: width * scale, height: height * scale });
    },
    clearDiskCache: async () => (mockNative.hasDiskCacheEntry = false),
  },
}));

const SIZE_48_MEGAPIXELS = { width: 8000, height: 6000 };

beforeEach(() => {
  Object.assign(mockNative, { liveObjectCount: 0, largestDecodedSidePx: 0, isDiskFull: false });
});

test.each([
  { uri: '4032x3024', expectedSize: { width: 2400, height: 1800 } },
  { uri: '3024x4032', expectedSize: { width: 1800, height: 2400 } },
  { uri: '640x480', expectedSize: { width: 640, height: 480 } },
  { uri: '20000x2', expectedSize: { width: 2400, height: 1 } },
])('encodes $uri as $expectedSize.width x $expectedSize.height', async ({ uri, expectedSize }) => {
  const image = await expoImageProcessor.decodeImage(uri);
  expect(await image.encodeJpeg(FULL_IMAGE_ENCODING)).toMatchObject(expectedSize);
});

test('saves a JPEG at the requested quality', async () => {
  const image = await expoImageProcessor.decodeImage('4032x3024');
  expect((await image.encodeJpeg(PREVIEW_IMAGE_ENCODING)).uri).toBe('file:///cache/quality-0.7.jpeg');
});

test('leaves no native object after release', async () => {
  const image = await expoImageProcessor.decodeImage('8000x6000', SIZE_48_MEGAPIXELS);
  await image.encodeJpeg(FULL_IMAGE_ENCODING);
  await image.encodeJpeg(PREVIEW_IMAGE_ENCODING);
  await image.release();
  expect(mockNative.liveObjectCount).toBe(0);
});

test('leaves no native object when decoding fails', async () => {
  await expect(expoImageProcessor.decodeImage('corrupt')).rejects.toThrow('Cannot decode');
  expect(mockNative.liveObjectCount).toBe(0);
});

test('releases the resized image when saving fails', async () => {
  const image = await expoImageProcessor.decodeImage('4032x3024');
  mockNative.isDiskFull = true;
  await expect(image.encodeJpeg(FULL_IMAGE_ENCODING)).rejects.toThrow('No space');
  await image.release();
  expect(mockNative.liveObjectCount).toBe(0);
});

test('never holds a 48-megapixel photo at full size', async () => {
  await expoImageProcessor.decodeImage('8000x6000', SIZE_48_MEGAPIXELS);
  expect(mockNative.largestDecodedSidePx).toBe(2400);
});

test('leaves no copy of a downsampled photo in the disk cache', async () => {
  await expoImageProcessor.decodeImage('8000x6000', SIZE_48_MEGAPIXELS);
  expect(mockNative.hasDiskCacheEntry).toBe(false);
});
