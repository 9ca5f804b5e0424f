import type { LocalDate } from '@/domain/date-time';

export type Toaster = {
  /** Shows and announces a short title. Android truncates long text, so errors are also shown inline. */
  showToast(title: string, type: 'success' | 'error' | 'info'): void;
};

export type DialogButton<Value> = { label: string; value: Value; style?: 'cancel' | 'destructive' };

export type Dialog<Value> = {
  title: string;
  message?: string;
  /** At most three, which is Android's limit. The cancel button comes first. */
  buttons: DialogButton<Value>[];
};

export type Dialogs = {
  /** Shows a native alert. Resolves with the pressed button's value, or null when it is dismissed. */
  showDialog<Value>(dialog: Dialog<Value>): Promise<Value | null>;
};

export type DatePickerProps = {
  initialDate: LocalDate;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** A BCP 47 tag. Android ignores it and follows the system language. */
  locale: string;
  onConfirm(date: LocalDate): void;
  onCancel(): void;
};

export type Haptics = {
  playHaptic(type: 'shutter' | 'selection' | 'success' | 'error'): void;
};
