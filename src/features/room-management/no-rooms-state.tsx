import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';

export function NoRoomsState({ onAddRoom }: { onAddRoom(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={DoorOpen}
      title={t('roomManagement.emptyTitle')}
      message={t('roomManagement.emptyMessage')}
    >
      <Button label={t('roomManagement.add')} icon={Plus} onPress={onAddRoom} />
    </EmptyState>
  );
}
