import { Mutex } from 'async-mutex';
import type { Result } from 'neverthrow';

import { openDatabase, type OpenDatabaseError } from '@/database/open-database';
import { createCaptureQueueState } from '@/services/capture-queue-state';
import type { DeviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';

/** Opens the database, which stays open until the process ends. */
export async function startServices(
  deviceServices: DeviceServices,
  notifyCommit: () => void,
): Promise<Result<Services, OpenDatabaseError>> {
  const connection = await openDatabase(deviceServices);
  return connection.map(({ database }) => ({
    ...deviceServices,
    captureQueue: createCaptureQueueState(),
    database,
    notifyCommit,
    photoFileMutex: new Mutex(),
    reportMutex: new Mutex(),
  }));
}
