import type { PhotoMarker, Size } from './photo';

export type Rectangle = Size & { x: number; y: number };

export type ContentFit = 'contain' | 'cover';

/** Returns where an image is drawn, centred in `frameSize`. With `cover` the result extends past the frame. */
export function fitImageInFrame(imageSize: Size, frameSize: Size, contentFit: ContentFit): Rectangle {
  const pickScale = contentFit === 'cover' ? Math.max : Math.min;
  const scale = pickScale(frameSize.width / imageSize.width, frameSize.height / imageSize.height);
  const width = imageSize.width * scale;
  const height = imageSize.height * scale;
  return { x: (frameSize.width - width) / 2, y: (frameSize.height - height) / 2, width, height };
}

/** Converts a marker to the units of `imageSize`, with the origin at the image's top left corner. */
export function getMarkerCircle(marker: PhotoMarker, imageSize: Size): { cx: number; cy: number; r: number } {
  'worklet';
  return {
    cx: marker.x * imageSize.width,
    cy: marker.y * imageSize.height,
    r: marker.radius * Math.min(imageSize.width, imageSize.height),
  };
}
