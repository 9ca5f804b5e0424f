import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { getRoomIcon } from '@/components/term-icons';
import { spacing, useColors } from '@/components/theme';
import type { Room } from '@/domain/room';
import { getRoomName } from '@/i18n/labels';

const MOVE_BUTTON_SIZE = 36;

type RoomOrderRowProps = {
  room: Room;
  recordCount: number;
  isFirst: boolean;
  isLast: boolean;
  onEdit(): void;
  onMove(offset: number): void;
};

export function RoomOrderRow({
  room,
  recordCount,
  isFirst,
  isLast,
  onEdit,
  onMove,
}: RoomOrderRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const roomName = getRoomName(t, room);
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={styles.name}>
        <ListRow
          type="action"
          label={roomName}
          description={t('common.recordCount', { count: recordCount })}
          icon={getRoomIcon(room)}
          isStrong
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon={ArrowUp}
        label={t('roomManagement.moveUp', { room: roomName })}
        background="background"
        size={MOVE_BUTTON_SIZE}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('roomManagement.moveDown', { room: roomName })}
        background="background"
        size={MOVE_BUTTON_SIZE}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.md },
  name: { flex: 1 },
});
