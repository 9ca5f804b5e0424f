import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { ScreenBody } from '@/components/screen-body';
import { useIsLargeText } from '@/components/theme';

import { ExportActions } from './export-actions';
import { ReportFormatFields, ResidenceField, RoomsField, TimePointsField } from './export-fields';
import { useExportForm } from './use-export-form';
import { useReportExport } from './use-report-export';

export function UnlockedExport({ initialResidenceId }: { initialResidenceId: string }): ReactElement {
  const form = useExportForm(initialResidenceId);
  const reportExport = useReportExport();
  const isFocused = useIsFocused();
  const isLargeText = useIsLargeText();
  const hasRecords = (form.options.selectedResidence?.recordCount ?? 0) > 0;

  // A tab stays mounted, and `ExportActions` reads the size of every photo file after each commit.
  const actions = isFocused && (
    <ExportActions selection={form.selection} hasRecords={hasRecords} reportExport={reportExport} />
  );

  // With large text the notices could fill a small screen, so they scroll with the fields.
  return (
    <ScreenBody footer={!isLargeText && actions}>
      <ResidenceField form={form} />
      <TimePointsField form={form} />
      <RoomsField form={form} />
      <ReportFormatFields form={form} />
      {isLargeText && actions}
    </ScreenBody>
  );
}
