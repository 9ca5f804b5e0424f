import { getRecordTitle, getRoomName, joinLabels } from '@/i18n/labels';

import {
  buildComparisons,
  type ComparedCharge,
  type ComparedPhoto,
  type Comparison,
  type ComparedPair,
} from '../comparisons';
import { createBlocks, type Block, type Fragment, type Heading } from '../layout/paginate';
import type { ReportModel } from '../report-model';

import {
  createDetails,
  createHeading,
  formatAmount,
  formatRecordNumber,
  formatRecordReferences,
} from './headings';
import type { ReportLocale } from './markup';
import { createAbsentPhotoCell, createPhotoCell, createPhotoRow, getPhotoCellHeight } from './photo-rows';

export function createComparisonBlocks(locale: ReportLocale, model: ReportModel): Block[] {
  const sectionHeading = createHeading(locale, { tagName: 'h2', title: locale.t('report.comparison.title') });
  return buildComparisons(model.records).flatMap((comparison) => {
    const headings = [sectionHeading, createComparisonHeading(locale, comparison)];
    const rows = comparison.photoPairs.map((pair) => createPairRow(locale, pair));
    return createBlocks(headings, rows);
  });
}

function createComparisonHeading(locale: ReportLocale, comparison: Comparison): Heading {
  const { t } = locale;
  const { firstRecord, retakeRecords, charges } = comparison;
  const records = [firstRecord, ...retakeRecords];
  return createHeading(locale, {
    tagName: 'h4',
    title: joinLabels(t, [getRoomName(t, firstRecord.room), getRecordTitle(t, firstRecord)]),
    aside: formatRecordReferences(locale, records),
    details: charges.map((charge) => createChargeDetails(locale, charge)),
  });
}

function createChargeDetails(locale: ReportLocale, charge: ComparedCharge): Fragment {
  const { t } = locale;
  const { record, comparisonCount, isFirstMention } = charge;
  const item = `${t('terms.timePoint.postBilling')} ${formatRecordNumber(locale, record)} ${getRecordTitle(t, record)}`;
  if (record.claimAmountYen === null) return createDetails('', item);
  if (!isFirstMention)
    return createDetails('', joinLabels(t, [item, t('report.comparison.amountShownAbove')]));

  const sharedNote =
    comparisonCount > 1 ? t('report.comparison.sharedAmount', { spotCount: comparisonCount }) : null;
  return createDetails(formatAmount(locale, record), joinLabels(t, [item, sharedNote]));
}

function createPairRow(locale: ReportLocale, { earlier, later }: ComparedPair): Fragment {
  const createCell = (side: ComparedPhoto | null, otherSide: ComparedPhoto | null): Fragment =>
    side === null
      ? createAbsentPhotoCell(
          locale.t('report.comparison.noPhoto'),
          otherSide === null ? 0 : getPhotoCellHeight(otherSide.photo),
        )
      : createPhotoCell(locale, side.photo, side.record.timePoint);
  return createPhotoRow([createCell(earlier, later), createCell(later, earlier)]);
}
