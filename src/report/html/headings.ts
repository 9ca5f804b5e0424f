import { groupBy } from '@/domain/group-by';
import { formatYen } from '@/i18n/formatters';
import { joinLabels } from '@/i18n/labels';

import { CSS_LENGTH_SCALE, TEXT_STYLES, type TextStyle } from '../layout/page-metrics';
import { createTextFragment, joinFragments, type Fragment, type Heading } from '../layout/paginate';
import { estimateTextHeight } from '../layout/text-estimate';
import type { ReportRecord } from '../report-model';

import { escapeHtml, renderText, type ReportLocale } from './markup';

const HEADING_STYLES = {
  h2: TEXT_STYLES.sectionHeading,
  h3: TEXT_STYLES.roomHeading,
  h4: TEXT_STYLES.recordHeading,
} satisfies Record<string, TextStyle>;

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
  const titleHtml = renderText('span', 'number', number) + escapeHtml(title);
  const createLine = (innerHtml: string, extraText: string): Fragment =>
    createTextFragment(
      `<${tagName} class="${className}">${innerHtml}</${tagName}>`,
      estimateTextHeight(`${number}      ${title}   ${extraText}`, HEADING_STYLES[tagName]),
    );

  const firstFragments = [createLine(renderText('span', 'aside', aside) + titleHtml, aside), ...details];
  const continuedText = t('report.continued');
  return {
    first: joinFragments(firstFragments),
    continued: createLine(`${titleHtml} ${renderText('span', 'continued', continuedText)}`, continuedText),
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
