import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { routes } from '@/features/navigation/routes';

import type { RoomDetail } from './load-room-detail';
import { PopoverMenu, type MenuItem } from './popover-menu';

type RoomMenuProps = {
  detail: RoomDetail;
  onSelectRecords(): void;
  onRename(): void;
  onDelete(): void;
  onClose(): void;
};

export function RoomMenu({
  detail,
  onSelectRecords,
  onRename,
  onDelete,
  onClose,
}: RoomMenuProps): ReactElement {
  const { t } = useTranslation();
  const { residence, room, rows, comparablePhotoId } = detail;
  const timePoint = residence.selectedTimePoint;

  const items: (MenuItem | false)[] = [
    room !== null && {
      label: t('room.photographRoom'),
      description: t(`terms.timePoint.${timePoint}`),
      icon: Camera,
      onPress: () => router.navigate(routes.capture({ timePoint, roomId: room.id })),
    },
    comparablePhotoId !== null && {
      label: t('room.comparePhotos'),
      icon: Columns2,
      onPress: () => router.navigate(routes.compare({ firstPhotoId: comparablePhotoId })),
    },
    rows.length > 0 && { label: t('recordSelection.start'), icon: CircleCheck, onPress: onSelectRecords },
    room !== null && { label: t('roomManagement.rename'), icon: Pencil, onPress: onRename },
    room !== null && {
      label: t('roomManagement.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: onDelete,
    },
  ];
  return <PopoverMenu items={items.filter((item) => item !== false)} onClose={onClose} />;
}
