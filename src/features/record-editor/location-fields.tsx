import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { InlineMessage } from '@/components/inline-message';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { OptionSheet } from '@/components/option-sheet';
import { getRoomOptions } from '@/components/room-options';
import { TimePointSwitcher } from '@/components/time-point-switcher';
import type { PhotoContent } from '@/domain/photo';
import type { RecordForm } from '@/domain/record-form';
import type { Room } from '@/domain/room';
import { getRoomParts, WHOLE_HOME_PARTS, type RoomPart } from '@/domain/room-part';
import { findTimePointMismatch } from '@/domain/time-point-mismatch';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { countLinksRemovedByMove } from '@/features/record-selection/move-condition-records';
import { getRoomName, getTimePointMismatchMessage } from '@/i18n/labels';
import { useLanguage } from '@/i18n/use-language';

import { LinkRow } from './link-row';
import type { EditorData } from './load-editor-data';

type LocationFieldsProps = {
  control: Control<RecordForm>;
  recordId: string;
  data: EditorData;
  photos: readonly PhotoContent[];
};

/** The time point, room, part and links, each with its hint. */
export function LocationFields({ control, recordId, data, photos }: LocationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openSheetName, setOpenSheetName] = useState<'room' | 'part' | null>(null);
  const { field: timePoint } = useController({ control, name: 'timePoint' });
  const { field: roomId } = useController({ control, name: 'roomId' });
  const { field: roomPart } = useController({ control, name: 'roomPart' });

  const { residence, rooms } = data;
  const destination = {
    room: { residenceId: residence.id, roomId: roomId.value },
    timePoint: timePoint.value,
  };
  const unlinkedCount = useDatabaseQuery(['linksRemovedByMove', recordId, destination], ({ database }) =>
    countLinksRemovedByMove(database, [recordId], destination),
  );
  const [mismatch] = photos.flatMap(
    (photo) => findTimePointMismatch(photo.takenAt, timePoint.value, residence) ?? [],
  );
  const findRoom = (id: string | null): Room | null => rooms.find((room) => room.id === id) ?? null;
  const getPartName = (part: RoomPart | null): string =>
    part === null ? t('common.notSet') : t(`terms.roomPart.${part}`);

  function openSheet(name: 'room' | 'part'): void {
    Keyboard.dismiss();
    setOpenSheetName(name);
  }

  function selectRoom(selectedRoomId: string | null): void {
    roomId.onChange(selectedRoomId);
    if (roomPart.value !== null && !listParts(findRoom(selectedRoomId)).includes(roomPart.value))
      roomPart.onChange(null);
  }

  return (
    <>
      <TimePointSwitcher value={timePoint.value} onChange={timePoint.onChange} />
      {mismatch && <InlineMessage type="hint" message={getTimePointMismatchMessage(t, mismatch, language)} />}
      <ListGroup>
        <ListRow
          type="picker"
          label={t('terms.room')}
          value={getRoomName(t, findRoom(roomId.value))}
          onPress={() => openSheet('room')}
        />
        <ListRow
          type="picker"
          label={t('terms.part')}
          value={getPartName(roomPart.value)}
          onPress={() => openSheet('part')}
        />
        <LinkRow control={control} recordId={recordId} residenceId={residence.id} />
      </ListGroup>
      {unlinkedCount > 0 && (
        <InlineMessage type="hint" message={t('recordEditor.unlinkHint', { count: unlinkedCount })} />
      )}
      {openSheetName === 'room' && (
        <OptionSheet
          title={t('terms.room')}
          options={getRoomOptions(t, rooms)}
          value={roomId.value}
          onSelect={selectRoom}
          onClose={() => setOpenSheetName(null)}
        />
      )}
      {openSheetName === 'part' && (
        <OptionSheet
          title={t('terms.part')}
          options={[null, ...listParts(findRoom(roomId.value))].map((part) => ({
            value: part,
            label: getPartName(part),
          }))}
          value={roomPart.value}
          onSelect={roomPart.onChange}
          onClose={() => setOpenSheetName(null)}
        />
      )}
    </>
  );
}

function listParts(room: Room | null): readonly RoomPart[] {
  return room === null ? WHOLE_HOME_PARTS : getRoomParts(room.kind);
}
