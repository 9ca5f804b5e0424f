import type { TFunction } from 'i18next';

import { isBlankLine, parseBillLine, type BillLine } from '@/domain/bill';
import { getRecordTextMessages, type RecordTextName } from '@/features/record-editor/record-text-input';

const FIELD_ORDER: readonly RecordTextName[] = ['claimItemName', 'claimAmountText', 'memo'];

type LineMessage = { name: RecordTextName; message: string };

/** Returns the errors of `line` in the order of its fields. A blank line has none, because it is ignored. */
export function listLineMessages(t: TFunction, line: BillLine): LineMessage[] {
  const parsedLine = parseBillLine(line);
  if (parsedLine.isOk() || isBlankLine(line)) return [];
  const messages = getRecordTextMessages(t, parsedLine.error);
  return FIELD_ORDER.flatMap((name) => {
    const message = messages[name];
    return message === undefined ? [] : { name, message };
  });
}
