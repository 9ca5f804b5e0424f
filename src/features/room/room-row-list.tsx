import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/components/theme';
import type { RecordSelection } from '@/features/record-selection/use-record-selection';

import { ColumnHeadings } from './column-headings';
import type { RoomDetail } from './load-room-detail';
import { SpotCard } from './spot-card';
import { UnlinkedCards } from './unlinked-cards';

const ESTIMATED_ROW_HEIGHT = 168;

type RoomRowListProps = { detail: RoomDetail; selection: RecordSelection };

export function RoomRowList({ detail, selection }: RoomRowListProps): ReactElement {
  return (
    <>
      <ColumnHeadings recordCounts={detail.recordCounts} />
      <LegendList
        data={detail.rows}
        extraData={selection}
        keyExtractor={(row) => row.key}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems={false}
        style={styles.list}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.type === 'spot' ? (
              <SpotCard row={row} selection={selection} />
            ) : (
              <UnlinkedCards row={row} selection={selection} />
            )}
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
