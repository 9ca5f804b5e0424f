import type { RecordLocation, Symptom } from './condition-record';
import type { RoomPart } from './room-part';

/** Where a shot is filed. It is fixed at the shutter and stored with the PendingCapture. */
export type CaptureDestination =
  /** Joins the Photo-only record of this room and part. */
  | { type: 'photoOnly'; location: RecordLocation; roomPart: RoomPart | null }
  /** Creates the record `recordId`, or continues it when it exists ("Add close-up"). */
  | {
      type: 'symptom';
      location: RecordLocation;
      roomPart: RoomPart | null;
      symptom: Symptom;
      recordId: string;
    }
  /** Joins the Before-move-out record that is linked to the reference photo's record. */
  | { type: 'retake'; location: RecordLocation; roomPart: RoomPart | null; referencePhotoId: string }
  | { type: 'draft'; residenceId: string; draftKey: string };
