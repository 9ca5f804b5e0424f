import { useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/components/theme';
import { IDENTITY_TRANSFORM, type ZoomTransform } from '@/domain/zoom-transform';

/** Reanimated skips the animation when Reduce Motion is on. */
export const SETTLE_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export type Zoom = {
  /** Changes on every frame of a gesture or an animation, on the UI thread. */
  liveTransform: SharedValue<ZoomTransform>;
  /** Where the last gesture or animation ends. Rendering and buttons use this one. */
  settledTransform: ZoomTransform;
  isZoomed: boolean;
  /** For gestures, which animate `liveTransform` themselves. */
  setSettledTransform(transform: ZoomTransform): void;
  animateTransform(transform: ZoomTransform): void;
  resetZoom(): void;
};

/** The zoom and pan state. Several photos can share it. */
export function useZoom(): Zoom {
  const liveTransform = useSharedValue(IDENTITY_TRANSFORM);
  const [settledTransform, setSettledTransform] = useState(IDENTITY_TRANSFORM);

  function animateTransform(transform: ZoomTransform): void {
    liveTransform.set(withTiming(transform, SETTLE_TIMING));
    setSettledTransform(transform);
  }

  return {
    liveTransform,
    settledTransform,
    isZoomed: settledTransform.scale > 1,
    setSettledTransform,
    animateTransform,
    resetZoom: () => animateTransform(IDENTITY_TRANSFORM),
  };
}
