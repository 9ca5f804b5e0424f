import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Button } from '@/components/button';
import { InlineMessage } from '@/components/inline-message';
import { ListGroup } from '@/components/list-group';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';
import { MOTION_DURATION_MS } from '@/components/theme';
import { useFeedback } from '@/components/use-feedback';
import { listRecordCounts } from '@/database/record-counts';
import { listRooms } from '@/database/rooms';
import { sumRecordCounts } from '@/domain/record-totals';
import type { Residence } from '@/domain/residence';
import type { Room } from '@/domain/room';
import { useActiveResidence } from '@/features/data/use-active-residence';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { getRoomName } from '@/i18n/labels';
import { useServices } from '@/services/services-context';

import { AddRoomSheet } from './add-room-sheet';
import { NoRoomsState } from './no-rooms-state';
import { moveRoom } from './room-commands';
import { RoomNameSheet } from './room-name-sheet';
import { RoomOrderRow } from './room-order-row';
import { useDeleteRoom } from './use-delete-room';

const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

export function RoomManagementScreen(): ReactElement | null {
  const residence = useActiveResidence();
  return residence && <RoomManagement residence={residence} />;
}

function RoomManagement({ residence }: { residence: Residence }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { showSaveError } = useFeedback();
  const deleteRoom = useDeleteRoom();
  const [isAddingRoom, setIsAddingRoom] = useState(false);
  const [editedRoom, setEditedRoom] = useState<Room | null>(null);
  const { rooms, recordCounts } = useDatabaseQuery(['roomManagement', residence.id], ({ database }) => ({
    rooms: listRooms(database, residence.id),
    recordCounts: listRecordCounts(database, residence.id),
  }));

  function reorderRoom(room: Room, offset: number): void {
    moveRoom(services, room, offset).match((newIndex) => {
      services.haptics.playHaptic('selection');
      AccessibilityInfo.announceForAccessibility(
        t('roomManagement.moved', {
          room: getRoomName(t, room),
          position: newIndex + 1,
          roomCount: rooms.length,
        }),
      );
    }, showSaveError);
  }

  async function deleteEditedRoom(room: Room): Promise<void> {
    if (await deleteRoom(room)) setEditedRoom(null);
  }

  return (
    <Screen>
      <ScreenHeader title={t('roomManagement.title')} subtitle={residence.name} />
      {rooms.length === 0 ? (
        <ScreenBody>
          <NoRoomsState onAddRoom={() => setIsAddingRoom(true)} />
        </ScreenBody>
      ) : (
        <ScreenBody
          footer={
            <Button label={t('roomManagement.add')} icon={Plus} onPress={() => setIsAddingRoom(true)} />
          }
        >
          <ListGroup>
            {rooms.map((room, index) => (
              <Animated.View key={room.id} layout={ROW_TRANSITION}>
                <RoomOrderRow
                  room={room}
                  recordCount={
                    sumRecordCounts(recordCounts.filter(({ roomId }) => roomId === room.id)).recordCount
                  }
                  isFirst={index === 0}
                  isLast={index === rooms.length - 1}
                  onEdit={() => setEditedRoom(room)}
                  onMove={(offset) => reorderRoom(room, offset)}
                />
              </Animated.View>
            ))}
          </ListGroup>
          <InlineMessage type="hint" message={t('roomManagement.orderHint')} />
        </ScreenBody>
      )}
      {isAddingRoom && (
        <AddRoomSheet
          residenceId={residence.id}
          existingRooms={rooms}
          onClose={() => setIsAddingRoom(false)}
        />
      )}
      {editedRoom && (
        <RoomNameSheet
          room={editedRoom}
          onClose={() => setEditedRoom(null)}
          onDelete={() => void deleteEditedRoom(editedRoom)}
        />
      )}
    </Screen>
  );
}
