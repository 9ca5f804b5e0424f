import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SegmentedControl } from '@/components/segmented-control';
import { spacing } from '@/components/theme';
import { getTimePointSegments } from '@/components/time-point-switcher';
import type { TimePoint } from '@/domain/time-point';

/** The narrowest window in which the four English labels fit beside their dots. */
const MIN_DOTS_WINDOW_WIDTH = 390;

/** A null `value` is every time point. */
type TimePointFilterProps = { value: TimePoint | null; onChange(timePoint: TimePoint | null): void };

/** Stays on one line, and scrolls sideways when the text is large. */
export function TimePointFilter({ value, onChange }: TimePointFilterProps): ReactElement {
  const { t } = useTranslation();
  const hasDots = useWindowDimensions().width >= MIN_DOTS_WINDOW_WIDTH;
  const segments = getTimePointSegments(t).map((segment) =>
    hasDots ? segment : { ...segment, leading: null },
  );
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <SegmentedControl<TimePoint | 'all'>
        label={t('terms.timePointLabel')}
        segments={[{ value: 'all', label: t('ledger.allTimePoints') }, ...segments]}
        value={value ?? 'all'}
        onChange={(selectedValue) => onChange(selectedValue === 'all' ? null : selectedValue)}
        style={styles.control}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  control: { flexGrow: 1 },
});
