import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheet';

import { ResidenceList } from './residence-list';

export function ResidenceSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('residence.listTitle')} onClose={onClose}>
      <ResidenceList onAction={onClose} />
    </Sheet>
  );
}
