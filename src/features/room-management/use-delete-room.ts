import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/use-confirmation';
import { useFeedback } from '@/components/use-feedback';
import type { Room } from '@/domain/room';
import { getRoomName } from '@/i18n/labels';
import { useServices } from '@/services/services-context';

import { deleteEmptyRoom, isRoomEmpty } from './room-commands';

/** Returns a function that asks, or explains why the room must stay, and resolves with true once it is deleted. */
export function useDeleteRoom(): (room: Room) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useFeedback();

  return async (room) => {
    const roomName = getRoomName(t, room);
    if (!isRoomEmpty(services.database, room)) {
      await services.dialogs.showDialog({
        title: t('roomManagement.notEmptyTitle'),
        message: t('roomManagement.notEmptyMessage', { room: roomName }),
        buttons: [{ label: t('common.close'), value: null, style: 'cancel' }],
      });
      return false;
    }

    const isConfirmed = await requestConfirmation({
      title: t('roomManagement.deleteTitle', { room: roomName }),
      message: t('roomManagement.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return false;

    return deleteEmptyRoom(services, room)
      .andTee(() => showSuccess(t('roomManagement.deleted')))
      .orTee(({ type }) =>
        showError(t(type === 'roomNotEmpty' ? 'roomManagement.notEmptyTitle' : 'common.deleteFailed')),
      )
      .isOk();
  };
}
