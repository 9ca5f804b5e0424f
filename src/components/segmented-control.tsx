import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/services/services-context';

import { AppText } from './app-text';
import {
  MOTION_DURATION_MS,
  radius,
  shadows,
  sizes,
  spacing,
  useColors,
  useIsLargeText,
  type ColorName,
} from './theme';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;

export type Segment<Value> = { value: Value; label: string; leading?: ReactNode; selectedColor?: ColorName };

type SegmentedControlProps<Value> = {
  /** Read by screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  /** Null selects no segment. */
  value: Value | null;
  /** Also called when the selected segment is pressed. */
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { haptics } = useServices();
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const thumbLayout = value === null ? undefined : layouts[value];

  function storeLayout(segmentValue: Value, layout: LayoutRectangle): void {
    // A covered screen can report an empty layout, from which the thumb would animate back.
    if (layout.width > 0) setLayouts((previous) => ({ ...previous, [segmentValue]: layout }));
  }

  function selectValue(selectedValue: Value): void {
    haptics.playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isLargeText && styles.wrappingTrack, { backgroundColor: colors.muted }, style]}
    >
      {thumbLayout && <Thumb layout={thumbLayout} />}
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => selectValue(segment.value)}
            onLayout={({ nativeEvent }) => storeLayout(segment.value, nativeEvent.layout)}
            style={[styles.segment, isSelected && !thumbLayout && { backgroundColor: colors.segmentThumb }]}
          >
            {segment.leading}
            <AppText
              variant="label"
              color={isSelected ? (segment.selectedColor ?? 'text') : 'textSecondary'}
              isCentered
              style={styles.label}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function Thumb({ layout: { x, y, width, height } }: { layout: LayoutRectangle }): ReactElement {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x, { duration: MOTION_DURATION_MS }),
    top: withTiming(y, { duration: MOTION_DURATION_MS }),
    width: withTiming(width, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <Animated.View style={[styles.thumb, { height, backgroundColor: colors.segmentThumb }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: radius.control },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - TRACK_PADDING,
  },
  label: { flexShrink: 1 },
  thumb: { position: 'absolute', borderRadius: radius.control - TRACK_PADDING, boxShadow: shadows.thumb },
});
