import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import { err, ok } from 'neverthrow';

import { parseExifCaptureTime } from '@/domain/capture-time';

import type { PhotoPicker, PickedPhoto } from '../photo-picker';
import { getErrorCode } from './error-code';

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(selectionLimit) {
    try {
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
        exif: true,
        // With these two options the picker copies each file instead of decoding and re-encoding it.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      return ok(toPickedPhotos(result));
    } catch (cause) {
      const isPermissionError = getErrorCode(cause)?.includes('PERMISSION') ?? false;
      return err(isPermissionError ? { type: 'permissionDenied' } : { type: 'pickerFailed', cause });
    }
  },

  async takePendingPhotos() {
    const result = await getPendingResultAsync().catch(() => null);
    return result !== null && 'assets' in result ? toPickedPhotos(result) : [];
  },
};

/** Both systems return a flat EXIF object, GPS tags included. Only the capture time leaves this function. */
function toPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, fileName, width, height, exif }) => ({
    uri,
    fileName: fileName ?? null,
    reportedSize: { width, height },
    captureTime: parseExifCaptureTime(exif),
  }));
}
