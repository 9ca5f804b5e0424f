import { createBlankRecord, type ConditionRecord } from './condition-record';
import { rankLinkCandidates, selectLinkedRecords } from './link-candidates';

const LOCATION = { residenceId: 'residence', roomId: 'room', timePoint: 'postBilling' } as const;

function createRecord(id: string, fields: Partial<ConditionRecord> = {}): ConditionRecord {
  return { ...createBlankRecord(id, { ...LOCATION, timePoint: 'moveIn' }, ''), ...fields };
}

test('rankLinkCandidates orders by matching part, then symptom, then the later time point', () => {
  const records = [
    createRecord('plain'),
    createRecord('later', { timePoint: 'preMoveOut' }),
    createRecord('damaged', { symptom: 'dirt' }),
    createRecord('wall', { roomPart: 'wall' }),
  ];
  expect(rankLinkCandidates(records, LOCATION, 'wall').map(({ id }) => id)).toEqual([
    'wall',
    'damaged',
    'later',
    'plain',
  ]);
});

test('rankLinkCandidates omits records of another room or of the same time point', () => {
  const records = [
    createRecord('bath', { roomId: 'bath' }),
    createRecord('charge', { timePoint: 'postBilling' }),
  ];
  expect(rankLinkCandidates(records, LOCATION, null)).toEqual([]);
});

test('selectLinkedRecords selects none of several links before move-out', () => {
  expect(selectLinkedRecords([createRecord('a'), createRecord('b')], ['a', 'b'], 'preMoveOut')).toEqual([]);
});
