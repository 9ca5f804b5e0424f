import { listPendingCaptures } from '@/database/pending-captures';
import { listViewerPhotos, type ViewerPhoto } from '@/database/viewer-photos';
import type { CaptureDestination } from '@/domain/capture-destination';
import type { PhotoServices } from '@/photos/photo-services';

export type TakenShot = { photoId: string; destination: CaptureDestination };

export type Shot = TakenShot &
  ({ status: 'pending'; rawFileUri: string } | ({ status: 'imported' } & ViewerPhoto));

/** Returns the current state of `takenShots`, without those that were undone or deleted since. */
export function loadShots({ database }: PhotoServices, takenShots: readonly TakenShot[]): Shot[] {
  const captures = listPendingCaptures(database);
  const photos = listViewerPhotos(
    database,
    takenShots.map(({ photoId }) => photoId),
  );
  return takenShots.flatMap((shot): Shot | [] => {
    const imported = photos.find(({ photo }) => photo.id === shot.photoId);
    if (imported !== undefined) return { ...shot, status: 'imported', ...imported };
    const capture = captures.find(({ id }) => id === shot.photoId);
    return capture === undefined ? [] : { ...shot, status: 'pending', rawFileUri: capture.rawFileUri };
  });
}
