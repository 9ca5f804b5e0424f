import { z } from 'zod/v3';

import { createBlankRecord, type ConditionRecord, type RecordLocation } from './condition-record';
import type { RecordEditorTarget } from './draft-key';
import { recordFormSchema, toRecordForm, type RecordForm } from './record-form';
import { TIME_POINTS } from './time-point';

const targetSchema: z.ZodType<RecordEditorTarget> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('edit'), recordId: z.string() }),
  z.object({
    type: z.literal('add'),
    location: z.object({
      residenceId: z.string(),
      roomId: z.string().nullable(),
      timePoint: z.enum(TIME_POINTS),
    }),
    earlierRecordId: z.string().nullable(),
  }),
]);

const recordDraftSchema = z.object({
  target: targetSchema,
  /** A new record receives its ID here, so that saving one draft twice cannot create two records. */
  recordId: z.string(),
  residenceId: z.string(),
  /** The values before the user's changes. Only the fields in which `form` differs from it are saved. */
  baseForm: recordFormSchema,
  form: recordFormSchema,
});
export type RecordDraft = z.infer<typeof recordDraftSchema>;

export function parseRecordDraft(content: unknown): RecordDraft | null {
  return recordDraftSchema.safeParse(content).data ?? null;
}

/** Returns an unchanged draft of a saved record. */
export function createEditDraft(record: ConditionRecord, earlierRecordIds: readonly string[]): RecordDraft {
  const form = toRecordForm(record, earlierRecordIds);
  const { id: recordId, residenceId } = record;
  return { target: { type: 'edit', recordId }, recordId, residenceId, baseForm: form, form };
}

/** Returns an unchanged draft of a new record, which is linked to `earlierRecord` and takes its part. */
export function createAddDraft(
  recordId: string,
  location: RecordLocation,
  earlierRecord: Pick<ConditionRecord, 'id' | 'roomPart'> | null = null,
): RecordDraft {
  const fields = { ...createBlankRecord(recordId, location, ''), roomPart: earlierRecord?.roomPart ?? null };
  const form = toRecordForm(fields, earlierRecord === null ? [] : [earlierRecord.id]);
  const target = { type: 'add', location, earlierRecordId: earlierRecord?.id ?? null } as const;
  return { target, recordId, residenceId: location.residenceId, baseForm: form, form };
}

export function hasFormChanges(baseForm: RecordForm, form: RecordForm): boolean {
  return Object.keys(getFormChanges(baseForm, form)).length > 0;
}

/** Applies the changes of `draft` to `currentDraft`, which keeps the changes that reached the record meanwhile. */
export function rebaseRecordDraft(draft: RecordDraft, currentDraft: RecordDraft): RecordDraft {
  const { residenceId, baseForm } = currentDraft;
  return {
    ...draft,
    residenceId,
    baseForm,
    form: { ...baseForm, ...getFormChanges(draft.baseForm, draft.form) },
  };
}

function getFormChanges(baseForm: RecordForm, form: RecordForm): Partial<RecordForm> {
  const changedNames = recordFormSchema
    .keyof()
    .options.filter((name) => JSON.stringify(form[name]) !== JSON.stringify(baseForm[name]));
  return Object.fromEntries(changedNames.map((name) => [name, form[name]]));
}
