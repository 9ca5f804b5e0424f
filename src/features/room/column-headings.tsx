import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { radius, spacing, useColors, useIsLargeText } from '@/components/theme';
import { TIME_POINTS, type TimePoint } from '@/domain/time-point';

import { COLUMN_INSET, useColumnStyles } from './column-styles';

// A narrow heading wraps as "Before / move-out 3".
const NO_BREAK_HYPHEN = '\u2011';
const NO_BREAK_SPACE = '\u00A0';

export function ColumnHeadings({ recordCounts }: { recordCounts: Record<TimePoint, number> }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const columnStyles = useColumnStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[columnStyles.columns, styles.headings, isLargeText && styles.wrappingHeadings]}>
      {TIME_POINTS.map((timePoint) => {
        const name = t(`terms.timePoint.${timePoint}`);
        const count = recordCounts[timePoint];
        return (
          <View
            key={timePoint}
            style={[
              columnStyles.column,
              styles.heading,
              isLargeText && styles.wrappingHeading,
              { backgroundColor: colors[`${timePoint}Tint`] },
            ]}
          >
            <AppText
              role="heading"
              aria-label={[name, t('common.recordCount', { count })].join(t('common.listSeparator'))}
              variant="chip"
              color={timePoint}
              isCentered
            >
              {`${name.replace('-', NO_BREAK_HYPHEN)}${NO_BREAK_SPACE}${count}`}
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
  wrappingHeadings: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.lg },
  wrappingHeading: { paddingHorizontal: spacing.md },
  heading: { justifyContent: 'center', paddingVertical: 7, borderRadius: radius.thumbnail },
});
