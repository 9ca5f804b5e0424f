import { getLabelAfterShot, INITIAL_SHOT_LABEL } from './shot-label';

test('a Photo-only shot keeps its part', () => {
  expect(getLabelAfterShot({ ...INITIAL_SHOT_LABEL, roomPart: 'sink' }).roomPart).toBe('sink');
});

test('a part that was chosen for one symptom resets with it', () => {
  const label = { ...INITIAL_SHOT_LABEL, roomPart: 'floor', symptom: 'scratch' } as const;

  expect(getLabelAfterShot(label)).toEqual(INITIAL_SHOT_LABEL);
});

test('a part that was being photographed before the symptom stays selected', () => {
  const sinkLabel = getLabelAfterShot({ ...INITIAL_SHOT_LABEL, roomPart: 'sink' });

  expect(getLabelAfterShot({ ...sinkLabel, symptom: 'dirt', closeUpRecordId: 'record' })).toEqual(sinkLabel);
});
