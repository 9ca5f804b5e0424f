import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';

type MarkerVisibilityButtonProps = { isVisible: boolean; size?: number; onChange(isVisible: boolean): void };

export function MarkerVisibilityButton({
  isVisible,
  size,
  onChange,
}: MarkerVisibilityButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isVisible ? Eye : EyeOff}
      label={t(isVisible ? 'photoViewer.hideMarkers' : 'photoViewer.showMarkers')}
      size={size}
      onPress={() => onChange(!isVisible)}
    />
  );
}
