import { getPhotoFileUri, getPreviewFileUri, PHOTO_DIRECTORY, PREVIEW_DIRECTORY } from '@/domain/photo-file';
import type { FileStorage } from '@/services/file-storage';

/** A missing full-size file makes the photo unreadable, even when its preview exists. */
export type PhotoFileStatus = 'ready' | 'previewMissing' | 'missing';

export function getPhotoFileStatus(fileStorage: FileStorage, fileUri: string): PhotoFileStatus {
  if (!fileStorage.exists(fileStorage.getDocumentUri(fileUri))) return 'missing';
  return fileStorage.exists(getPreviewUri(fileStorage, fileUri)) ? 'ready' : 'previewMissing';
}

/** Returns the absolute URI of the preview of `fileUri`. */
export function getPreviewUri(fileStorage: FileStorage, fileUri: string): string {
  return fileStorage.getDocumentUri(getPreviewFileUri(fileUri));
}

/** True when the file exists and its SHA-256 matches its name. */
export async function isPhotoFileIntact(fileStorage: FileStorage, fileUri: string): Promise<boolean> {
  const uri = fileStorage.getDocumentUri(fileUri);
  return fileStorage.exists(uri) && getPhotoFileUri(await fileStorage.calculateSha256(uri)) === fileUri;
}

/** Moves `sourceUri` to `fileUri`, unless an intact file is already there. The caller holds `photoFileMutex`. */
export async function storePhotoFile(
  fileStorage: FileStorage,
  sourceUri: string,
  fileUri: string,
): Promise<void> {
  if (await isPhotoFileIntact(fileStorage, fileUri)) return;
  const targetUri = fileStorage.getDocumentUri(fileUri);
  fileStorage.createDirectory(fileStorage.getDocumentUri(PHOTO_DIRECTORY));
  fileStorage.deleteFile(targetUri);
  await fileStorage.moveFile(sourceUri, targetUri);
}

/** Moves `sourceUri` to the preview of `fileUri`, replacing any earlier one. The caller holds `photoFileMutex`. */
export async function storePreviewFile(
  fileStorage: FileStorage,
  sourceUri: string,
  fileUri: string,
): Promise<void> {
  const targetUri = getPreviewUri(fileStorage, fileUri);
  fileStorage.createDirectory(fileStorage.getDocumentUri(PREVIEW_DIRECTORY));
  fileStorage.deleteFile(targetUri);
  await fileStorage.moveFile(sourceUri, targetUri);
}
