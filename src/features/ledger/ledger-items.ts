import type { RecordTotals } from '@/domain/record-totals';
import type { Room } from '@/domain/room';
import type { TimePoint } from '@/domain/time-point';

import type { Ledger, LedgerEntry } from './load-ledger';

export type LedgerItem = { key: string } & (
  | { type: 'timePoint'; timePoint: TimePoint; totals: RecordTotals; isFirst: boolean }
  | { type: 'room'; room: Room | null }
  | { type: 'record'; entry: LedgerEntry; isFirstInRoom: boolean; isLastInRoom: boolean }
);

/** Inserts a heading before the first record of each time point and of each room. */
export function createLedgerItems({ entries, totals }: Ledger): LedgerItem[] {
  return entries.flatMap((entry, index) => {
    const { id, timePoint, roomId } = entry.record;
    const previousEntry = entries[index - 1];
    const isFirstInRoom = !isSameGroup(entry, previousEntry);
    const isLastInRoom = !isSameGroup(entry, entries[index + 1]);
    const items: LedgerItem[] = [];
    if (previousEntry?.record.timePoint !== timePoint) {
      items.push({
        type: 'timePoint',
        key: timePoint,
        timePoint,
        totals: totals[timePoint],
        isFirst: index === 0,
      });
    }
    if (isFirstInRoom) items.push({ type: 'room', key: `${timePoint}:${roomId}`, room: entry.room });
    items.push({ type: 'record', key: `record:${id}`, entry, isFirstInRoom, isLastInRoom });
    return items;
  });
}

function isSameGroup({ record }: LedgerEntry, otherEntry: LedgerEntry | undefined): boolean {
  return record.timePoint === otherEntry?.record.timePoint && record.roomId === otherEntry.record.roomId;
}
