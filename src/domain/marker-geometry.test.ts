import fc from 'fast-check';

import {
  fractionArbitrary,
  offsetArbitrary,
  zoomedImageArbitrary,
} from '../../test/helpers/geometry-arbitraries';
import {
  createMarkerAt,
  findMarkerIndexAt,
  MAX_MARKER_RADIUS,
  MIN_MARKER_RADIUS,
  moveMarker,
  projectMarker,
  resizeMarker,
} from './marker-geometry';

const IMAGE_RECTANGLE = { x: 0, y: 100, width: 400, height: 300 };
const CENTER = { x: 200, y: 250 };
const CENTERED_MARKER = { x: 0.5, y: 0.5, radius: 0.1 };

const innerFractionArbitrary = fractionArbitrary.map((fraction) => 0.01 + fraction * 0.98);

test('a marker is stored at the tapped point of the image under every zoom', () => {
  fc.assert(
    fc.property(
      zoomedImageArbitrary,
      innerFractionArbitrary,
      innerFractionArbitrary,
      ({ zoomedRectangle }, x, y) => {
        const point = {
          x: zoomedRectangle.x + x * zoomedRectangle.width,
          y: zoomedRectangle.y + y * zoomedRectangle.height,
        };
        expect(createMarkerAt(point, zoomedRectangle)).toMatchObject({
          x: expect.closeTo(x),
          y: expect.closeTo(y),
        });
      },
    ),
    { seed: 1 },
  );
});

test('a marker is drawn where the zoom transform puts its unzoomed circle', () => {
  fc.assert(
    fc.property(zoomedImageArbitrary, fractionArbitrary, fractionArbitrary, (image, x, y) => {
      const { imageRectangle, zoomedRectangle, bounds, transform } = image;
      const marker = { x, y, radius: 0.1 };
      const circle = projectMarker(marker, imageRectangle);
      const centerX = bounds.viewportSize.width / 2;
      const centerY = bounds.viewportSize.height / 2;
      expect(projectMarker(marker, zoomedRectangle)).toEqual({
        x: expect.closeTo(centerX + (circle.x - centerX) * transform.scale + transform.x),
        y: expect.closeTo(centerY + (circle.y - centerY) * transform.scale + transform.y),
        radius: expect.closeTo(circle.radius * transform.scale),
      });
    }),
    { seed: 2 },
  );
});

test('a dragged marker follows the finger under every zoom', () => {
  fc.assert(
    fc.property(zoomedImageArbitrary, ({ zoomedRectangle }) => {
      const before = projectMarker(CENTERED_MARKER, zoomedRectangle);
      const after = projectMarker(
        moveMarker(CENTERED_MARKER, { x: 10, y: -5 }, zoomedRectangle),
        zoomedRectangle,
      );
      expect(after).toEqual({
        x: expect.closeTo(before.x + 10),
        y: expect.closeTo(before.y - 5),
        radius: before.radius,
      });
    }),
    { seed: 3 },
  );
});

test('no drag moves the centre of a marker out of the image', () => {
  fc.assert(
    fc.property(zoomedImageArbitrary, offsetArbitrary, ({ zoomedRectangle }, offset) => {
      const { x, y } = moveMarker(CENTERED_MARKER, offset, zoomedRectangle);
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x, y)).toBeLessThanOrEqual(1);
    }),
    { seed: 4 },
  );
});

test.each([
  [30, 0.2],
  [-1000, MIN_MARKER_RADIUS],
  [1000, MAX_MARKER_RADIUS],
])('a radius change of %d points gives the radius %d', (radiusChange, expectedRadius) => {
  expect(resizeMarker(CENTERED_MARKER, radiusChange, IMAGE_RECTANGLE).radius).toBeCloseTo(expectedRadius);
});

test('a tap outside the image creates no marker', () => {
  expect(createMarkerAt({ x: 200, y: 50 }, IMAGE_RECTANGLE)).toBeNull();
});

test('a tap inside two markers finds the smaller one', () => {
  expect(
    findMarkerIndexAt([{ ...CENTERED_MARKER, radius: 0.4 }, CENTERED_MARKER], CENTER, IMAGE_RECTANGLE),
  ).toBe(1);
});

test('a tiny marker has a touch target of 44 points', () => {
  const tinyMarker = { ...CENTERED_MARKER, radius: MIN_MARKER_RADIUS };
  expect(findMarkerIndexAt([tinyMarker], { x: CENTER.x + 21, y: CENTER.y }, IMAGE_RECTANGLE)).toBe(0);
});

test('a tap outside every marker finds none', () => {
  expect(findMarkerIndexAt([CENTERED_MARKER], { x: 20, y: 120 }, IMAGE_RECTANGLE)).toBeNull();
});
