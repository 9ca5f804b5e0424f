import fc from 'fast-check';

import { fitImageInFrame } from '@/domain/image-geometry';
import {
  IDENTITY_TRANSFORM,
  MAX_ZOOM_SCALE,
  scaleTransform,
  transformRectangle,
} from '@/domain/zoom-transform';

export const fractionArbitrary = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);

export const imageSizeArbitrary = fc.record({
  width: fc.integer({ min: 400, max: 2400 }),
  height: fc.integer({ min: 400, max: 2400 }),
});

export const viewportSizeArbitrary = fc.record({
  width: fc.integer({ min: 150, max: 430 }),
  height: fc.integer({ min: 150, max: 800 }),
});

export const offsetArbitrary = fc.record({
  x: fc.integer({ min: -4000, max: 4000 }),
  y: fc.integer({ min: -4000, max: 4000 }),
});

/** An image of any aspect ratio from 1:6 to 6:1, at any zoom that the gestures can reach. */
export const zoomedImageArbitrary = fc
  .tuple(imageSizeArbitrary, viewportSizeArbitrary, fractionArbitrary, fractionArbitrary, fractionArbitrary)
  .map(([imageSize, viewportSize, zoomFraction, focalX, focalY]) => {
    const imageRectangle = fitImageInFrame(imageSize, viewportSize, 'contain');
    const bounds = { viewportSize, contentSize: imageRectangle };
    const focalPoint = { x: focalX * viewportSize.width, y: focalY * viewportSize.height };
    const transform = scaleTransform(
      IDENTITY_TRANSFORM,
      1 + zoomFraction * (MAX_ZOOM_SCALE - 1),
      focalPoint,
      bounds,
    );
    return {
      imageRectangle,
      bounds,
      transform,
      zoomedRectangle: transformRectangle(imageRectangle, transform),
    };
  });
