import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useServices } from '@/services/services-context';

/** For a form that also offers the library. Render it while `useCameraPermission().isRefused`. */
export function CameraPermissionBanner(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Banner
      icon={CameraOff}
      title={t('capture.denied.title')}
      message={t('capture.denied.message')}
      actions={[{ label: t('common.openSettings'), onPress: () => void system.openAppSettings() }]}
    />
  );
}
