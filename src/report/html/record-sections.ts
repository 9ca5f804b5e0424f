import { chunkItems } from '@/domain/chunk-items';
import { getRecordDate, isBillDocument } from '@/domain/condition-record';
import { groupBy } from '@/domain/group-by';
import { formatDate } from '@/i18n/formatters';
import { getRecordTitle, getRoomName, getSeverityLabel, getSymptomName, joinLabels } from '@/i18n/labels';

import { CONTENT_WIDTH_PT, CSS_LENGTH_SCALE, TEXT_STYLES } from '../layout/page-metrics';
import {
  createBlocks,
  createTextFragment,
  joinFragments,
  type Block,
  type Fragment,
  type Heading,
} from '../layout/paginate';
import { splitIntoLines } from '../layout/text-estimate';
import type { ReportRecord, ReportSection } from '../report-model';

import {
  createDetails,
  createHeading,
  formatAmount,
  formatRecordNumber,
  formatRecordReferences,
} from './headings';
import { renderText, type ReportLocale } from './markup';
import { CELL_SIZE, createBillPageRow, createPhotoCell, createPhotoRow } from './photo-rows';

/** A memo of up to this many lines stays with the heading, above the photos. A longer one follows them. */
const MAX_LEADING_MEMO_LINE_COUNT = 6;

/** `details` stays with the heading; a page can end after each element of `contents`. */
type RecordBody = { details: Fragment[]; contents: Fragment[] };

export function createSectionBlocks(locale: ReportLocale, { timePoint, records }: ReportSection): Block[] {
  const title = locale.t(`terms.timePoint.${timePoint}`);
  const sectionHeading = createHeading(locale, { tagName: 'h2', title, className: timePoint });
  return [...groupBy(records, (record) => record.room)].flatMap(([room, roomRecords]) => {
    const roomHeading = createHeading(locale, { tagName: 'h3', title: getRoomName(locale.t, room) });
    return roomRecords.flatMap((record) => createRecordBlocks(locale, record, [sectionHeading, roomHeading]));
  });
}

/** The item name, part, symptom and severity, as far as the record has them. */
function getRecordDescription({ t }: ReportLocale, record: ReportRecord): string {
  const { claimItemName, roomPart, symptom, severity } = record;
  const severityText = getSeverityLabel(t, severity);
  const part = roomPart === null ? null : t(`terms.roomPart.${roomPart}`);
  if (claimItemName !== null) {
    return joinLabels(t, [
      claimItemName,
      part,
      symptom === null ? null : getSymptomName(t, symptom),
      severityText,
    ]);
  }
  const isPhotoOfPart =
    symptom === null && part !== null && record.photos.length > 0 && !isBillDocument(record);
  return joinLabels(t, [
    getRecordTitle(t, record),
    isPhotoOfPart ? t('terms.photoOnly') : null,
    severityText,
  ]);
}

function createRecordBlocks(locale: ReportLocale, record: ReportRecord, parentHeadings: Heading[]): Block[] {
  const { t, language } = locale;
  const { date, source } = getRecordDate(record);
  const { details, contents } = arrangeSinglePhoto(locale, record) ?? arrangeRecord(locale, record);
  const heading = createHeading(locale, {
    tagName: 'h4',
    number: formatRecordNumber(locale, record),
    title: getRecordDescription(locale, record),
    aside: t(`report.recordDate.${source}`, { date: formatDate(date, language, 'long') }),
    details,
  });
  return createBlocks([...parentHeadings, heading], contents);
}

/** Puts the text into the free cell beside a record's only photo. Null when it does not fit there. */
function arrangeSinglePhoto(locale: ReportLocale, record: ReportRecord): RecordBody | null {
  const [photo] = record.photos;
  if (photo === undefined || record.photos.length > 1 || isBillDocument(record)) return null;
  const { width } = CELL_SIZE;
  const photoCell = createPhotoCell(locale, photo);
  const textCell = joinFragments([
    createDetails(formatAmount(locale, record), '', width),
    ...createMemoLines(record.memo, width),
    createDetails('', formatLinks(locale, record), width),
  ]);
  if (textCell.heightPt > photoCell.heightPt) return null;
  return { details: [], contents: [createPhotoRow([photoCell, textCell])] };
}

function arrangeRecord(locale: ReportLocale, record: ReportRecord): RecordBody {
  const facts = createDetails(formatAmount(locale, record), formatLinks(locale, record));
  const photoRows = createPhotoRows(locale, record);
  const memoLines = createMemoLines(record.memo, CONTENT_WIDTH_PT);
  // A bill's page needs the whole height below its heading.
  const isMemoLeading = memoLines.length <= MAX_LEADING_MEMO_LINE_COUNT && !isBillDocument(record);
  return isMemoLeading
    ? { details: [facts, ...memoLines], contents: photoRows }
    : { details: [facts], contents: [...photoRows, ...memoLines] };
}

function formatLinks(locale: ReportLocale, record: ReportRecord): string {
  const references = formatRecordReferences(locale, [...record.earlierRecords, ...record.laterRecords]);
  return references === '' ? '' : locale.t('report.linkedRecords', { references });
}

function createPhotoRows(locale: ReportLocale, record: ReportRecord): Fragment[] {
  if (isBillDocument(record)) return record.photos.map((photo) => createBillPageRow(locale, photo));
  const cells = record.photos.map((photo) => createPhotoCell(locale, photo));
  return chunkItems(cells, 2).map(createPhotoRow);
}

/** The lines are inline elements: on one page they join into a paragraph that the engine wraps itself. */
function createMemoLines(memo: string, widthPt: number): Fragment[] {
  // Consecutive empty lines become one, so that no page holds only white space.
  const text = memo.replace(/\r\n?/g, '\n').replace(/\n\s*\n/g, '\n\n');
  const lineHeightPt = TEXT_STYLES.memo.lineHeightPt * CSS_LENGTH_SCALE;
  return splitIntoLines(text, TEXT_STYLES.memo, widthPt).map((line) =>
    createTextFragment(renderText('span', 'memo', line), lineHeightPt),
  );
}
