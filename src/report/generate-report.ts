import { err, ok, type Result } from 'neverthrow';

import { createFileName } from '@/domain/file-name';
import { createI18n } from '@/i18n/create-i18n';
import { joinLabels } from '@/i18n/labels';
import type { Services } from '@/services/services';

import { createReportPages } from './html/report-pages';
import { loadReportModel } from './load-report-model';
import { printPages } from './print-pages';
import { openPrintSession, type PrintSession } from './print-session';
import { ReportFailure, toReportError, type ReportError } from './report-error';
import { createReportOutput, type ReportFile } from './report-files';
import type { ImageServices } from './report-images';
import { countPhotos } from './report-model';
import type { ReportSelection } from './report-selection';
import { summarizeReport } from './summarize-report';

type ReportServices = ImageServices & Pick<Services, 'database' | 'printer' | 'reportMutex' | 'system'>;

export type ReportProgress = {
  /** `photoCount` scaled by `fraction`, because the comparison section prints some photos twice. */
  printedPhotoCount: number;
  photoCount: number;
  /** The share of the pages that are printed, from 0 to 1. */
  fraction: number;
};

export type ReportOptions = { signal?: AbortSignal; onProgress?(progress: ReportProgress): void };

/** Writes the PDF of `selection`. A failure or an abort leaves no file. The caller checks the entitlement. */
export async function generateReport(
  services: ReportServices,
  selection: ReportSelection,
  options: ReportOptions = {},
): Promise<Result<ReportFile, ReportError>> {
  const releaseWakeLock = services.system.keepScreenAwake();
  let session: PrintSession | undefined;
  try {
    const { status } = summarizeReport(services, selection);
    if (status === 'empty' || status === 'tooManyPhotos') return err({ type: status });
    session = await openPrintSession(services, options.signal);
    return ok(await writeReport(services, selection, session, options));
  } catch (cause) {
    return err(toReportError(cause));
  } finally {
    session?.close();
    releaseWakeLock();
  }
}

async function writeReport(
  services: ReportServices,
  selection: ReportSelection,
  session: PrintSession,
  { onProgress }: ReportOptions,
): Promise<ReportFile> {
  const model = loadReportModel(services, selection);
  if (model === null) throw new ReportFailure({ type: 'empty' });
  const { language } = selection;
  const { t } = createI18n(language);
  const pages = createReportPages({ t, language }, model);

  const photoCount = countPhotos(model.records);
  function reportProgress(printedPageCount: number): void {
    const fraction = printedPageCount / pages.length;
    onProgress?.({ printedPhotoCount: Math.floor(photoCount * fraction), photoCount, fraction });
  }
  reportProgress(0);

  // The import is dynamic so that the PDF library is not evaluated at launch.
  const { createPdfMerger } = await import('./pdf/pdf-merger');
  const metadata = {
    title: joinLabels(t, [model.residence.name, t('report.title')]),
    creator: t('terms.appName'),
    language,
    createdAt: services.system.getCurrentTime(),
  };
  const fileName = createFileName([t('report.fileName'), model.residence.name, model.exportedOn], 'pdf');
  const output = createReportOutput(services, fileName);
  try {
    const merger = await createPdfMerger(metadata, output.append);
    const unreadablePhotoCount = await printPages(pages, {
      services,
      session,
      merger,
      onPagesPrinted: reportProgress,
    });
    const { pageCount, sizeBytes } = await session.runStep(merger.finish);
    return { uri: output.uri, fileName, sizeBytes, pageCount, unreadablePhotoCount };
  } catch (error) {
    output.discard();
    throw error;
  }
}
