import { PAGE_HEIGHT_PT, PAGE_MARGIN_PT, PAGE_WIDTH_PT } from '@/services/printer';

export const CONTENT_WIDTH_PT = PAGE_WIDTH_PT - 2 * PAGE_MARGIN_PT;

const ROUNDING_RESERVE_PT = 6;
export const CONTENT_HEIGHT_PT = PAGE_HEIGHT_PT - 2 * PAGE_MARGIN_PT - ROUNDING_RESERVE_PT;

/** WebKit prints CSS lengths 6.7% larger than Chromium. Percentages, which size the photos, are not affected. */
export const CSS_LENGTH_SCALE = 1.07;

/** `spacingPt` is the sum of the element's vertical padding and borders. */
export type TextStyle = { fontSizePt: number; lineHeightPt: number; spacingPt: number };

/** The style sheet and the height estimates both read these values. */
export const TEXT_STYLES = {
  coverTitle: { fontSizePt: 24, lineHeightPt: 32, spacingPt: 2 },
  sectionHeading: { fontSizePt: 14, lineHeightPt: 20, spacingPt: 5 },
  roomHeading: { fontSizePt: 11.5, lineHeightPt: 14, spacingPt: 7 },
  recordHeading: { fontSizePt: 9.5, lineHeightPt: 15, spacingPt: 6 },
  details: { fontSizePt: 8.5, lineHeightPt: 13, spacingPt: 0 },
  memo: { fontSizePt: 9.5, lineHeightPt: 15, spacingPt: 0 },
  caption: { fontSizePt: 7.5, lineHeightPt: 10, spacingPt: 2 },
  tableHeader: { fontSizePt: 7.5, lineHeightPt: 12, spacingPt: 6.75 },
  tableCell: { fontSizePt: 8.5, lineHeightPt: 12, spacingPt: 6.75 },
} satisfies Record<string, TextStyle>;

export const PHOTO_ROW_GAP_PT = 3;

/** Converts a length to a CSS percentage of `containerWidthPt`. */
export function toPercent(lengthPt: number, containerWidthPt: number): string {
  return `${((lengthPt * 100) / containerWidthPt).toFixed(3)}%`;
}
