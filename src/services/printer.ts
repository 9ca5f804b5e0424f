export const PAGE_WIDTH_PT = 595;
export const PAGE_HEIGHT_PT = 842;
/** iOS takes the margin from the print options and Android from `@page`, so both use this value. */
export const PAGE_MARGIN_PT = 42;

export type Printer = {
  /**
   * Prints `html` to an A4 PDF in the cache directory and returns its URI. Images must be data URIs.
   * Android prints blank pages above about 15.5 MB of HTML. A concurrent call, or a renderer crash, never settles.
   */
  printToPdf(html: string): Promise<string>;
};
