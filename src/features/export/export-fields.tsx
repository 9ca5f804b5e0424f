import Check from 'lucide-react-native/icons/check';
import Columns2 from 'lucide-react-native/icons/columns-2';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ChipGroup, OptionChip } from '@/components/option-chip';
import { OptionSheet } from '@/components/option-sheet';
import { getRoomOptions } from '@/components/room-options';
import { SectionLabel } from '@/components/section-label';
import { SegmentedControl } from '@/components/segmented-control';
import { sizes, spacing } from '@/components/theme';
import { TimePointDot } from '@/components/time-point-dot';
import { Touchable } from '@/components/touchable';
import { LANGUAGES } from '@/domain/language';
import { TIME_POINTS } from '@/domain/time-point';
import { Thumbnail } from '@/features/photo-display/thumbnail';
import { LANGUAGE_NAMES } from '@/i18n/language-names';

import type { ExportForm } from './use-export-form';

type FieldProps = { form: ExportForm };

export function ResidenceField({ form }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { residence, residences, coverPhoto } = form.options;

  return (
    <ListGroup>
      <ListRow
        type="picker"
        label={residence.name}
        isStrong
        leading={<Thumbnail photo={coverPhoto} size={44} fallbackIcon={House} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('terms.residence')}
          options={residences.map(({ id, name }) => ({ value: id, label: name }))}
          value={residence.id}
          onSelect={form.selectResidence}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ListGroup>
  );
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

export function LanguageField({ form }: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('export.reportLanguage')} />
      <SegmentedControl
        label={t('export.reportLanguage')}
        segments={LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }))}
        value={form.selection.language}
        onChange={form.selectLanguage}
      />
    </>
  );
}

export function ComparisonField({ form }: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        type="checkbox"
        icon={Columns2}
        label={t('export.comparison')}
        description={t('export.comparisonDescription')}
        isChecked={form.selection.hasComparison}
        onPress={form.toggleComparison}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the 44 pt target from enlarging the label's row.
  toggleAllButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.md,
    paddingLeft: spacing.lg,
  },
});
