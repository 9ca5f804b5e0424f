import { chunkItems } from './chunk-items';
import { MAX_PHOTOS_PER_RECORD } from './condition-record';
import { getDatePart, type LocalDate } from './date-time';
import { groupBy } from './group-by';
import type { PhotoContent } from './photo';

export const MAX_IMPORT_PHOTO_COUNT = 200;

type TimedPhoto = Pick<PhotoContent, 'takenAt' | 'sortOrder'>;

/** Oldest first. Photos with an unknown capture time come last, in the order in which they were picked. */
export function sortByCaptureTime<SomePhoto extends TimedPhoto>(photos: readonly SomePhoto[]): SomePhoto[] {
  return [...photos].sort((first, second) => {
    if (first.takenAt === second.takenAt) return first.sortOrder - second.sortOrder;
    if (first.takenAt === null) return 1;
    if (second.takenAt === null) return -1;
    return first.takenAt < second.takenAt ? -1 : 1;
  });
}

export function groupByCaptureDate<SomePhoto extends TimedPhoto>(
  photos: readonly SomePhoto[],
): Map<LocalDate | null, SomePhoto[]> {
  return groupBy(sortByCaptureTime(photos), ({ takenAt }) =>
    takenAt === null ? null : getDatePart(takenAt),
  );
}

/** Returns the photos of each new record. A record holds one capture date, so its date is true of all its photos. */
export function splitIntoRecords<SomePhoto extends TimedPhoto>(photos: readonly SomePhoto[]): SomePhoto[][] {
  return [...groupByCaptureDate(photos).values()].flatMap((dayPhotos) =>
    chunkItems(dayPhotos, MAX_PHOTOS_PER_RECORD),
  );
}

/** Returns the IDs from the nearest selected ID before `targetId`, or from the start, through `targetId`. */
export function getRangeEndingAt(
  orderedIds: readonly string[],
  selectedIds: ReadonlySet<string>,
  targetId: string,
): string[] {
  const earlierIds = orderedIds.slice(0, orderedIds.indexOf(targetId));
  return [...earlierIds.slice(earlierIds.findLastIndex((id) => selectedIds.has(id)) + 1), targetId];
}
