import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { fitImageInFrame } from '@/domain/image-geometry';
import type { Size } from '@/domain/photo';
import type { ZoomTransform } from '@/domain/zoom-transform';
import { PhotoImage, type DisplayedPhoto } from '@/features/photo-display/photo-image';
import { UnreadablePhoto } from '@/features/photo-display/unreadable-photo';

import { ZoomedMarker } from './zoomed-marker';

type ZoomablePhotoProps = {
  photo: DisplayedPhoto;
  /** Read by screen readers. */
  label: string;
  viewportSize: Size;
  liveTransform: SharedValue<ZoomTransform>;
  shouldShowMarkers: boolean;
  /** Confines the unreadable tile to a part of the viewport. */
  unreadableStyle?: StyleProp<ViewStyle>;
  onUnreadable?(): void;
};

/** The full-size file, fitted in the viewport and drawn under `liveTransform`. Key it by the photo. */
export function ZoomablePhoto({
  photo,
  label,
  viewportSize,
  liveTransform,
  shouldShowMarkers,
  unreadableStyle,
  onUnreadable,
}: ZoomablePhotoProps): ReactElement {
  const [isUnreadable, setIsUnreadable] = useState(false);
  const imageRectangle = fitImageInFrame(photo, viewportSize, 'contain');
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = liveTransform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function reportUnreadable(): void {
    setIsUnreadable(true);
    onUnreadable?.();
  }

  if (isUnreadable) {
    return (
      <View style={[viewportSize, unreadableStyle]}>
        <UnreadablePhoto />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={[styles.viewport, viewportSize]}>
      <Animated.View style={[viewportSize, zoomStyle]}>
        <PhotoImage
          photo={photo}
          resolution="full"
          contentFit="contain"
          shouldShowMarkers={false}
          onUnreadable={reportUnreadable}
          style={viewportSize}
        />
      </Animated.View>
      {shouldShowMarkers &&
        photo.markers.map((marker, index) => (
          <ZoomedMarker
            key={index}
            marker={marker}
            imageRectangle={imageRectangle}
            liveTransform={liveTransform}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
