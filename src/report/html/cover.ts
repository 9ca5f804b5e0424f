import type { LocalDate } from '@/domain/date-time';
import { TIME_POINTS, type TimePoint } from '@/domain/time-point';
import { formatDate, formatYen } from '@/i18n/formatters';
import { getRoomName } from '@/i18n/labels';

import { CONTENT_WIDTH_PT, TEXT_STYLES } from '../layout/page-metrics';
import {
  createTextFragment,
  joinFragments,
  paginate,
  type Block,
  type Fragment,
  type Heading,
  type Page,
} from '../layout/paginate';
import { estimateTextHeight } from '../layout/text-estimate';
import { countPhotos, type ReportModel } from '../report-model';

import { createBillTable, createRoomTable, getTotalLabel } from './cover-tables';
import { createHeading } from './headings';
import { renderText, type ReportLocale } from './markup';

// From the style sheet's .totals and .note rules, as WebKit prints them.
const TOTALS_HEIGHT_PT = 98;
const NOTE_SPACING_PT = 34;
const NOTE_TEXT_WIDTH_PT = CONTENT_WIDTH_PT - 22;

export function createCoverPages(locale: ReportLocale, model: ReportModel): Page[] {
  const { t } = locale;
  const coverHeading: Heading = {
    first: joinFragments([createTitle(locale, model), createTotals(locale, model)]),
    continued: createHeading(locale, { tagName: 'h2', title: model.residence.name }).continued,
  };
  const paginateCover = (blocks: Block[]): Page[] =>
    paginate(blocks.map(({ headings, content }) => ({ headings: [coverHeading, ...headings], content })));

  const omission = createOmittedRoomsNote(locale, model);
  const tables = [...createBillTable(locale, model), ...createRoomTable(locale, model)];
  const disclaimer = createNote(t('report.cover.disclaimer', { appName: t('terms.appName') }), 'secondary');

  // The disclaimer must be on the first page, so it precedes tables that run past that page.
  const pages = paginateCover([...omission, ...tables, disclaimer]);
  return pages.length === 1 ? pages : paginateCover([disclaimer, ...omission, ...tables]);
}

function createTitle({ t, language }: ReportLocale, { residence, exportedOn }: ReportModel): Fragment {
  const formatLabelledDate = (
    key: 'moveInDate' | 'moveOutDate' | 'exportDate',
    date: LocalDate | null,
  ): string[] =>
    date === null ? [] : [t(`report.cover.${key}`, { date: formatDate(date, language, 'long') })];
  const dates = [
    ...formatLabelledDate('moveInDate', residence.moveInDate),
    ...formatLabelledDate('moveOutDate', residence.moveOutDate),
    ...formatLabelledDate('exportDate', exportedOn),
  ].join(t('report.cover.dateSeparator'));

  return joinFragments([
    createParagraph(t('report.title')),
    createTextFragment(
      renderText('h1', '', residence.name),
      estimateTextHeight(residence.name, TEXT_STYLES.coverTitle),
    ),
    createParagraph(dates),
  ]);
}

function createTotals(locale: ReportLocale, model: ReportModel): Fragment {
  const columns = TIME_POINTS.map((timePoint) => renderTotal(locale, model, timePoint));
  const amountNote = locale.t('report.cover.amountNote');
  return createTextFragment(
    `<div class="totals">${columns.join('')}</div>${renderText('p', 'caption', amountNote)}`,
    TOTALS_HEIGHT_PT + estimateTextHeight(amountNote, TEXT_STYLES.caption),
  );
}

function renderTotal(locale: ReportLocale, model: ReportModel, timePoint: TimePoint): string {
  const { t } = locale;
  const title = renderText('b', '', t(`terms.timePoint.${timePoint}`));
  const section = model.sections.find((candidate) => candidate.timePoint === timePoint);
  if (section === undefined) {
    return `<div class="total secondary">${title}${renderText('p', 'details', t('report.cover.notIncluded'))}</div>`;
  }
  const counts = t('report.cover.recordAndPhotoCounts', {
    records: t('common.recordCount', { count: section.records.length }),
    photos: t('common.photoCount', { count: countPhotos(section.records) }),
  });
  const lines = [
    renderText('p', 'details secondary', counts),
    renderText('p', 'caption', getTotalLabel(locale, model)),
    renderText('p', 'amount', formatYen(section.claimTotalYen)),
  ];
  return `<div class="total ${timePoint}">${title}${lines.join('')}</div>`;
}

function createOmittedRoomsNote({ t }: ReportLocale, { omittedRooms }: ReportModel): Block[] {
  if (omittedRooms.length === 0) return [];
  const rooms = omittedRooms.map((room) => getRoomName(t, room)).join(t('common.listSeparator'));
  return [createNote(t('report.cover.omittedRooms', { rooms }), '')];
}

function createParagraph(text: string): Fragment {
  return createTextFragment(renderText('p', 'secondary', text), estimateTextHeight(text, TEXT_STYLES.memo));
}

function createNote(text: string, className: string): Block {
  const heightPt = NOTE_SPACING_PT + estimateTextHeight(text, TEXT_STYLES.details, NOTE_TEXT_WIDTH_PT);
  return {
    headings: [],
    content: createTextFragment(renderText('p', `note details ${className}`, text), heightPt),
  };
}
