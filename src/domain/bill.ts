import { err, ok, Result } from 'neverthrow';
import { z } from 'zod/v3';

import { parseClaimAmount, sumClaimAmounts } from './claim-amount';
import {
  hasDescription,
  parseRecordTexts,
  recordTextsSchema,
  type ParsedRecordTexts,
  type RecordTextErrors,
} from './record-texts';
import { ROOM_PARTS } from './room-part';

const billLineSchema = recordTextsSchema.extend({
  /** Becomes the ID of the line's record. */
  id: z.string(),
  /** Null is Whole home. */
  roomId: z.string().nullable(),
  roomPart: z.enum(ROOM_PARTS).nullable(),
  earlierRecordIds: z.array(z.string()),
  /** False for a discount or a deposit, which is noted in the memo so that it never enters a total. */
  hasAmountField: z.boolean(),
});
export type BillLine = z.infer<typeof billLineSchema>;

/** The values of bill entry, which may be invalid. The pages are the photos of the stored draft. */
const billFormSchema = z.object({ billedOn: z.string().date().nullable(), lines: z.array(billLineSchema) });
export type BillForm = z.infer<typeof billFormSchema>;

type ParsedBillLine = ParsedRecordTexts & Pick<BillLine, 'id' | 'roomId' | 'roomPart' | 'earlierRecordIds'>;

export type BillFormError = { type: 'noContent' } | { type: 'invalidLine'; line: BillLine };

/** Returns an empty form when `content` is missing or invalid. */
export function parseBillDraft(content: unknown): BillForm {
  return billFormSchema.safeParse(content).data ?? { billedOn: null, lines: [] };
}

export function createBillLine(id: string, fields: Partial<BillLine> = {}): BillLine {
  return {
    id,
    claimItemName: '',
    claimAmountText: '',
    memo: '',
    roomId: null,
    roomPart: null,
    earlierRecordIds: [],
    hasAmountField: true,
    ...fields,
  };
}

export function isBlankLine(line: BillLine): boolean {
  return !hasDescription(line) && line.claimAmountText.trim() === '' && line.earlierRecordIds.length === 0;
}

export function listFilledLines(form: BillForm): BillLine[] {
  return form.lines.filter((line) => !isBlankLine(line));
}

export function hasBillEntries(form: BillForm): boolean {
  return form.billedOn !== null || listFilledLines(form).length > 0;
}

/** Amounts that do not parse are left out. */
export function calculateBillTotal(lines: readonly BillLine[]): number | null {
  return sumClaimAmounts(lines.map((line) => parseClaimAmount(line.claimAmountText).unwrapOr(null)));
}

export function parseBillLine(line: BillLine): Result<ParsedBillLine, RecordTextErrors> {
  const texts = parseRecordTexts(line);
  if (!hasDescription(line)) {
    return err({ ...(texts.isErr() ? texts.error : {}), claimItemName: { type: 'empty' } });
  }
  const { id, roomId, roomPart, earlierRecordIds } = line;
  return texts.map((parsedTexts) => ({ ...parsedTexts, id, roomId, roomPart, earlierRecordIds }));
}

/** Blank lines are ignored. The error names the first invalid line. */
export function parseBillLines(form: BillForm, pageCount: number): Result<ParsedBillLine[], BillFormError> {
  const lines = listFilledLines(form);
  if (lines.length === 0) return pageCount > 0 ? ok([]) : err({ type: 'noContent' });
  return Result.combine(
    lines.map((line) => parseBillLine(line).mapErr((): BillFormError => ({ type: 'invalidLine', line }))),
  );
}

/** Moves the lines whose room is not among `roomIds` to Whole home. */
export function replaceDeletedRooms(form: BillForm, roomIds: readonly string[]): BillForm {
  const lines = form.lines.map((line) =>
    line.roomId === null || roomIds.includes(line.roomId)
      ? line
      : { ...line, roomId: null, earlierRecordIds: [] },
  );
  return { ...form, lines };
}
