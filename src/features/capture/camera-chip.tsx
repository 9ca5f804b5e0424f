import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import {
  MAX_COMPACT_FONT_SCALE,
  radius,
  sizes,
  spacing,
  useColors,
  type ColorName,
} from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { useServices } from '@/services/services-context';

type CameraChipProps = {
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  /** The background while not selected. */
  background?: ColorName;
  onPress(): void;
};

/** A pill that is legible over the live image and covers little of it. Its touch target is taller than the pill. */
export function CameraChip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  background = 'photoLabel',
  onPress,
}: CameraChipProps): ReactElement {
  const colors = useColors();
  const { haptics } = useServices();
  const color = isSelected ? 'onPrimary' : 'onPhoto';

  function pressChip(): void {
    haptics.playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={pressChip}
      style={[styles.target, background !== 'transparent' && styles.spacedTarget]}
    >
      <View
        style={[
          styles.pill,
          {
            backgroundColor: colors[isSelected ? 'primary' : background],
            borderColor: colors[isSelected ? background : 'transparent'],
          },
        ]}
      >
        {icon && <Icon icon={icon} color={color} size={14} strokeWidth={2.5} />}
        <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

type ChipStripProps = { label: string; isFirstSelected: boolean; children: ReactNode };

/** A scrolling row of radio chips. It returns to its start when the selection resets to the first chip. */
export function ChipStrip({ label, isFirstSelected, children }: ChipStripProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (isFirstSelected) scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isFirstSelected]);
  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  spacedTarget: { marginHorizontal: 3 },
  pill: {
    minHeight: 36,
    // Outlines the selected, white pill against a white wall.
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 11,
    borderRadius: radius.round,
  },
  strip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
