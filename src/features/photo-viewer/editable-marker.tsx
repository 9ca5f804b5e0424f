import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MarkerStroke } from '@/components/marker-overlay';
import { radius, useColors } from '@/components/theme';
import { useAnnouncement } from '@/components/use-announcement';
import {
  getCircleBounds,
  getResizeHandleBounds,
  moveMarker,
  projectMarker,
  RESIZE_HANDLE_DOT_SIZE,
  resizeMarker,
} from '@/domain/marker-geometry';
import type { PhotoMarker } from '@/domain/photo';
import { transformRectangle } from '@/domain/zoom-transform';
import { MARKER_STROKE_WIDTH, type ZoomedMarkerProps } from '@/features/photo-zoom/zoomed-marker';

/** Below the threshold of the photo's own pan, so that a drag that starts on a marker moves the marker. */
const DRAG_THRESHOLD = 2;

type EditableMarkerProps = ZoomedMarkerProps & {
  markerNumber: number;
  isSelected: boolean;
  onSelect(): void;
  /** Returns false when the change was not saved. */
  onChange(marker: PhotoMarker): boolean;
};

/** A marker that follows a drag on the UI thread and is saved when the drag ends. */
export function EditableMarker({
  marker,
  imageRectangle,
  liveTransform,
  markerNumber,
  isSelected,
  onSelect,
  onChange,
}: EditableMarkerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const liveMarker = useSharedValue(marker);
  useEffect(() => liveMarker.set(marker), [liveMarker, marker]);

  const description = t('photoViewer.markerDescription', {
    number: markerNumber,
    x: Math.round(marker.x * 100),
    y: Math.round(marker.y * 100),
    size: Math.round(2 * marker.radius * 100),
  });
  useAnnouncement(isSelected ? description : null);

  const circleStyle = useAnimatedStyle(() =>
    getCircleBounds(projectMarker(liveMarker.get(), transformRectangle(imageRectangle, liveTransform.get()))),
  );
  const handleStyle = useAnimatedStyle(() =>
    getResizeHandleBounds(
      projectMarker(liveMarker.get(), transformRectangle(imageRectangle, liveTransform.get())),
    ),
  );

  function saveDrag(draggedMarker: PhotoMarker): void {
    if (!onChange(draggedMarker)) liveMarker.set(marker);
  }

  const dragOptions = { liveMarker, imageRectangle, liveTransform, onEnd: saveDrag };
  return (
    <>
      <GestureDetector gesture={createMarkerDrag('move', dragOptions)}>
        <Animated.View
          accessible
          role="radio"
          aria-label={description}
          aria-checked={isSelected}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onSelect}
          // VoiceOver's double tap calls this instead of the `activate` action.
          onAccessibilityTap={onSelect}
          style={[styles.positioned, circleStyle]}
        >
          <MarkerStroke strokeWidth={MARKER_STROKE_WIDTH} />
        </Animated.View>
      </GestureDetector>
      {isSelected && (
        <GestureDetector gesture={createMarkerDrag('resize', dragOptions)}>
          <Animated.View testID="marker-handle" style={[styles.positioned, handleStyle]}>
            <View
              style={[styles.handleDot, { backgroundColor: colors.onPhoto, borderColor: colors.marker }]}
            />
          </Animated.View>
        </GestureDetector>
      )}
    </>
  );
}

type MarkerDragOptions = Omit<ZoomedMarkerProps, 'marker'> & {
  liveMarker: SharedValue<PhotoMarker>;
  onEnd(marker: PhotoMarker): void;
};

function createMarkerDrag(
  type: 'move' | 'resize',
  { liveMarker, imageRectangle, liveTransform, onEnd }: MarkerDragOptions,
): PanGesture {
  return Gesture.Pan()
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const zoomedRectangle = transformRectangle(imageRectangle, liveTransform.get());
      // The handle is on the circle's lower right diagonal, so movement along that diagonal changes the radius.
      const radiusChange = (changeX + changeY) * Math.SQRT1_2;
      liveMarker.set(
        type === 'move'
          ? moveMarker(liveMarker.get(), { x: changeX, y: changeY }, zoomedRectangle)
          : resizeMarker(liveMarker.get(), radiusChange, zoomedRectangle),
      );
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onEnd, liveMarker.get());
    });
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  handleDot: {
    width: RESIZE_HANDLE_DOT_SIZE,
    height: RESIZE_HANDLE_DOT_SIZE,
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
