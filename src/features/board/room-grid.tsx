import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '@/components/theme';
import type { TimePoint } from '@/domain/time-point';

import type { BoardCard } from './load-board';
import { RoomCard } from './room-card';

const CELL_PADDING = spacing.md / 2;

type RoomGridProps = { cards: readonly BoardCard[]; timePoint: TimePoint };

/** Two columns, or one when the text is large. */
export function RoomGrid({ cards, timePoint }: RoomGridProps): ReactElement {
  const cellWidth = useIsLargeText() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {cards.map((card) => (
        <View key={card.room?.id ?? 'wholeHome'} style={[styles.cell, { width: cellWidth }]}>
          <RoomCard card={card} timePoint={timePoint} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
