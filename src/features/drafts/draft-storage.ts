import type { Result } from 'neverthrow';

import { deleteDraft, deleteDraftPhotos, listDraftPhotos, upsertDraft } from '@/database/drafts';
import { listPendingCapturesOfDraft } from '@/database/pending-captures';
import { runInSilentTransaction, type DatabaseError } from '@/database/transaction';
import type { DraftPhoto } from '@/domain/photo';
import { commitPhotoRemoval } from '@/photos/file-cleanup';
import type { PhotoServices } from '@/photos/photo-services';
import type { Database } from '@/services/database-driver';

export type DraftIdentity = { key: string; residenceId: string };

export type DraftPhotos = {
  photos: DraftPhoto[];
  /** Shots that were taken for the draft and are not imported yet. */
  pendingCaptureCount: number;
};

export function storeDraft(
  services: PhotoServices,
  { key, residenceId }: DraftIdentity,
  content: unknown,
): Result<void, DatabaseError> {
  const updatedAt = services.system.getCurrentTime().toISOString();
  return runInSilentTransaction(services, (transaction) =>
    upsertDraft(transaction, { key, residenceId, content, updatedAt }),
  );
}

/** Releases the photos that the draft added. No saved record changes. */
export function discardDraft(services: PhotoServices, draftKey: string): Result<void, DatabaseError> {
  return commitPhotoRemoval(services, (transaction) => deleteDraft(transaction, draftKey));
}

export function removeDraftPhoto(services: PhotoServices, photoId: string): Result<void, DatabaseError> {
  return commitPhotoRemoval(services, (transaction) => deleteDraftPhotos(transaction, [photoId]));
}

export function loadDraftPhotos(database: Database, draftKey: string): DraftPhotos {
  return {
    photos: listDraftPhotos(database, draftKey),
    pendingCaptureCount: listPendingCapturesOfDraft(database, draftKey).length,
  };
}

export function countDraftPhotos({ photos, pendingCaptureCount }: DraftPhotos): number {
  return photos.length + pendingCaptureCount;
}

/** A camera photo exists nowhere but in the app. */
export function countCameraPhotos({ photos, pendingCaptureCount }: DraftPhotos): number {
  return photos.filter((photo) => photo.captureSource === 'camera').length + pendingCaptureCount;
}
