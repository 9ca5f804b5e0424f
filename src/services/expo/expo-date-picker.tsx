import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Modal, Platform, PlatformColor, Pressable, StyleSheet, Text, View } from 'react-native';

import { toLocalDate, type LocalDate } from '@/domain/date-time';

import type { DatePickerProps } from '../user-interface';

export function ExpoDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosDateModal {...props} />;
}

/** The library's component reopens the dialog whenever a callback changes, which resets the user's choice. */
function AndroidDateDialog({
  initialDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(toLocalDate(date)));
  const cancelDialog = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(initialDate),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate, confirmLabel, cancelLabel]);

  return null;
}

/** The iOS picker is an inline view with no buttons. Only its `spinner` display follows `locale`. */
function IosDateModal(props: DatePickerProps): ReactElement {
  const { initialDate, title, confirmLabel, cancelLabel, locale, onConfirm, onCancel } = props;
  const [selectedDate, setSelectedDate] = useState(() => toLocalNoon(initialDate));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View
          aria-modal
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, { backgroundColor: PlatformColor('secondarySystemGroupedBackground') }]}
        >
          <Text role="heading" style={[styles.title, { color: PlatformColor('label') }]}>
            {title}
          </Text>
          <DateTimePicker
            mode="date"
            display="spinner"
            locale={locale}
            value={selectedDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={[styles.buttonRow, { borderTopColor: PlatformColor('separator') }]}>
            <IosDialogButton label={cancelLabel} onPress={onCancel} />
            <IosDialogButton
              label={confirmLabel}
              isPreferred
              onPress={() => onConfirm(toLocalDate(selectedDate))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

type IosDialogButtonProps = { label: string; isPreferred?: boolean; onPress(): void };

function IosDialogButton({ label, isPreferred = false, onPress }: IosDialogButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text
        style={[styles.buttonLabel, isPreferred && styles.preferredLabel, { color: PlatformColor('label') }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** A date-only string parses as UTC, and local midnight may not exist on a daylight saving day. */
function toLocalNoon(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  dialog: { width: '100%', maxWidth: 344, alignItems: 'center', borderRadius: 18, overflow: 'hidden' },
  title: { paddingHorizontal: 16, paddingTop: 16, fontSize: 17, fontWeight: '700', textAlign: 'center' },
  buttonRow: { flexDirection: 'row', alignSelf: 'stretch', borderTopWidth: StyleSheet.hairlineWidth },
  button: { flex: 1, minHeight: 52, padding: 8, justifyContent: 'center' },
  pressed: { opacity: 0.5 },
  buttonLabel: { fontSize: 17, textAlign: 'center' },
  preferredLabel: { fontWeight: '700' },
});
