import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { SearchTerm } from '@/domain/record-search';
import { TIME_POINTS } from '@/domain/time-point';
import type { Database } from '@/services/database-driver';

import { listRecordCountsWhere, type RecordCount } from './record-counts';
import { matchRecordFilter, type RecordFilter } from './records';
import { records, rooms } from './schema';

/** A record must match every search term. */
export type LedgerFilter = RecordFilter & { searchTerms: readonly SearchTerm[] };

const TIME_POINT_ORDER = sql`case ${records.timePoint} ${sql.join(
  TIME_POINTS.map((timePoint, index) => sql`when ${timePoint} then ${index}`),
  sql` `,
)} end`;

export function listLedgerCounts(database: Database, filter: LedgerFilter): RecordCount[] {
  return listRecordCountsWhere(database, matchLedgerFilter(filter));
}

/** Returns the first `limit` IDs by time point, then room (Whole home last), then age. */
export function listLedgerRecordIds(database: Database, filter: LedgerFilter, limit: number): string[] {
  return database
    .select({ id: records.id })
    .from(records)
    .leftJoin(rooms, eq(rooms.id, records.roomId))
    .where(matchLedgerFilter(filter))
    .orderBy(TIME_POINT_ORDER, isNull(rooms.id), rooms.sortOrder, rooms.id, records.createdAt, records.id)
    .limit(limit)
    .all()
    .map(({ id }) => id);
}

function matchLedgerFilter(filter: LedgerFilter): SQL | undefined {
  return and(matchRecordFilter(filter), ...filter.searchTerms.map(matchSearchTerm));
}

/** `instr` has no wildcards, so `%` and `_` are plain text. */
function matchSearchTerm(term: SearchTerm): SQL | undefined {
  return or(
    sql`instr(${records.searchText}, ${term.text}) > 0`,
    inArray(records.roomId, term.roomIds),
    term.matchesWholeHome ? isNull(records.roomId) : undefined,
    inArray(records.roomPart, term.roomParts),
    inArray(records.symptom, term.symptoms),
  );
}
