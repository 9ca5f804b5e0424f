import { paginate, type Page } from '../layout/paginate';
import type { ReportModel } from '../report-model';

import { createComparisonBlocks } from './comparison-section';
import { createCoverPages } from './cover';
import type { ReportLocale } from './markup';
import { createSectionBlocks } from './record-sections';

/** Returns the cover, the comparison and one section per time point. Reads no file. */
export function createReportPages(locale: ReportLocale, model: ReportModel): Page[] {
  const blocks = [
    ...(model.hasComparison ? createComparisonBlocks(locale, model) : []),
    ...model.sections.flatMap((section) => createSectionBlocks(locale, section)),
  ];
  return [...createCoverPages(locale, model), ...paginate(blocks)];
}
