import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { MOTION_DURATION_MS, useColors } from '@/components/theme';
import type { TimePoint } from '@/domain/time-point';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING_SIZE = 68;
const STROKE_WIDTH = 7;
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function CoverageRing({
  percent,
  timePoint,
}: {
  percent: number;
  timePoint: TimePoint;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  // withTiming follows the system's Reduce Motion setting.
  const fraction = useDerivedValue(() => withTiming(percent / 100, { duration: MOTION_DURATION_MS }));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
    // An arc of length 0 would still draw its round cap.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View accessible role="img" aria-label={t('board.coverage', { percent })} style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors[`${timePoint}Tint`]} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors[timePoint]}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText variant="heading" isNumeric maxFontSizeMultiplier={1}>
        {percent}
        <AppText variant="chip" maxFontSizeMultiplier={1} style={styles.percentSign}>
          %
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  arcs: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  percentSign: { fontSize: 11, lineHeight: 24 },
});
