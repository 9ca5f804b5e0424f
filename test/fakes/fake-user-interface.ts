import { useEffect } from 'react';

import type { DatePickerProps, Dialog, Dialogs, Haptics, Toaster } from '@/services/user-interface';

const MAX_DIALOG_BUTTON_COUNT = 3;

export type Toast = { title: string; type: Parameters<Toaster['showToast']>[1] };

export type FakeToaster = Toaster & { toasts: Toast[] };

export function createFakeToaster(): FakeToaster {
  const toasts: Toast[] = [];
  return { toasts, showToast: (title, type) => void toasts.push({ title, type }) };
}

export type FakeHaptics = Haptics & { playedTypes: Parameters<Haptics['playHaptic']>[0][] };

export function createFakeHaptics(): FakeHaptics {
  const playedTypes: FakeHaptics['playedTypes'] = [];
  return { playedTypes, playHaptic: (type) => void playedTypes.push(type) };
}

export type OpenDialog = Dialog<unknown> & {
  pressButton(label: string): void;
  dismiss(): void;
};

export type FakeDialogs = Dialogs & {
  /** The unanswered dialogs, oldest first. */
  openDialogs: OpenDialog[];
  shownDialogs: Dialog<unknown>[];
  /** Calls `listener` when a dialog opens or closes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
};

export function createFakeDialogs(): FakeDialogs {
  const listeners = new Set<() => void>();

  function setOpenDialogs(openDialogs: OpenDialog[]): void {
    dialogs.openDialogs = openDialogs;
    listeners.forEach((listener) => listener());
  }

  const dialogs: FakeDialogs = {
    openDialogs: [],
    shownDialogs: [],
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    showDialog<Value>(dialog: Dialog<Value>) {
      if (dialog.buttons.length > MAX_DIALOG_BUTTON_COUNT) {
        throw new Error(
          `dialog has ${dialog.buttons.length} buttons; Android shows ${MAX_DIALOG_BUTTON_COUNT}`,
        );
      }
      dialogs.shownDialogs.push(dialog);

      return new Promise<Value | null>((resolve) => {
        function closeDialog(value: Value | null): void {
          setOpenDialogs(dialogs.openDialogs.filter((other) => other !== openDialog));
          resolve(value);
        }
        const openDialog: OpenDialog = {
          ...dialog,
          pressButton(label) {
            const button = dialog.buttons.find((candidate) => candidate.label === label);
            if (button === undefined) {
              const labels = dialog.buttons.map((candidate) => candidate.label).join(', ');
              throw new Error(`Dialog "${dialog.title}" has no button "${label}"; its labels are ${labels}`);
            }
            closeDialog(button.value);
          },
          dismiss: () => closeDialog(null),
        };
        setOpenDialogs([...dialogs.openDialogs, openDialog]);
      });
    },
  };
  return dialogs;
}

export type FakeDatePicker = {
  /** The props of the mounted picker, or null when none is mounted. */
  openProps: DatePickerProps | null;
  View(props: DatePickerProps): null;
};

export function createFakeDatePicker(): FakeDatePicker {
  function setOpenProps(props: DatePickerProps | null): void {
    datePicker.openProps = props;
  }

  function FakeDatePickerView(props: DatePickerProps): null {
    // React Compiler moves callbacks to module scope, where the functions of this closure do not exist.
    'use no memo';
    useEffect(() => {
      setOpenProps(props);
      return () => setOpenProps(null);
    }, [props]);
    return null;
  }

  const datePicker: FakeDatePicker = { openProps: null, View: FakeDatePickerView };
  return datePicker;
}
