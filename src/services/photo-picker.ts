import type { Result } from 'neverthrow';

import type { CaptureTime } from '@/domain/capture-time';
import type { Size } from '@/domain/photo';

export type PickedPhoto = {
  /** A copy in the cache directory, in any format. The caller deletes it. */
  uri: string;
  fileName: string | null;
  /** May be unrotated or 0. */
  reportedSize: Size;
  captureTime: CaptureTime | null;
};

/** One item that cannot be read (an offline iCloud photo, for example) fails the whole selection. */
export type PhotoPickerError = { type: 'permissionDenied' } | { type: 'pickerFailed'; cause: unknown };

export type PhotoPicker = {
  /**
   * Opens the system picker, which needs no permission. Cancellation gives an empty array.
   * `selectionLimit` is at least 1; some Android pickers ignore it and return more.
   */
  pickPhotos(selectionLimit: number): Promise<Result<PickedPhoto[], PhotoPickerError>>;
  /** Returns, once, the selection of a picker during which Android destroyed the activity. Never rejects. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
};
