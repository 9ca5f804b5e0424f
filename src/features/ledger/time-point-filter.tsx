import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/components/segmented-control';
import { spacing, useIsLargeText } from '@/components/theme';
import { getTimePointSegments } from '@/components/time-point-switcher';
import type { TimePoint } from '@/domain/time-point';

/** The narrowest window in which the four English labels fit beside their dots. */
const MIN_DOTS_WINDOW_WIDTH = 390;

/** A null `value` is every time point. */
type TimePointFilterProps = { value: TimePoint | null; onChange(timePoint: TimePoint | null): void };

/** Wraps when the text is large. Otherwise it stays on one line, which scrolls if it is too wide. */
export function TimePointFilter({ value, onChange }: TimePointFilterProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const hasDots = useWindowDimensions().width >= MIN_DOTS_WINDOW_WIDTH;
  const segments = getTimePointSegments(t).map((segment) =>
    hasDots ? segment : { ...segment, leading: null },
  );
  const control = (
    <SegmentedControl<TimePoint | 'all'>
      label={t('terms.timePointLabel')}
      segments={[{ value: 'all', label: t('ledger.allTimePoints') }, ...segments]}
      value={value ?? 'all'}
      onChange={(selectedValue) => onChange(selectedValue === 'all' ? null : selectedValue)}
      style={!isLargeText && styles.fill}
    />
  );

  if (isLargeText) return <View style={styles.margins}>{control}</View>;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.fill, styles.margins]}
    >
      {control}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  margins: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  fill: { flexGrow: 1 },
});
