import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { TextField } from '@/components/text-field';
import { useIsLargeText } from '@/components/theme';
import { MAX_MEMO_LENGTH } from '@/domain/condition-record';
import type { RecordTextErrors, RecordTexts } from '@/domain/record-texts';
import { getClaimAmountErrorMessage, getTextErrorMessage } from '@/i18n/labels';

export type RecordTextName = keyof RecordTexts;

type TextFieldProps = ComponentProps<typeof TextField>;

type RecordTextInputProps = Partial<TextFieldProps> & { name: RecordTextName; value: string };

/** The text field for `name`, with its label, keypad and unit. */
export function RecordTextInput({ name, ...fieldProps }: RecordTextInputProps): ReactElement {
  const { t } = useTranslation();
  const labelPosition = useIsLargeText() ? 'above' : 'inside';
  switch (name) {
    case 'claimItemName':
      return (
        <TextField
          label={t('recordEditor.itemName')}
          labelPosition={labelPosition}
          placeholder={t('recordEditor.itemNamePlaceholder')}
          returnKeyType="done"
          {...fieldProps}
        />
      );
    case 'claimAmountText':
      return (
        <TextField
          label={t('terms.claimAmount')}
          labelPosition={labelPosition}
          placeholder={t('recordEditor.optional')}
          inputMode="numeric"
          trailing={
            fieldProps.value !== '' && (
              <AppText aria-hidden color="textSecondary">
                {t('recordEditor.yenUnit')}
              </AppText>
            )
          }
          {...fieldProps}
        />
      );
    case 'memo':
      return (
        <TextField
          label={t('terms.memo')}
          labelPosition="hidden"
          placeholder={t('recordEditor.memoPlaceholder')}
          multiline
          lengthLimit={MAX_MEMO_LENGTH}
          {...fieldProps}
        />
      );
  }
}

export function getRecordTextMessages(
  t: TFunction,
  errors: RecordTextErrors,
): Partial<Record<RecordTextName, string>> {
  const { claimItemName, claimAmountText, memo } = errors;
  return {
    claimItemName:
      claimItemName &&
      (claimItemName.type === 'empty' ? t('billEntry.itemNameEmpty') : getTextErrorMessage(t, claimItemName)),
    claimAmountText: claimAmountText && getClaimAmountErrorMessage(t, claimAmountText),
    memo: memo && getTextErrorMessage(t, memo),
  };
}
