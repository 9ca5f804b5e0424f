import { err, ok } from 'neverthrow';

import type { PhotoPicker, PickedPhoto } from '@/services/photo-picker';

import type { FakeFileStorage } from './fake-file-storage';

export const PHOTO_PICKER_MODES = ['normal', 'failing', 'denied'] as const;

/** A photo in the user's library. */
export type LibraryPhoto = Partial<Omit<PickedPhoto, 'uri'>> & { bytes: Uint8Array };

export type FakePhotoPicker = PhotoPicker & {
  mode: (typeof PHOTO_PICKER_MODES)[number];
  /** The `selectionLimit` of each call. The fake does not enforce it, like some Android pickers. */
  selectionLimits: number[];
  /** The selection that Android delivers after it destroyed the activity. */
  pendingPhotos: LibraryPhoto[];
  /** Sets the result of one later call. A promise keeps the picker open until it resolves. */
  queueSelection(photos: LibraryPhoto[] | Promise<LibraryPhoto[]>): void;
  /** Supplies the selection when none is queued. The default cancels. */
  choosePhotos(): Promise<LibraryPhoto[]>;
};

export function createFakePhotoPicker(fileStorage: FakeFileStorage): FakePhotoPicker {
  const queuedSelections: (LibraryPhoto[] | Promise<LibraryPhoto[]>)[] = [];

  const copyToCache = (photo: LibraryPhoto): PickedPhoto => ({
    uri: fileStorage.writeCacheFile('ImagePicker', 'jpeg', photo.bytes),
    fileName: photo.fileName ?? null,
    reportedSize: photo.reportedSize ?? { width: 0, height: 0 },
    captureTime: photo.captureTime ?? null,
  });

  const picker: FakePhotoPicker = {
    mode: 'normal',
    selectionLimits: [],
    pendingPhotos: [],
    queueSelection: (photos) => void queuedSelections.push(photos),
    choosePhotos: async () => [],
    async pickPhotos(selectionLimit) {
      picker.selectionLimits.push(selectionLimit);
      if (picker.mode === 'denied') return err({ type: 'permissionDenied' });
      try {
        if (picker.mode === 'failing') throw new Error('A selected item could not be read');
        const photos = await (queuedSelections.shift() ?? picker.choosePhotos());
        return ok(photos.map(copyToCache));
      } catch (cause) {
        return err({ type: 'pickerFailed', cause });
      }
    },
    takePendingPhotos: async () => picker.pendingPhotos.splice(0).map(copyToCache),
  };
  return picker;
}
