import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { CheckCircle } from './check-circle';
import { Icon } from './icon';
import { sizes, spacing, useColors, useIsLargeText } from './theme';
import { Touchable } from './touchable';

/** `link` opens a screen, `picker` opens a choice, `action` acts at once. */
type RowType = 'link' | 'picker' | 'action' | 'checkbox' | 'radio';

export type ListRowProps = {
  label: string;
  description?: string;
  value?: string;
  type?: RowType;
  icon?: LucideIcon;
  /** A thumbnail or a dot, in the position of `icon`. */
  leading?: ReactNode;
  /** A thumbnail or a badge, before `value`. */
  trailing?: ReactNode;
  isChecked?: boolean;
  isStrong?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress(): void;
};

export function ListRow({
  label,
  description,
  value,
  type = 'link',
  icon,
  leading,
  trailing,
  isChecked = false,
  isStrong = false,
  isDestructive = false,
  isDisabled = false,
  isBusy = false,
  onPress,
}: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isCheckable = type === 'checkbox' || type === 'radio';
  const color = isDestructive ? 'danger' : 'text';
  const valueText = value ? (
    <AppText
      variant={type === 'picker' ? 'bodyStrong' : 'caption'}
      color={type === 'picker' ? 'text' : 'textSecondary'}
      style={!isLargeText && listRowStyles.value}
    >
      {value}
    </AppText>
  ) : null;

  return (
    <View style={{ backgroundColor: colors.surface }}>
      <Touchable
        role={isCheckable ? type : 'button'}
        aria-label={[label, description, value].filter(Boolean).join(t('common.listSeparator'))}
        aria-checked={isCheckable ? isChecked : undefined}
        aria-busy={isBusy}
        disabled={isDisabled}
        onPress={isBusy ? undefined : () => onPress()}
        style={listRowStyles.row}
        pressedStyle={{ backgroundColor: colors.muted }}
      >
        {icon ? <Icon icon={icon} color={color} /> : leading}
        <View style={listRowStyles.texts}>
          <AppText variant={isStrong ? 'bodyStrong' : 'body'} color={color}>
            {label}
          </AppText>
          {description ? (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          ) : null}
          {isLargeText && valueText}
        </View>
        {trailing}
        {!isLargeText && valueText}
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        ) : (
          <RowAccessory type={type} isChecked={isChecked} />
        )}
      </Touchable>
    </View>
  );
}

function RowAccessory({ type, isChecked }: { type: RowType; isChecked: boolean }): ReactElement | null {
  switch (type) {
    case 'link':
      return <Icon icon={ChevronRight} color="textSecondary" size={16} />;
    case 'picker':
      return <Icon icon={ChevronsUpDown} color="textSecondary" size={16} />;
    case 'checkbox':
      return <CheckCircle isChecked={isChecked} />;
    case 'radio':
      return isChecked ? <CheckCircle isChecked /> : null;
    case 'action':
      return null;
  }
}

/** Shared with rows that only inform. */
export const listRowStyles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
