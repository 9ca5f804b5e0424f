import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { MAX_COMPACT_FONT_SCALE, radius, spacing, useColors } from '@/components/theme';
import { TIME_POINTS, type TimePoint } from '@/domain/time-point';

import { COLUMN_INSET, columnStyles } from './column-styles';

export function ColumnHeadings({ recordCounts }: { recordCounts: Record<TimePoint, number> }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[columnStyles.columns, styles.headings]}>
      {TIME_POINTS.map((timePoint) => {
        const name = t(`terms.timePoint.${timePoint}`);
        const count = recordCounts[timePoint];
        return (
          <View
            key={timePoint}
            style={[columnStyles.column, styles.heading, { backgroundColor: colors[`${timePoint}Tint`] }]}
          >
            <AppText
              role="heading"
              aria-label={[name, t('common.recordCount', { count })].join(t('common.listSeparator'))}
              variant="chip"
              color={timePoint}
              isCentered
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {`${name}\u00A0${count}`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: {
    paddingHorizontal: spacing.lg + COLUMN_INSET,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  heading: { justifyContent: 'center', paddingVertical: 7, borderRadius: radius.thumbnail },
});
