import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { InlineMessage } from '@/components/inline-message';
import { ChipGroup, OptionChip } from '@/components/option-chip';
import { SectionLabel } from '@/components/section-label';
import { Sheet } from '@/components/sheet';
import { getRoomIcon } from '@/components/term-icons';
import { TextField } from '@/components/text-field';
import { useFeedback } from '@/components/use-feedback';
import { MAX_ROOM_NAME_LENGTH, ROOM_KINDS, type Room, type RoomKind } from '@/domain/room';
import { parseOptionalText } from '@/domain/text';
import { createUniqueName } from '@/domain/unique-name';
import { useNameForm } from '@/features/data/use-name-form';
import { getRoomName } from '@/i18n/labels';
import { useServices } from '@/services/services-context';

import { addRoom } from './room-commands';

type AddRoomSheetProps = { residenceId: string; existingRooms: readonly Room[]; onClose(): void };

export function AddRoomSheet({ residenceId, existingRooms, onClose }: AddRoomSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { showSuccess } = useFeedback();
  const [kind, setKind] = useState<RoomKind>('other');
  const kindName = getRoomName(t, { kind, name: null });
  const defaultName = createUniqueName(
    kindName,
    existingRooms.map((room) => getRoomName(t, room)),
  );
  const { nameField, submitName, requestClose } = useNameForm('', (typedName) =>
    parseOptionalText(typedName, MAX_ROOM_NAME_LENGTH)
      .map((name) => (name === '' ? defaultName : name))
      .andThen((name) => addRoom(services, { residenceId, kind, name: name === kindName ? null : name }))
      .andTee(() => {
        showSuccess(t('roomManagement.added'));
        onClose();
      }),
  );

  return (
    <Sheet
      title={t('roomManagement.add')}
      onClose={() => requestClose(onClose)}
      footer={<Button label={t('roomManagement.addAction')} onPress={submitName} />}
    >
      <TextField
        label={t('roomManagement.name')}
        {...nameField}
        placeholder={defaultName}
        lengthLimit={MAX_ROOM_NAME_LENGTH}
        returnKeyType="done"
      />
      <SectionLabel label={t('roomManagement.kind')} />
      <ChipGroup>
        {ROOM_KINDS.map((optionKind) => (
          <OptionChip
            key={optionKind}
            role="radio"
            label={t(`terms.roomKind.${optionKind}`)}
            icon={getRoomIcon({ kind: optionKind })}
            isSelected={optionKind === kind}
            onPress={() => setKind(optionKind)}
          />
        ))}
      </ChipGroup>
      <InlineMessage type="hint" message={t('roomManagement.kindHint')} />
    </Sheet>
  );
}
