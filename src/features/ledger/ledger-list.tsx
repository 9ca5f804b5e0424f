import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SectionLabel } from '@/components/section-label';
import { spacing } from '@/components/theme';
import { routes } from '@/features/navigation/routes';
import type { RecordSelection } from '@/features/record-selection/use-record-selection';
import { getRoomName } from '@/i18n/labels';

import { createLedgerItems, type LedgerItem } from './ledger-items';
import { LedgerRow } from './ledger-row';
import type { Ledger } from './load-ledger';
import { TimePointTotals } from './time-point-totals';

const ESTIMATED_ROW_HEIGHT = 76;

type LedgerListProps = {
  ledger: Ledger;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  selection: RecordSelection;
  onLoadMore(): void;
};

export function LedgerList({ ledger, scrollResetKey, selection, onLoadMore }: LedgerListProps): ReactElement {
  const listRef = useRef<LegendListRef>(null);

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <LegendList
      ref={listRef}
      data={createLedgerItems(ledger)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <LedgerListItem item={item} isSearching={ledger.isSearching} selection={selection} />
        </View>
      )}
      extraData={selection}
      recycleItems={false}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      onEndReached={ledger.hasMore ? onLoadMore : undefined}
      onEndReachedThreshold={1}
      renderScrollComponent={renderScrollView}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

/** With the search keyboard open, the first tap opens a row and a drag closes the keyboard. */
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled" />;
}

type LedgerListItemProps = { item: LedgerItem; isSearching: boolean; selection: RecordSelection };

function LedgerListItem({ item, isSearching, selection }: LedgerListItemProps): ReactElement {
  const { t } = useTranslation();

  function toggleRecord(recordId: string): void {
    Keyboard.dismiss();
    selection.toggleRecord(recordId);
  }

  switch (item.type) {
    case 'timePoint':
      return (
        <View style={!item.isFirst && styles.nextTimePoint}>
          <TimePointTotals timePoint={item.timePoint} totals={item.totals} isSearching={isSearching} />
        </View>
      );
    case 'room':
      return (
        <View style={styles.room}>
          <SectionLabel label={getRoomName(t, item.room)} />
        </View>
      );
    case 'record': {
      const { id } = item.entry.record;
      return (
        <LedgerRow
          entry={item.entry}
          isFirst={item.isFirstInRoom}
          isLast={item.isLastInRoom}
          isSelected={selection.isActive ? selection.selectedIds.has(id) : undefined}
          onPress={() => (selection.isActive ? toggleRecord(id) : router.navigate(routes.editRecord(id)))}
          onLongPress={() => toggleRecord(id)}
        />
      );
    }
  }
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  item: { paddingHorizontal: spacing.lg },
  nextTimePoint: { paddingTop: spacing.xl },
  room: { paddingVertical: spacing.md },
});
