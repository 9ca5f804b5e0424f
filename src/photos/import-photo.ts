import { err, ResultAsync, type Result } from 'neverthrow';

import { queueFileDeletions, removePendingFileDeletion } from '@/database/pending-file-deletions';
import { runInSilentTransaction, runInTransaction, type DatabaseError } from '@/database/transaction';
import type { CaptureTime } from '@/domain/capture-time';
import type { CaptureSource, PhotoContent, Size } from '@/domain/photo';
import { FULL_IMAGE_ENCODING, getPhotoFileUri, PREVIEW_IMAGE_ENCODING } from '@/domain/photo-file';
import type { Database } from '@/services/database-driver';
import type { EncodedImage } from '@/services/image-processor';

import { encodeImage, type UnreadableImageError } from './encode-image';
import { storePhotoFile, storePreviewFile } from './photo-files';
import { toStorageError, type PhotoServices, type StorageError } from './photo-services';
import { deleteTemporaryFile } from './temporary-files';

export type ImportSource = {
  photoId: string;
  /** Any decodable image. The caller deletes it. */
  uri: string;
  reportedSize?: Size;
  captureTime: CaptureTime | null;
  captureSource: CaptureSource;
};

export type ImportedPhoto = Omit<PhotoContent, 'sortOrder'>;

export type PhotoImportError = UnreadableImageError | StorageError | DatabaseError;

/** Inserts the row that owns the photo. It runs in the transaction that completes the import. */
type AddReference = (transaction: Database, photo: ImportedPhoto) => void;

type EncodedPhoto = { fileUri: string; fullImage: EncodedImage; previewImage: EncodedImage };

/** Stores a full-size JPEG and a preview of `source` in the document directory, then commits their reference. */
export function importPhoto(
  services: PhotoServices,
  source: ImportSource,
  addReference: AddReference,
): Promise<Result<ImportedPhoto, PhotoImportError>> {
  return services.photoFileMutex.runExclusive(() => importPhotoUnderMutex(services, source, addReference));
}

async function importPhotoUnderMutex(
  services: PhotoServices,
  source: ImportSource,
  addReference: AddReference,
): Promise<Result<ImportedPhoto, PhotoImportError>> {
  const temporaryUris: string[] = [];
  try {
    const encoded = await encodeImage(
      services.imageProcessor,
      source,
      async (image): Promise<EncodedPhoto> => {
        const fullImage = await image.encodeJpeg(FULL_IMAGE_ENCODING);
        temporaryUris.push(fullImage.uri);
        const previewImage = await image.encodeJpeg(PREVIEW_IMAGE_ENCODING);
        temporaryUris.push(previewImage.uri);
        const fileUri = getPhotoFileUri(await services.fileStorage.calculateSha256(fullImage.uri));
        return { fileUri, fullImage, previewImage };
      },
    );
    if (encoded.isErr()) return err(encoded.error);

    const stored = await storeEncodedPhoto(services, encoded.value);
    if (stored.isErr()) return err(stored.error);

    const photo = createImportedPhoto(source, encoded.value, services.system.getCurrentTime());
    return runInTransaction(services, (transaction) => {
      addReference(transaction, photo);
      removePendingFileDeletion(transaction, photo.fileUri);
    }).map(() => photo);
  } finally {
    for (const uri of temporaryUris) deleteTemporaryFile(services.fileStorage, uri);
  }
}

async function storeEncodedPhoto(
  services: PhotoServices,
  { fileUri, fullImage, previewImage }: EncodedPhoto,
): Promise<Result<void, StorageError | DatabaseError>> {
  // Queued before the files exist, so that an import that fails or is killed leaves no unreferenced file behind.
  const queued = runInSilentTransaction(services, (transaction) =>
    queueFileDeletions(transaction, [{ fileUri }]),
  );
  if (queued.isErr()) return queued;

  const moveFiles = async (): Promise<void> => {
    await storePhotoFile(services.fileStorage, fullImage.uri, fileUri);
    await storePreviewFile(services.fileStorage, previewImage.uri, fileUri);
  };
  return ResultAsync.fromPromise(moveFiles(), toStorageError);
}

function createImportedPhoto(
  source: ImportSource,
  { fileUri, fullImage }: EncodedPhoto,
  importTime: Date,
): ImportedPhoto {
  return {
    id: source.photoId,
    fileUri,
    width: fullImage.width,
    height: fullImage.height,
    takenAt: source.captureTime?.takenAt ?? null,
    utcOffsetMinutes: source.captureTime?.utcOffsetMinutes ?? null,
    captureSource: source.captureSource,
    importedAt: importTime.toISOString(),
    markers: [],
  };
}
