import type { ConditionRecord } from '@/domain/condition-record';
import type { Database } from '@/services/database-driver';

import { matchRecordFilter, type RecordFilter } from './records';
import { records } from './schema';

/** Returns each combination of room and part that has a matching record. */
export function listRecordedParts(
  database: Database,
  filter: RecordFilter,
): Pick<ConditionRecord, 'roomId' | 'roomPart'>[] {
  return database
    .selectDistinct({ roomId: records.roomId, roomPart: records.roomPart })
    .from(records)
    .where(matchRecordFilter(filter))
    .all();
}
