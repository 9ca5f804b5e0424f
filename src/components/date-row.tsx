import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { toLocalDate, type LocalDate } from '@/domain/date-time';
import { formatDate, LOCALES } from '@/i18n/formatters';
import { useLanguage } from '@/i18n/use-language';
import { useServices } from '@/services/services-context';

import { IconButton } from './icon-button';
import { ListRow } from './list-row';
import { spacing, useColors } from './theme';

type DateRowProps = { label: string; date: LocalDate | null; onChange(date: LocalDate | null): void };

/** A ListGroup row for an optional date. */
export function DateRow({ label, date, onChange }: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const { DatePicker, system } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(pickedDate: LocalDate): void {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={styles.picker}>
        <ListRow
          type="picker"
          label={label}
          value={date === null ? t('common.notSet') : formatDate(date, language)}
          onPress={openPicker}
        />
      </View>
      {date !== null && (
        <IconButton
          icon={X}
          label={t('common.clearField', { field: label })}
          background="muted"
          size={28}
          style={styles.clearButton}
          onPress={() => onChange(null)}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          initialDate={date ?? toLocalDate(system.getCurrentTime())}
          title={label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          locale={LOCALES[language]}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  picker: { flex: 1 },
  clearButton: { marginRight: spacing.md },
});
