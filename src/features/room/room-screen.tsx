import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { navigateBack } from '@/components/navigate-back';
import { Screen } from '@/components/screen';
import { ScreenFooter } from '@/components/screen-footer';
import { ScreenHeader } from '@/components/screen-header';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { NotFoundScreen } from '@/features/navigation/not-found-screen';
import { parseRoomParameter, routes } from '@/features/navigation/routes';
import { RecordSelectionBar } from '@/features/record-selection/record-selection-bar';
import { useRecordSelection } from '@/features/record-selection/use-record-selection';
import { RoomNameSheet } from '@/features/room-management/room-name-sheet';
import { useDeleteRoom } from '@/features/room-management/use-delete-room';
import { getRoomName } from '@/i18n/labels';

import { EmptyRoom } from './empty-room';
import { loadRoomDetail, type RoomDetail } from './load-room-detail';
import { RoomMenu } from './room-menu';
import { RoomRowList } from './room-row-list';

export function RoomScreen(): ReactElement {
  const roomId = parseRoomParameter(useLocalSearchParams<{ roomId: string }>().roomId);
  const detail = useDatabaseQuery(['roomDetail', roomId], (services) => loadRoomDetail(services, roomId));
  // A room that the user deletes here stays visible while the screen slides away.
  const [deletedDetail, setDeletedDetail] = useState<RoomDetail | null>(null);
  const shownDetail = detail ?? deletedDetail;

  function leaveDeletedRoom(): void {
    setDeletedDetail(shownDetail);
    navigateBack();
  }

  if (shownDetail === null) return <NotFoundScreen />;
  return <RoomContent detail={shownDetail} onRoomDeleted={leaveDeletedRoom} />;
}

function RoomContent({ detail, onRoomDeleted }: { detail: RoomDetail; onRoomDeleted(): void }): ReactElement {
  const { t } = useTranslation();
  const selection = useRecordSelection();
  const deleteRoom = useDeleteRoom();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | null>(null);
  const { residence, room, rows } = detail;
  const timePoint = residence.selectedTimePoint;
  const hasMenu = !selection.isActive && (room !== null || rows.length > 0);

  async function deleteRoomAndLeave(): Promise<void> {
    if (room !== null && (await deleteRoom(room))) onRoomDeleted();
  }

  return (
    <Screen>
      {/* If it were flattened, a change of `aria-hidden` would reparent the native list. */}
      <View collapsable={false} aria-hidden={overlay === 'menu'} style={styles.content}>
        <ScreenHeader title={getRoomName(t, room)}>
          {hasMenu && (
            <IconButton icon={Ellipsis} label={t('room.menu')} onPress={() => setOverlay('menu')} />
          )}
        </ScreenHeader>
        {rows.length === 0 ? (
          <EmptyRoom room={room} timePoint={timePoint} />
        ) : (
          <RoomRowList detail={detail} selection={selection} />
        )}
        <RecordSelectionBar selection={selection} residenceId={residence.id} />
        {!selection.isActive && (
          <ScreenFooter>
            <Button
              label={t('room.addRecord')}
              icon={Plus}
              onPress={() => router.navigate(routes.addRecord({ roomId: room?.id ?? null, timePoint }))}
            />
          </ScreenFooter>
        )}
      </View>
      {overlay === 'menu' && (
        <RoomMenu
          detail={detail}
          onSelectRecords={() => selection.selectRecords([])}
          onRename={() => setOverlay('rename')}
          onDelete={() => void deleteRoomAndLeave()}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'rename' && room !== null && (
        <RoomNameSheet room={room} onClose={() => setOverlay(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
