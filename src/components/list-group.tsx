import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, useColors } from './theme';

/** A card of rows. The rows are opaque, so the gaps between them show as separators. */
export function ListGroup({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return <View {...viewProps} style={[styles.group, { backgroundColor: colors.border }, style]} />;
}

const styles = StyleSheet.create({
  group: { gap: StyleSheet.hairlineWidth, borderRadius: radius.card, overflow: 'hidden' },
});
