import { appendDraftPhoto } from '@/database/drafts';
import { appendPhoto, getPhoto } from '@/database/photos';
import { listLinksOfRecords, setRecordLinks } from '@/database/record-links';
import {
  getRecord,
  insertRecord,
  listRecords,
  listRecordsById,
  setRecordUpdatedAt,
} from '@/database/records';
import { appendRoom, getRoom } from '@/database/rooms';
import type {
  CaptureDestination,
  RecordDestination,
  RetakeDestination,
  SymptomDestination,
} from '@/domain/capture-destination';
import {
  createBlankRecord,
  hasUserNotes,
  MAX_PHOTOS_PER_RECORD,
  type ConditionRecord,
  type RecordLocation,
  type RecordWithPhotos,
} from '@/domain/condition-record';
import type { Database } from '@/services/database-driver';
import type { System } from '@/services/system';

import type { ImportedPhoto } from './import-photo';

type Assignment = { transaction: Database; system: System; photo: ImportedPhoto };

/** Adds the photo to the record or the draft that `destination` selects, creating the record if needed. */
export function assignShot(assignment: Assignment, destination: CaptureDestination): void {
  switch (destination.type) {
    case 'draft':
      return appendDraftPhoto(assignment.transaction, destination.draftKey, assignment.photo);
    case 'photoOnly':
      return assignPhotoOnlyShot(assignment, destination);
    case 'symptom':
      return assignSymptomShot(assignment, destination);
    case 'retake':
      return assignRetake(assignment, destination);
  }
}

function assignPhotoOnlyShot(assignment: Assignment, { location, roomPart }: RecordDestination): void {
  const { transaction } = assignment;
  // A symptom, a note or a link describes the photos that the record already has, not this one.
  const openRecord = listRecords(transaction, location)
    .filter((record) => record.roomPart === roomPart && record.symptom === null && !hasUserNotes(record))
    .filter(hasCapacity)
    .find((record) => listLinksOfRecords(transaction, [record.id]).length === 0);
  addToRecord(assignment, openRecord?.id ?? createRecord(assignment, location, { roomPart }));
}

/** A close-up follows its record, also when the record has been moved. */
function assignSymptomShot(assignment: Assignment, destination: SymptomDestination): void {
  const { location, roomPart, symptom, recordId } = destination;
  const record = getRecord(assignment.transaction, recordId);
  if (record === null) {
    addToRecord(assignment, createRecord(assignment, location, { id: recordId, roomPart, symptom }));
  } else if (hasCapacity(record)) {
    addToRecord(assignment, recordId);
  } else {
    addToRecord(assignment, createRecord(assignment, location, { roomPart, symptom }));
  }
}

/** A retake follows its move-in record. When that record no longer exists, the shot is a Photo-only shot. */
function assignRetake(assignment: Assignment, destination: RetakeDestination): void {
  const { transaction } = assignment;
  const referencePhoto = getPhoto(transaction, destination.referencePhotoId);
  const moveInRecord = referencePhoto && getRecord(transaction, referencePhoto.recordId);
  if (moveInRecord?.timePoint !== 'moveIn') return assignPhotoOnlyShot(assignment, destination);

  const linkedIds = listLinksOfRecords(transaction, [moveInRecord.id]).map((link) => link.recordId);
  const linkedRecord = listRecordsById(transaction, linkedIds).find(
    (record) => record.timePoint === 'preMoveOut' && hasCapacity(record),
  );
  const recordId = linkedRecord?.id ?? createRetakeRecord(assignment, moveInRecord);
  addToRecord(assignment, recordId, destination.referencePhotoId);
}

function createRetakeRecord(assignment: Assignment, moveInRecord: ConditionRecord): string {
  const { id, residenceId, roomId, roomPart } = moveInRecord;
  const recordId = createRecord(assignment, { residenceId, roomId, timePoint: 'preMoveOut' }, { roomPart });
  setRecordLinks(assignment.transaction, recordId, [id]);
  return recordId;
}

function createRecord(
  { transaction, system, photo }: Assignment,
  location: RecordLocation,
  fields: Partial<Pick<ConditionRecord, 'id' | 'roomPart' | 'symptom'>>,
): string {
  restoreDeletedRoom(transaction, location);
  const record = { ...createBlankRecord(system.createId(), location, photo.importedAt), ...fields };
  insertRecord(transaction, record);
  return record.id;
}

/** Any existing room would mislabel the shot, so a room deleted since the shutter returns as "Other room". */
function restoreDeletedRoom(transaction: Database, { residenceId, roomId }: RecordLocation): void {
  if (roomId === null || getRoom(transaction, roomId) !== null) return;
  appendRoom(transaction, { id: roomId, residenceId, name: null, kind: 'other' });
}

function addToRecord({ transaction, photo }: Assignment, recordId: string, referencePhotoId?: string): void {
  appendPhoto(transaction, recordId, photo, referencePhotoId);
  setRecordUpdatedAt(transaction, recordId, photo.importedAt);
}

function hasCapacity(record: RecordWithPhotos): boolean {
  return record.photos.length < MAX_PHOTOS_PER_RECORD;
}
