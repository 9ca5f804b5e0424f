import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/components/theme';

/** Both toolbars have two rows of this height, so that switching between them keeps the photo and its zoom in position. */
export const toolbarStyles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spacedRow: { justifyContent: 'space-between', gap: 0 },
  fill: { flex: 1 },
});
