import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { spacing } from '@/components/theme';
import { useConfirmation } from '@/components/use-confirmation';
import type { BillLine } from '@/domain/bill';
import { BILL_PRESETS } from '@/domain/bill-preset';
import type { Room } from '@/domain/room';
import { RecordTextInput, type RecordTextName } from '@/features/record-editor/record-text-input';

import { listLineMessages } from './line-messages';
import { LinkStrip } from './link-strip';
import { RoomChoice } from './room-choice';
import type { OpenLine } from './use-bill-form';

type LineFormProps = {
  line: BillLine;
  openLine: OpenLine;
  residenceId: string;
  rooms: readonly Room[];
  onChange(changes: Partial<BillLine>): void;
  onRemove(): void;
};

export function LineForm({
  line,
  openLine,
  residenceId,
  rooms,
  onChange,
  onRemove,
}: LineFormProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const amountRef = useRef<TextInput>(null);
  const [focusedName, setFocusedName] = useState(openLine.focusedName);
  const [isMemoShown, setIsMemoShown] = useState(line.memo !== '' || !line.hasAmountField);
  const [blurredNames, setBlurredNames] = useState<RecordTextName[]>([]);
  const messages = listLineMessages(t, line).filter(
    ({ name }) => openLine.showsAllErrors || blurredNames.includes(name),
  );

  function getInputProps(name: RecordTextName): ComponentProps<typeof RecordTextInput> {
    return {
      name,
      value: line[name],
      autoFocus: name === focusedName,
      errorMessage: messages.find((message) => message.name === name)?.message,
      onChangeText: (text) => onChange({ [name]: text }),
      onBlur: () => setBlurredNames([...blurredNames, name]),
    };
  }

  // The form never shows the part, so a line that is renamed to another item must not keep it.
  function renameItem(claimItemName: string): void {
    const preset = BILL_PRESETS.find(({ name }) => claimItemName.includes(t(`billEntry.preset.${name}`)));
    onChange({ claimItemName, roomPart: preset?.roomPart ?? null });
  }

  function showMemo(): void {
    setIsMemoShown(true);
    setFocusedName('memo');
  }

  async function removeLine(): Promise<void> {
    const hasTypedText = `${line.claimAmountText}${line.memo}`.trim() !== '';
    if (
      !hasTypedText ||
      (await requestConfirmation({
        title: t('billEntry.removeLineTitle'),
        confirmLabel: t('billEntry.removeLine'),
      }))
    )
      onRemove();
  }

  return (
    <Card background="muted" style={styles.card}>
      <RecordTextInput
        {...getInputProps('claimItemName')}
        onChangeText={renameItem}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => amountRef.current?.focus()}
      />
      {line.hasAmountField && (
        <RecordTextInput
          {...getInputProps('claimAmountText')}
          ref={amountRef}
          label={t('billEntry.amount')}
          placeholder={t('billEntry.amountPlaceholder')}
        />
      )}
      {isMemoShown && (
        <RecordTextInput
          {...getInputProps('memo')}
          placeholder={t(line.hasAmountField ? 'terms.memo' : 'billEntry.noteOnlyPlaceholder')}
        />
      )}
      <RoomChoice
        rooms={rooms}
        roomId={line.roomId}
        isInitiallyOpen={openLine.isRoomAsked}
        onChange={(roomId) => onChange({ roomId, earlierRecordIds: [] })}
      />
      <LinkStrip
        line={line}
        residenceId={residenceId}
        onChange={(earlierRecordIds) => onChange({ earlierRecordIds })}
      />
      <View style={styles.actions}>
        <Button
          label={t('billEntry.removeLine')}
          icon={Trash}
          variant="plain"
          isCompact
          style={styles.action}
          onPress={() => void removeLine()}
        />
        {!isMemoShown && (
          <Button
            label={t('billEntry.addMemo')}
            icon={NotebookPen}
            variant="plain"
            isCompact
            style={styles.action}
            onPress={showMemo}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  action: { paddingHorizontal: spacing.xs },
});
