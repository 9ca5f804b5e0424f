import { sumClaimAmounts } from '@/domain/claim-amount';
import type { TimePoint } from '@/domain/time-point';
import { formatNumber, formatYen, NO_VALUE } from '@/i18n/formatters';
import { getRecordTitle, getRoomName } from '@/i18n/labels';

import { CONTENT_WIDTH_PT, CSS_LENGTH_SCALE, TEXT_STYLES } from '../layout/page-metrics';
import { estimateTextHeight } from '../layout/text-estimate';
import { filterByTimePoint, type ReportModel, type ReportRecord } from '../report-model';

import { formatRecordNumber, formatRecordNumbers } from './headings';
import { escapeHtml, type ReportLocale } from './markup';

const TABLE_MARGIN_PT = 14;
const CELL_PADDING_PT = 6;

export type CoverPart = { html: string; heightPt: number };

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

export function createRoomTable({ t }: ReportLocale, model: ReportModel): CoverPart {
  return createTable(model.rooms, [
    { title: t('report.cover.recordsByRoom'), widthShare: 3, getText: (room) => getRoomName(t, room) },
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

export function createBillTable(locale: ReportLocale, model: ReportModel): CoverPart {
  const { t } = locale;
  const createLinkColumn = (timePoint: Exclude<TimePoint, 'postBilling'>): Column<ReportRecord> => ({
    title: t(`report.cover.linkedRecords.${timePoint}`),
    widthShare: 16,
    getText: (line) =>
      formatRecordNumbers(locale, filterByTimePoint(line.earlierRecords, timePoint)) || NO_VALUE,
  });
  return createTable(model.billLines, [
    { title: t('report.cover.record'), widthShare: 9, getText: (line) => formatRecordNumber(locale, line) },
    {
      title: t('report.cover.billItem'),
      widthShare: 29,
      getText: (line) => getRecordTitle(t, line),
      sumText: getTotalLabel(locale, model),
    },
    { title: t('terms.room'), widthShare: 16, getText: (line) => getRoomName(t, line.room) },
    ...model.sections.flatMap(({ timePoint }) =>
      timePoint === 'postBilling' ? [] : createLinkColumn(timePoint),
    ),
    {
      title: t('terms.claimAmount'),
      widthShare: 15,
      isNumeric: true,
      getText: (line) => formatYen(line.claimAmountYen),
      sumText: formatYen(sumClaimAmounts(model.billLines.map((line) => line.claimAmountYen))),
    },
  ]);
}

function createTable<Row>(rows: readonly Row[], columns: readonly Column<Row>[]): CoverPart {
  if (rows.length === 0) return { html: '', heightPt: 0 };
  const totalShare = columns.reduce((sum, column) => sum + column.widthShare, 0);

  function createRow(
    tagName: 'th' | 'td',
    className: string,
    getText: (column: Column<Row>) => string,
  ): CoverPart {
    const cells = columns.map((column) => {
      const text = getText(column);
      const widthFraction = column.widthShare / totalShare;
      const attributes = `class="${column.isNumeric ? 'numeric' : ''}" style="width:${widthFraction * 100}%"`;
      const textWidthPt = CONTENT_WIDTH_PT * widthFraction - CELL_PADDING_PT;
      return {
        html: `<${tagName} ${attributes}>${escapeHtml(text)}</${tagName}>`,
        heightPt: estimateTextHeight(text, TEXT_STYLES.tableCell, textWidthPt),
      };
    });
    return {
      html: `<tr class="${className}">${cells.map((cell) => cell.html).join('')}</tr>`,
      heightPt: Math.max(...cells.map((cell) => cell.heightPt)),
    };
  }

  const header = createRow('th', '', (column) => column.title);
  const bodyRows = rows.map((row) => createRow('td', '', (column) => column.getText(row)));
  if (columns.some((column) => column.sumText !== undefined)) {
    bodyRows.push(createRow('td', 'sum', (column) => column.sumText ?? ''));
  }
  const body = joinCoverParts(bodyRows);
  return {
    html: `<table><thead>${header.html}</thead><tbody>${body.html}</tbody></table>`,
    heightPt: TABLE_MARGIN_PT * CSS_LENGTH_SCALE + header.heightPt + body.heightPt,
  };
}

export function joinCoverParts(parts: readonly CoverPart[]): CoverPart {
  return {
    html: parts.map((part) => part.html).join(''),
    heightPt: parts.reduce((heightPt, part) => heightPt + part.heightPt, 0),
  };
}
