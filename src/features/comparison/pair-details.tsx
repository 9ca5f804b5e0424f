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
import { getCaptureTimeLabel, joinLabels } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';

import { ExpandableNotes } from './expandable-notes';

type PairDetailsProps = {
  pair: PhotoPair;
  charges: readonly RecordWithPhotos[];
  onChangeSide(side: PairSide): void;
};

/** The date and memo of each photo, with a button that changes the photo, then the linked charges. */
export function PairDetails({ pair, charges, onChangeSide }: PairDetailsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isSameRecord = pair.first.record.id === pair.second.record.id;

  return (
    <ListGroup>
      {PAIR_SIDES.map((side) => {
        const { record, photo } = pair[side];
        const captureTime = getCaptureTimeLabel(t, photo.takenAt, language);
        const amount = record.claimAmountYen === null ? null : formatYen(record.claimAmountYen);
        // Two photos of one record show its amount and memo once.
        const notes = side === 'second' && isSameRecord ? [] : [amount, record.claimItemName, record.memo];
        const labelParts = [
          t(`terms.timePoint.${record.timePoint}`),
          captureTime,
          t(`comparison.changePhoto.${side}`),
        ];
        return (
          <DetailRow key={`${side}:${record.id}`} notes={joinLabels(t, notes)}>
            <Touchable
              aria-label={labelParts.join(t('common.listSeparator'))}
              onPress={() => onChangeSide(side)}
            >
              <Headline timePoint={record.timePoint}>
                <AppText variant="caption" color="textSecondary" isNumeric style={styles.shrinkable}>
                  {captureTime}
                </AppText>
                <Icon icon={ChevronsUpDown} color="textSecondary" size={16} />
              </Headline>
            </Touchable>
          </DetailRow>
        );
      })}
      {charges.map((charge) => (
        <DetailRow key={charge.id} notes={joinLabels(t, [charge.claimItemName, charge.memo])}>
          <Headline timePoint={charge.timePoint}>
            <AppText variant="bodyStrong" color="postBilling" isNumeric>
              {formatYen(charge.claimAmountYen)}
            </AppText>
          </Headline>
        </DetailRow>
      ))}
    </ListGroup>
  );
}

function DetailRow({ notes, children }: { notes: string; children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {children}
      {notes !== '' && (
        <View style={[styles.notes, styles.indented]}>
          <ExpandableNotes notes={notes} />
        </View>
      )}
    </View>
  );
}

function Headline({ timePoint, children }: { timePoint: TimePoint; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.headline}>
      <View style={styles.group}>
        <TimePointDot timePoint={timePoint} />
        <AppText variant="bodyStrong" style={styles.shrinkable}>
          {t(`terms.timePoint.${timePoint}`)}
        </AppText>
      </View>
      <View style={[styles.group, styles.indented]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
  headline: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 11,
  },
  group: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  notes: { marginTop: -10, paddingBottom: 10, pointerEvents: 'box-none' },
  // Aligns with the text after the dot.
  indented: { paddingLeft: 17 },
  shrinkable: { flexShrink: 1 },
});
