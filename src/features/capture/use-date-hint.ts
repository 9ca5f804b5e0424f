import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDateTime } from '@/domain/date-time';
import { findTimePointMismatch } from '@/domain/time-point-mismatch';
import { getTimePointMismatchMessage } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';
import { useServices } from '@/services/services-context';

import type { CapturePlan } from './load-capture-plan';

/** Returns why a photo taken now does not fit the plan's time point, or null when it fits. */
export function useDateHint({ timePoint, residence }: CapturePlan): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { system } = useServices();
  const [now] = useState(() => toLocalDateTime(system.getCurrentTime()));
  const mismatch = findTimePointMismatch(now, timePoint, residence);
  return mismatch && getTimePointMismatchMessage(t, mismatch, language);
}
