import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScreenBody } from '@/components/screen-body';
import { getRoomIcon } from '@/components/term-icons';
import type { Room } from '@/domain/room';
import type { TimePoint } from '@/domain/time-point';
import { routes } from '@/features/navigation/routes';

/** A null `room` is Whole home, which the camera does not visit. */
export function EmptyRoom({ room, timePoint }: { room: Room | null; timePoint: TimePoint }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <EmptyState
        icon={getRoomIcon(room)}
        title={t('room.emptyTitle')}
        message={t(room === null ? 'room.emptyWholeHomeMessage' : 'room.emptyMessage')}
      >
        {room && (
          <Button
            label={t('room.photographRoom')}
            icon={Camera}
            variant="secondary"
            onPress={() => router.navigate(routes.capture({ timePoint, roomId: room.id }))}
          />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
