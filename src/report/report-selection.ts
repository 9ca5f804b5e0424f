import type { RecordScope } from '@/database/record-scope';
import type { Language } from '@/domain/language';

/** What the user chose on the Export screen. The order of `timePoints` and `roomIds` does not matter. */
export type ReportSelection = RecordScope & {
  language: Language;
  hasComparison: boolean;
};
