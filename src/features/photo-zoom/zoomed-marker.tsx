import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { MarkerStroke } from '@/components/marker-overlay';
import type { Rectangle } from '@/domain/image-geometry';
import { getCircleBounds, projectMarker } from '@/domain/marker-geometry';
import type { PhotoMarker } from '@/domain/photo';
import { transformRectangle, type ZoomTransform } from '@/domain/zoom-transform';

export const MARKER_STROKE_WIDTH = 3;

export type ZoomedMarkerProps = {
  marker: PhotoMarker;
  /** Where the image is drawn at scale 1. */
  imageRectangle: Rectangle;
  liveTransform: SharedValue<ZoomTransform>;
};

/** Follows the zoom from outside the scaled layer, so that its stroke never thickens over the damage. */
export function ZoomedMarker({ marker, imageRectangle, liveTransform }: ZoomedMarkerProps): ReactElement {
  const boundsStyle = useAnimatedStyle(() =>
    getCircleBounds(projectMarker(marker, transformRectangle(imageRectangle, liveTransform.get()))),
  );
  return (
    <Animated.View testID="marker" style={[styles.marker, boundsStyle]}>
      <MarkerStroke strokeWidth={MARKER_STROKE_WIDTH} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', pointerEvents: 'none' } });
