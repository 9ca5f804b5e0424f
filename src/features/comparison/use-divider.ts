import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/domain/clamp';
import { SETTLE_TIMING } from '@/features/photo-zoom/use-zoom';

const INITIAL_POSITION = 0.5;

/** Positions are fractions of the viewport's width. */
export type Divider = {
  /** Follows a drag on the UI thread. */
  livePosition: SharedValue<number>;
  settledPosition: number;
  setSettledPosition(position: number): void;
  setPosition(position: number): void;
};

export function useDivider(): Divider {
  const livePosition = useSharedValue(INITIAL_POSITION);
  const [settledPosition, setSettledPosition] = useState(INITIAL_POSITION);

  function setPosition(position: number): void {
    const clampedPosition = clamp(position, 0, 1);
    livePosition.set(withTiming(clampedPosition, SETTLE_TIMING));
    setSettledPosition(clampedPosition);
  }

  return { livePosition, settledPosition, setSettledPosition, setPosition };
}

export function createDividerDrag(
  { livePosition, setSettledPosition }: Divider,
  viewportWidth: number,
): PanGesture {
  return Gesture.Pan()
    .onChange(({ changeX }) => {
      'worklet';
      livePosition.set(clamp(livePosition.get() + changeX / viewportWidth, 0, 1));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setSettledPosition, livePosition.get());
    });
}
