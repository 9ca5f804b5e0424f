import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CheckCircle } from '@/components/check-circle';
import { SeverityBars } from '@/components/severity-bars';
import { spacing, useIsLargeText } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { getRecordDate, type RecordWithPhotos } from '@/domain/condition-record';
import type { SharedCharge } from '@/domain/room-rows';
import type { RecordSelection } from '@/features/record-selection/use-record-selection';
import { formatDate, formatYen } from '@/i18n/formatters';
import { getRecordTitle, getSeverityLabel } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';

import { getRecordPressHandlers } from './record-press-handlers';
import { RecordTile } from './record-tile';

type RecordCellProps = {
  record: RecordWithPhotos;
  selection: RecordSelection;
  /** False when the title of the row already describes the record. */
  shouldShowTitle: boolean;
  /** Tells a screen reader what the separate cards show: the record has no link to those beside it. */
  isUnlinked?: boolean;
  sharedCharge?: SharedCharge;
};

/** The tile of a record with its captions, as one control. Large text moves the captions beside the tile. */
export function RecordCell({
  record,
  selection,
  shouldShowTitle,
  isUnlinked = false,
  sharedCharge,
}: RecordCellProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const isSelected = selection.selectedIds.has(record.id);
  const isRepeatedCharge = sharedCharge?.isFirstOccurrence === false;
  const isCharge = record.timePoint === 'postBilling';
  const isMemoOnly = !isCharge && record.photos.length === 0;
  const isAmountOnTile = isCharge && record.photos.length === 0 && !isLargeText;

  const timePointName = t(`terms.timePoint.${record.timePoint}`);
  const title = getRecordTitle(t, record);
  const date = formatDate(getRecordDate(record).date, language);
  const amount = record.claimAmountYen === null || isRepeatedCharge ? null : formatYen(record.claimAmountYen);
  const spotCountLabel = sharedCharge?.isFirstOccurrence
    ? t('room.sharedCharge', { spotCount: sharedCharge.spotCount })
    : null;
  const labelParts = [
    timePointName,
    title,
    getSeverityLabel(t, record.severity),
    date,
    record.photos.length > 0 && t('common.photoCount', { count: record.photos.length }),
    amount,
    spotCountLabel,
    isRepeatedCharge && t('room.repeatedCharge'),
    isUnlinked && t('room.notLinked'),
  ];

  return (
    <Touchable
      role={selection.isActive ? 'checkbox' : 'button'}
      aria-label={labelParts.filter(Boolean).join(t('common.listSeparator'))}
      aria-checked={selection.isActive ? isSelected : undefined}
      {...getRecordPressHandlers(record.id, selection)}
      style={isLargeText && styles.stackedCell}
    >
      <RecordTile record={record} isRepeatedCharge={isRepeatedCharge} />
      {selection.isActive && (
        <View style={styles.checkCircle}>
          <CheckCircle isChecked={isSelected} />
        </View>
      )}
      <View style={isLargeText ? styles.trailingCaptions : styles.captions}>
        {isLargeText && (
          <AppText variant="chip" color={record.timePoint}>
            {timePointName}
          </AppText>
        )}
        {shouldShowTitle && (
          <View style={styles.titleRow}>
            <Caption color="text" numberOfLines={2} style={styles.title}>
              {title}
            </Caption>
            {record.severity && <SeverityBars severity={record.severity} />}
          </View>
        )}
        {!(isCharge && shouldShowTitle) && <Caption>{date}</Caption>}
        {amount !== null && !isAmountOnTile && (
          <Caption color="postBilling" isNumeric>
            {amount}
          </Caption>
        )}
        {spotCountLabel !== null && <Caption color="postBilling">{spotCountLabel}</Caption>}
        {isLargeText && isRepeatedCharge && <Caption color="postBilling">{t('room.repeatedCharge')}</Caption>}
        {isLargeText && isMemoOnly && <Caption numberOfLines={2}>{record.memo}</Caption>}
      </View>
    </Touchable>
  );
}

function Caption({ style, ...textProps }: ComponentProps<typeof AppText>): ReactElement {
  return <AppText variant="chip" color="textSecondary" {...textProps} style={[styles.caption, style]} />;
}

const styles = StyleSheet.create({
  checkCircle: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  captions: { paddingTop: spacing.xs, paddingLeft: 2 },
  stackedCell: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  trailingCaptions: { flex: 1 },
  caption: { fontWeight: '400' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
