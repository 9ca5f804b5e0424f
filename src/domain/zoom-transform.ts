// Gestures call these functions on the UI thread. A worklet is not hoisted, so each is declared before its callers.
import { clamp } from './clamp';
import type { Rectangle } from './image-geometry';
import type { Size } from './photo';

export type Point = { x: number; y: number };

/** Scales about the centre of the viewport, then translates by `x` and `y` points. */
export type ZoomTransform = Point & { scale: number };

/** `contentSize` is the size at scale 1 of the content, which is centred in the viewport. */
export type ZoomBounds = { viewportSize: Size; contentSize: Size };

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 8;

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (contentLength - viewportLength) / 2;
  return maxOffset > 0 ? clamp(offset, -maxOffset, maxOffset) : 0;
}

/** Moves the content by `offset`. On each axis it stays centred, or else covers the viewport. */
export function panTransform(
  { scale, x, y }: ZoomTransform,
  offset: Point,
  { viewportSize, contentSize }: ZoomBounds,
): ZoomTransform {
  'worklet';
  return {
    scale,
    x: clampOffset(x + offset.x, contentSize.width * scale, viewportSize.width),
    y: clampOffset(y + offset.y, contentSize.height * scale, viewportSize.height),
  };
}

/** Multiplies the scale by `factor`. The content under `focalPoint` stays there as far as `bounds` allow. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (bounds.viewportSize.width / 2 + transform.x - focalPoint.x) * growth,
    y: (bounds.viewportSize.height / 2 + transform.y - focalPoint.y) * growth,
  };
  return panTransform({ scale, x: transform.x, y: transform.y }, offset, bounds);
}

/** Returns where `transform` draws `rectangle`, which is centred in the viewport. */
export function transformRectangle(rectangle: Rectangle, { scale, x, y }: ZoomTransform): Rectangle {
  'worklet';
  const width = rectangle.width * scale;
  const height = rectangle.height * scale;
  return {
    x: rectangle.x + (rectangle.width - width) / 2 + x,
    y: rectangle.y + (rectangle.height - height) / 2 + y,
    width,
    height,
  };
}

export function getCenter({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}
