import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { spacing } from './theme';

/** The heading above a group. `children` sit at the trailing edge. */
export function SectionLabel({ label, children }: { label: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  label: { flex: 1 },
});
