import sharp from 'sharp';

import type { Size } from '@/domain/photo';

import type { ImageCodec } from '../fake-image-processor';

export const sharpCodec: ImageCodec = {
  async readSize(bytes) {
    // metadata() reads only the header, so a truncated file is detected by decoding it.
    await sharp(bytes).resize(1, 1).raw().toBuffer();
    return (await sharp(bytes).metadata()).autoOrient;
  },
  encodeJpeg: (bytes, { width, height }, quality) =>
    sharp(bytes)
      .autoOrient()
      .resize(width, height, { fit: 'fill' })
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer(),
};

/** `width` and `height` are those of the stored pixels, before the EXIF `orientation` applies. */
export type JpegPattern = Size & { seed: number; orientation?: number };

const PATTERN_SIDE_CELLS = 4;

/** Draws the low 16 bits of `seed` as a grid, so that different seeds still differ after re-encoding. */
export function drawJpegPattern({ width, height, seed, orientation }: JpegPattern): Promise<Uint8Array> {
  const cellColors = Array.from({ length: PATTERN_SIDE_CELLS ** 2 }, (_, bitIndex) =>
    (seed >> bitIndex) & 1 ? [60, 90, 140] : [215, 200, 175],
  );
  const image = sharp(Buffer.from(cellColors.flat()), {
    raw: { width: PATTERN_SIDE_CELLS, height: PATTERN_SIDE_CELLS, channels: 3 },
  }).resize(width, height, { fit: 'fill', kernel: 'nearest' });
  return (orientation === undefined ? image : image.withMetadata({ orientation })).jpeg().toBuffer();
}
