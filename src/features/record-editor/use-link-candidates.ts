import { useState } from 'react';

import { listRecords } from '@/database/records';
import type { RecordLocation, RecordWithPhotos } from '@/domain/condition-record';
import { rankLinkCandidates } from '@/domain/link-candidates';
import type { RoomPart } from '@/domain/room-part';
import { useDatabaseQuery } from '@/features/data/use-database-query';

const PAGE_SIZE = 20;

/** Returns the earlier records of the room at `location`, best match first. */
export function useLinkCandidates(location: RecordLocation, roomPart: RoomPart | null): RecordWithPhotos[] {
  const { residenceId, roomId, timePoint } = location;
  return useDatabaseQuery(['linkCandidates', residenceId, roomId, timePoint, roomPart], ({ database }) =>
    timePoint === 'moveIn'
      ? []
      : rankLinkCandidates(listRecords(database, { residenceId, roomId }), location, roomPart),
  );
}

type CandidatePages = { visibleCandidates: RecordWithPhotos[]; hasMore: boolean; showMore(): void };

/** Bounds the number of mounted thumbnails. A linked record is always visible. */
export function useCandidatePages(
  candidates: readonly RecordWithPhotos[],
  linkedIds: readonly string[],
): CandidatePages {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleCandidates = candidates.filter(
    ({ id }, index) => index < visibleCount || linkedIds.includes(id),
  );
  return {
    visibleCandidates,
    hasMore: visibleCandidates.length < candidates.length,
    showMore: () => setVisibleCount(visibleCount + PAGE_SIZE),
  };
}
