import { saveBackup } from '@/backup/export-backup';
import type { RecordLocation } from '@/domain/condition-record';
import { toLocalDateTime, type Timestamp } from '@/domain/date-time';
import { getImportDraftKey, getRecordDraftKey, type RecordEditorTarget } from '@/domain/draft-key';
import { getPhotoFileUri } from '@/domain/photo-file';
import type { RecordForm } from '@/domain/record-form';
import { getRecord } from '@/database/records';
import { discardDraft, storeDraft } from '@/features/drafts/draft-storage';
import { assignImportPhotos, pickImportPhotos } from '@/features/photo-import/import-draft';
import { openRecordDraft } from '@/features/record-editor/open-record-draft';
import { saveRecordDraft } from '@/features/record-editor/save-record-draft';
import { deleteConditionRecords } from '@/features/record-selection/delete-condition-records';
import { moveConditionRecords } from '@/features/record-selection/move-condition-records';
import { createResidence, deleteResidenceWithPhotos } from '@/features/residence/residence-commands';
import type { ImportedPhoto } from '@/photos/import-photo';
import { pickPhotosIntoDraft } from '@/photos/pick-photos';
import { takeShot } from '@/photos/take-shot';

import { createBackupOptions, restoreBackupFile } from '../helpers/backup';
import { calculateSha256 } from '../helpers/fake-device';
import {
  createModel,
  mergeModels,
  putRecord,
  type Model,
  type ModelLocation,
  type ModelPhoto,
  type ModelRecord,
} from './model';
import type { Operation, OperationContext } from './simulated-phone';

export type ModelBackup = { bytes: Uint8Array; model: Model };

/** A photo is given as the text that its file holds. Equal texts share one file. */
type RecordInput = { location: ModelLocation; photoTexts: string[]; earlierRecordKey?: Timestamp };

export function createResidenceOperation(time: Date): Operation {
  return {
    name: 'createResidence',
    time,
    run: async ({ services }) =>
      createResidence(services, { name: 'Flat', moveInDate: null, moveOutDate: null }).isOk(),
    apply: ({ residenceKeys, records }) => createModel([...residenceKeys, time.toISOString()], records),
  };
}

export function deleteResidenceOperation(time: Date, residenceKey: Timestamp): Operation {
  return {
    name: 'deleteResidence',
    time,
    run: async ({ services, getId }) => deleteResidenceWithPhotos(services, getId(residenceKey)).isOk(),
    apply: ({ residenceKeys, records }) =>
      createModel(
        residenceKeys.filter((key) => key !== residenceKey),
        records.filter((record) => record.residenceKey !== residenceKey),
      ),
  };
}

export function addRecordOperation(time: Date, input: RecordInput): Operation {
  return {
    name: 'addRecord',
    time,
    run(context) {
      const earlierRecordId =
        input.earlierRecordKey === undefined ? null : context.getId(input.earlierRecordKey);
      const target = {
        type: 'add',
        location: resolveLocation(context, input.location),
        earlierRecordId,
      } as const;
      return runEditor(context, time, target, input.photoTexts, { memo: 'Added' });
    },
    apply: (model) => putRecord(model, { ...createRecord(time, input), memo: 'Added' }),
  };
}

/** Changes the memo, removes the first `removedCount` photos and adds `photoTexts`. */
export function editRecordOperation(
  time: Date,
  record: ModelRecord,
  removedCount: number,
  photoTexts: string[],
): Operation {
  const memo = `Edited at ${time.toISOString()}`;
  return {
    name: 'editRecord',
    time,
    async run(context) {
      const recordId = context.getId(record.key);
      const savedPhotos = getRecord(context.services.database, recordId)?.photos ?? [];
      const removedPhotoIds = savedPhotos.slice(0, removedCount).map(({ id }) => id);
      return runEditor(context, time, { type: 'edit', recordId }, photoTexts, { memo, removedPhotoIds });
    },
    apply: (model) =>
      putRecord(model, {
        ...record,
        memo,
        photos: [...record.photos.slice(removedCount), ...createPhotos(time, photoTexts)],
      }),
  };
}

export function deleteRecordsOperation(time: Date, recordKeys: Timestamp[]): Operation {
  return {
    name: 'deleteRecords',
    time,
    run: async ({ services, getId }) => deleteConditionRecords(services, recordKeys.map(getId)).isOk(),
    apply: ({ residenceKeys, records }) =>
      createModel(
        residenceKeys,
        records.filter(({ key }) => !recordKeys.includes(key)),
      ),
  };
}

export function moveRecordOperation(time: Date, record: ModelRecord, location: ModelLocation): Operation {
  return {
    name: 'moveRecord',
    time,
    async run(context) {
      const { timePoint, ...room } = resolveLocation(context, location);
      return moveConditionRecords(context.services, [context.getId(record.key)], { room, timePoint }).isOk();
    },
    apply: (model) => putRecord(model, { ...record, ...location }),
  };
}

export function takeShotOperation(time: Date, location: ModelLocation): Operation {
  const photoText = `Shot at ${time.toISOString()}`;
  return {
    name: 'takeShot',
    time,
    async run(context) {
      const { device, services } = context;
      const recordId = services.system.createId();
      const shot = await takeShot(services, {
        camera: {
          takePicture: async () => device.fileStorage.writeCacheFile('Camera', 'jpg', encodeText(photoText)),
        },
        destination: {
          type: 'symptom',
          location: resolveLocation(context, location),
          roomPart: null,
          symptom: 'dirt',
          recordId,
        },
        onLateShot: () => {},
      });
      return shot.isOk();
    },
    apply: (model) => putRecord(model, createRecord(time, { location, photoTexts: [photoText] })),
  };
}

/** The bulk import: picks `photoTexts`, which must not be empty, and assigns them to one room. */
export function importPhotosOperation(time: Date, input: RecordInput): Operation {
  return {
    name: 'importPhotos',
    time,
    async run(context) {
      const { services } = context;
      const location = resolveLocation(context, input.location);
      if (discardDraft(services, getImportDraftKey(location.residenceId)).isErr()) return false;
      const photos = await pickPhotos(context, time, input.photoTexts, () =>
        pickImportPhotos(services, location.residenceId, {}),
      );
      return (
        photos !== null && assignImportPhotos(services, location, new Set(photos.map(({ id }) => id))).isOk()
      );
    },
    apply: (model) => putRecord(model, createRecord(time, input)),
  };
}

/** Passes the file to `onSaved` when the app reports a complete backup. */
export function backupOperation(time: Date, onSaved: (bytes: Uint8Array) => void): Operation {
  return {
    name: 'backup',
    time,
    async run({ device, services }) {
      const summary = await saveBackup(services, createBackupOptions());
      const savedFile = device.documentPicker.savedFiles.pop();
      if (summary.isOk() && summary.value.unreadablePhotoCount === 0 && savedFile) onSaved(savedFile.bytes);
      return summary.isOk();
    },
    apply: (model) => model,
  };
}

export function restoreOperation(time: Date, backup: ModelBackup): Operation {
  return {
    name: 'restore',
    time,
    run: async (context) => (await restoreBackupFile(context, backup.bytes)).isOk(),
    apply: (model) => mergeModels(model, backup.model),
  };
}

/** The Record Editor, from opening to Save. The user discards an earlier draft, and stops at the first error. */
async function runEditor(
  context: OperationContext,
  time: Date,
  target: RecordEditorTarget,
  photoTexts: string[],
  changes: Partial<RecordForm>,
): Promise<boolean> {
  const { services } = context;
  const draftKey = getRecordDraftKey(target);
  if (openRecordDraft(services, target)?.isRestored && discardDraft(services, draftKey).isErr()) return false;
  const openedDraft = openRecordDraft(services, target)?.draft;
  if (openedDraft === undefined) return false;

  const draft = { ...openedDraft, form: { ...openedDraft.form, ...changes } };
  if (storeDraft(services, { key: draftKey, residenceId: draft.residenceId }, draft).isErr()) return false;
  const photos = await pickPhotos(context, time, photoTexts, () =>
    pickPhotosIntoDraft(services, { draftKey, selectionLimit: 20 }),
  );
  return photos !== null && saveRecordDraft(services, draft).isOk();
}

/** Null unless every photo was imported. */
async function pickPhotos(
  { device, acceptPhoto }: OperationContext,
  time: Date,
  photoTexts: string[],
  openPicker: () => ReturnType<typeof pickPhotosIntoDraft>,
): Promise<ImportedPhoto[] | null> {
  device.photoPicker.choosePhotos = async () =>
    photoTexts.map((text, index) => ({
      bytes: encodeText(text),
      captureTime: { takenAt: getTakenAt(time, index), utcOffsetMinutes: null },
    }));
  const importedPhotos = (await openPicker()).map((summary) => summary.importedPhotos).unwrapOr(null);
  importedPhotos?.forEach(({ fileUri }) => acceptPhoto(fileUri));
  return importedPhotos?.length === photoTexts.length ? importedPhotos : null;
}

function resolveLocation(
  { getId }: OperationContext,
  { residenceKey, roomKind, timePoint }: ModelLocation,
): RecordLocation {
  return {
    residenceId: getId(residenceKey),
    roomId: roomKind && getId(`${residenceKey}/${roomKind}`),
    timePoint,
  };
}

function createRecord(time: Date, { location, photoTexts, earlierRecordKey }: RecordInput): ModelRecord {
  const photos = createPhotos(time, photoTexts);
  return {
    ...location,
    key: time.toISOString(),
    memo: '',
    photos,
    earlierRecordKey: earlierRecordKey ?? null,
  };
}

function createPhotos(time: Date, photoTexts: string[]): ModelPhoto[] {
  return photoTexts.map((text, index) => ({
    takenAt: getTakenAt(time, index),
    fileUri: getPhotoFileUri(calculateSha256(encodeText(text))),
  }));
}

function getTakenAt(time: Date, photoIndex: number): string {
  return toLocalDateTime(new Date(time.getTime() + photoIndex * 1000));
}

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Operations are a minute apart, so that their records and photos have distinct keys. */
export function getStepTime(stepIndex: number): Date {
  return new Date(Date.UTC(2027, 0, 1, 0, stepIndex));
}
