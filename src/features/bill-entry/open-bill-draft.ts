import { getDraft } from '@/database/drafts';
import { listRooms } from '@/database/rooms';
import { hasBillEntries, parseBillDraft, replaceDeletedRooms, type BillForm } from '@/domain/bill';
import { getBillDraftKey } from '@/domain/draft-key';
import { countDraftPhotos, loadDraftPhotos } from '@/features/drafts/draft-storage';
import type { Database } from '@/services/database-driver';

type OpenedBillDraft = { form: BillForm; isRestored: boolean; isRoomReplaced: boolean };

/** Returns the stored bill of the residence, else an empty one. */
export function openBillDraft(database: Database, residenceId: string): OpenedBillDraft {
  const draftKey = getBillDraftKey(residenceId);
  const storedForm = parseBillDraft(getDraft(database, draftKey)?.content);
  const form = replaceDeletedRooms(
    storedForm,
    listRooms(database, residenceId).map((room) => room.id),
  );
  return {
    form,
    isRestored: hasBillEntries(form) || countDraftPhotos(loadDraftPhotos(database, draftKey)) > 0,
    isRoomReplaced: form.lines.some((line, index) => line.roomId !== storedForm.lines[index]?.roomId),
  };
}
