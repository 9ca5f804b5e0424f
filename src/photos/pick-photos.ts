import { err, ok, type Result } from 'neverthrow';

import { appendDraftPhoto, getDraft } from '@/database/drafts';
import { getSetting, setSetting } from '@/database/settings';
import { runInSilentTransaction, type DatabaseError } from '@/database/transaction';
import type { PhotoPickerError, PickedPhoto } from '@/services/photo-picker';
import type { Services } from '@/services/services';

import { importPhoto, type ImportedPhoto } from './import-photo';
import type { PhotoServices } from './photo-services';
import { deleteTemporaryFile } from './temporary-files';

type PickerServices = PhotoServices & Pick<Services, 'photoPicker'>;

export type PickOptions = {
  /** The draft must be stored before the picker opens. */
  draftKey: string;
  selectionLimit: number;
  onProgress?(processedCount: number, totalCount: number): void;
  /** Aborting keeps the photos that are already imported. */
  signal?: AbortSignal;
};

export type PickSummary = {
  importedPhotos: ImportedPhoto[];
  /** `index` is the zero-based position in the selection. */
  unreadablePhotos: { index: number; fileName: string | null }[];
  /** Photos that were not stored because a write failed. The import stops at the first such failure. */
  unsavedCount: number;
  /** Photos past `selectionLimit`, which some Android pickers ignore. */
  overLimitCount: number;
};

/** Opens the system picker and imports its selection into a draft, one photo at a time. */
export async function pickPhotosIntoDraft(
  services: PickerServices,
  options: PickOptions,
): Promise<Result<PickSummary, PhotoPickerError | DatabaseError>> {
  const { draftKey, selectionLimit } = options;
  const storedRequest = runInSilentTransaction(services, (transaction) =>
    setSetting(transaction, 'pickerRequest', { draftKey, selectionLimit }),
  );
  if (storedRequest.isErr()) return err(storedRequest.error);

  const picked = await services.photoPicker.pickPhotos(selectionLimit);
  if (picked.isErr()) return err(picked.error);
  return ok(await importPickedPhotos(services, picked.value, options));
}

/** Imports the selection of a picker during which Android destroyed the activity. */
export async function importInterruptedPick(services: PickerServices): Promise<void> {
  const pickedPhotos = await services.photoPicker.takePendingPhotos();
  if (pickedPhotos.length === 0) return;
  const request = getSetting(services.database, 'pickerRequest');
  if (request !== null && getDraft(services.database, request.draftKey) !== null) {
    await importPickedPhotos(services, pickedPhotos, request);
  } else {
    deletePickerCopies(services, pickedPhotos);
  }
}

async function importPickedPhotos(
  services: PhotoServices,
  pickedPhotos: PickedPhoto[],
  { draftKey, selectionLimit, onProgress, signal }: PickOptions,
): Promise<PickSummary> {
  const acceptedPhotos = pickedPhotos.slice(0, selectionLimit);
  const overLimitCount = pickedPhotos.length - acceptedPhotos.length;
  const summary: PickSummary = { importedPhotos: [], unreadablePhotos: [], unsavedCount: 0, overLimitCount };

  for (const [index, { fileName, ...source }] of acceptedPhotos.entries()) {
    if (signal?.aborted) break;
    onProgress?.(index, acceptedPhotos.length);
    const imported = await importPhoto(
      services,
      { ...source, photoId: services.system.createId(), captureSource: 'library' },
      (transaction, photo) => appendDraftPhoto(transaction, draftKey, photo),
    );
    if (imported.isOk()) {
      summary.importedPhotos.push(imported.value);
    } else if (imported.error.type === 'unreadable') {
      summary.unreadablePhotos.push({ index, fileName });
    } else {
      summary.unsavedCount = acceptedPhotos.length - index;
      break;
    }
  }

  deletePickerCopies(services, pickedPhotos);
  return summary;
}

/** The picker's copies hold the original metadata, location included. */
function deletePickerCopies({ fileStorage }: PhotoServices, pickedPhotos: PickedPhoto[]): void {
  for (const { uri } of pickedPhotos) deleteTemporaryFile(fileStorage, uri);
}
