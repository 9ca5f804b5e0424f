import { err, type Result } from 'neverthrow';

import { deleteDraft, moveDraftPhotosToRecord } from '@/database/drafts';
import { setRecordLinks } from '@/database/record-links';
import { insertRecord } from '@/database/records';
import { listRooms } from '@/database/rooms';
import { runInTransaction, type DatabaseError } from '@/database/transaction';
import { parseBillLines, replaceDeletedRooms, type BillForm, type BillFormError } from '@/domain/bill';
import { createBlankRecord, type ConditionRecord } from '@/domain/condition-record';
import { getBillDraftKey } from '@/domain/draft-key';
import { loadDraftPhotos } from '@/features/drafts/draft-storage';
import type { PhotoServices } from '@/photos/photo-services';

export type SaveBillError = BillFormError | { type: 'photosInProgress' } | DatabaseError;

/** Creates one After-billing record for the pages and one for each line, and deletes the draft, in one transaction. */
export function saveBill(
  services: PhotoServices,
  residenceId: string,
  form: BillForm,
): Result<void, SaveBillError> {
  const { system } = services;
  const draftKey = getBillDraftKey(residenceId);
  const savedAtMs = system.getCurrentTime().getTime();

  // Records sort by `createdAt`, so an offset of 1 ms per record keeps the order of the bill.
  function createBillRecord(id: string, index: number): ConditionRecord {
    const location = { residenceId, roomId: null, timePoint: 'postBilling' } as const;
    const createdAt = new Date(savedAtMs + index).toISOString();
    return { ...createBlankRecord(id, location, createdAt), billedOn: form.billedOn };
  }

  return runInTransaction(services, (transaction): Result<void, SaveBillError> => {
    const { photos: pages, pendingCaptureCount } = loadDraftPhotos(transaction, draftKey);
    if (pendingCaptureCount > 0) return err({ type: 'photosInProgress' });

    const roomIds = listRooms(transaction, residenceId).map((room) => room.id);
    return parseBillLines(replaceDeletedRooms(form, roomIds), pages.length).map((lines) => {
      if (pages.length > 0) {
        const billDocument = createBillRecord(system.createId(), 0);
        insertRecord(transaction, billDocument);
        moveDraftPhotosToRecord(transaction, pages, billDocument.id);
      }
      for (const [lineIndex, { earlierRecordIds, ...fields }] of lines.entries()) {
        insertRecord(transaction, { ...createBillRecord(fields.id, lineIndex + 1), ...fields });
        setRecordLinks(transaction, fields.id, earlierRecordIds);
      }
      deleteDraft(transaction, draftKey);
    });
  }).andThen((applied) => applied);
}
