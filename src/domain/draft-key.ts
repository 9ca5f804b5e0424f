import type { RecordLocation } from './condition-record';

/** What the Record Editor was opened for. `earlierRecordId` is the record that a new one starts linked to. */
export type RecordEditorTarget =
  | { type: 'edit'; recordId: string }
  | { type: 'add'; location: RecordLocation; earlierRecordId: string | null };

export function getRecordDraftKey(target: RecordEditorTarget): string {
  if (target.type === 'edit') return `record:${target.recordId}`;
  const { residenceId, roomId, timePoint } = target.location;
  return ['new-record', residenceId, roomId, timePoint, target.earlierRecordId].join(':');
}

export function getImportDraftKey(residenceId: string): string {
  return `photo-import:${residenceId}`;
}

export function getBillDraftKey(residenceId: string): string {
  return `bill:${residenceId}`;
}
