import { listDrafts, type StoredDraft } from '@/database/drafts';
import { listRooms } from '@/database/rooms';
import { hasBillEntries, parseBillDraft, type BillForm } from '@/domain/bill';
import { getBillDraftKey, getImportDraftKey } from '@/domain/draft-key';
import type { DraftPhoto } from '@/domain/photo';
import { hasFormChanges, parseRecordDraft, type RecordDraft } from '@/domain/record-draft';
import type { Room } from '@/domain/room';
import { countDraftPhotos, loadDraftPhotos } from '@/features/drafts/draft-storage';
import type { Database } from '@/services/database-driver';

type DraftContent =
  | { type: 'record'; draft: RecordDraft; room: Room | null }
  | { type: 'bill'; form: BillForm }
  | { type: 'photoImport' };

export type OfferedDraft = {
  key: string;
  content: DraftContent;
  photoCount: number;
  firstPhoto: DraftPhoto | null;
};

/** Returns the drafts that hold unsaved work, newest first. */
export function listOfferedDrafts(database: Database, residenceId: string): OfferedDraft[] {
  const rooms = listRooms(database, residenceId);
  return listDrafts(database, residenceId).flatMap((storedDraft) => {
    const content = parseContent(storedDraft, rooms);
    const draftPhotos = loadDraftPhotos(database, storedDraft.key);
    const photoCount = countDraftPhotos(draftPhotos);
    if (content === null || (photoCount === 0 && !hasTypedWork(content))) return [];
    return { key: storedDraft.key, content, photoCount, firstPhoto: draftPhotos.photos[0] ?? null };
  });
}

function parseContent(
  { key, residenceId, content }: StoredDraft,
  rooms: readonly Room[],
): DraftContent | null {
  if (key === getImportDraftKey(residenceId)) return { type: 'photoImport' };
  if (key === getBillDraftKey(residenceId)) return { type: 'bill', form: parseBillDraft(content) };
  const draft = parseRecordDraft(content);
  return draft && { type: 'record', draft, room: rooms.find(({ id }) => id === draft.form.roomId) ?? null };
}

function hasTypedWork(content: DraftContent): boolean {
  switch (content.type) {
    case 'record':
      return hasFormChanges(content.draft.baseForm, content.draft.form);
    case 'bill':
      return hasBillEntries(content.form);
    case 'photoImport':
      return false;
  }
}
