import fc from 'fast-check';

import { findFirstStep, findNextStep, getRoomStep, type RetakeStatus, type RoomPlan } from './capture-plan';

function createPlan(id: string, statuses: RetakeStatus[], isRecorded = false): RoomPlan {
  return {
    room: { id, residenceId: 'residence', name: null, kind: 'other', sortOrder: 0 },
    references: statuses.map((status, index) => ({ photoId: `${id}-${index}`, roomPart: null, status })),
    isRecorded,
    coveredParts: [],
  };
}

/** Returns each step's reference photo, or its room in continuous capture. */
function listSteps(plans: RoomPlan[]): (string | null)[] {
  const steps = [];
  for (let step = findFirstStep(plans); step !== null; step = findNextStep(plans, step)) {
    steps.push(step.referencePhotoId ?? step.roomId);
  }
  return steps;
}

test('continuous capture visits the unrecorded rooms', () => {
  expect(listSteps([createPlan('a', [], true), createPlan('b', []), createPlan('c', [])])).toEqual([
    'b',
    'c',
  ]);
});

test('a room with no move-in photo is one continuous step between the retakes', () => {
  const plans = [createPlan('a', ['remaining']), createPlan('b', []), createPlan('c', ['remaining'])];

  expect(listSteps(plans)).toEqual(['a-0', 'b', 'c-0']);
});

test('a run visits each remaining photo once, in order, or the skipped ones when none remains', () => {
  const statuses = fc.array(fc.constantFrom<RetakeStatus>('remaining', 'skipped', 'retaken'), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.array(statuses), (roomStatuses) => {
      const plans = roomStatuses.map((items, index) => createPlan(`room${index}`, items));
      const expectedStatus = roomStatuses.flat().includes('remaining') ? 'remaining' : 'skipped';
      const expectedReferences = plans
        .flatMap((plan) => plan.references)
        .filter(({ status }) => status === expectedStatus);

      expect(listSteps(plans)).toEqual(expectedReferences.map(({ photoId }) => photoId));
    }),
    { seed: 3 },
  );
});

test('a completely retaken room starts in continuous capture', () => {
  expect(getRoomStep(createPlan('a', ['retaken']))).toMatchObject({ roomId: 'a', referencePhotoId: null });
});
