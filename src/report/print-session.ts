import pTimeout from 'p-timeout';

import { deleteTemporaryFile } from '@/photos/temporary-files';
import type { Services } from '@/services/services';

import { ReportFailure } from './report-error';

/** Applies to each step, not to the whole report, so that a large report on a slow phone still completes. */
export const STEP_TIMEOUT_MS = 120_000;
export const PRINTER_WAIT_TIMEOUT_MS = 30_000;

/** Exclusive use of the printer. Its promises reject with a `ReportFailure` on abort and on timeout. */
export type PrintSession = {
  runStep<Value>(step: () => Promise<Value>): Promise<Value>;
  /** Returns the PDF's bytes. Its file is deleted, also when it appears after an abort or a timeout. */
  printBatch(html: string): Promise<Uint8Array>;
  /** Releases `reportMutex` as soon as no print call is running: a native print call cannot be cancelled. */
  close(): void;
};

export async function openPrintSession(
  { fileStorage, printer, reportMutex }: Pick<Services, 'fileStorage' | 'printer' | 'reportMutex'>,
  signal: AbortSignal | undefined,
): Promise<PrintSession> {
  async function awaitWithTimeout<Value>(
    promise: Promise<Value>,
    timeoutMs: number,
    type: 'busy' | 'timeout',
  ): Promise<Value> {
    try {
      return await pTimeout(promise, {
        milliseconds: timeoutMs,
        signal,
        message: new ReportFailure({ type }),
      });
    } catch (error) {
      throw signal?.aborted ? new ReportFailure({ type: 'cancelled' }) : error;
    }
  }

  async function runStep<Value>(step: () => Promise<Value>): Promise<Value> {
    if (signal?.aborted) throw new ReportFailure({ type: 'cancelled' });
    return awaitWithTimeout(step(), STEP_TIMEOUT_MS, 'timeout');
  }

  async function printToBytes(html: string): Promise<Uint8Array> {
    const batchUri = await printer.printToPdf(html);
    try {
      return await fileStorage.readBytes(batchUri);
    } finally {
      deleteTemporaryFile(fileStorage, batchUri);
    }
  }

  const acquisition = reportMutex.acquire();
  const releaseMutex = await awaitWithTimeout(acquisition, PRINTER_WAIT_TIMEOUT_MS, 'busy').catch(
    (error: unknown) => {
      void acquisition.then((release) => release());
      throw error;
    },
  );

  let lastPrint: Promise<unknown> = Promise.resolve();
  return {
    runStep,
    printBatch: (html) =>
      runStep(() => {
        const print = printToBytes(html);
        lastPrint = print;
        return print;
      }),
    close: () => void lastPrint.then(releaseMutex, releaseMutex),
  };
}
