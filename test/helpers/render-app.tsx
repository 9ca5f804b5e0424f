import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import type { LocalDate } from '@/domain/date-time';
import type { Language } from '@/domain/language';
import { AppProviders } from '@/features/startup/app-providers';

import type { FakeDevice } from '../fakes/fake-device';
import { createFakeDevice } from './fake-device';

type RenderAppOptions = {
  device?: FakeDevice;
  url?: string;
  /** The language of the phone, English by default. */
  language?: Language;
};

/** Launches the real app on `device` under fake timers, and waits until it hides the splash screen. */
export async function renderApp(options: RenderAppOptions = {}): Promise<{ device: FakeDevice }> {
  const { device = createFakeDevice(), url = '/', language } = options;
  if (language !== undefined) device.system.languageCode = language;
  device.system.isSplashScreenVisible = true;
  const services = device.getServices();

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return <AppProviders services={services}>{children}</AppProviders>;
  }

  renderRouter('./src/app', { initialUrl: url, wrapper: Providers });
  await waitFor(() => {
    if (device.system.isSplashScreenVisible) throw new Error('The app did not call system.hideSplashScreen');
  });
  await advanceTime(0);
  return { device };
}

/** Kills the process: running work and timers stop, and no cleanup reaches a file or the database. */
export function exitApp(device: FakeDevice): void {
  device.restart();
  screen.unmount();
  jest.clearAllTimers();
}

/** Kills the process and launches the app again on the same data. */
export async function restartApp(device: FakeDevice, url = '/'): Promise<void> {
  exitApp(device);
  await renderApp({ device, url });
}

/** Advances the fake timers and renders the result. 0 lets the promises that are in progress settle. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for a dialog and presses its button `label`. */
export async function answerDialog(device: FakeDevice, label: string): Promise<void> {
  const dialog = await waitForValue('an open dialog', () => device.dialogs.openDialogs[0]);
  await act(async () => dialog.pressButton(label));
}

/** Waits for the date picker and confirms `date`. */
export async function pickDate(device: FakeDevice, date: LocalDate): Promise<void> {
  const props = await waitForValue('an open date picker', () => device.datePicker.openProps);
  await act(async () => props.onConfirm(date));
}

export async function waitForToast(device: FakeDevice, title: string): Promise<void> {
  await waitFor(() => expect(device.toaster.toasts.map((toast) => toast.title)).toContain(title));
}

function waitForValue<Value>(description: string, getValue: () => Value | null | undefined): Promise<Value> {
  return waitFor(() => {
    const value = getValue();
    if (value === null || value === undefined) throw new Error(`Expected ${description}, but there is none`);
    return value;
  });
}
