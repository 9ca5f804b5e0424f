import { listRecordCounts } from '@/database/record-counts';
import { listRooms } from '@/database/rooms';
import { sumRecordCounts } from '@/domain/record-totals';
import type { Room } from '@/domain/room';
import type { Database } from '@/services/database-driver';

type BillEntryData = {
  rooms: Room[];
  /** The total of the After-billing records that are already saved. */
  earlierTotalYen: number | null;
};

export function loadBillEntry(database: Database, residenceId: string): BillEntryData {
  const billedCounts = listRecordCounts(database, residenceId).filter(
    ({ timePoint }) => timePoint === 'postBilling',
  );
  return {
    rooms: listRooms(database, residenceId),
    earlierTotalYen: sumRecordCounts(billedCounts).claimTotalYen,
  };
}
