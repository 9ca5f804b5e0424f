import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '@/components/theme';
import type { RecordWithPhotos } from '@/domain/condition-record';
import type { RoomRow } from '@/domain/room-rows';
import type { RecordSelection } from '@/features/record-selection/use-record-selection';

import { ChargeCard } from './charge-card';
import { ColumnHeadings } from './column-headings';
import type { RoomDetail } from './load-room-detail';
import { SpotCard } from './spot-card';
import { UnlinkedCards } from './unlinked-cards';

const ESTIMATED_ROW_HEIGHT = 168;

type RoomRowListProps = { detail: RoomDetail; selection: RecordSelection };

export function RoomRowList({ detail, selection }: RoomRowListProps): ReactElement {
  // Stacked cells name their time points, so the headings can scroll away.
  const isLargeText = useIsLargeText();
  const headings = <ColumnHeadings recordCounts={detail.recordCounts} />;
  return (
    <>
      {!isLargeText && headings}
      <LegendList
        data={detail.rows}
        ListHeaderComponent={isLargeText ? headings : null}
        extraData={selection}
        keyExtractor={(row) => row.key}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        recycleItems={false}
        style={styles.list}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            <RoomRowContent row={row} selection={selection} />
          </View>
        )}
      />
    </>
  );
}

function RoomRowContent({
  row,
  selection,
}: {
  row: RoomRow<RecordWithPhotos>;
  selection: RecordSelection;
}): ReactElement {
  if (row.type === 'unlinked') return <UnlinkedCards row={row} selection={selection} />;
  const { firstRecord } = row.spot;
  if (firstRecord.timePoint === 'postBilling') {
    return <ChargeCard charge={firstRecord} selection={selection} />;
  }
  return <SpotCard row={row} selection={selection} />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
