import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { radius, sizes, spacing, useColors, useIsLargeText, type ColorName } from './theme';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'muted', foreground: 'text' },
  plain: { background: 'transparent', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} as const satisfies Record<string, Record<string, ColorName>>;

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Omitted when the text is large, which leaves the whole width to the label. */
  icon?: LucideIcon;
  /** A pill as wide as its label, for an action inside a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      hitSlop={isCompact ? spacing.xs : undefined}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && !isLargeText && <Icon icon={icon} color={foreground} size={isCompact ? 16 : sizes.icon} />
      )}
      <AppText variant={isCompact ? 'label' : 'button'} color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  plain: { minHeight: sizes.touchTarget },
  compact: {
    minHeight: sizes.option,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    gap: 6,
    borderRadius: sizes.option / 2,
  },
  label: { flexShrink: 1 },
});
