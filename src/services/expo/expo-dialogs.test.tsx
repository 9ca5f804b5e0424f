import { Alert } from 'react-native';

import type { Dialog } from '../user-interface';
import { expoDialogs } from './expo-dialogs';

const DIALOG: Dialog<string> = {
  title: 'Delete this record?',
  buttons: [
    { label: 'Cancel', value: 'cancel', style: 'cancel' },
    { label: 'Delete', value: 'delete', style: 'destructive' },
  ],
};

test('resolves with the value of the pressed button', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons?.find(({ text }) => text === 'Delete')?.onPress?.(),
    );
  expect(await expoDialogs.showDialog(DIALOG)).toBe('delete');
});

test('resolves with null when the dialog is dismissed', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());
  expect(await expoDialogs.showDialog(DIALOG)).toBeNull();
});
