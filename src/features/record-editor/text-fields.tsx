import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateRow } from '@/components/date-row';
import { ListGroup } from '@/components/list-group';
import type { RecordForm } from '@/domain/record-form';
import { parseRecordTexts } from '@/domain/record-texts';

import { getRecordTextMessages, RecordTextInput, type RecordTextName } from './record-text-input';

type FieldProps = { control: Control<RecordForm> };

/** Subscribes to its own value only, so that a keystroke re-renders nothing else. */
export function FormTextField({ control, name }: FieldProps & { name: RecordTextName }): ReactElement {
  const { t } = useTranslation();

  function validateText(_text: string, form: RecordForm): string | true {
    const texts = parseRecordTexts(form);
    return texts.isOk() || (getRecordTextMessages(t, texts.error)[name] ?? true);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateText } });
  return (
    <RecordTextInput
      ref={ref}
      name={name}
      value={value}
      errorMessage={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

/** The item name and the bill's date. An item name stays visible at another time point, because it titles the record. */
export function BillFields({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field: billedOn } = useController({ control, name: 'billedOn' });
  const isPostBilling = useWatch({ control, name: 'timePoint' }) === 'postBilling';
  const hasItemName = useWatch({ control, name: 'claimItemName', compute: (itemName) => itemName !== '' });
  // Without this state, deleting the last character would unmount the focused field.
  const [hadItemName, setHadItemName] = useState(hasItemName);
  if (hasItemName && !hadItemName) setHadItemName(true);
  return (
    <>
      {(isPostBilling || hadItemName) && <FormTextField control={control} name="claimItemName" />}
      {isPostBilling && (
        <>
          <FormTextField control={control} name="claimAmountText" />
          <ListGroup>
            <DateRow label={t('recordEditor.billedOn')} date={billedOn.value} onChange={billedOn.onChange} />
          </ListGroup>
        </>
      )}
    </>
  );
}
