import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ChipGroup, OptionChip } from '@/components/option-chip';
import { getRoomOptions } from '@/components/room-options';
import { SectionLabel } from '@/components/section-label';
import type { Room } from '@/domain/room';

type RoomChoiceProps = {
  rooms: readonly Room[];
  roomId: string | null;
  isInitiallyOpen: boolean;
  onChange(roomId: string | null): void;
};

/** Chips instead of a sheet, so that a room takes one tap and the keyboard stays open. They collapse to a row. */
export function RoomChoice({ rooms, roomId, isInitiallyOpen, onChange }: RoomChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const options = getRoomOptions(t, rooms);

  function selectRoom(selectedRoomId: string | null): void {
    setIsOpen(false);
    if (selectedRoomId !== roomId) onChange(selectedRoomId);
  }

  if (!isOpen) {
    return (
      <ListGroup>
        <ListRow
          type="picker"
          label={t('terms.room')}
          value={options.find(({ value }) => value === roomId)?.label}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <SectionLabel label={t('terms.room')} />
      <ChipGroup>
        {options.map(({ value, label }) => (
          <OptionChip
            key={String(value)}
            role="radio"
            label={label}
            isSelected={value === roomId}
            onPress={() => selectRoom(value)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
