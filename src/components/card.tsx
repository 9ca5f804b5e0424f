import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, useColors, type ColorName } from './theme';

export function Card({
  background = 'surface',
  style,
  ...viewProps
}: ViewProps & { background?: ColorName }): ReactElement {
  const colors = useColors();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors[background] }, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
});
