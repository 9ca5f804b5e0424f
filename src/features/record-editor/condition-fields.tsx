import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ChipGroup, OptionChip } from '@/components/option-chip';
import { SectionLabel } from '@/components/section-label';
import { SegmentedControl } from '@/components/segmented-control';
import { SeverityBars } from '@/components/severity-bars';
import { getSymptomIcon } from '@/components/term-icons';
import { spacing, useIsLargeText } from '@/components/theme';
import { SEVERITIES, SYMPTOMS, type Symptom } from '@/domain/condition-record';
import type { RecordForm } from '@/domain/record-form';
import { getSymptomName } from '@/i18n/labels';

/** The symptom and the severity. Pressing the selected severity clears it. */
export function ConditionFields({ control }: { control: Control<RecordForm> }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field: symptom } = useController({ control, name: 'symptom' });
  const { field: severity } = useController({ control, name: 'severity' });

  function selectSymptom(selectedSymptom: Symptom | null): void {
    symptom.onChange(selectedSymptom);
    if (selectedSymptom === null) severity.onChange(null);
  }

  return (
    <>
      <SectionLabel label={t('terms.symptomLabel')} />
      <ChipGroup>
        {[...SYMPTOMS, null].map((option) => (
          <OptionChip
            key={String(option)}
            role="radio"
            label={getSymptomName(t, option)}
            icon={getSymptomIcon(option)}
            isSelected={option === symptom.value}
            onPress={() => selectSymptom(option)}
          />
        ))}
      </ChipGroup>
      <View style={isLargeText ? styles.severityColumn : styles.severityRow}>
        <AppText aria-hidden variant="label" color="textSecondary" style={styles.severityLabel}>
          {t('terms.severityLabel')}
        </AppText>
        <SegmentedControl
          label={t('terms.severityLabel')}
          segments={SEVERITIES.map((option) => ({
            value: option,
            label: t(`terms.severity.${option}`),
            leading: <SeverityBars severity={option} />,
          }))}
          value={severity.value}
          onChange={(option) => severity.onChange(option === severity.value ? null : option)}
          style={!isLargeText && styles.severityControl}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  severityRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  severityColumn: { gap: spacing.sm },
  severityLabel: { paddingHorizontal: spacing.xs },
  severityControl: { flex: 1 },
});
