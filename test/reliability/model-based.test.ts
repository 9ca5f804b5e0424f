import fc from 'fast-check';

import { TIME_POINTS } from '@/domain/time-point';

import { canLink, type Model } from './model';
import {
  addRecordOperation,
  backupOperation,
  createResidenceOperation,
  deleteRecordsOperation,
  deleteResidenceOperation,
  editRecordOperation,
  getStepTime,
  importPhotosOperation,
  moveRecordOperation,
  restoreOperation,
  takeShotOperation,
  type ModelBackup,
} from './operations';
import { SimulatedPhone, type Operation } from './simulated-phone';

const RUN_COUNT = 200;
const STEPS_PER_RUN = 50;

const OPERATION_WEIGHTS = {
  createResidence: 1,
  deleteResidence: 1,
  addRecord: 4,
  editRecord: 3,
  moveRecord: 2,
  deleteRecords: 3,
  takeShot: 2,
  importPhotos: 1,
  backup: 1,
  restore: 2,
};

// Few rooms and few distinct photos make links and shared files frequent.
const photoText = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  /** Selects the residence, the record and the backup, modulo their counts. */
  choice: fc.nat(59),
  roomKind: fc.constantFrom('kitchen', 'kitchen', null),
  timePoint: fc.constantFrom(...TIME_POINTS),
  photoTexts: fc.array(photoText, { maxLength: 2 }),
  removedPhotoCount: fc.nat(2),
  fault: fc.option(
    fc.record({ type: fc.constantFrom('error', 'exit'), pointIndex: fc.oneof(fc.nat(10), fc.nat(70)) }),
    { freq: 2 },
  ),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A step that lacks its residence creates one, and a step that lacks its record or its backup adds a record. */
function createOperation(step: Step, time: Date, model: Model, backups: ModelBackup[]): Operation {
  const { name, roomKind, timePoint, photoTexts } = step;
  const choose = <Item>(items: Item[]): Item | undefined => items[step.choice % items.length];
  const [residenceKey, record, backup] = [
    choose(model.residenceKeys),
    choose(model.records),
    choose(backups),
  ];

  if (name === 'restore' && backup) return restoreOperation(time, backup);
  if (name === 'createResidence' || residenceKey === undefined) return createResidenceOperation(time);

  const location = { residenceKey, roomKind, timePoint };
  if (name === 'deleteResidence') return deleteResidenceOperation(time, residenceKey);
  if (name === 'backup') return backupOperation(time, (bytes) => backups.push({ bytes, model }));
  if (name === 'takeShot') return takeShotOperation(time, location);
  if (name === 'importPhotos')
    return importPhotosOperation(time, { location, photoTexts: ['a', ...photoTexts] });
  if (name === 'editRecord' && record)
    return editRecordOperation(time, record, step.removedPhotoCount, photoTexts);
  if (name === 'moveRecord' && record) return moveRecordOperation(time, record, location);
  if (name === 'deleteRecords' && record) return deleteRecordsOperation(time, [record.key]);

  const earlierRecordKey = choose(model.records.filter((other) => canLink(location, other)))?.key;
  return addRecordOperation(time, { location, photoTexts, earlierRecordKey });
}

test('10,000 random operations with faults keep the database equal to the model and in agreement with the files', async () => {
  const faultCountsByName = new Map<string, number>();
  let operationCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN }),
      async (steps) => {
        const phone = await SimulatedPhone.create();
        const backups: ModelBackup[] = [];
        for (const [stepIndex, step] of steps.entries()) {
          const operation = createOperation(step, getStepTime(stepIndex), phone.model, backups);
          // `runOperation` asserts the invariants.
          const { hasFaultFired } = await phone.runOperation(operation, step.fault);
          operationCount += 1;
          if (hasFaultFired)
            faultCountsByName.set(operation.name, (faultCountsByName.get(operation.name) ?? 0) + 1);
        }
      },
    ),
    { seed: 20270111, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true },
  );

  expect(operationCount).toBeGreaterThanOrEqual(10_000);
  expect([...faultCountsByName.keys()].sort()).toEqual(Object.keys(OPERATION_WEIGHTS).sort());
  expect(Math.min(...faultCountsByName.values())).toBeGreaterThanOrEqual(50);
}, 600_000);
