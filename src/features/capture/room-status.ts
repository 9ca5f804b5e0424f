import type { TFunction } from 'i18next';

import { countReferences, type RoomPlan } from '@/domain/capture-plan';

/** For example "3 to retake", "1 skipped" or "Unrecorded". */
export function getRoomStatusLabel(t: TFunction, plan: RoomPlan): string {
  const remainingCount = countReferences(plan, 'remaining');
  if (remainingCount > 0) return t('capture.remainingCount', { count: remainingCount });
  const skippedCount = countReferences(plan, 'skipped');
  if (skippedCount > 0) return t('capture.skippedCount', { count: skippedCount });
  return t(plan.isRecorded ? 'terms.recorded' : 'terms.unrecorded');
}
