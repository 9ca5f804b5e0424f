import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { sizes, spacing, useColors } from '@/components/theme';
import { TimePointDot } from '@/components/time-point-dot';
import { Touchable } from '@/components/touchable';
import type { RecordWithPhotos } from '@/domain/condition-record';
import { PAIR_SIDES, type PairSide, type PhotoPair } from '@/domain/photo-comparison';
import type { TimePoint } from '@/domain/time-point';
import { formatYen } from '@/i18n/formatters';
import { getCaptureTimeLabel, getRecordTitle, joinLabels } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';

type PairDetailsProps = {
  pair: PhotoPair;
  charges: readonly RecordWithPhotos[];
  onChangeSide(side: PairSide): void;
};

/** The dates and memos of both photos, each a button that changes its photo, then the linked charges. */
export function PairDetails({ pair, charges, onChangeSide }: PairDetailsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const isSameRecord = pair.first.record.id === pair.second.record.id;

  return (
    <ListGroup>
      {PAIR_SIDES.map((side) => {
        const { record, photo } = pair[side];
        const captureTime = getCaptureTimeLabel(t, photo.takenAt, language);
        // Two photos of one record show its amount and memo once.
        const notes =
          side === 'second' && isSameRecord
            ? ''
            : joinLabels(t, [getAmountLabel(record), record.claimItemName, record.memo]);
        const labelParts = [
          t(`terms.timePoint.${record.timePoint}`),
          captureTime,
          notes,
          t(`comparison.changePhoto.${side}`),
        ];
        return (
          <Touchable
            key={side}
            aria-label={labelParts.filter(Boolean).join(t('common.listSeparator'))}
            onPress={() => onChangeSide(side)}
            style={{ backgroundColor: colors.surface }}
            pressedStyle={{ backgroundColor: colors.muted }}
          >
            <DetailRow timePoint={record.timePoint} notes={notes}>
              <AppText variant="caption" color="textSecondary" isNumeric style={styles.shrinkable}>
                {captureTime}
              </AppText>
              <Icon icon={ChevronsUpDown} color="textSecondary" size={16} />
            </DetailRow>
          </Touchable>
        );
      })}
      {charges.map((charge) => (
        <View key={charge.id} accessible style={{ backgroundColor: colors.surface }}>
          <DetailRow
            timePoint={charge.timePoint}
            notes={joinLabels(t, [charge.claimItemName, charge.memo]) || getRecordTitle(t, charge)}
          >
            <AppText variant="bodyStrong" color="postBilling" isNumeric>
              {formatYen(charge.claimAmountYen)}
            </AppText>
          </DetailRow>
        </View>
      ))}
    </ListGroup>
  );
}

function getAmountLabel({ claimAmountYen }: RecordWithPhotos): string | null {
  return claimAmountYen === null ? null : formatYen(claimAmountYen);
}

type DetailRowProps = { timePoint: TimePoint; notes: string; children: ReactNode };

function DetailRow({ timePoint, notes, children }: DetailRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.headline}>
        <View style={styles.group}>
          <TimePointDot timePoint={timePoint} />
          <AppText variant="bodyStrong" style={styles.shrinkable}>
            {t(`terms.timePoint.${timePoint}`)}
          </AppText>
        </View>
        <View style={[styles.group, styles.indented]}>{children}</View>
      </View>
      {notes !== '' && (
        <AppText variant="caption" color="textSecondary" style={styles.indented}>
          {notes}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: 14, paddingVertical: 10 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  group: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Aligns with the text after the dot.
  indented: { paddingLeft: 17 },
  shrinkable: { flexShrink: 1 },
});
