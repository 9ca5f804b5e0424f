import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigate-back';
import { useDiscardConfirmation } from '@/components/use-confirmation';
import { useFeedback } from '@/components/use-feedback';
import type { Residence } from '@/domain/residence';
import { areTenancyDatesOrdered, parseResidenceName, type ResidenceFields } from '@/domain/residence-fields';
import { getTextErrorMessage } from '@/i18n/labels';
import { useServices } from '@/services/services-context';

import { createResidence, editResidence } from './residence-commands';

const BLANK_FIELDS: ResidenceFields = { name: '', moveInDate: null, moveOutDate: null };

type ResidenceForm = {
  fields: ResidenceFields;
  nameError: string | null;
  datesError: string | null;
  hasSaveFailed: boolean;
  changeFields(changes: Partial<ResidenceFields>): void;
  saveResidence(): void;
  /** Leaves the screen without asking about unsaved changes. */
  closeForm(): void;
};

/** Edits `residence`, or adds one when it is null. Leaving with unsaved changes asks first. */
export function useResidenceForm(residence: Residence | null): ResidenceForm {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { showSuccess, showSaveError } = useFeedback();
  const { name, moveInDate, moveOutDate } = residence ?? BLANK_FIELDS;
  const [fields, setFields] = useState<ResidenceFields>({ name, moveInDate, moveOutDate });
  const [nameError, setNameError] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isClosedRef = useRef(false);
  const areDatesOrdered = areTenancyDatesOrdered(fields);
  const hasChanges =
    fields.name.trim() !== name || fields.moveInDate !== moveInDate || fields.moveOutDate !== moveOutDate;

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave = isClosedRef.current || (await confirmDiscard());
    if (canLeave) navigation.dispatch(data.action);
  });

  function changeFields(changes: Partial<ResidenceFields>): void {
    setFields({ ...fields, ...changes });
    if (changes.name !== undefined) setNameError(null);
  }

  function closeForm(): void {
    isClosedRef.current = true;
    navigateBack();
  }

  function saveResidence(): void {
    if (isClosedRef.current) return;
    const parsedName = parseResidenceName(fields.name);
    if (parsedName.isErr()) setNameError(getTextErrorMessage(t, parsedName.error));
    if (parsedName.isErr() || !areDatesOrdered) {
      services.haptics.playHaptic('error');
      return;
    }

    const validFields = { ...fields, name: parsedName.value };
    const result = residence
      ? editResidence(services, residence.id, validFields)
      : createResidence(services, validFields);
    setHasSaveFailed(result.isErr());
    if (result.isErr()) return showSaveError();
    showSuccess(t('residence.saved'));
    closeForm();
  }

  return {
    fields,
    nameError,
    datesError: areDatesOrdered ? null : t('residence.datesOutOfOrder'),
    hasSaveFailed,
    changeFields,
    saveResidence,
    closeForm,
  };
}
