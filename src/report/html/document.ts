import { PAGE_MARGIN_PT } from '@/services/printer';

import type { RenderedPage } from '../batching';
import { PHOTO_ROW_GAP_PT, TEXT_STYLES, type TextStyle } from '../layout/page-metrics';
import type { Page } from '../layout/paginate';
import type { ImageSources } from '../report-images';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

// The light theme's tokens, with darker rules so that they survive a black-and-white printer.
const COLORS = {
  text: '#171A1F',
  textSecondary: '#4A5058',
  rule: '#B9B6AE',
  moveIn: '#0B7460',
  preMoveOut: '#2B55C8',
  postBilling: '#A8480B',
  marker: '#F5333F',
};

function renderFont({ fontSizePt, lineHeightPt }: TextStyle): string {
  return `font-size: ${fontSizePt}pt; line-height: ${lineHeightPt}pt;`;
}

function renderSpacedFont(style: TextStyle): string {
  return `${renderFont(style)} padding-top: ${style.spacingPt}pt;`;
}

// WebKit splits images inside grids and flex containers, so photo rows are inline blocks.
// Chromium needs 58 MB for each Noto CJK file that it embeds, so bold is synthesized from the regular weight.
const STYLE_SHEET = `
@page { margin: ${PAGE_MARGIN_PT}pt; }
@font-face { font-family: 'Noto Regular Only'; src: local('NotoSansCJKjp-Regular'); }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font-family: -apple-system, Roboto, Arial, 'Hiragino Sans', 'Noto Regular Only', sans-serif;
  ${renderFont(TEXT_STYLES.memo)} color: ${COLORS.text}; overflow-wrap: anywhere; word-wrap: break-word;
  -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none;
}
section + section { page-break-before: always; }
.secondary { color: ${COLORS.textSecondary}; font-weight: 400; }
.moveIn { color: ${COLORS.moveIn}; }
.preMoveOut { color: ${COLORS.preMoveOut}; }
.postBilling { color: ${COLORS.postBilling}; }

h2 { ${renderFont(TEXT_STYLES.sectionHeading)} padding-bottom: 3.5pt; border-bottom: 1.5pt solid; }
h3 { ${renderSpacedFont(TEXT_STYLES.roomHeading)} }
h4 { display: flex; justify-content: space-between; ${renderSpacedFont(TEXT_STYLES.recordHeading)} }
.continued, .aside { font-size: 8.5pt; line-height: 1; font-weight: 400; color: ${COLORS.textSecondary}; }
.aside { flex: none; max-width: 50%; padding-left: 8pt; line-height: inherit; text-align: right; }
.number { margin-right: 6pt; padding: 1pt 4pt; border: 0.75pt solid; border-radius: 2pt; font-size: 8pt; line-height: 1; }
.details { ${renderFont(TEXT_STYLES.details)} }
.memo { white-space: pre-wrap; }

.photo-row { page-break-inside: avoid; padding-top: ${PHOTO_ROW_GAP_PT}pt; font-size: 0; line-height: 0; }
.photo-cell { display: inline-block; vertical-align: top; ${renderFont(TEXT_STYLES.memo)} }
.frame { position: relative; }
.frame > img, .frame > svg, .frame > .outline { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
.frame > img { object-fit: contain; ${renderFont(TEXT_STYLES.details)} }
.outline { border: 0.5pt solid ${COLORS.rule}; }
.outline.unreadable { border: 1pt solid ${COLORS.textSecondary}; }
.outline.absent { border-style: dashed; }
.outline p { position: absolute; top: 50%; width: 100%; margin-top: -6pt; text-align: center; ${renderFont(TEXT_STYLES.details)} }
circle { fill: none; stroke: ${COLORS.marker}; }
circle.casing { stroke: #FFF; }
.caption { ${renderSpacedFont(TEXT_STYLES.caption)} color: ${COLORS.textSecondary}; }
.caption b { margin-right: 3pt; }

h1 { ${renderSpacedFont(TEXT_STYLES.coverTitle)} }
.totals { display: flex; justify-content: space-between; padding: 16pt 0 4pt; }
.total { width: 32%; padding-top: 5pt; border-top: 2.5pt solid; }
.total .amount { font-size: 16pt; line-height: 22pt; font-weight: 700; color: ${COLORS.text}; }
.note { margin-top: 18pt; padding: 6pt 9pt; border: 0.75pt solid ${COLORS.rule}; }
.table-row { display: flex; border-bottom: 0.5pt solid ${COLORS.rule}; ${renderFont(TEXT_STYLES.tableCell)} }
.table-row p { padding: 3pt; }
.table-row.header { ${renderFont(TEXT_STYLES.tableHeader)} font-weight: 700; color: ${COLORS.textSecondary}; border-color: ${COLORS.text}; }
.table-row.sum { font-weight: 700; border-color: ${COLORS.text}; }
.numeric { text-align: right; }
`;

export function renderPage(page: Page, imageSources: ImageSources): RenderedPage {
  const html = `<section>${page.map((fragment) => fragment.renderHtml(imageSources)).join('')}</section>`;
  const asciiLength = [...imageSources.values()].reduce((length, dataUri) => length + dataUri.length, 0);
  const sizeBytes = asciiLength + (html.length - asciiLength) * MAX_UTF8_BYTES_PER_CODE_UNIT;
  return { html, sizeBytes, imageCount: imageSources.size };
}

/** `lang` selects the Japanese forms of kanji, which names and memos need in an English report too. */
export function renderDocument(pages: readonly RenderedPage[]): string {
  const head = `<head><meta charset="utf-8"><style>${STYLE_SHEET}</style></head>`;
  return `<!DOCTYPE html><html lang="ja">${head}<body>${pages.map(({ html }) => html).join('')}</body></html>`;
}
