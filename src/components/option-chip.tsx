import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services-context';

import { AppText } from './app-text';
import { Icon } from './icon';
import { sizes, spacing, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

type OptionChipProps = {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: LucideIcon;
  /** The background while not selected. */
  background?: ColorName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress(): void;
};

export function OptionChip({
  label,
  role,
  isSelected = false,
  icon,
  background = 'surface',
  accessibilityLabel = label,
  isDisabled = false,
  onPress,
}: OptionChipProps): ReactElement {
  const colors = useColors();
  const { haptics } = useServices();
  const color = isSelected ? 'onPrimary' : 'text';

  function selectOption(): void {
    haptics.playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      hitSlop={(sizes.touchTarget - sizes.option) / 2}
      onPress={selectOption}
      style={[styles.chip, { backgroundColor: colors[isSelected ? 'primary' : background] }]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays out chips in wrapping rows. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.option,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: sizes.option / 2,
  },
  label: { flexShrink: 1, fontSize: 14 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
