import type { Result } from 'neverthrow';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation } from '@/components/use-confirmation';
import { useFeedback } from '@/components/use-feedback';
import type { DatabaseError } from '@/database/transaction';
import type { TextError } from '@/domain/text';
import { getTextErrorMessage } from '@/i18n/labels';

type NameForm = {
  /** Props for the `TextField`. */
  nameField: { value: string; errorMessage: string | null; onChangeText(text: string): void };
  submitName(): void;
  /** Calls `close`, after asking when the name was changed. */
  requestClose(close: () => void): Promise<void>;
};

/** State of a form that stores one name. After `saveName` succeeds, further submissions are ignored. */
export function useNameForm(
  initialName: string,
  saveName: (typedName: string) => Result<unknown, TextError | DatabaseError>,
): NameForm {
  const { t } = useTranslation();
  const { showSaveError } = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const [typedName, setTypedName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSavedRef = useRef(false);

  function changeName(text: string): void {
    setTypedName(text);
    setErrorMessage(null);
  }

  function showError(error: TextError | DatabaseError): void {
    if (error.type === 'databaseFailed') {
      showSaveError();
      setErrorMessage(t('common.saveFailedHint'));
    } else {
      setErrorMessage(getTextErrorMessage(t, error));
    }
  }

  function submitName(): void {
    if (isSavedRef.current) return;
    isSavedRef.current = saveName(typedName).orTee(showError).isOk();
  }

  async function requestClose(close: () => void): Promise<void> {
    if (typedName.trim() === initialName || (await confirmDiscard())) close();
  }

  return {
    nameField: { value: typedName, errorMessage, onChangeText: changeName },
    submitName,
    requestClose,
  };
}
