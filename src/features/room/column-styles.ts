import { StyleSheet, type ViewStyle } from 'react-native';

import { radius, spacing, useIsLargeText } from '@/components/theme';

/** The distance from the edge of a row to its first and last column. */
export const COLUMN_INSET = spacing.sm;

type ColumnStyles = Record<'columns' | 'column' | 'tile', ViewStyle>;

/** Shared by the headings and the rows, so that the three columns line up. Large text stacks the columns. */
export function useColumnStyles(): ColumnStyles {
  return useIsLargeText() ? stackedStyles : sideBySideStyles;
}

const TILE_STYLE: ViewStyle = {
  aspectRatio: 4 / 3,
  alignItems: 'center',
  justifyContent: 'center',
  gap: 2,
  borderRadius: radius.thumbnail,
  overflow: 'hidden',
};

const sideBySideStyles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, minWidth: 0, gap: spacing.sm },
  tile: { ...TILE_STYLE, width: '100%' },
});

const stackedStyles = StyleSheet.create({
  columns: { gap: spacing.sm },
  column: { gap: spacing.sm },
  tile: { ...TILE_STYLE, width: 104 },
});
