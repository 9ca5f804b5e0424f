import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { MAX_COMPACT_FONT_SCALE, radius, spacing, useColors } from '@/components/theme';
import { Touchable } from '@/components/touchable';

export const SHUTTER_SIZE = 74;

export type CameraAction = {
  label: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress(): void;
};

type ShutterBarProps = {
  thumbnail: ReactNode;
  isShutterDisabled: boolean;
  onShutter(): void;
  /** Leads to the next step. Without it the button is Done. */
  action?: CameraAction;
  onDone(): void;
};

export function ShutterBar({
  thumbnail,
  isShutterDisabled,
  onShutter,
  action,
  onDone,
}: ShutterBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const label = action?.label ?? t('common.done');
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{thumbnail}</View>
      <Touchable
        aria-label={t('capture.shutter')}
        disabled={isShutterDisabled}
        onPress={onShutter}
        hitSlop={spacing.sm}
        style={[styles.ring, { borderColor: colors.onPhoto }]}
        pressedStyle={styles.pressedRing}
      >
        <View style={[styles.disc, { backgroundColor: colors.onPhoto }]} />
      </Touchable>
      <View style={styles.side}>
        <Touchable
          aria-label={action?.accessibilityLabel ?? label}
          disabled={action?.isDisabled}
          onPress={action?.onPress ?? onDone}
          style={[styles.action, { backgroundColor: colors[action ? 'muted' : 'primary'] }]}
        >
          <AppText
            variant="label"
            color={action ? 'text' : 'onPrimary'}
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.actionLabel}
          >
            {label}
          </AppText>
          {action && <Icon icon={ChevronRight} size={16} />}
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.md },
  side: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  ring: { width: SHUTTER_SIZE, height: SHUTTER_SIZE, padding: 3, borderWidth: 4, borderRadius: radius.round },
  pressedRing: { padding: 7 },
  disc: { flex: 1, borderRadius: radius.round },
  action: {
    flex: 1,
    maxWidth: 128,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 24,
  },
  actionLabel: { flexShrink: 1, paddingHorizontal: 2 },
});
