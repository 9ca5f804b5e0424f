import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './render-app';

/** Presses a control of the camera and lets the work that it starts settle. */
export async function pressControl(
  role: 'button' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  // Records sort by their creation time, so the clock must advance between two shots.
  await advanceTime(10);
}

export async function pressShutter(pressCount = 1): Promise<void> {
  for (let index = 0; index < pressCount; index += 1) await pressControl('button', 'Shutter');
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
