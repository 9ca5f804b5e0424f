import { useSyncExternalStore, type ReactElement } from 'react';

import { getDefaultLanguage } from '@/domain/language';
import { Root } from '@/root';

import type { FakeDevice } from '../../test/fakes/fake-device';
import type { FakeDialogs } from '../../test/fakes/fake-user-interface';
import { loadScenario } from '../scenarios/load-scenario';
import { createBrowserDevice } from './browser-device';
import { fetchBytes, getDemoPhotoUrl } from './browser-files';
import { setCameraPhoto } from './demo-camera-sensor';
import { emulateFontScale } from './font-scale';
import { applyFakeModes, parseParameters } from './parameters';
import { BrowserDatePicker, BrowserDialog, browserToaster } from './system-ui';

declare global {
  interface Window {
    /** For end-to-end tests, screenshot scenes and the browser's console. */
    fakeDevice: FakeDevice;
  }
}

/** The app on fakes. The URL's parameters are read once, so they and the data last until a reload. */
export async function createApp(): Promise<ReactElement> {
  const parameters = parseParameters(location.search);
  const language = parameters.language ?? getDefaultLanguage(navigator.language.slice(0, 2));
  const device = await createBrowserDevice();
  device.system.languageCode = language;

  await loadScenario(device, parameters.scenario, {
    language,
    selectedTimePoint: parameters.selectedTimePoint,
    readDemoPhoto: (photoName) => fetchBytes(getDemoPhotoUrl(photoName)),
  });
  applyFakeModes(device, parameters);
  setCameraPhoto(parameters.cameraPhoto);
  if (parameters.fontScale !== 1) emulateFontScale(parameters.fontScale);
  window.fakeDevice = device;

  return (
    <>
      <Root services={{ ...device.getServices(), DatePicker: BrowserDatePicker, toaster: browserToaster }} />
      <DialogHost dialogs={device.dialogs} />
    </>
  );
}

function DialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactElement | null {
  const dialog = useSyncExternalStore(dialogs.subscribe, () => dialogs.openDialogs[0]);
  return dialog === undefined ? null : <BrowserDialog dialog={dialog} />;
}
