import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Language } from '@/domain/language';

import { loadScenario, type Scenario } from '../../dev/scenarios/load-scenario';
import type { FakeDevice } from '../fakes/fake-device';
import { createFakeDevice } from './fake-device';

const DEMO_PHOTO_DIRECTORY = path.join(__dirname, '../../dev/public/demo-photos');

/** Returns a device with the data of the dev entry's `?scenario=`. */
export async function createScenarioDevice(
  scenario: Scenario,
  language: Language = 'en',
): Promise<FakeDevice> {
  const device = createFakeDevice();
  device.system.languageCode = language;
  await loadScenario(device, scenario, {
    language,
    readDemoPhoto: (photoName) => readFile(path.join(DEMO_PHOTO_DIRECTORY, `${photoName}.jpg`)),
  });
  return device;
}
