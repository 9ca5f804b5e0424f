import { openDatabase } from '@/database/open-database';
import { queueFileDeletions } from '@/database/pending-file-deletions';
import { getPhoto } from '@/database/photos';
import { getPhotoFileUri } from '@/domain/photo-file';
import type { Database } from '@/services/database-driver';

import type { FakeDevice } from '../../test/fakes/fake-device';
import { CROWDED_TENANCIES } from './crowded-tenancies';
import { DEMO_TENANCY } from './demo-tenancy';
import { seedTenancies, type SeedOptions, type Tenancy } from './seed-tenancies';

export const SCENARIOS = [
  'empty',
  'fresh',
  'moveIn',
  'demo',
  'crowded',
  'noRooms',
  'faulty',
  'damagedDatabase',
] as const;
export type Scenario = (typeof SCENARIOS)[number];

const MOVE_IN_DAY = '2023-03-28T11:30:00';
const DAY_AFTER_BILL = '2027-04-12T10:00:00';

const FRESH_TENANCY: Tenancy = {
  ...DEMO_TENANCY,
  moveOutDate: null,
  selectedTimePoint: 'moveIn',
  records: [],
};
const MOVE_IN_TENANCY: Tenancy = {
  ...FRESH_TENANCY,
  records: DEMO_TENANCY.records.filter(({ timePoint, time }) => timePoint === 'moveIn' && time < MOVE_IN_DAY),
};

const SCENARIO_DATA: Record<Exclude<Scenario, 'empty'>, { currentTime: string; tenancies: Tenancy[] }> = {
  fresh: { currentTime: MOVE_IN_DAY, tenancies: [FRESH_TENANCY] },
  moveIn: { currentTime: MOVE_IN_DAY, tenancies: [MOVE_IN_TENANCY] },
  noRooms: { currentTime: MOVE_IN_DAY, tenancies: [{ ...FRESH_TENANCY, rooms: [] }] },
  demo: { currentTime: DAY_AFTER_BILL, tenancies: [DEMO_TENANCY] },
  faulty: { currentTime: DAY_AFTER_BILL, tenancies: [DEMO_TENANCY] },
  crowded: { currentTime: DAY_AFTER_BILL, tenancies: CROWDED_TENANCIES },
  damagedDatabase: { currentTime: DAY_AFTER_BILL, tenancies: [MOVE_IN_TENANCY] },
};

/** Fills a new `device` with the scenario's rows and photo files, and sets its clock to the scenario's day. */
export async function loadScenario(
  device: FakeDevice,
  scenario: Scenario,
  options: SeedOptions,
): Promise<void> {
  if (scenario === 'empty') return;
  const { currentTime, tenancies } = SCENARIO_DATA[scenario];
  device.system.setCurrentTime(currentTime);

  const result = await openDatabase(device);
  if (result.isErr())
    throw new Error(`openDatabase failed: ${result.error.type}`, { cause: result.error.cause });
  const connection = result.value;
  await seedTenancies({ ...device, database: connection.database }, tenancies, options);
  if (scenario === 'faulty') addFaults(device, connection.database);
  connection.close();
  if (scenario === 'damagedDatabase') device.databaseDriver.damageFile();
}

/** Removes the file of one photo, and queues a file whose deletion fails until `shouldFailDeletion` is reset. */
function addFaults({ fileStorage }: FakeDevice, database: Database): void {
  const photo = getPhoto(database, 'floor-in-1');
  if (photo !== null) fileStorage.deleteFile(fileStorage.getDocumentUri(photo.fileUri));

  const fileUri = getPhotoFileUri('0'.repeat(64));
  fileStorage.writeText(fileStorage.getDocumentUri(fileUri), 'The photo of a deleted record');
  queueFileDeletions(database, [{ fileUri }]);
  fileStorage.shouldFailDeletion = true;
}
