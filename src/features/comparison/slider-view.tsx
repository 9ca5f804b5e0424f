import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/icon';
import { radius, shadows, sizes, spacing, useColors } from '@/components/theme';
import { createZoomGesture } from '@/features/photo-zoom/zoom-gestures';

import { ComparedPhoto, type PairViewProps } from './compared-photo';
import { createDividerDrag, useDivider, type Divider } from './use-divider';

/** How far a screen reader's swipe moves the divider, as a fraction of the width. */
const ACCESSIBILITY_STEP = 0.1;

/** The first photo covers the second up to a divider, which a drag, a tap or a screen reader moves. */
export function SliderView({ pair, zoom, bounds, shouldShowMarkers }: PairViewProps): ReactElement {
  const colors = useColors();
  const divider = useDivider();
  const { livePosition } = divider;
  const { viewportSize } = bounds;
  const { width } = viewportSize;
  const photoProps = { zoom, viewportSize, shouldShowMarkers };
  const clipStyle = useAnimatedStyle(() => ({ width: livePosition.get() * width }));
  const gesture = createZoomGesture(zoom, bounds, {
    unzoomedPan: createDividerDrag(divider, width),
    onSingleTap: ({ x }) => divider.setPosition(x / width),
  });

  return (
    <View style={[styles.viewport, viewportSize]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <ComparedPhoto item={pair.second} visibleHalf="right" {...photoProps} />
          <Animated.View style={[styles.clip, { backgroundColor: colors.background }, clipStyle]}>
            <ComparedPhoto item={pair.first} visibleHalf="left" {...photoProps} />
          </Animated.View>
        </View>
      </GestureDetector>
      <DividerHandle divider={divider} viewportWidth={width} />
    </View>
  );
}

function DividerHandle({
  divider,
  viewportWidth,
}: {
  divider: Divider;
  viewportWidth: number;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { livePosition, settledPosition, setPosition } = divider;
  const percent = Math.round(settledPosition * 100);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: livePosition.get() * viewportWidth }],
  }));

  // Only the knob takes touches, so that a pinch or a double tap works across the line.
  return (
    <Animated.View style={[styles.divider, positionStyle]}>
      <View style={[styles.line, { backgroundColor: colors.onPhoto }]} />
      <GestureDetector gesture={createDividerDrag(divider, viewportWidth).minDistance(0)}>
        <View
          accessible
          // iOS maps `role="slider"` to no trait, so VoiceOver could not adjust it.
          accessibilityRole="adjustable"
          aria-label={t('comparison.divider')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          aria-valuetext={t('comparison.dividerValue', { percent })}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            setPosition(
              settledPosition + (actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP),
            )
          }
          style={[styles.knob, { backgroundColor: colors.onPhoto }]}
        >
          <Icon icon={ChevronsLeftRight} color="onPrimary" size={22} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  clip: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },

  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, pointerEvents: 'none' },
  knob: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radius.round,
    boxShadow: shadows.thumb,
  },
});
