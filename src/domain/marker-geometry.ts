// `imageRectangle` is where the image is drawn in the viewport, zoom included. Lengths are in viewport points.
import { clamp } from './clamp';
import { getMarkerCircle, type Rectangle } from './image-geometry';
import type { PhotoMarker, Size } from './photo';
import type { Point } from './zoom-transform';

export const MIN_MARKER_RADIUS = 0.01;
export const MAX_MARKER_RADIUS = 0.5;

/** A new marker has this radius on screen, so zooming in first gives a finer marker. */
const NEW_MARKER_RADIUS_POINTS = 40;
/** Half of a 44 pt touch target. */
const MIN_HIT_RADIUS_POINTS = 22;

export const RESIZE_HANDLE_DOT_SIZE = 20;

export type Circle = Point & { radius: number };

type Bounds = Size & { left: number; top: number };

export function projectMarker(marker: PhotoMarker, imageRectangle: Rectangle): Circle {
  'worklet';
  const { cx, cy, r } = getMarkerCircle(marker, imageRectangle);
  return { x: imageRectangle.x + cx, y: imageRectangle.y + cy, radius: r };
}

export function getCircleBounds({ x, y, radius }: Circle): Bounds {
  'worklet';
  return { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
}

/** The dot is centred on the circle's lower right diagonal. The touch target extends away from the circle. */
export function getResizeHandleBounds({ x, y, radius }: Circle): Bounds {
  'worklet';
  const offset = radius * Math.SQRT1_2 - RESIZE_HANDLE_DOT_SIZE / 2;
  const size = 2 * MIN_HIT_RADIUS_POINTS;
  return { left: x + offset, top: y + offset, width: size, height: size };
}

export function isOnResizeHandle(marker: PhotoMarker, point: Point, imageRectangle: Rectangle): boolean {
  const { left, top, width, height } = getResizeHandleBounds(projectMarker(marker, imageRectangle));
  return point.x >= left && point.x <= left + width && point.y >= top && point.y <= top + height;
}

/** The centre stays inside the image. */
export function moveMarker(marker: PhotoMarker, offset: Point, imageRectangle: Rectangle): PhotoMarker {
  'worklet';
  return {
    x: clamp(marker.x + offset.x / imageRectangle.width, 0, 1),
    y: clamp(marker.y + offset.y / imageRectangle.height, 0, 1),
    radius: marker.radius,
  };
}

export function resizeMarker(
  marker: PhotoMarker,
  radiusChange: number,
  imageRectangle: Rectangle,
): PhotoMarker {
  'worklet';
  const radius = marker.radius + radiusChange / Math.min(imageRectangle.width, imageRectangle.height);
  return { x: marker.x, y: marker.y, radius: clamp(radius, MIN_MARKER_RADIUS, MAX_MARKER_RADIUS) };
}

/** Returns null when `point` is outside the image. */
export function createMarkerAt(point: Point, imageRectangle: Rectangle): PhotoMarker | null {
  const x = (point.x - imageRectangle.x) / imageRectangle.width;
  const y = (point.y - imageRectangle.y) / imageRectangle.height;
  if (x < 0 || x > 1 || y < 0 || y > 1) return null;
  return resizeMarker({ x, y, radius: 0 }, NEW_MARKER_RADIUS_POINTS, imageRectangle);
}

/** Returns the index of the smallest marker under `point`, so that a marker inside another can be reached. */
export function findMarkerIndexAt(
  markers: readonly PhotoMarker[],
  point: Point,
  imageRectangle: Rectangle,
): number | null {
  const [smallestHit] = markers
    .map((marker, index) => ({ index, ...projectMarker(marker, imageRectangle) }))
    .filter(
      ({ x, y, radius }) => Math.hypot(point.x - x, point.y - y) <= Math.max(radius, MIN_HIT_RADIUS_POINTS),
    )
    .sort((a, b) => a.radius - b.radius);
  return smallestHit?.index ?? null;
}
