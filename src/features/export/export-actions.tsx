import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { InlineMessage } from '@/components/inline-message';
import { ProgressCard } from '@/components/progress-card';
import { spacing, useColors, useIsLargeText } from '@/components/theme';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { formatFileSize, formatNumber } from '@/i18n/formatters';
import { joinLabels } from '@/i18n/labels';
import type { ReportProgress } from '@/report/generate-report';
import type { ReportFile } from '@/report/report-files';
import type { ReportSelection } from '@/report/report-selection';
import {
  EMAIL_LIMIT_BYTES,
  MAX_REPORT_PHOTO_COUNT,
  summarizeReport,
  type ReportSummary,
} from '@/report/summarize-report';

import { getReportFingerprint } from './get-report-fingerprint';
import type { ReportExport } from './use-report-export';

type ExportActionsProps = { selection: ReportSelection; hasRecords: boolean; reportExport: ReportExport };

/** The footer of the unlocked screen: what the PDF will hold, and the button that generates or shares it. */
export function ExportActions({ selection, hasRecords, reportExport }: ExportActionsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { progress, isSharing, errorType, lastReport, exportReport, shareFile, cancelExport } = reportExport;
  const summary = useDatabaseQuery(['reportSummary', selection], (services) =>
    summarizeReport(services, selection),
  );
  const isLastReportCurrent = useDatabaseQuery(
    ['isReportCurrent', selection, lastReport?.file.uri],
    (services) => lastReport !== null && lastReport.fingerprint === getReportFingerprint(services, selection),
  );

  if (progress !== null) return <ExportProgress progress={progress} onCancel={cancelExport} />;

  const file = isLastReportCurrent && lastReport !== null ? lastReport.file : null;
  return (
    <>
      {!isLargeText && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
      {errorType !== null && <InlineMessage type="error" message={t(`export.error.${errorType}`)} />}
      {summary.status === 'empty' ? (
        <InlineMessage type="hint" message={t(hasRecords ? 'export.nothingSelected' : 'export.noRecords')} />
      ) : (
        <ReportFacts summary={summary} file={file} />
      )}
      {file === null ? (
        <Button
          label={t('export.generate')}
          icon={FileText}
          isDisabled={summary.status === 'empty' || summary.status === 'tooManyPhotos'}
          onPress={() => exportReport(selection, summary.photoCount)}
        />
      ) : (
        <Button
          label={t('export.shareAgain')}
          icon={Share}
          isBusy={isSharing}
          onPress={() => shareFile(file)}
        />
      )}
    </>
  );
}

function ExportProgress({
  progress,
  onCancel,
}: {
  progress: ReportProgress;
  onCancel(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { printedPhotoCount, photoCount, fraction } = progress;
  if (printedPhotoCount >= photoCount) {
    return <ProgressCard title={t('export.assemblingPages')} fraction={fraction} onCancel={onCancel} />;
  }
  const detail = t('export.progress', { printedPhotoCount, photoCount });
  return (
    <ProgressCard
      title={t('export.preparingPhotos')}
      detail={detail}
      fraction={fraction}
      onCancel={onCancel}
    />
  );
}

/** Shows the measured figures of `file` when there is one, else the estimates of `summary`. */
function ReportFacts({ summary, file }: { summary: ReportSummary; file: ReportFile | null }): ReactElement {
  const { t } = useTranslation();
  const { unreadablePhotoCount } = file ?? summary;
  const exceedsEmailLimit =
    file === null ? summary.status === 'exceedsEmailLimit' : file.sizeBytes > EMAIL_LIMIT_BYTES;
  const expectedSize =
    summary.expectedSizeBytes === null
      ? null
      : t('export.expectedSize', { size: formatFileSize(summary.expectedSizeBytes) });
  const photoCountLabel = t('export.photoCount', { count: summary.photoCount });
  const figures =
    file === null
      ? [t('export.recordCount', { count: summary.recordCount }), photoCountLabel, expectedSize]
      : [t('export.ready'), t('export.pageCount', { count: file.pageCount }), formatFileSize(file.sizeBytes)];

  return (
    <>
      {summary.status === 'tooManyPhotos' && (
        <InlineMessage
          type="error"
          message={t('export.tooManyPhotos', { limit: formatNumber(MAX_REPORT_PHOTO_COUNT) })}
        />
      )}
      {exceedsEmailLimit && (
        <InlineMessage
          type="hint"
          message={t('export.exceedsEmailLimit', { limit: formatFileSize(EMAIL_LIMIT_BYTES) })}
        />
      )}
      {unreadablePhotoCount > 0 && (
        <InlineMessage type="hint" message={t('export.unreadablePhotos', { count: unreadablePhotoCount })} />
      )}
      <AppText variant="label" color="textSecondary" isCentered isNumeric>
        {joinLabels(t, figures)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // Extends through the footer's padding, to separate its text from the content that scrolls behind it.
  divider: { height: StyleSheet.hairlineWidth, marginTop: -spacing.sm, marginHorizontal: -spacing.lg },
});
