import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/components/theme';
import type { RecordTotals } from '@/domain/record-totals';
import type { TimePoint } from '@/domain/time-point';
import { formatYen } from '@/i18n/formatters';

type TimePointTotalsProps = { timePoint: TimePoint; totals: RecordTotals; isSearching: boolean };

/** The heading of a time point. Its total is prominent only when an amount is noted. */
export function TimePointTotals({ timePoint, totals, isSearching }: TimePointTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { recordCount: count, claimTotalYen } = totals;
  const title = t(`terms.timePoint.${timePoint}`);
  const countText = t(isSearching ? 'ledger.matchCount' : 'common.recordCount', { count });
  const totalLabel = t(isSearching ? 'ledger.matchTotal' : 'terms.claimTotal');
  const spokenTotal =
    claimTotalYen === null ? [t('ledger.noAmounts')] : [formatYen(claimTotalYen), t('terms.claimTotalNote')];

  return (
    <Card
      accessible
      role="heading"
      aria-label={[title, countText, totalLabel, ...spokenTotal].join(t('common.listSeparator'))}
      background={`${timePoint}Tint`}
      style={styles.card}
    >
      <View style={styles.row}>
        <AppText variant="bodyStrong" color={timePoint}>
          {title}
        </AppText>
        <AppText variant="label" color={timePoint} isNumeric>
          {countText}
        </AppText>
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary">
          {totalLabel}
        </AppText>
        {claimTotalYen === null && (
          <AppText variant="caption" color="textSecondary">
            {formatYen(claimTotalYen)}
          </AppText>
        )}
      </View>
      {claimTotalYen !== null && (
        <>
          <AppText variant="display" isNumeric maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatYen(claimTotalYen)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('terms.claimTotalNote')}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
