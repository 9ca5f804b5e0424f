import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TIME_POINTS, type TimePoint } from '@/domain/time-point';

import { SegmentedControl, type Segment } from './segmented-control';
import { TimePointDot } from './time-point-dot';

export function getTimePointSegments(t: TFunction): Segment<TimePoint>[] {
  return TIME_POINTS.map((timePoint) => ({
    value: timePoint,
    label: t(`terms.timePoint.${timePoint}`),
    leading: <TimePointDot timePoint={timePoint} />,
    selectedColor: timePoint,
  }));
}

type TimePointSwitcherProps = { value: TimePoint | null; onChange(timePoint: TimePoint): void };

export function TimePointSwitcher({ value, onChange }: TimePointSwitcherProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('terms.timePointLabel')}
      segments={getTimePointSegments(t)}
      value={value}
      onChange={onChange}
    />
  );
}
