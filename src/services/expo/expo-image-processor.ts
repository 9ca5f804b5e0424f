import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { Size } from '@/domain/photo';
import { FULL_IMAGE_ENCODING, limitImageSize, type JpegEncoding } from '@/domain/photo-file';

import type { EncodedImage, ImageProcessor } from '../image-processor';

/** The manipulator decodes at full size: 48 megapixels take about 195 MB, and twice that when rotated. */
const MAX_FULL_DECODE_PIXEL_COUNT = 25_000_000;

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

export const expoImageProcessor: ImageProcessor = {
  async decodeImage(uri, reportedSize) {
    const pixelCount = reportedSize === undefined ? 0 : reportedSize.width * reportedSize.height;
    const image = await (pixelCount > MAX_FULL_DECODE_PIXEL_COUNT
      ? renderDownsampledImage(uri)
      : renderImage(uri));
    return {
      encodeJpeg: (encoding) => encodeJpeg(image, encoding),
      release: async () => image.release(),
    };
  },
};

/** Loading applies the EXIF orientation, so the size of the result is the upright size. */
async function renderImage(source: ImageSource, targetSize?: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (targetSize !== undefined) context.resize(targetSize);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function renderDownsampledImage(uri: string): Promise<ImageRef> {
  const { maxSidePx } = FULL_IMAGE_ENCODING;
  const downsampledImage = await Image.loadAsync({ uri }, { maxWidth: maxSidePx, maxHeight: maxSidePx });
  try {
    return await renderImage(downsampledImage);
  } finally {
    downsampledImage.release();
    // `loadAsync` writes a copy of the photo to the disk cache, which would outlive the photo's deletion.
    await Image.clearDiskCache();
  }
}

async function encodeJpeg(image: ImageRef, { maxSidePx, quality }: JpegEncoding): Promise<EncodedImage> {
  if (Math.max(image.width, image.height) <= maxSidePx) return saveJpeg(image, quality);

  const resizedImage = await renderImage(image, limitImageSize(image, maxSidePx));
  try {
    return await saveJpeg(resizedImage, quality);
  } finally {
    resizedImage.release();
  }
}

async function saveJpeg(image: ImageRef, quality: number): Promise<EncodedImage> {
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  return { uri, width, height };
}
