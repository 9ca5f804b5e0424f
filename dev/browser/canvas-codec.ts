import type { Size } from '@/domain/photo';

import type { ImageCodec } from '../../test/fakes/fake-image-processor';
import { createBlob } from './browser-files';

/** Decodes `bytes` upright, lets `draw` paint it on a canvas of `size`, and encodes the canvas. */
export async function redrawAsJpeg(
  bytes: Uint8Array,
  { width, height }: Size,
  quality: number,
  draw: (context: CanvasRenderingContext2D, image: ImageBitmap) => void,
): Promise<Uint8Array> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error(`A ${width} x ${height} canvas has no 2d context`);
  const image = await createImageBitmap(createBlob(bytes));
  draw(context, image);
  image.close();
  // toBlob waits for idle time, which a busy page delays by seconds.
  const base64 = canvas.toDataURL('image/jpeg', quality).split(',')[1] ?? '';
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export const canvasCodec: ImageCodec = {
  async readSize(bytes) {
    const image = await createImageBitmap(createBlob(bytes));
    const size = { width: image.width, height: image.height };
    image.close();
    return size;
  },
  encodeJpeg: (bytes, size, quality) =>
    redrawAsJpeg(bytes, size, quality, (context, image) => {
      context.imageSmoothingQuality = 'medium';
      context.drawImage(image, 0, 0, size.width, size.height);
    }),
};
