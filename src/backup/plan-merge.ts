import { MAX_PHOTOS_PER_RECORD, type ConditionRecord } from '@/domain/condition-record';
import { getLinkKey, indexById, type DataSet } from '@/domain/data-set';
import { groupBy } from '@/domain/group-by';
import type { Photo } from '@/domain/photo';
import { canLinkRecords, type RecordLink } from '@/domain/record-link';
import type { Room } from '@/domain/room';

export type MergePlan = {
  /** The rows to insert. A merge never updates or deletes a row. */
  additions: DataSet;
  /** Records that both sides have with different content. The stored version is kept. */
  differingRecordCount: number;
  /** Photos that are left out because their stored record has `MAX_PHOTOS_PER_RECORD` photos. */
  overLimitPhotoCount: number;
};

/** Matches rows by ID. `stored` plus the additions obeys the link rules and the photo limit. */
export function planMerge(stored: DataSet, backup: DataSet): MergePlan {
  const residences = listMissingRows(stored.residences, backup.residences);
  const rooms = planRooms(stored, backup);
  const records = planRecords(stored, backup);
  const recordLinks = planLinks(stored, backup, [...stored.records, ...records]);
  const missingPhotos = listMissingRows(stored.photos, backup.photos);
  const fittingPhotos = fitPhotosIntoRecords(stored, missingPhotos);
  const photos = clearUnlinkedReferences(fittingPhotos, stored.photos, [
    ...stored.recordLinks,
    ...recordLinks,
  ]);
  return {
    additions: { residences, rooms, records, recordLinks, photos },
    differingRecordCount: countDifferingRecords(stored, backup),
    overLimitPhotoCount: missingPhotos.length - photos.length,
  };
}

function listMissingRows<Row extends { id: string }>(storedRows: Row[], backupRows: Row[]): Row[] {
  const storedRowsById = indexById(storedRows);
  return backupRows.filter(({ id }) => !storedRowsById.has(id));
}

/** Renumbers `rows` to follow `storedSiblings`. With no stored sibling they keep their numbers. */
function appendRows<Row extends { sortOrder: number }>(storedSiblings: Row[], rows: Row[]): Row[] {
  if (storedSiblings.length === 0) return rows;
  const nextSortOrder = Math.max(...storedSiblings.map(({ sortOrder }) => sortOrder)) + 1;
  return rows.map((row, index) => ({ ...row, sortOrder: nextSortOrder + index }));
}

function planRooms(stored: DataSet, backup: DataSet): Room[] {
  const storedRooms = groupBy(stored.rooms, (room) => room.residenceId);
  const missingRooms = groupBy(listMissingRows(stored.rooms, backup.rooms), (room) => room.residenceId);
  return [...missingRooms].flatMap(([residenceId, rooms]) =>
    appendRows(storedRooms.get(residenceId) ?? [], rooms),
  );
}

/** A record belongs to the residence of its room, even when an edited file assigns a stored room to another. */
function planRecords(stored: DataSet, backup: DataSet): ConditionRecord[] {
  const storedRooms = indexById(stored.rooms);
  return listMissingRows(stored.records, backup.records).map((record) => {
    const storedRoom = record.roomId === null ? undefined : storedRooms.get(record.roomId);
    return { ...record, residenceId: storedRoom?.residenceId ?? record.residenceId };
  });
}

/** Either end of a link may have been moved, or linked elsewhere, since the backup was made. */
function planLinks(stored: DataSet, backup: DataSet, mergedRecords: ConditionRecord[]): RecordLink[] {
  const recordsById = indexById(mergedRecords);
  const storedLinkKeys = new Set(stored.recordLinks.map(getLinkKey));
  const candidateLinks = backup.recordLinks.filter((link) => {
    const record = recordsById.get(link.recordId);
    const earlierRecord = recordsById.get(link.earlierRecordId);
    if (record === undefined || earlierRecord === undefined) return false;
    return !storedLinkKeys.has(getLinkKey(link)) && canLinkRecords(record, earlierRecord);
  });

  const linksByRecordId = groupBy([...stored.recordLinks, ...candidateLinks], (link) => link.recordId);
  return candidateLinks.filter(
    ({ recordId }) =>
      recordsById.get(recordId)?.timePoint !== 'preMoveOut' || linksByRecordId.get(recordId)?.length === 1,
  );
}

function fitPhotosIntoRecords(stored: DataSet, missingPhotos: Photo[]): Photo[] {
  const storedPhotos = groupBy(stored.photos, (photo) => photo.recordId);
  return [...groupBy(missingPhotos, (photo) => photo.recordId)].flatMap(([recordId, photos]) => {
    const siblings = storedPhotos.get(recordId);
    if (siblings === undefined) return photos;
    return appendRows(siblings, photos.slice(0, Math.max(0, MAX_PHOTOS_PER_RECORD - siblings.length)));
  });
}

function clearUnlinkedReferences(photos: Photo[], storedPhotos: Photo[], mergedLinks: RecordLink[]): Photo[] {
  const mergedPhotos = indexById([...storedPhotos, ...photos]);
  const linkKeys = new Set(mergedLinks.map(getLinkKey));
  return photos.map((photo) => {
    const referencePhoto =
      photo.referencePhotoId === null ? undefined : mergedPhotos.get(photo.referencePhotoId);
    const isLinked =
      referencePhoto !== undefined &&
      linkKeys.has(getLinkKey({ recordId: photo.recordId, earlierRecordId: referencePhoto.recordId }));
    return isLinked ? photo : { ...photo, referencePhotoId: null };
  });
}

/** A record differs in a field, in a photo that the backup lacks, or in the markers of a photo. */
function countDifferingRecords(stored: DataSet, backup: DataSet): number {
  const backupRecords = indexById(backup.records);
  const backupPhotos = indexById(backup.photos);
  const recordIdsWithDifferingPhotos = new Set(
    stored.photos
      .filter((photo) => serializeMarkers(photo) !== serializeMarkers(backupPhotos.get(photo.id)))
      .map((photo) => photo.recordId),
  );
  return stored.records.filter((record) => {
    const backupRecord = backupRecords.get(record.id);
    if (backupRecord === undefined) return false;
    return recordIdsWithDifferingPhotos.has(record.id) || !haveEqualFields(record, backupRecord);
  }).length;
}

function serializeMarkers(photo: Photo | undefined): string | undefined {
  return photo?.markers.map(({ x, y, radius }) => `${x},${y},${radius}`).join(' ');
}

function haveEqualFields(first: ConditionRecord, second: ConditionRecord): boolean {
  const fieldNames = Object.keys(first) as (keyof ConditionRecord)[];
  return fieldNames.every((name) => name === 'updatedAt' || first[name] === second[name]);
}
