import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CheckCircle } from '@/components/check-circle';
import { Icon } from '@/components/icon';
import { SeverityBars } from '@/components/severity-bars';
import { radius, spacing, useColors, useIsLargeText } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { useIsNarrow } from '@/components/use-is-narrow';
import { getRecordDate } from '@/domain/condition-record';
import { Thumbnail } from '@/features/photo-display/thumbnail';
import { formatDate, formatYen } from '@/i18n/formatters';
import { getRecordTitle, getRoomName, getSeverityLabel, joinLabels } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';

import type { LedgerEntry } from './load-ledger';

const THUMBNAIL_SIZE = 56;
const BADGE_SIZE = 20;
/** More than the two lines of a row can show. */
const MEMO_EXCERPT_LENGTH = 80;

type LedgerRowProps = {
  entry: LedgerEntry;
  isFirst: boolean;
  isLast: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(): void;
  onLongPress(): void;
};

export function LedgerRow({ entry, isFirst, isLast, isSelected, ...handlers }: LedgerRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isAmountBelow = useIsNarrow() || isLargeText;
  const { record, room } = entry;
  const title = getRecordTitle(t, record);
  const details = useDetails(entry);
  const memo = [...record.memo.replace(/\s+/g, ' ')].slice(0, MEMO_EXCERPT_LENGTH).join('');
  const amount = record.claimAmountYen === null ? null : formatYen(record.claimAmountYen);
  const severity = getSeverityLabel(t, record.severity);
  const amountText = amount && (
    <AppText variant="bodyStrong" isNumeric>
      {amount}
    </AppText>
  );

  return (
    <View
      style={[
        styles.frame,
        isFirst ? styles.firstFrame : styles.separator,
        isLast && styles.lastFrame,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        aria-label={[title, getRoomName(t, room), severity, amount, ...details, memo]
          .filter(Boolean)
          .join(t('common.listSeparator'))}
        {...handlers}
        style={styles.row}
        pressedStyle={{ backgroundColor: colors.muted }}
      >
        {isSelected !== undefined && <CheckCircle isChecked={isSelected} />}
        <EntryThumbnail entry={entry} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {record.severity && <SeverityBars severity={record.severity} />}
          </View>
          {memo !== '' && (
            <AppText variant="caption" numberOfLines={isLargeText ? 2 : 1}>
              {memo}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {joinLabels(t, details)}
          </AppText>
          {isAmountBelow && amountText}
        </View>
        {!isAmountBelow && amountText}
      </Touchable>
    </View>
  );
}

/** The caption's parts. A linked charge shows its part instead of the date, which all lines of a bill share. */
function useDetails({ record, linkedCount }: LedgerEntry): (string | null)[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCharge = record.claimItemName !== null;
  const photoCount = record.photos.length;
  return [
    isCharge && record.roomPart !== null ? t(`terms.roomPart.${record.roomPart}`) : null,
    isCharge && linkedCount > 0 ? null : formatDate(getRecordDate(record).date, language),
    photoCount > 1 ? t('common.photoCount', { count: photoCount }) : null,
    linkedCount > 0 ? t('ledger.linkedCount', { count: linkedCount }) : null,
  ];
}

/** The badge marks a photo that belongs to a linked record. */
function EntryThumbnail({ entry: { record, linkedPhoto } }: { entry: LedgerEntry }): ReactElement {
  const colors = useColors();
  return (
    <View>
      <Thumbnail photo={record.photos[0] ?? linkedPhoto} size={THUMBNAIL_SIZE} />
      {linkedPhoto && (
        <View style={[styles.badge, { backgroundColor: colors.photoLabel }]}>
          <Icon icon={Link} color="onPhoto" size={11} strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  firstFrame: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastFrame: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  separator: { borderTopWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10, paddingRight: 14 },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  badge: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
