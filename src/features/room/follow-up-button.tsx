import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { MAX_FONT_SCALE, radius, sizes, spacing, useIsLargeText } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { useIsNarrow } from '@/components/use-is-narrow';
import type { RecordWithPhotos } from '@/domain/condition-record';
import type { TimePoint } from '@/domain/time-point';

import { getFollowUpAction } from './follow-up-action';

type FollowUpButtonProps = {
  earlierRecord: RecordWithPhotos;
  timePoint: TimePoint;
  isDisabled: boolean;
  /** Gives the colours, and the shape unless the text is large. */
  style: StyleProp<ViewStyle>;
};

/** Retake, Add record or Add charge. */
export function FollowUpButton({
  earlierRecord,
  timePoint,
  isDisabled,
  style,
}: FollowUpButtonProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const { icon, label, accessibilityLabel, route } = getFollowUpAction(t, earlierRecord, timePoint);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => router.navigate(route)}
      style={[styles.button, isLargeText && styles.wideButton, style]}
    >
      <Icon icon={icon} color="textSecondary" size={18} />
      <AppText
        variant="chip"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={isLargeText ? MAX_FONT_SCALE : 1}
        style={isLargeText ? styles.wideLabel : isNarrow && styles.narrowLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  wideButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.thumbnail,
  },
  wideLabel: { flexShrink: 1 },
  // At the regular size, the Japanese label for Retake would wrap its last character.
  narrowLabel: { fontSize: 10.5 },
});
