import type { RecordLocation, Symptom } from './condition-record';
import type { RoomPart } from './room-part';

type ShotSubject = { location: RecordLocation; roomPart: RoomPart | null };

/** Creates the record `recordId`, or continues it when it exists ("Add close-up"). */
export type SymptomDestination = ShotSubject & { type: 'symptom'; symptom: Symptom; recordId: string };

/** Joins the Before-move-out record that is linked to the reference photo's record. */
export type RetakeDestination = ShotSubject & { type: 'retake'; referencePhotoId: string };

export type RecordDestination =
  /** Joins the Photo-only record of this room and part. */
  (ShotSubject & { type: 'photoOnly' }) | SymptomDestination | RetakeDestination;

/** Where a shot is stored. It is fixed at the shutter and stored with the PendingCapture. */
export type CaptureDestination = RecordDestination | { type: 'draft'; residenceId: string; draftKey: string };

export function getDestinationResidenceId(destination: CaptureDestination): string {
  return destination.type === 'draft' ? destination.residenceId : destination.location.residenceId;
}
