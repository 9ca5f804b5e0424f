import { groupBy } from '@/domain/group-by';
import { formatYen } from '@/i18n/formatters';
import { joinLabels } from '@/i18n/labels';

import { CONTENT_WIDTH_PT, CSS_LENGTH_SCALE, TEXT_STYLES, type TextStyle } from '../layout/page-metrics';
import { createTextFragment, joinFragments, type Fragment, type Heading } from '../layout/paginate';
import { estimateTextHeight, estimateTextWidth } from '../layout/text-estimate';
import type { ReportRecord } from '../report-model';

import { escapeHtml, renderText, type ReportLocale } from './markup';

const HEADING_STYLES = {
  h2: TEXT_STYLES.sectionHeading,
  h3: TEXT_STYLES.roomHeading,
  h4: TEXT_STYLES.recordHeading,
} satisfies Record<string, TextStyle>;

// From the style sheet: the limit of .aside, and the horizontal padding and margin of .aside and .number.
const MAX_ASIDE_WIDTH_PT = CONTENT_WIDTH_PT / 2;
const HEADING_SPACING_PT = 24;

type HeadingContent = {
  tagName: keyof typeof HEADING_STYLES;
  title: string;
  className?: string;
  /** Printed in a box before the title. */
  number?: string;
  /** Printed at the right edge, the first time only. */
  aside?: string;
  /** Printed below the title, the first time only. */
  details?: readonly Fragment[];
};

export function createHeading({ t }: ReportLocale, content: HeadingContent): Heading {
  const { tagName, title, className = '', number = '', aside = '', details = [] } = content;
  const style = HEADING_STYLES[tagName];

  function createLine(suffix: string, asideText: string): Fragment {
    const titleHtml = renderText('span', 'number', number) + escapeHtml(title);
    const innerHtml = `<span>${titleHtml} ${renderText('span', 'continued', suffix)}</span>${renderText('span', 'aside', asideText)}`;
    const asideWidthPt = Math.min(estimateTextWidth(asideText, TEXT_STYLES.details), MAX_ASIDE_WIDTH_PT);
    const titleWidthPt = CONTENT_WIDTH_PT - asideWidthPt - HEADING_SPACING_PT;
    const heightPt = Math.max(
      estimateTextHeight(`${number}${title} ${suffix}`, style, titleWidthPt),
      estimateTextHeight(
        asideText,
        { ...style, fontSizePt: TEXT_STYLES.details.fontSizePt },
        MAX_ASIDE_WIDTH_PT,
      ),
    );
    return createTextFragment(`<${tagName} class="${className}">${innerHtml}</${tagName}>`, heightPt);
  }

  return {
    first: joinFragments([createLine('', aside), ...details]),
    continued: createLine(t('report.continued'), ''),
  };
}

export function createSpacer(heightPt: number): Fragment {
  return createTextFragment(`<div style="height:${heightPt}pt"></div>`, heightPt * CSS_LENGTH_SCALE);
}

/** One line of facts below a heading. `emphasizedText` comes first, in bold. */
export function createDetails(emphasizedText: string, text: string, widthPt?: number): Fragment {
  const separator = emphasizedText !== '' && text !== '' ? '\u3000' : '';
  const innerHtml = renderText('b', '', emphasizedText) + separator + renderText('span', 'secondary', text);
  return createTextFragment(
    innerHtml === '' ? '' : `<p class="details">${innerHtml}</p>`,
    estimateTextHeight(emphasizedText + separator + text, TEXT_STYLES.details, widthPt),
  );
}

/** Empty when the record has no amount. */
export function formatAmount({ t }: ReportLocale, { claimAmountYen }: ReportRecord): string {
  return claimAmountYen === null ? '' : `${t('terms.claimAmount')} ${formatYen(claimAmountYen)}`;
}

export function formatRecordNumber({ t }: ReportLocale, record: ReportRecord): string {
  return t('report.recordNumber', { number: record.number });
}

export function formatRecordNumbers(locale: ReportLocale, records: readonly ReportRecord[]): string {
  return records.map((record) => formatRecordNumber(locale, record)).join(locale.t('common.listSeparator'));
}

/** For example `Move-in No.3, No.4 · After billing No.21`. `records` is in the order of their numbers. */
export function formatRecordReferences(locale: ReportLocale, records: readonly ReportRecord[]): string {
  const { t } = locale;
  const groups = [...groupBy(records, (record) => record.timePoint)];
  return joinLabels(
    t,
    groups.map(
      ([timePoint, group]) => `${t(`terms.timePoint.${timePoint}`)} ${formatRecordNumbers(locale, group)}`,
    ),
  );
}
