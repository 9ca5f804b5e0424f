import type { TFunction } from 'i18next';

import { toLocalDateTime, type Timestamp } from '@/domain/date-time';
import type { Language } from '@/domain/language';
import { formatDateTime } from '@/i18n/formatters';
import { joinLabels } from '@/i18n/labels';

/** For example "24 records · 61 photos". */
export function getContentLabel(t: TFunction, counts: { recordCount: number; photoCount: number }): string {
  return joinLabels(t, [
    t('backup.recordCount', { count: counts.recordCount }),
    t('backup.photoCount', { count: counts.photoCount }),
  ]);
}

export function formatTimestamp(timestamp: Timestamp, language: Language): string {
  return formatDateTime(toLocalDateTime(new Date(timestamp)), language);
}
