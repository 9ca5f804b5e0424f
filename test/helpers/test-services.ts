import { startServices } from '@/features/startup/start-services';
import type { Services } from '@/services/services';

import type { FakeDevice } from '../fakes/fake-device';
import { createFakeDevice } from './fake-device';

export type TestServices = { device: FakeDevice; services: Services };

/** Opens and migrates the database of `device`. Runs no launch task. Call it again after a restart. */
export async function createTestServices(device: FakeDevice = createFakeDevice()): Promise<TestServices> {
  const result = await startServices(device.getServices(), () => {});
  if (result.isErr())
    throw new Error(`startServices failed: ${result.error.type}`, { cause: result.error.cause });
  return { device, services: result.value };
}
