import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScreenBody } from '@/components/screen-body';
import { useAnnouncement } from '@/components/use-announcement';
import { useServices } from '@/services/services-context';

type CameraProblemProps = { type: 'denied' | 'unavailable'; onRetry(): void; onChoosePhotos?(): void };

/** Replaces the viewfinder and its controls while the camera cannot be used. */
export function CameraProblem({ type, onRetry, onChoosePhotos }: CameraProblemProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const title = t(`capture.${type}.title`);
  useAnnouncement(title);
  return (
    <ScreenBody>
      <EmptyState icon={CameraOff} title={title} message={t(`capture.${type}.message`)}>
        {type === 'denied' ? (
          <Button label={t('common.openSettings')} onPress={() => void system.openAppSettings()} />
        ) : (
          <Button label={t('common.retry')} onPress={onRetry} />
        )}
        {onChoosePhotos && (
          <Button label={t('common.choosePhotos')} variant="secondary" onPress={onChoosePhotos} />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
