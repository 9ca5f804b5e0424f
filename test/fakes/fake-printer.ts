import type { Printer } from '@/services/printer';

import { waitForDelay, waitForever } from './delay';
import type { FakeFileStorage } from './fake-file-storage';

export const PRINTER_MODES = ['normal', 'failing', 'hanging'] as const;

// Android prints blank pages above about 15.5 MB, so the app promises to stay below this.
const MAX_HTML_BYTES = 12 * 1024 * 1024;

export type PrintHtml = (html: string) => Promise<Uint8Array>;

export type FakePrinter = Printer & {
  /** `hanging` is a renderer crash. */
  mode: (typeof PRINTER_MODES)[number];
  delayMs: number;
  printedHtml: string[];
};

/** Rejects where the phone would hang or print blank pages, so that the mistake is visible. */
export function createFakePrinter(fileStorage: FakeFileStorage, printHtml: PrintHtml): FakePrinter {
  let isPrinting = false;

  const printer: FakePrinter = {
    mode: 'normal',
    delayMs: 0,
    printedHtml: [],
    async printToPdf(html) {
      if (isPrinting) throw new Error('printToPdf was called while another call is running');
      const sizeBytes = new TextEncoder().encode(html).length;
      if (sizeBytes > MAX_HTML_BYTES) {
        throw new Error(`html is ${sizeBytes} bytes; MAX_HTML_BYTES is ${MAX_HTML_BYTES}`);
      }
      printer.printedHtml.push(html);
      if (printer.mode === 'hanging') return waitForever();

      isPrinting = true;
      try {
        await waitForDelay(printer.delayMs);
        if (printer.mode === 'failing') throw new Error('The PDF could not be written');
        return fileStorage.writeCacheFile('Print', 'pdf', await printHtml(html));
      } finally {
        isPrinting = false;
      }
    },
  };
  return printer;
}
