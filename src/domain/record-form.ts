import { err, type Result } from 'neverthrow';
import { z } from 'zod/v3';

import { MAX_PHOTOS_PER_RECORD, SEVERITIES, SYMPTOMS, type ConditionRecord } from './condition-record';
import type { PhotoContent } from './photo';
import { hasDescription, parseRecordTexts, recordTextsSchema, type RecordTextErrors } from './record-texts';
import { ROOM_PARTS } from './room-part';
import { TIME_POINTS } from './time-point';

/** The values of the Record Editor, which may be invalid. */
export const recordFormSchema = recordTextsSchema.extend({
  roomId: z.string().nullable(),
  timePoint: z.enum(TIME_POINTS),
  roomPart: z.enum(ROOM_PARTS).nullable(),
  symptom: z.enum(SYMPTOMS).nullable(),
  severity: z.enum(SEVERITIES).nullable(),
  billedOn: z.string().date().nullable(),
  earlierRecordIds: z.array(z.string()),
  /** Saved photos that are deleted when the form is saved. */
  removedPhotoIds: z.array(z.string()),
  /** Pairs a removed photo with the added photo that takes its position and its retake pairing. */
  photoReplacements: z.array(z.object({ photoId: z.string(), replacementId: z.string() })),
});
export type RecordForm = z.infer<typeof recordFormSchema>;

export type RecordFields = Omit<ConditionRecord, 'id' | 'residenceId' | 'createdAt' | 'updatedAt'>;

type RecordContentError = { type: 'noContent' } | { type: 'tooManyPhotos'; excessCount: number };

export type RecordFormError = RecordContentError | { type: 'invalidText'; errors: RecordTextErrors };

export function toRecordForm(record: RecordFields, earlierRecordIds: readonly string[]): RecordForm {
  return {
    roomId: record.roomId,
    timePoint: record.timePoint,
    roomPart: record.roomPart,
    symptom: record.symptom,
    severity: record.severity,
    memo: record.memo,
    claimAmountText: record.claimAmountYen?.toString() ?? '',
    claimItemName: record.claimItemName ?? '',
    billedOn: record.billedOn,
    earlierRecordIds: [...earlierRecordIds],
    removedPhotoIds: [],
    photoReplacements: [],
  };
}

/** Returns the photos that the record has once the form is saved, in order. */
export function listFormPhotos(
  savedPhotos: readonly PhotoContent[],
  addedPhotos: readonly PhotoContent[],
  { removedPhotoIds, photoReplacements }: Pick<RecordForm, 'removedPhotoIds' | 'photoReplacements'>,
): PhotoContent[] {
  const retainedPhotos = savedPhotos.flatMap((photo) => {
    if (!removedPhotoIds.includes(photo.id)) return photo;
    const replacementId = photoReplacements.find(({ photoId }) => photoId === photo.id)?.replacementId;
    return addedPhotos.find(({ id }) => id === replacementId) ?? [];
  });
  // Excludes the replacements. Just after Save, both lists can also hold one photo until the draft reloads.
  const appendedPhotos = addedPhotos.filter(({ id }) => !retainedPhotos.some((photo) => photo.id === id));
  return [...retainedPhotos, ...appendedPhotos];
}

export function findContentError(photoCount: number, isDescribed: boolean): RecordContentError | null {
  if (photoCount > MAX_PHOTOS_PER_RECORD) {
    return { type: 'tooManyPhotos', excessCount: photoCount - MAX_PHOTOS_PER_RECORD };
  }
  return photoCount === 0 && !isDescribed ? { type: 'noContent' } : null;
}

export function parseRecordForm(form: RecordForm, photoCount: number): Result<RecordFields, RecordFormError> {
  const contentError = findContentError(photoCount, hasDescription(form));
  if (contentError !== null) return err(contentError);

  const { roomId, timePoint, roomPart, symptom, severity, billedOn } = form;
  return parseRecordTexts(form)
    .map((texts) => ({ ...texts, roomId, timePoint, roomPart, symptom, severity, billedOn }))
    .mapErr((errors) => ({ type: 'invalidText', errors }));
}
