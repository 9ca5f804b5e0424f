import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/components/theme';

/** The distance from the edge of a row to its first and last column. */
export const COLUMN_INSET = spacing.sm;

/** Shared by the column headings and the rows, so that the three columns line up. */
export const columnStyles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, minWidth: 0, gap: spacing.sm },
  tile: {
    width: '100%',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
});
