import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

/** Presses a control and renders the result, including the queries that its commit reloads. */
export async function pressControl(
  role: 'button' | 'checkbox' | 'radio',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(1);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
