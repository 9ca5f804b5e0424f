import { insertResidence } from '@/database/residences';
import { insertRoom } from '@/database/rooms';
import { setSetting } from '@/database/settings';
import { getPreviewFileUri, PHOTO_DIRECTORY, PREVIEW_DIRECTORY } from '@/domain/photo-file';
import type { Residence } from '@/domain/residence';
import type { Room } from '@/domain/room';
import type { Database } from '@/services/database-driver';
import type { FileStorage } from '@/services/file-storage';

/** Inserts the residence with its rooms, and makes it the active one. */
export function seedResidence(database: Database, residence: Residence, rooms: readonly Room[]): void {
  insertResidence(database, residence);
  rooms.forEach((room) => insertRoom(database, room));
  setSetting(database, 'activeResidenceId', residence.id);
}

/** Writes the full-size file and the preview of `fileUri`, unless they exist. */
export function seedPhotoFiles(
  fileStorage: FileStorage,
  fileUri: string,
  images: { full: Uint8Array; preview: Uint8Array },
): void {
  function writeMissingFile(relativePath: string, bytes: Uint8Array): void {
    const uri = fileStorage.getDocumentUri(relativePath);
    if (!fileStorage.exists(uri)) fileStorage.appendBytes(uri, bytes);
  }

  fileStorage.createDirectory(fileStorage.getDocumentUri(PHOTO_DIRECTORY));
  fileStorage.createDirectory(fileStorage.getDocumentUri(PREVIEW_DIRECTORY));
  writeMissingFile(fileUri, images.full);
  writeMissingFile(getPreviewFileUri(fileUri), images.preview);
}
