import { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../user-interface';
import { ExpoDatePicker } from './expo-date-picker';

/** The props of the iOS view, or the options of the Android dialog. */
let mockPickerProps: AndroidNativeProps;

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default(props: AndroidNativeProps) {
    mockPickerProps = props;
    return null;
  },
  DateTimePickerAndroid: {
    open: (props: AndroidNativeProps) => (mockPickerProps = props),
    dismiss: jest.fn(),
  },
}));

function createProps(): DatePickerProps {
  return {
    initialDate: '2023-03-28',
    title: 'Move-in date',
    confirmLabel: 'Done',
    cancelLabel: 'Cancel',
    locale: 'en',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

/** Android reports the date when its dialog is confirmed; iOS reports every change, before the confirmation. */
function confirmDate(date: Date): void {
  act(() =>
    mockPickerProps.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date),
  );
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function cancelPicker(): void {
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  else mockPickerProps.onDismiss?.();
}

test('opens on initialDate in the local time zone', () => {
  render(<ExpoDatePicker {...createProps()} />);
  expect(mockPickerProps.value.toDateString()).toBe('Tue Mar 28 2023');
});

test('confirms the local calendar date', () => {
  const props = createProps();
  render(<ExpoDatePicker {...props} />);
  confirmDate(new Date(2027, 0, 1, 0, 30));
  expect(props.onConfirm).toHaveBeenCalledWith('2027-01-01');
});

test('reports a cancellation', () => {
  const props = createProps();
  render(<ExpoDatePicker {...props} />);
  cancelPicker();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('stays open when its parent passes new callbacks', () => {
  render(<ExpoDatePicker {...createProps()} />);
  jest.mocked(DateTimePickerAndroid.dismiss).mockClear();
  screen.rerender(<ExpoDatePicker {...createProps()} />);
  expect(DateTimePickerAndroid.dismiss).not.toHaveBeenCalled();
});
