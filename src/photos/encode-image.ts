import { err, ResultAsync, type Result } from 'neverthrow';

import type { Size } from '@/domain/photo';
import type { DecodedImage, ImageProcessor } from '@/services/image-processor';

import { toStorageError, type StorageError } from './photo-services';

export type UnreadableImageError = { type: 'unreadable'; cause: unknown };

/** Decodes `source`, runs `encode`, and releases the bitmap whatever the outcome. */
export async function encodeImage<Output>(
  imageProcessor: ImageProcessor,
  source: { uri: string; reportedSize?: Size },
  encode: (image: DecodedImage) => Promise<Output>,
): Promise<Result<Output, UnreadableImageError | StorageError>> {
  const image = await ResultAsync.fromPromise(
    imageProcessor.decodeImage(source.uri, source.reportedSize),
    (cause): UnreadableImageError => ({ type: 'unreadable', cause }),
  );
  if (image.isErr()) return err(image.error);
  return ResultAsync.fromPromise(
    encode(image.value).finally(() => image.value.release()),
    toStorageError,
  );
}
