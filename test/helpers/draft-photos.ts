import { pickPhotosIntoDraft } from '@/photos/pick-photos';

import type { LibraryPhoto } from '../fakes/fake-photo-picker';
import { createJpeg } from './jpeg';
import type { TestServices } from './test-services';

export function createLibraryPhotos(photoCount: number): LibraryPhoto[] {
  return Array.from({ length: photoCount }, () => ({ bytes: createJpeg() }));
}

/** Imports library photos into the stored draft `draftKey` and returns their IDs. */
export async function addDraftPhotos(
  { device, services }: TestServices,
  draftKey: string,
  photoCount: number,
): Promise<string[]> {
  device.photoPicker.queueSelection(createLibraryPhotos(photoCount));
  const summary = await pickPhotosIntoDraft(services, { draftKey, selectionLimit: photoCount });
  return summary._unsafeUnwrap().importedPhotos.map(({ id }) => id);
}
