import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { SeverityBars } from '@/components/severity-bars';
import { sizes, spacing, useColors, useIsLargeText } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import type { RecordWithPhotos } from '@/domain/condition-record';
import { findSpotPair, type PhotoPair } from '@/domain/photo-comparison';
import type { SpotRow } from '@/domain/room-rows';
import { findLatestRecordBefore } from '@/domain/spot';
import { TIME_POINTS, type TimePoint } from '@/domain/time-point';
import { routes } from '@/features/navigation/routes';
import type { RecordSelection } from '@/features/record-selection/use-record-selection';
import { getRecordTitle } from '@/i18n/labels';

import { COLUMN_INSET, useColumnStyles } from './column-styles';
import { FollowUpButton } from './follow-up-button';
import { RecordCell } from './record-cell';

type SpotCardProps = { row: SpotRow<RecordWithPhotos>; selection: RecordSelection };

/** One spot across the three time points. */
export function SpotCard({ row, selection }: SpotCardProps): ReactElement {
  const { t } = useTranslation();
  const columnStyles = useColumnStyles();
  const isLargeText = useIsLargeText();
  const { firstRecord } = row.spot;
  const title = getRecordTitle(t, firstRecord);
  const pair = findSpotPair(row.spot);
  // Stacked cells need no placeholder for the time points before the first record.
  const timePoints = TIME_POINTS.slice(isLargeText ? TIME_POINTS.indexOf(firstRecord.timePoint) : 0);
  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <View style={[styles.titleRow, !isLargeText && styles.fill]}>
          <AppText role="heading" variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {firstRecord.severity && <SeverityBars severity={firstRecord.severity} />}
        </View>
        {pair && <CompareButton pair={pair} title={title} isDisabled={selection.isActive} />}
      </View>
      <View style={columnStyles.columns}>
        {timePoints.map((timePoint) => (
          <View key={timePoint} style={columnStyles.column}>
            <SpotCells row={row} selection={selection} timePoint={timePoint} />
          </View>
        ))}
      </View>
    </Card>
  );
}

function SpotCells({
  row: { spot, sharedChargesById },
  selection,
  timePoint,
}: SpotCardProps & { timePoint: TimePoint }): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const colors = useColors();
  const columnStyles = useColumnStyles();
  const isLargeText = useIsLargeText();

  function differsFromRowTitle(record: RecordWithPhotos): boolean {
    // A Photo-only retake adds nothing to the title of its spot.
    const isDescribed = record.timePoint === 'postBilling' || record.symptom !== null;
    const { firstRecord } = spot;
    return (
      isDescribed &&
      (getRecordTitle(t, record) !== getRecordTitle(t, firstRecord) ||
        record.severity !== firstRecord.severity)
    );
  }

  if (spot.records[timePoint].length > 0) {
    return spot.records[timePoint].map((record) => (
      <RecordCell
        key={record.id}
        record={record}
        selection={selection}
        shouldShowTitle={differsFromRowTitle(record)}
        sharedCharge={sharedChargesById[record.id]}
      />
    ));
  }

  const earlierRecord = findLatestRecordBefore(spot, timePoint);
  if (earlierRecord === null) {
    return (
      <View style={[columnStyles.tile, { backgroundColor: colors.background }]}>
        <AppText variant="chip" color="textSecondary" maxFontSizeMultiplier={1} style={styles.noLink}>
          {t('room.noLink')}
        </AppText>
      </View>
    );
  }
  return (
    <FollowUpButton
      earlierRecord={earlierRecord}
      timePoint={timePoint}
      isDisabled={selection.isActive}
      style={[!isLargeText && columnStyles.tile, styles.emptyTile, { borderColor: colors.border }]}
    />
  );
}

function CompareButton({
  pair,
  title,
  isDisabled,
}: {
  pair: PhotoPair;
  title: string;
  isDisabled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const route = routes.compare({ firstPhotoId: pair.first.photo.id, secondPhotoId: pair.second.photo.id });
  return (
    <Touchable
      aria-label={t('room.actionOnRecord', { action: t('room.compare'), title })}
      disabled={isDisabled}
      onPress={() => router.navigate(route)}
      style={styles.compareButton}
    >
      <Icon icon={Columns2} color="textSecondary" size={16} />
      <AppText variant="label" color="textSecondary">
        {t('room.compare')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: 10, paddingHorizontal: COLUMN_INSET },
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  stackedHeader: { alignItems: 'flex-start', paddingTop: spacing.xs },
  fill: { flex: 1 },
  titleRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6, padding: spacing.xs },
  title: { flexShrink: 1 },
  compareButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  noLink: { fontWeight: '400' },
  emptyTile: { borderWidth: 1, borderStyle: 'dashed' },
});
