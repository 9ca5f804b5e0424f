import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAndroidBackHandler } from '@/components/use-android-back-handler';
import { useServices } from '@/services/services-context';

const NO_IDS: ReadonlySet<string> = new Set();

export type RecordSelection = {
  /** True in selection mode, also while no record is selected. */
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  /** Enters selection mode with exactly `recordIds` selected. */
  selectRecords(recordIds: readonly string[]): void;
  /** Also enters selection mode, so that a long press can call it. */
  toggleRecord(recordId: string): void;
  endSelection(): void;
};

/** Selection mode ends on Android's back button and when the screen loses focus. */
export function useRecordSelection(): RecordSelection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = selectedIds !== null;

  useFocusEffect(useCallback(() => () => setSelectedIds(null), []));
  useAndroidBackHandler(isActive, () => setSelectedIds(null));

  function toggleRecord(recordId: string): void {
    haptics.playHaptic('selection');
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(recordId)) nextIds.add(recordId);
      return nextIds;
    });
  }

  return {
    isActive,
    selectedIds: selectedIds ?? NO_IDS,
    selectRecords: (recordIds) => setSelectedIds(new Set(recordIds)),
    toggleRecord,
    endSelection: () => setSelectedIds(null),
  };
}
