import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { navigateBack } from '@/components/navigate-back';
import { useConfirmation } from '@/components/use-confirmation';
import { useFeedback } from '@/components/use-feedback';
import { getRecordDraftKey } from '@/domain/draft-key';
import type { RecordDraft } from '@/domain/record-draft';
import type { RecordForm } from '@/domain/record-form';
import { useDraftSession, type DraftSession } from '@/features/drafts/use-draft-session';
import { useServices } from '@/services/services-context';

import { deleteEditedRecord } from './delete-edited-record';
import { saveRecordDraft, type SaveRecordError } from './save-record-draft';

type RecordEditor = {
  form: UseFormReturn<RecordForm>;
  session: DraftSession;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** True from a successful save or deletion until the screen unmounts. */
  isClosing: boolean;
  scrollToPhotos(): void;
  saveRecord(): Promise<void>;
  deleteRecord(): Promise<void>;
};

export function useRecordEditor(draft: RecordDraft): RecordEditor {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useFeedback();
  const form = useForm<RecordForm>({ defaultValues: draft.form, mode: 'onTouched' });
  const session = useDraftSession(
    { key: getRecordDraftKey(draft.target), residenceId: draft.residenceId },
    draft,
  );
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  // Validation is asynchronous, so both presses of a double tap can reach `saveValues` before the next render.
  const isSavedRef = useRef(false);
  const [isClosing, setIsClosing] = useState(false);

  const storeValues = useEffectEvent((values: RecordForm) =>
    session.updateContent({ ...draft, form: { ...values } }),
  );
  const { subscribe } = form;
  useEffect(() => {
    if (isClosing) return;
    return subscribe({ formState: { values: true }, callback: ({ values }) => storeValues(values) });
  }, [subscribe, isClosing]);

  // Navigation waits for the render that removes the leave guard.
  useEffect(() => {
    if (isClosing) navigateBack();
  }, [isClosing]);

  function closeEditor(message: string): void {
    setIsClosing(true);
    showSuccess(message);
  }

  function scrollToPhotos(): void {
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function showSaveError(error: SaveRecordError): void {
    if (error.type === 'photosInProgress' || error.type === 'databaseFailed')
      return session.reportSaveProblem(error.type);
    // The form has validated the text, so the error concerns the photos.
    services.haptics.playHaptic('error');
    scrollToPhotos();
  }

  function showTextErrors(errors: FieldErrors<RecordForm>): void {
    services.haptics.playHaptic('error');
    const isInBillFields =
      errors.claimItemName || (errors.claimAmountText && form.getValues('timePoint') === 'postBilling');
    // The message under one of the last fields lengthens the content, so the scroll waits for its layout.
    if (!isInBillFields) requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  function saveValues(values: RecordForm): void {
    if (isSavedRef.current) return;
    if (session.hasPhotosInProgress) return session.reportSaveProblem('photosInProgress');
    const result = saveRecordDraft(services, { ...draft, form: values });
    isSavedRef.current = result.isOk();
    result.match(() => closeEditor(t('recordEditor.saved')), showSaveError);
  }

  async function saveRecord(): Promise<void> {
    // `handleSubmit` focuses the first invalid field, and only a change of focus scrolls a field into view.
    Keyboard.dismiss();
    await form.handleSubmit(saveValues, showTextErrors)();
  }

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('recordEditor.deleteTitle'),
      message: t('recordEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    session.picker.cancelImport();
    deleteEditedRecord(services, draft.recordId).match(
      () => closeEditor(t('recordEditor.deleted')),
      () => showError(t('common.deleteFailed')),
    );
  }

  return { form, session, scrollRef, isClosing, scrollToPhotos, saveRecord, deleteRecord };
}
