import './system-ui.css';

import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps, Toaster } from '@/services/user-interface';

import type { OpenDialog } from '../../test/fakes/fake-user-interface';

const TOAST_DURATION_MS = 3000;

export const browserToaster: Toaster = {
  showToast(title, type) {
    document.querySelector('.system-toast')?.remove();
    const toast = document.createElement('div');
    Object.assign(toast, { className: `system-ui system-toast ${type}`, role: 'status', textContent: title });
    document.body.append(toast);
    setTimeout(() => toast.remove(), TOAST_DURATION_MS);
  },
};

export function BrowserDialog({ dialog }: { dialog: OpenDialog }): ReactElement {
  return (
    <SystemModal title={dialog.title} onDismiss={dialog.dismiss}>
      {dialog.message !== undefined && <p>{dialog.message}</p>}
      <footer>
        {dialog.buttons.map(({ label, style }) => (
          <button key={label} className={style} onClick={() => dialog.pressButton(label)}>
            {label}
          </button>
        ))}
      </footer>
    </SystemModal>
  );
}

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(props.initialDate);
  return (
    <SystemModal title={props.title} onDismiss={props.onCancel}>
      <input
        type="date"
        aria-label={props.title}
        value={date}
        onChange={(event) => setDate(event.target.value)}
      />
      <footer>
        <button onClick={props.onCancel}>{props.cancelLabel}</button>
        <button disabled={date === ''} onClick={() => props.onConfirm(date)}>
          {props.confirmLabel}
        </button>
      </footer>
    </SystemModal>
  );
}

type SystemModalProps = { title: string; onDismiss(): void; children: ReactNode };

/** React Native's Modal takes over the focus trap of a sheet that is already open. */
function SystemModal({ title, onDismiss, children }: SystemModalProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <div className="system-backdrop">
        <div role="alertdialog" aria-label={title} className="system-ui system-dialog">
          <h2>{title}</h2>
          {children}
        </div>
      </div>
    </Modal>
  );
}
