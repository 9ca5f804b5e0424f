import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Fault } from './fault-injector';
import type { ModelLocation, ModelRecord } from './model';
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

const DOCUMENT_PATH = path.join(__dirname, '../../docs/photo-lifecycle.md');

const getKey = (stepIndex: number): string => getStepTime(stepIndex).toISOString();
const kitchen: ModelLocation = { residenceKey: getKey(0), roomKind: 'kitchen', timePoint: 'moveIn' };
const otherKitchen: ModelLocation = { ...kitchen, residenceKey: getKey(1) };
const time = getStepTime(100);

const phones: Partial<Record<'populated' | 'partlyDeleted' | 'empty', SimulatedPhone>> = {};
let moveInRecord: ModelRecord;
let backup: ModelBackup;

// Two residences, a linked pair of records in the first, and one file that both residences use.
beforeAll(async () => {
  const phone = await SimulatedPhone.create();
  const operations = [
    createResidenceOperation(getStepTime(0)),
    createResidenceOperation(getStepTime(1)),
    addRecordOperation(getStepTime(2), { location: kitchen, photoTexts: ['floor', 'shared'] }),
    addRecordOperation(getStepTime(3), {
      location: { ...kitchen, timePoint: 'preMoveOut' },
      photoTexts: ['retake'],
      earlierRecordKey: getKey(2),
    }),
    addRecordOperation(getStepTime(4), { location: otherKitchen, photoTexts: ['shared'] }),
    backupOperation(getStepTime(5), (bytes) => (backup = { bytes, model: phone.model })),
  ];
  for (const operation of operations) await phone.runOperation(operation);
  [moveInRecord] = phone.model.records as [ModelRecord];

  phones.populated = phone;
  phones.partlyDeleted = await SimulatedPhone.create(phone);
  await phones.partlyDeleted.runOperation(deleteResidenceOperation(getStepTime(6), getKey(0)));
});

type Scenario = { name: string; createOperation(): Operation; phoneName?: keyof typeof phones };

const SCENARIOS: Scenario[] = [
  {
    name: 'Save a new record',
    createOperation: () => addRecordOperation(time, { location: kitchen, photoTexts: ['new', 'shared'] }),
  },
  { name: 'Edit a record', createOperation: () => editRecordOperation(time, moveInRecord, 2, ['new']) },
  { name: 'Move a record', createOperation: () => moveRecordOperation(time, moveInRecord, otherKitchen) },
  { name: 'Delete a record', createOperation: () => deleteRecordsOperation(time, [moveInRecord.key]) },
  { name: 'Delete a residence', createOperation: () => deleteResidenceOperation(time, getKey(0)) },
  { name: 'Take a photo', createOperation: () => takeShotOperation(time, kitchen) },
  {
    name: 'Import library photos',
    createOperation: () => importPhotosOperation(time, { location: kitchen, photoTexts: ['new', 'shared'] }),
  },
  { name: 'Save a backup', createOperation: () => backupOperation(time, () => {}) },
  {
    name: 'Restore on a new phone',
    createOperation: () => restoreOperation(time, backup),
    phoneName: 'empty',
  },
  {
    name: 'Restore beside other records',
    createOperation: () => restoreOperation(time, backup),
    phoneName: 'partlyDeleted',
  },
];

function createPhone({ phoneName = 'populated' }: Scenario): Promise<SimulatedPhone> {
  return SimulatedPhone.create(phones[phoneName]);
}

async function countFaultPoints(scenario: Scenario): Promise<number> {
  const { pointNames } = await (await createPhone(scenario)).runOperation(scenario.createOperation());
  return pointNames.length;
}

describe.each(SCENARIOS)('$name', (scenario) => {
  const { createOperation } = scenario;

  // `runOperation` asserts the invariants after the restart.
  test.each<Fault['type']>(['error', 'exit'])(
    'is applied whole or can be repeated after an %s at any fault point',
    async (type) => {
      const pointCount = await countFaultPoints(scenario);

      for (let pointIndex = 0; pointIndex < pointCount; pointIndex += 1) {
        const phone = await createPhone(scenario);
        const outcome = await phone.runOperation(createOperation(), { type, pointIndex }, true);
        const { isApplied } = outcome.isApplied ? outcome : await phone.runOperation(createOperation());

        expect({ pointIndex, hasFaultFired: outcome.hasFaultFired, isApplied }).toEqual({
          pointIndex,
          hasFaultFired: true,
          isApplied: true,
        });
      }
    },
  );
});

test('docs/photo-lifecycle.md states the current numbers of fault points', async () => {
  const actualCounts: Record<string, number> = {};
  for (const scenario of SCENARIOS) actualCounts[scenario.name] = await countFaultPoints(scenario);
  actualCounts.Total = Object.values(actualCounts).reduce((sum, count) => sum + count);

  const tableRows = readFileSync(DOCUMENT_PATH, 'utf8').matchAll(/^\| ([^|]+?) +\| +(\d+) +\|/gm);

  expect(Object.fromEntries(Array.from(tableRows, ([, name, count]) => [name, Number(count)]))).toEqual(
    actualCounts,
  );
});
