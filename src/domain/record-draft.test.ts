import fc from 'fast-check';

import { createBlankRecord, SYMPTOMS } from './condition-record';
import {
  createEditDraft,
  hasFormChanges,
  parseRecordDraft,
  rebaseRecordDraft,
  type RecordDraft,
} from './record-draft';

const SEED = { seed: 1 };
const RECORD = createBlankRecord(
  'record',
  { residenceId: 'residence', roomId: 'room', timePoint: 'moveIn' },
  '',
);

const unchangedDraftArbitrary = fc
  .record({
    memo: fc.string(),
    symptom: fc.option(fc.constantFrom(...SYMPTOMS)),
    claimAmountYen: fc.option(fc.nat()),
  })
  .map((fields) => createEditDraft({ ...RECORD, ...fields }, []));

function changeMemo(draft: RecordDraft): RecordDraft {
  return { ...draft, form: { ...draft.form, memo: `${draft.form.memo}!` } };
}

test('parseRecordDraft reads a draft back from JSON', () => {
  fc.assert(
    fc.property(unchangedDraftArbitrary.map(changeMemo), (draft) => {
      expect(parseRecordDraft(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
    }),
    SEED,
  );
});

test('rebaseRecordDraft takes only the changed field from the draft', () => {
  fc.assert(
    fc.property(unchangedDraftArbitrary.map(changeMemo), unchangedDraftArbitrary, (draft, currentDraft) => {
      expect(rebaseRecordDraft(draft, currentDraft).form).toEqual({
        ...currentDraft.form,
        memo: draft.form.memo,
      });
    }),
    SEED,
  );
});

test('hasFormChanges compares arrays by value', () => {
  const { form } = createEditDraft(RECORD, ['earlier']);
  expect(hasFormChanges(form, { ...form, earlierRecordIds: ['earlier'] })).toBe(false);
});
