import fc from 'fast-check';

import { imageSizeArbitrary, viewportSizeArbitrary } from '../../test/helpers/geometry-arbitraries';
import { getSharedBounds, splitIntoPanes } from './comparison-layout';
import { fitImageInFrame } from './image-geometry';

const STAGE_SIZE = { width: 390, height: 420 };

test('the shared viewport shows both images as large as the available size would', () => {
  fc.assert(
    fc.property(
      fc.tuple(imageSizeArbitrary, imageSizeArbitrary),
      viewportSizeArbitrary,
      (imageSizes, availableSize) => {
        const { viewportSize } = getSharedBounds(imageSizes, availableSize);
        for (const imageSize of imageSizes) {
          expect(fitImageInFrame(imageSize, viewportSize, 'contain').width).toBeCloseTo(
            fitImageInFrame(imageSize, availableSize, 'contain').width,
          );
        }
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['portrait', 'row', { width: 1800, height: 2400 }],
  ['landscape', 'column', { width: 2400, height: 1800 }],
])('two %s images are split into a %s', (_, expectedDirection, imageSize) => {
  expect(splitIntoPanes([imageSize, imageSize], STAGE_SIZE).direction).toBe(expectedDirection);
});
