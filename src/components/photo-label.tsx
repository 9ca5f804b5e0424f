import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { TimePoint } from '@/domain/time-point';

import { AppText } from './app-text';
import { AlwaysDarkContext, MAX_COMPACT_FONT_SCALE, radius, useColors } from './theme';
import { TimePointDot } from './time-point-dot';

type PhotoLabelProps = { label: string; timePoint?: TimePoint; style?: StyleProp<ViewStyle> };

/** A dark pill that stays legible over any photo. */
export function PhotoLabel({ label, timePoint, style }: PhotoLabelProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors.photoLabel }, style]}>
      {timePoint && (
        <AlwaysDarkContext value>
          <TimePointDot timePoint={timePoint} />
        </AlwaysDarkContext>
      )}
      <AppText
        variant="chip"
        color="onPhoto"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});
