import { listPendingCaptures } from '@/database/pending-captures';
import { listOwnedPhotos } from '@/database/photos-by-id';
import type { CaptureDestination } from '@/domain/capture-destination';
import type { DraftPhoto, Photo } from '@/domain/photo';
import type { PhotoServices } from '@/photos/photo-services';

export type TakenShot = { photoId: string; destination: CaptureDestination };

export type Shot = TakenShot &
  ({ status: 'pending'; rawFileUri: string } | { status: 'imported'; photo: Photo | DraftPhoto });

/** Returns the current state of `takenShots`, without those that were undone or deleted since. */
export function loadShots({ database }: PhotoServices, takenShots: readonly TakenShot[]): Shot[] {
  const captures = listPendingCaptures(database);
  const photos = listOwnedPhotos(
    database,
    takenShots.map(({ photoId }) => photoId),
  );
  return takenShots.flatMap((shot): Shot | [] => {
    const photo = photos.find(({ id }) => id === shot.photoId);
    if (photo !== undefined) return { ...shot, status: 'imported', photo };
    const capture = captures.find(({ id }) => id === shot.photoId);
    return capture === undefined ? [] : { ...shot, status: 'pending', rawFileUri: capture.rawFileUri };
  });
}
