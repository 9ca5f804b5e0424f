import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitImageInFrame, type ContentFit, type Rectangle } from '@/domain/image-geometry';
import { getCircleBounds, projectMarker } from '@/domain/marker-geometry';
import type { PhotoMarker, Size } from '@/domain/photo';

import { useColors } from './theme';

const OUTLINE_WIDTH = 1;
const THUMBNAIL_MAX_WIDTH = 160;
/** Larger than the radius of any marker at the maximum zoom. */
const CIRCLE_RADIUS = 10_000;

type MarkerOverlayProps = { markers: readonly PhotoMarker[]; imageSize: Size; contentFit: ContentFit };

/** Covers its parent and draws `markers` where an image with the same `contentFit` shows them. */
export function MarkerOverlay({ markers, imageSize, contentFit }: MarkerOverlayProps): ReactElement {
  const [frameSize, setFrameSize] = useState<Size | null>(null);
  return (
    <View
      testID="marker-overlay"
      style={styles.overlay}
      onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
    >
      {frameSize !== null &&
        markers.map((marker, index) => (
          <MarkerRing
            key={index}
            marker={marker}
            imageRectangle={fitImageInFrame(imageSize, frameSize, contentFit)}
          />
        ))}
    </View>
  );
}

function MarkerRing({
  marker,
  imageRectangle,
}: {
  marker: PhotoMarker;
  imageRectangle: Rectangle;
}): ReactElement {
  const bounds = getCircleBounds(projectMarker(marker, imageRectangle));
  return (
    <View testID="marker" style={[styles.ring, bounds]}>
      <MarkerStroke strokeWidth={imageRectangle.width > THUMBNAIL_MAX_WIDTH ? 3 : 2} />
    </View>
  );
}

/** Draws the circle of a marker, with its outline, inside a square parent. */
export function MarkerStroke({ strokeWidth }: { strokeWidth: number }): ReactElement {
  const colors = useColors();
  return (
    <>
      <View
        style={[
          styles.circle,
          styles.outline,
          { borderWidth: strokeWidth + 2 * OUTLINE_WIDTH, borderColor: colors.onPhoto },
        ]}
      />
      <View
        style={[styles.circle, styles.stroke, { borderWidth: strokeWidth, borderColor: colors.marker }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  ring: { position: 'absolute' },
  // Without `overflow: hidden`, iOS draws a border into a bitmap, anew on every frame of a pinch.
  circle: { position: 'absolute', borderRadius: CIRCLE_RADIUS, overflow: 'hidden' },
  outline: { inset: 0 },
  stroke: { inset: OUTLINE_WIDTH },
});
