import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

/** Presses a button and renders the result, including the queries that its commit reloads. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1);
}
