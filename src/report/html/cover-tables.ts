import { sumClaimAmounts } from '@/domain/claim-amount';
import type { TimePoint } from '@/domain/time-point';
import { formatNumber, formatYen, NO_VALUE } from '@/i18n/formatters';
import { getRecordTitle, getRoomName } from '@/i18n/labels';

import { CONTENT_WIDTH_PT, TEXT_STYLES, toPercent } from '../layout/page-metrics';
import {
  createBlocks,
  createTextFragment,
  joinFragments,
  type Block,
  type Fragment,
} from '../layout/paginate';
import { estimateTextHeight } from '../layout/text-estimate';
import { filterByTimePoint, type ReportModel, type ReportRecord } from '../report-model';

import { createSpacer, formatRecordNumber, formatRecordNumbers } from './headings';
import { escapeHtml, type ReportLocale } from './markup';

const TABLE_GAP_PT = 18;
const CELL_PADDING_PT = 6;

/** `widthShare` is relative to the other columns. */
type Column<Row> = {
  title: string;
  widthShare: number;
  isNumeric?: boolean;
  getText(row: Row): string;
  sumText?: string;
};

export function getTotalLabel({ t }: ReportLocale, model: ReportModel): string {
  return model.omittedRooms.length > 0 ? t('report.cover.claimSubtotal') : t('terms.claimTotal');
}

export function createRoomTable({ t }: ReportLocale, model: ReportModel): Block[] {
  return createTable(model.rooms, [
    { title: t('report.cover.recordsByRoom'), widthShare: 3.2, getText: (room) => getRoomName(t, room) },
    ...model.sections.map(({ timePoint, records }) => ({
      title: t(`terms.timePoint.${timePoint}`),
      widthShare: 1,
      isNumeric: true,
      getText(room: ReportRecord['room']) {
        const recordCount = records.filter((record) => record.room === room).length;
        return recordCount === 0 ? NO_VALUE : formatNumber(recordCount);
      },
    })),
  ]);
}

export function createBillTable(locale: ReportLocale, model: ReportModel): Block[] {
  const { t } = locale;
  const createLinkColumn = (timePoint: Exclude<TimePoint, 'postBilling'>): Column<ReportRecord> => ({
    title: t(`report.cover.linkedRecords.${timePoint}`),
    widthShare: 17,
    getText: (line) => formatRecordNumbers(locale, listSpotRecords(line, timePoint)) || NO_VALUE,
  });
  return createTable(model.billLines, [
    { title: t('report.cover.record'), widthShare: 10, getText: (line) => formatRecordNumber(locale, line) },
    {
      title: t('report.cover.billItem'),
      widthShare: 31,
      getText: (line) => getRecordTitle(t, line),
      sumText: getTotalLabel(locale, model),
    },
    { title: t('terms.room'), widthShare: 16, getText: (line) => getRoomName(t, line.room) },
    ...model.sections.flatMap(({ timePoint }) =>
      timePoint === 'postBilling' ? [] : createLinkColumn(timePoint),
    ),
    {
      title: t('terms.claimAmount'),
      widthShare: 17,
      isNumeric: true,
      getText: (line) => formatYen(line.claimAmountYen),
      sumText: formatYen(sumClaimAmounts(model.billLines.map((line) => line.claimAmountYen))),
    },
  ]);
}

/** Includes the retakes of a linked move-in record, which the comparison shows beside `line` too. */
function listSpotRecords(line: ReportRecord, timePoint: TimePoint): ReportRecord[] {
  const records = new Set(line.earlierRecords.flatMap((record) => [record, ...record.laterRecords]));
  return filterByTimePoint([...records], timePoint).sort((first, second) => first.number - second.number);
}

/** The header row is a heading, so it is repeated on each page. WebKit would split the rows of a real table. */
function createTable<Row>(rows: readonly Row[], columns: readonly Column<Row>[]): Block[] {
  if (rows.length === 0) return [];
  const headerRow = createTableRow(columns, 'header', (column) => column.title);
  const header = joinFragments([createSpacer(TABLE_GAP_PT), headerRow]);
  const bodyRows = rows.map((row) => createTableRow(columns, '', (column) => column.getText(row)));
  if (columns.some((column) => column.sumText !== undefined)) {
    bodyRows.push(createTableRow(columns, 'sum', (column) => column.sumText ?? ''));
  }
  return createBlocks([{ first: header, continued: header }], bodyRows);
}

function createTableRow<Row>(
  columns: readonly Column<Row>[],
  className: 'header' | 'sum' | '',
  getText: (column: Column<Row>) => string,
): Fragment {
  const style = className === 'header' ? TEXT_STYLES.tableHeader : TEXT_STYLES.tableCell;
  const totalShare = columns.reduce((sum, column) => sum + column.widthShare, 0);
  const cells = columns.map((column) => {
    const text = getText(column);
    const widthPt = (CONTENT_WIDTH_PT * column.widthShare) / totalShare;
    const attributes = `class="${column.isNumeric ? 'numeric' : ''}" style="width:${toPercent(widthPt, CONTENT_WIDTH_PT)}"`;
    return {
      html: `<p ${attributes}>${escapeHtml(text)}</p>`,
      heightPt: estimateTextHeight(text, style, widthPt - CELL_PADDING_PT),
    };
  });
  return createTextFragment(
    `<div class="table-row ${className}">${cells.map((cell) => cell.html).join('')}</div>`,
    Math.max(...cells.map((cell) => cell.heightPt)),
  );
}
