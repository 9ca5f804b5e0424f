import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { MOTION_DURATION_MS, radius, shadows, spacing, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

type ProgressCardProps = {
  title: string;
  /** For example "38 / 61". */
  detail?: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel?(): void;
};

export function ProgressCard({ title, detail, fraction, onCancel }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: MOTION_DURATION_MS }),
  }));
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary" isNumeric>
            {detail}
          </AppText>
        ) : null}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.muted }]}
      >
        <Animated.View style={[styles.fill, { backgroundColor: colors.primary }, fillStyle]} />
      </View>
      {onCancel && (
        <Button label={t('common.cancel')} variant="plain" onPress={onCancel} style={styles.cancelButton} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: shadows.raised },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  track: { height: 6, borderRadius: radius.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
  cancelButton: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
