import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod/v3';

import { parseClaimAmount, type ClaimAmountError } from './claim-amount';
import { MAX_CLAIM_ITEM_NAME_LENGTH, MAX_MEMO_LENGTH, type ConditionRecord } from './condition-record';
import { parseOptionalText, type TextError } from './text';

/** The typed fields of a record or a bill line, exactly as typed. */
export const recordTextsSchema = z.object({
  claimItemName: z.string(),
  claimAmountText: z.string(),
  memo: z.string(),
});
export type RecordTexts = z.infer<typeof recordTextsSchema>;

export type RecordTextErrors = {
  claimItemName?: TextError;
  claimAmountText?: ClaimAmountError;
  memo?: TextError;
};

export type ParsedRecordTexts = Pick<ConditionRecord, 'claimItemName' | 'claimAmountYen' | 'memo'>;

/** Reports the errors of all fields at once. */
export function parseRecordTexts(texts: RecordTexts): Result<ParsedRecordTexts, RecordTextErrors> {
  const itemName = parseOptionalText(texts.claimItemName, MAX_CLAIM_ITEM_NAME_LENGTH);
  const amountYen = parseClaimAmount(texts.claimAmountText);
  const memo = parseOptionalText(texts.memo, MAX_MEMO_LENGTH);
  if (itemName.isOk() && amountYen.isOk() && memo.isOk()) {
    return ok({ claimItemName: itemName.value || null, claimAmountYen: amountYen.value, memo: memo.value });
  }
  return err({
    claimItemName: itemName.isErr() ? itemName.error : undefined,
    claimAmountText: amountYen.isErr() ? amountYen.error : undefined,
    memo: memo.isErr() ? memo.error : undefined,
  });
}

/** A record with no photo needs a memo or an item name. An amount alone describes nothing. */
export function hasDescription({ claimItemName, memo }: RecordTexts): boolean {
  return claimItemName.trim() !== '' || memo.trim() !== '';
}
