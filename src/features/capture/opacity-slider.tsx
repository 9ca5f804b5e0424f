import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { MAX_COMPACT_FONT_SCALE, radius, sizes, spacing, useColors } from '@/components/theme';
import { clamp } from '@/domain/clamp';

export const DEFAULT_OPACITY_PERCENT = 45;
/** The button steps through these. */
const PRESET_PERCENTS = [0, 20, DEFAULT_OPACITY_PERCENT, 70, 100];
const STEP_PERCENT = 10;
const THUMB_SIZE = 26;

type OpacitySliderProps = { percent: number; onChange(percent: number): void };

export function OpacitySlider({ percent, onChange }: OpacitySliderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [sliderWidth, setSliderWidth] = useState(0);

  function setPercent(value: number): void {
    onChange(clamp(Math.round(value), 0, 100));
  }

  function moveThumb({ x }: { x: number }): void {
    setPercent(((x - THUMB_SIZE / 2) / (sliderWidth - THUMB_SIZE)) * 100);
  }

  const dragGesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveThumb).onUpdate(moveThumb);

  return (
    <View style={styles.row}>
      <IconButton
        icon={Layers}
        label={t('capture.opacity.step')}
        background="transparent"
        onPress={() => onChange(PRESET_PERCENTS.find((preset) => preset > percent) ?? 0)}
      />
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          // `role="slider"` gives no adjustable trait on iOS, so VoiceOver could not change the value.
          accessibilityRole="adjustable"
          aria-label={t('capture.opacity.label')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            setPercent(percent + (nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT))
          }
          onLayout={({ nativeEvent }) => setSliderWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={[styles.track, { flex: percent, backgroundColor: colors.onPhoto }]} />
          <View style={[styles.thumb, { backgroundColor: colors.onPhoto }]} />
          <View style={[styles.track, { flex: 100 - percent, backgroundColor: colors.border }]} />
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="caption"
        color="textSecondary"
        isNumeric
        isCentered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {t('capture.opacity.value', { percent })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xl },
  slider: { flex: 1, height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  track: { height: 4, borderRadius: radius.round },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -2,
    zIndex: 1,
    borderRadius: radius.round,
  },
  value: { minWidth: 48 },
});
