import type { Size } from '@/domain/photo';
import { limitImageSize } from '@/domain/photo-file';
import type { ImageProcessor } from '@/services/image-processor';

import { waitForDelay } from './delay';
import type { FakeFileStorage } from './fake-file-storage';

/** Both methods apply the EXIF orientation, and reject when `bytes` is not a decodable image. */
export type ImageCodec = {
  readSize(bytes: Uint8Array): Promise<Size>;
  /** `quality` runs from 0 to 1. The result has no metadata. */
  encodeJpeg(bytes: Uint8Array, size: Size, quality: number): Promise<Uint8Array>;
};

export type FakeImageProcessor = ImageProcessor & {
  codec: ImageCodec;
  /** Duration of each `decodeImage` call. */
  delayMs: number;
  shouldFailDecoding: boolean;
  /** Images that were decoded and not yet released. */
  retainedImageCount: number;
};

export function createFakeImageProcessor(
  fileStorage: FakeFileStorage,
  codec: ImageCodec,
): FakeImageProcessor {
  const processor: FakeImageProcessor = {
    codec,
    delayMs: 0,
    shouldFailDecoding: false,
    retainedImageCount: 0,
    async decodeImage(uri) {
      await waitForDelay(processor.delayMs);
      if (processor.shouldFailDecoding) throw new Error(`Image ${uri} could not be decoded`);
      const bytes = fileStorage.readFile(uri);
      const sourceSize = await codec.readSize(bytes);
      let isReleased = false;
      processor.retainedImageCount += 1;

      return {
        async encodeJpeg({ maxSidePx, quality }) {
          if (isReleased) throw new Error(`Image ${uri} was used after release()`);
          const size = limitImageSize(sourceSize, maxSidePx);
          const jpeg = await codec.encodeJpeg(bytes, size, quality);
          return { ...size, uri: fileStorage.writeCacheFile('ImageManipulator', 'jpg', jpeg) };
        },
        async release() {
          if (!isReleased) processor.retainedImageCount -= 1;
          isReleased = true;
        },
      };
    },
  };
  return processor;
}
