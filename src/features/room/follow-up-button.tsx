import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import type { RecordWithPhotos } from '@/domain/condition-record';
import type { TimePoint } from '@/domain/time-point';

import { getFollowUpAction } from './follow-up-action';

/** Below this width, the Japanese label for Retake would wrap its last character. */
const NARROW_WINDOW_WIDTH = 360;

type FollowUpButtonProps = {
  earlierRecord: RecordWithPhotos;
  timePoint: TimePoint;
  isDisabled: boolean;
  /** Gives the shape. */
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
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { icon, label, accessibilityLabel, route } = getFollowUpAction(t, earlierRecord, timePoint);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => router.navigate(route)}
      style={[styles.button, style]}
    >
      <Icon icon={icon} color="textSecondary" size={18} />
      <AppText
        variant="chip"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={1}
        style={isNarrow && styles.narrowLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  narrowLabel: { fontSize: 10.5 },
});
