import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { ScreenBody } from '@/components/screen-body';
import type { Residence } from '@/domain/residence';

import { ExportActions } from './export-actions';
import { ComparisonField, LanguageField, ResidenceField, RoomsField, TimePointsField } from './export-fields';
import { useExportForm } from './use-export-form';
import { useReportExport } from './use-report-export';

export function UnlockedExport({ activeResidence }: { activeResidence: Residence }): ReactElement {
  const form = useExportForm(activeResidence);
  const reportExport = useReportExport();
  const isFocused = useIsFocused();
  const hasRecords = Object.values(form.options.recordCountByTimePoint).some(
    (recordCount) => recordCount > 0,
  );

  // A tab stays mounted, and `ExportActions` reads the size of every photo file after each commit.
  const footer = isFocused && (
    <ExportActions selection={form.selection} hasRecords={hasRecords} reportExport={reportExport} />
  );

  return (
    <ScreenBody footer={footer}>
      <ResidenceField form={form} />
      <TimePointsField form={form} />
      <RoomsField form={form} />
      <LanguageField form={form} />
      <ComparisonField form={form} />
    </ScreenBody>
  );
}
