import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { radius, sizes, spacing, useColors, useIsLargeText } from '@/components/theme';
import type { RecordWithPhotos } from '@/domain/condition-record';
import type { UnlinkedRow } from '@/domain/room-rows';
import { TIME_POINTS } from '@/domain/time-point';
import type { RecordSelection } from '@/features/record-selection/use-record-selection';

import { COLUMN_INSET, useColumnStyles } from './column-styles';
import { FollowUpButton } from './follow-up-button';
import { RecordCell } from './record-cell';

type UnlinkedCardsProps = { row: UnlinkedRow<RecordWithPhotos>; selection: RecordSelection };

/** Records with no link, side by side. Each has a card of its own, because one shared card means a link. */
export function UnlinkedCards({ row, selection }: UnlinkedCardsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const columnStyles = useColumnStyles();
  const isLargeText = useIsLargeText();
  return (
    <View>
      {row.isFirst && (
        <View style={styles.heading}>
          <AppText role="heading" variant="label">
            {t('room.unlinked')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('room.unlinkedHint')}
          </AppText>
        </View>
      )}
      <View testID="unlinked-row" style={[columnStyles.columns, !isLargeText && styles.columns]}>
        {TIME_POINTS.map((timePoint, columnIndex) => {
          const record = row.records[timePoint];
          if (record === null && isLargeText) return null;
          const nextTimePoint = TIME_POINTS[columnIndex + 1];
          return (
            <View key={timePoint} testID="unlinked-column" style={columnStyles.column}>
              {record && (
                <Card style={isLargeText ? styles.stackedCard : styles.card}>
                  <RecordCell record={record} selection={selection} shouldShowTitle isUnlinked />
                  {nextTimePoint && (
                    <FollowUpButton
                      earlierRecord={record}
                      timePoint={nextTimePoint}
                      isDisabled={selection.isActive}
                      style={[styles.followUpButton, { backgroundColor: colors.background }]}
                    />
                  )}
                </Card>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: COLUMN_INSET + spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  columns: { paddingHorizontal: COLUMN_INSET },
  card: {
    gap: 6,
    padding: spacing.xs,
    borderRadius: radius.thumbnail + spacing.xs,
  },
  stackedCard: { gap: spacing.sm, padding: COLUMN_INSET },
  followUpButton: { minHeight: sizes.touchTarget, paddingVertical: 6, borderRadius: radius.thumbnail },
});
