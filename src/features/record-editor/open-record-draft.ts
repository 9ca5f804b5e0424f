import { getDraft } from '@/database/drafts';
import { listLinksOfRecords } from '@/database/record-links';
import { getRecord } from '@/database/records';
import { getRoom } from '@/database/rooms';
import { getRecordDraftKey, type RecordEditorTarget } from '@/domain/draft-key';
import {
  createAddDraft,
  createEditDraft,
  hasFormChanges,
  parseRecordDraft,
  rebaseRecordDraft,
  type RecordDraft,
} from '@/domain/record-draft';
import { countDraftPhotos, loadDraftPhotos } from '@/features/drafts/draft-storage';
import type { Database } from '@/services/database-driver';
import type { Services } from '@/services/services';

export type OpenedRecordDraft = {
  draft: RecordDraft;
  /** True when the draft holds changes from an earlier visit. */
  isRestored: boolean;
  /** True when the room that the stored draft named no longer exists in the residence. */
  isRoomReplaced: boolean;
};

/** Returns the stored draft of `target`, else an unchanged one. Null when the record or the room does not exist. */
export function openRecordDraft(
  { database, system }: Pick<Services, 'database' | 'system'>,
  target: RecordEditorTarget,
): OpenedRecordDraft | null {
  const storedDraft = getChangedDraft(database, getRecordDraftKey(target));
  if (storedDraft !== null) {
    const draft = refreshRecordDraft(database, storedDraft);
    const isRoomReplaced = !isRoomOfResidence(database, storedDraft.form.roomId, draft.residenceId);
    return { draft, isRestored: true, isRoomReplaced };
  }
  const draft = createUnchangedDraft(database, target, system.createId());
  return draft && { draft, isRestored: false, isRoomReplaced: false };
}

/**
 * Brings `draft` up to date with its record. A draft whose record was deleted keeps all of its values.
 * A deleted room falls back to the record's room, or to Whole home.
 */
export function refreshRecordDraft(database: Database, draft: RecordDraft): RecordDraft {
  const currentDraft = loadEditDraft(database, draft.recordId);
  const rebasedDraft = currentDraft === null ? draft : rebaseRecordDraft(draft, currentDraft);
  const { form, residenceId } = rebasedDraft;
  if (isRoomOfResidence(database, form.roomId, residenceId)) return rebasedDraft;
  return { ...rebasedDraft, form: { ...form, roomId: currentDraft?.form.roomId ?? null } };
}

/** A draft is also stored before the camera or the picker opens, so a stored draft can be unchanged. */
function getChangedDraft(database: Database, draftKey: string): RecordDraft | null {
  const draft = parseRecordDraft(getDraft(database, draftKey)?.content);
  if (draft === null) return null;
  const photoCount = countDraftPhotos(loadDraftPhotos(database, draftKey));
  return hasFormChanges(draft.baseForm, draft.form) || photoCount > 0 ? draft : null;
}

function createUnchangedDraft(
  database: Database,
  target: RecordEditorTarget,
  newRecordId: string,
): RecordDraft | null {
  if (target.type === 'edit') return loadEditDraft(database, target.recordId);
  const { location, earlierRecordId } = target;
  if (!isRoomOfResidence(database, location.roomId, location.residenceId)) return null;
  const earlierRecord = earlierRecordId === null ? null : getRecord(database, earlierRecordId);
  return { ...createAddDraft(newRecordId, location, earlierRecord), target };
}

function loadEditDraft(database: Database, recordId: string): RecordDraft | null {
  const record = getRecord(database, recordId);
  if (record === null) return null;
  const earlierRecordIds = listLinksOfRecords(database, [recordId])
    .filter((link) => link.recordId === recordId)
    .map((link) => link.earlierRecordId);
  return createEditDraft(record, earlierRecordIds.sort());
}

function isRoomOfResidence(database: Database, roomId: string | null, residenceId: string): boolean {
  return roomId === null || getRoom(database, roomId)?.residenceId === residenceId;
}
