import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/components/use-feedback';
import { generateReport, type ReportProgress } from '@/report/generate-report';
import type { ReportError } from '@/report/report-error';
import { shareReport, type ReportFile } from '@/report/report-files';
import type { ReportSelection } from '@/report/report-selection';
import type { ShareExportError } from '@/services/export-files';
import { useServices } from '@/services/services-context';

import { getReportFingerprint } from './get-report-fingerprint';

export type ExportErrorType = Exclude<(ReportError | ShareExportError)['type'], 'cancelled'>;

export type ReportExport = {
  /** Null unless a report is being generated. */
  progress: ReportProgress | null;
  /** True while the share sheet is open. */
  isSharing: boolean;
  errorType: ExportErrorType | null;
  lastReport: { file: ReportFile; fingerprint: string } | null;
  /** Generates the PDF and opens the share sheet. Does nothing while another export is running. */
  exportReport(selection: ReportSelection, photoCount: number): void;
  shareFile(file: ReportFile): void;
  cancelExport(): void;
};

export function useReportExport(): ReportExport {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { showError, showSuccess } = useFeedback();
  const [progress, setProgress] = useState<ReportExport['progress']>(null);
  const [isSharing, setIsSharing] = useState(false);
  const [errorType, setErrorType] = useState<ReportExport['errorType']>(null);
  const [lastReport, setLastReport] = useState<ReportExport['lastReport']>(null);
  // Set while a task runs. Unlike state, it also blocks a second tap before the next render.
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function startTask(runTask: (signal: AbortSignal) => Promise<void>): void {
    if (abortControllerRef.current !== null) return;
    abortControllerRef.current = new AbortController();
    setErrorType(null);
    void runTask(abortControllerRef.current.signal).finally(() => {
      abortControllerRef.current = null;
    });
  }

  function reportFailure(type: ExportErrorType): void {
    setErrorType(type);
    showError(t('export.failed'));
  }

  async function openShareSheet(file: ReportFile): Promise<void> {
    setIsSharing(true);
    const result = await shareReport(services, file);
    setIsSharing(false);
    if (result.isOk()) return;
    if (result.error.type === 'fileMissing') setLastReport(null);
    reportFailure(result.error.type);
  }

  async function generateAndShare(
    selection: ReportSelection,
    photoCount: number,
    signal: AbortSignal,
  ): Promise<void> {
    const fingerprint = getReportFingerprint(services, selection);
    setProgress({ printedPhotoCount: 0, photoCount, fraction: 0 });
    const result = await generateReport(services, selection, {
      signal,
      onProgress: (nextProgress) => {
        if (!signal.aborted) setProgress(nextProgress);
      },
    });
    setProgress(null);
    if (result.isErr()) {
      if (result.error.type !== 'cancelled') reportFailure(result.error.type);
      return;
    }

    setLastReport({ file: result.value, fingerprint });
    // A share sheet must not open over another screen, such as the camera.
    if (navigation.isFocused()) await openShareSheet(result.value);
    else showSuccess(t('export.ready'));
  }

  return {
    progress,
    isSharing,
    errorType,
    lastReport,
    exportReport: (selection, photoCount) =>
      startTask((signal) => generateAndShare(selection, photoCount, signal)),
    shareFile: (file) => startTask(() => openShareSheet(file)),
    cancelExport: () => abortControllerRef.current?.abort(),
  };
}
