import type { RecordDestination } from './capture-destination';
import type { RecordLocation, Symptom } from './condition-record';
import type { RoomPart } from './room-part';

/** What the next shot of continuous capture is stored as. */
export type ShotLabel = {
  roomPart: RoomPart;
  /** Null means Photo only. */
  symptom: Symptom | null;
  /** The record that "Add close-up" continues. */
  closeUpRecordId: string | null;
  /** The part of the room's latest Photo-only shot. */
  photoOnlyPart: RoomPart;
};

export const INITIAL_SHOT_LABEL: ShotLabel = {
  roomPart: 'wholeRoom',
  symptom: null,
  closeUpRecordId: null,
  photoOnlyPart: 'wholeRoom',
};

/**
 * Returns the label that follows a shot. The symptom always resets. So does a part that was chosen only
 * for that damage, so that neither mislabels a later shot.
 */
export function getLabelAfterShot(label: ShotLabel): ShotLabel {
  const shouldKeepPart = label.symptom === null || label.roomPart === label.photoOnlyPart;
  if (!shouldKeepPart) return INITIAL_SHOT_LABEL;
  return { ...INITIAL_SHOT_LABEL, roomPart: label.roomPart, photoOnlyPart: label.roomPart };
}

/** A shot with a symptom creates the record `newRecordId`, unless it is a close-up. Whole home has no parts. */
export function getLabelDestination(
  { roomPart, symptom, closeUpRecordId }: ShotLabel,
  location: RecordLocation,
  newRecordId: string,
): RecordDestination {
  const subject = { location, roomPart: location.roomId === null ? null : roomPart };
  if (symptom === null) return { type: 'photoOnly', ...subject };
  return { type: 'symptom', ...subject, symptom, recordId: closeUpRecordId ?? newRecordId };
}
