import type { Result } from 'neverthrow';

import { PREVIEW_IMAGE_ENCODING } from '@/domain/photo-file';

import { encodeImage, type UnreadableImageError } from './encode-image';
import { storePreviewFile } from './photo-files';
import type { PhotoServices, StorageError } from './photo-services';

/** Writes the preview of `fileUri` again from the full-size file. */
export function rebuildPreview(
  {
    fileStorage,
    imageProcessor,
    photoFileMutex,
  }: Pick<PhotoServices, 'fileStorage' | 'imageProcessor' | 'photoFileMutex'>,
  fileUri: string,
): Promise<Result<void, UnreadableImageError | StorageError>> {
  return photoFileMutex.runExclusive(() =>
    encodeImage(imageProcessor, { uri: fileStorage.getDocumentUri(fileUri) }, async (image) => {
      const previewImage = await image.encodeJpeg(PREVIEW_IMAGE_ENCODING);
      await storePreviewFile(fileStorage, previewImage.uri, fileUri);
    }),
  );
}
