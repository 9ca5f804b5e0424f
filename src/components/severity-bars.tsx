import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SEVERITIES, type Severity } from '@/domain/condition-record';

import { useColors } from './theme';

const BAR_HEIGHTS = [6, 9, 12];

/** One to three bars. Decorative: the control around it names the severity. */
export function SeverityBars({ severity }: { severity: Severity }): ReactElement {
  const colors = useColors();
  const filledCount = SEVERITIES.indexOf(severity) + 1;
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: colors.text },
            index >= filledCount && styles.unfilled,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3.5, borderRadius: 1 },
  unfilled: { opacity: 0.22 },
});
