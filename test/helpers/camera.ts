import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import type { CameraMode } from '../fakes/fake-camera';
import type { FakeDevice } from '../fakes/fake-device';
import { advanceTime, renderApp } from './render-app';

/** Launches the app in continuous capture at Move-in. */
export async function openCamera(device: FakeDevice, mode: CameraMode = 'normal'): Promise<void> {
  device.camera.mode = mode;
  await renderApp({ device, url: '/capture?timePoint=moveIn' });
}

/** Waits until a control of the camera is enabled, presses it and lets the work that it starts settle. */
export async function pressCameraControl(
  role: 'button' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  // Records sort by their creation time, so the clock must advance between two shots.
  await advanceTime(10);
}

export async function pressShutter(pressCount = 1): Promise<void> {
  for (let index = 0; index < pressCount; index += 1) await pressCameraControl('button', 'Shutter');
}

export async function shootFloorScratch(): Promise<void> {
  await pressCameraControl('radio', /^Floor/);
  await pressCameraControl('radio', 'Scratch');
  await pressShutter();
}

/** Notifies the listeners that React Native's AppState mock has recorded. */
export async function changeAppState(state: AppStateStatus): Promise<void> {
  await act(async () => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === 'change') listener(state);
    }
  });
  await advanceTime(0);
}
