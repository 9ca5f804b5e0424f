import { eq, inArray } from 'drizzle-orm';

import type { RecordWithPhotos } from '@/domain/condition-record';
import type { PhotoContent } from '@/domain/photo';
import { parseRecordDraft } from '@/domain/record-draft';
import type { Room } from '@/domain/room';
import type { Database } from '@/services/database-driver';

import { recordColumns } from './records';
import { getRoom } from './rooms';
import { draftPhotos, drafts, photos, records, rooms } from './schema';

export type ViewerPhoto = {
  photo: PhotoContent;
  /** Null while the photo is in a draft. `record.photos` holds this photo only; a null `room` is Whole home. */
  owner: { record: RecordWithPhotos; room: Room | null } | null;
};

/** Returns the photos, saved or in a draft, in the order of `photoIds`. IDs of deleted photos are dropped. */
export function listViewerPhotos(database: Database, photoIds: readonly string[]): ViewerPhoto[] {
  const savedPhotos = database
    .select({ photo: photos, record: recordColumns, room: rooms })
    .from(photos)
    .innerJoin(records, eq(records.id, photos.recordId))
    .leftJoin(rooms, eq(rooms.id, records.roomId))
    .where(inArray(photos.id, photoIds))
    .all()
    .map(({ photo, record, room }): ViewerPhoto => ({
      photo,
      owner: { record: { ...record, photos: [photo] }, room },
    }));
  const unsavedPhotos = database
    .select()
    .from(draftPhotos)
    .where(inArray(draftPhotos.id, photoIds))
    .all()
    .map((photo): ViewerPhoto => ({ photo, owner: null }));
  const photosById = new Map([...savedPhotos, ...unsavedPhotos].map((item) => [item.photo.id, item]));
  return photoIds.flatMap((photoId) => photosById.get(photoId) ?? []);
}

/** Returns the room chosen in the draft that holds `photoId`. Null is Whole home, which also holds a bill's pages. */
export function getDraftPhotoRoom(database: Database, photoId: string): Room | null {
  const draft = database
    .select({ content: drafts.content })
    .from(draftPhotos)
    .innerJoin(drafts, eq(drafts.key, draftPhotos.draftKey))
    .where(eq(draftPhotos.id, photoId))
    .get();
  const roomId = parseRecordDraft(draft?.content)?.form.roomId ?? null;
  return roomId === null ? null : getRoom(database, roomId);
}
