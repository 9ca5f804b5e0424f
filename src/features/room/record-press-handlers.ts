import { router } from 'expo-router';

import { routes } from '@/features/navigation/routes';
import type { RecordSelection } from '@/features/record-selection/use-record-selection';

/** A press opens the record in the editor. In selection mode, and on a long press, it toggles the record instead. */
export function getRecordPressHandlers(
  recordId: string,
  { isActive, toggleRecord }: RecordSelection,
): { onPress(): void; onLongPress(): void } {
  return {
    onPress: () => (isActive ? toggleRecord(recordId) : router.navigate(routes.editRecord(recordId))),
    onLongPress: () => toggleRecord(recordId),
  };
}
