import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { spacing } from '@/components/theme';
import { TimePointSwitcher } from '@/components/time-point-switcher';
import { useFeedback } from '@/components/use-feedback';
import type { Residence } from '@/domain/residence';
import type { TimePoint } from '@/domain/time-point';
import { useActiveResidence } from '@/features/data/use-active-residence';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { routes } from '@/features/navigation/routes';
import { editResidence } from '@/features/residence/residence-commands';
import { AddRoomSheet } from '@/features/room-management/add-room-sheet';
import { NoRoomsState } from '@/features/room-management/no-rooms-state';
import { useServices } from '@/services/services-context';

import { BoardHeader } from './board-header';
import { BoardNotice } from './board-notice';
import { loadBoard, type Board } from './load-board';
import { RoomGrid } from './room-grid';
import { SummaryCard } from './summary-card';

export function BoardScreen(): ReactElement {
  const residenceId = useActiveResidence()?.id;
  const board = useDatabaseQuery(['board', residenceId], (services) =>
    residenceId === undefined ? null : loadBoard(services, residenceId),
  );
  return <Screen>{board && <BoardContent key={board.residence.id} board={board} />}</Screen>;
}

function BoardContent({ board }: { board: Board }): ReactElement {
  const services = useServices();
  const { showSaveError } = useFeedback();
  const [isAddingRoom, setIsAddingRoom] = useState(false);
  const { residence, rooms, cards } = board;
  const timePoint = residence.selectedTimePoint;

  function selectTimePoint(selectedTimePoint: TimePoint): void {
    editResidence(services, residence.id, { selectedTimePoint }).orTee(showSaveError);
  }

  return (
    <>
      <BoardHeader board={board} />
      <View style={styles.switcher}>
        <TimePointSwitcher value={timePoint} onChange={selectTimePoint} />
      </View>
      <ScreenBody>
        <SummaryCard board={board} />
        <BoardNotice residenceId={residence.id} />
        {cards.length > 0 && <RoomGrid cards={cards} timePoint={timePoint} />}
        {rooms.length > 0 ? (
          <SetupRows residence={residence} onAddRoom={() => setIsAddingRoom(true)} />
        ) : (
          <NoRoomsState onAddRoom={() => setIsAddingRoom(true)} />
        )}
      </ScreenBody>
      {isAddingRoom && (
        <AddRoomSheet
          residenceId={residence.id}
          existingRooms={rooms}
          onClose={() => setIsAddingRoom(false)}
        />
      )}
    </>
  );
}

type SetupRowsProps = { residence: Residence; onAddRoom(): void };

function SetupRows({ residence, onAddRoom }: SetupRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow type="action" icon={Plus} label={t('roomManagement.add')} onPress={onAddRoom} />
      <ListRow
        icon={ArrowUpDown}
        label={t('roomManagement.title')}
        onPress={() => router.navigate(routes.manageRooms())}
      />
      {residence.moveInDate === null && (
        <ListRow
          icon={CalendarPlus}
          label={t('board.setMoveInDate')}
          description={t('board.setMoveInDateHint')}
          onPress={() => router.navigate(routes.editResidence(residence.id))}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ switcher: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
