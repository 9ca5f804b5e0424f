import Check from 'lucide-react-native/icons/check';
import Columns2 from 'lucide-react-native/icons/columns-2';
import House from 'lucide-react-native/icons/house';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ListGroup } from '@/components/list-group';
import { ListRow, type ListRowProps } from '@/components/list-row';
import { ChipGroup, OptionChip } from '@/components/option-chip';
import { OptionSheet } from '@/components/option-sheet';
import { getRoomOptions } from '@/components/room-options';
import { SectionLabel } from '@/components/section-label';
import { sizes, spacing } from '@/components/theme';
import { TimePointDot } from '@/components/time-point-dot';
import { Touchable } from '@/components/touchable';
import { LANGUAGES } from '@/domain/language';
import { TIME_POINTS } from '@/domain/time-point';
import { Thumbnail } from '@/features/photo-display/thumbnail';
import type { ResidenceSummary } from '@/features/residence/load-residence-summaries';
import { LANGUAGE_NAMES } from '@/i18n/language-names';

import type { ExportForm } from './use-export-form';

type FieldProps = { form: ExportForm };

export function ResidenceField({ form }: FieldProps): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { residences, selectedResidence } = form.options;
  if (selectedResidence === null) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          type="picker"
          {...getResidenceRowProps(selectedResidence)}
          isStrong
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <OptionSheet
          title={t('terms.residence')}
          options={residences.map((summary) => ({
            value: summary.residence.id,
            ...getResidenceRowProps(summary),
          }))}
          value={selectedResidence.residence.id}
          onSelect={form.selectResidence}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function getResidenceRowProps({
  residence,
  coverPhoto,
}: ResidenceSummary): Pick<ListRowProps, 'label' | 'leading'> {
  return { label: residence.name, leading: <Thumbnail photo={coverPhoto} size={44} fallbackIcon={House} /> };
}

export function TimePointsField({ form }: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('export.timePoints')} />
      <ListGroup>
        {TIME_POINTS.map((timePoint) => (
          <ListRow
            key={timePoint}
            type="checkbox"
            label={t(`terms.timePoint.${timePoint}`)}
            value={t('common.recordCount', { count: form.options.recordCountByTimePoint[timePoint] })}
            leading={<TimePointDot timePoint={timePoint} />}
            isChecked={form.selection.timePoints.includes(timePoint)}
            onPress={() => form.toggleTimePoint(timePoint)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function RoomsField({ form }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const toggleAllLabel = t(form.areAllRoomsSelected ? 'export.deselectAll' : 'export.selectAll');
  return (
    <>
      <SectionLabel label={t('export.rooms')}>
        <Touchable aria-label={toggleAllLabel} onPress={form.toggleAllRooms} style={styles.toggleAllButton}>
          <AppText variant="label">{toggleAllLabel}</AppText>
        </Touchable>
      </SectionLabel>
      <ChipGroup>
        {getRoomOptions(t, form.options.rooms).map(({ value: roomId, label }) => {
          const isSelected = form.selection.roomIds.includes(roomId);
          return (
            <OptionChip
              key={String(roomId)}
              role="checkbox"
              label={label}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => form.toggleRoom(roomId)}
            />
          );
        })}
      </ChipGroup>
    </>
  );
}

export function ReportFormatFields({ form }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { language, hasComparison } = form.selection;

  return (
    <>
      <ListGroup style={styles.formatGroup}>
        <ListRow
          type="picker"
          icon={Languages}
          label={t('export.reportLanguage')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          type="checkbox"
          icon={Columns2}
          label={t('export.comparison')}
          description={t('export.comparisonDescription')}
          isChecked={hasComparison}
          onPress={form.toggleComparison}
        />
      </ListGroup>
      {isSheetOpen && (
        <OptionSheet
          title={t('export.reportLanguage')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onSelect={form.selectLanguage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  formatGroup: { marginTop: spacing.xs },
  // The negative margin keeps the 44 pt target from enlarging the label's row.
  toggleAllButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.md,
    paddingLeft: spacing.lg,
  },
});
