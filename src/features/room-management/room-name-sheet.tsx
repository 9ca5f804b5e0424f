import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { MAX_ROOM_NAME_LENGTH, type Room } from '@/domain/room';
import { parseRequiredText } from '@/domain/text';
import { useNameForm } from '@/features/data/use-name-form';
import { getRoomName } from '@/i18n/labels';
import { useServices } from '@/services/services-context';

import { renameRoom } from './room-commands';

type RoomNameSheetProps = {
  room: Room;
  onClose(): void;
  /** Adds a delete button. */
  onDelete?(): void;
};

export function RoomNameSheet({ room, onClose, onDelete }: RoomNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  // The kind's own name is stored as null, so that it keeps following the app's language.
  const kindName = getRoomName(t, { kind: room.kind, name: null });
  const { nameField, submitName, requestClose } = useNameForm(getRoomName(t, room), (typedName) =>
    parseRequiredText(typedName, MAX_ROOM_NAME_LENGTH)
      .andThen((name) => renameRoom(services, room.id, name === kindName ? null : name))
      .andTee(() => onClose()),
  );

  return (
    <Sheet
      title={t('roomManagement.rename')}
      onClose={() => requestClose(onClose)}
      footer={
        <>
          <Button label={t('common.save')} onPress={submitName} />
          {onDelete && (
            <Button label={t('roomManagement.delete')} icon={Trash} variant="danger" onPress={onDelete} />
          )}
        </>
      }
    >
      <TextField
        label={t('roomManagement.name')}
        {...nameField}
        lengthLimit={MAX_ROOM_NAME_LENGTH}
        autoFocus={onDelete === undefined}
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
