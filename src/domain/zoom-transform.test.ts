import fc from 'fast-check';

import {
  fractionArbitrary,
  offsetArbitrary,
  zoomedImageArbitrary,
} from '../../test/helpers/geometry-arbitraries';
import {
  IDENTITY_TRANSFORM,
  MAX_ZOOM_SCALE,
  panTransform,
  scaleTransform,
  transformRectangle,
} from './zoom-transform';

const SIZE = { width: 400, height: 300 };
const FILLED_BOUNDS = { viewportSize: SIZE, contentSize: SIZE };
const TOLERANCE = 1e-6;

function isCentredOrCovering(start: number, length: number, viewportLength: number): boolean {
  if (length <= viewportLength) return Math.abs(start + length / 2 - viewportLength / 2) < TOLERANCE;
  return start < TOLERANCE && start + length > viewportLength - TOLERANCE;
}

test('after any pan, each axis of the image is centred or covers the viewport', () => {
  fc.assert(
    fc.property(zoomedImageArbitrary, offsetArbitrary, ({ imageRectangle, bounds, transform }, offset) => {
      const { x, y, width, height } = transformRectangle(
        imageRectangle,
        panTransform(transform, offset, bounds),
      );
      expect(isCentredOrCovering(x, width, bounds.viewportSize.width)).toBe(true);
      expect(isCentredOrCovering(y, height, bounds.viewportSize.height)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('zooming in keeps the content under the focal point in position', () => {
  fc.assert(
    fc.property(fractionArbitrary, fractionArbitrary, (fractionX, fractionY) => {
      const focalPoint = { x: fractionX * SIZE.width, y: fractionY * SIZE.height };
      const firstStep = scaleTransform(IDENTITY_TRANSFORM, 1.5, focalPoint, FILLED_BOUNDS);
      const secondStep = scaleTransform(firstStep, 2, focalPoint, FILLED_BOUNDS);
      const { x, y, width, height } = transformRectangle({ x: 0, y: 0, ...SIZE }, secondStep);
      expect(x + fractionX * width).toBeCloseTo(focalPoint.x);
      expect(y + fractionY * height).toBeCloseTo(focalPoint.y);
    }),
    { seed: 2 },
  );
});

test('zooming all the way out restores the fitted image', () => {
  fc.assert(
    fc.property(zoomedImageArbitrary, offsetArbitrary, ({ bounds, transform }, focalPoint) => {
      const { scale, x, y } = scaleTransform(transform, 0.01, focalPoint, bounds);
      expect(scale).toBe(1);
      expect(Math.hypot(x, y)).toBeCloseTo(0);
    }),
    { seed: 3 },
  );
});

test('the scale stops at MAX_ZOOM_SCALE', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 100, { x: 0, y: 0 }, FILLED_BOUNDS).scale).toBe(MAX_ZOOM_SCALE);
});
