import {
  Gesture,
  type ComposedGesture,
  type PanGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  IDENTITY_TRANSFORM,
  panTransform,
  scaleTransform,
  type Point,
  type ZoomBounds,
  type ZoomTransform,
} from '@/domain/zoom-transform';

import { SETTLE_TIMING, type Zoom } from './use-zoom';

const DOUBLE_TAP_SCALE = 2.5;
/** A released pan travels on for the distance that its velocity covers in this time. */
const MOMENTUM_SECONDS = 0.1;

type ZoomGestureOptions = {
  /** A one-finger drag that is active while the photo is not zoomed. */
  unzoomedPan?: PanGesture;
  /** Called once a double tap is ruled out, or at once when `isDoubleTapEnabled` is false. */
  onSingleTap?(point: Point): void;
  isDoubleTapEnabled?: boolean;
};

/** Returns pinch, pan and double tap for one viewport. A gesture object serves one detector only. */
export function createZoomGesture(
  { liveTransform, setSettledTransform, isZoomed }: Zoom,
  bounds: ZoomBounds,
  { unzoomedPan, onSingleTap, isDoubleTapEnabled = true }: ZoomGestureOptions = {},
): ComposedGesture {
  const settleTransform = (transform: ZoomTransform): void => {
    'worklet';
    liveTransform.set(withTiming(transform, SETTLE_TIMING));
    scheduleOnRN(setSettledTransform, transform);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      liveTransform.set(scaleTransform(liveTransform.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    })
    .onEnd(() => {
      'worklet';
      // The pan may have ended first. This stops its momentum, so that both transforms stay equal.
      settleTransform(liveTransform.get());
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      liveTransform.set(panTransform(liveTransform.get(), { x: changeX, y: changeY }, bounds));
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const momentum = { x: velocityX * MOMENTUM_SECONDS, y: velocityY * MOMENTUM_SECONDS };
      settleTransform(panTransform(liveTransform.get(), momentum, bounds));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      'worklet';
      const isZoomedIn = liveTransform.get().scale > 1;
      settleTransform(
        isZoomedIn
          ? IDENTITY_TRANSFORM
          : scaleTransform(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, bounds),
      );
    });

  const drags = unzoomedPan ? [pinch, pan, unzoomedPan.maxPointers(1).enabled(!isZoomed)] : [pinch, pan];
  const taps = [
    ...(isDoubleTapEnabled ? [doubleTap] : []),
    ...(onSingleTap ? [createSingleTap(onSingleTap)] : []),
  ];
  return Gesture.Race(Gesture.Simultaneous(...drags), Gesture.Exclusive(...taps));
}

function createSingleTap(onTap: (point: Point) => void): TapGesture {
  return Gesture.Tap().onStart(({ x, y }) => {
    'worklet';
    scheduleOnRN(onTap, { x, y });
  });
}
