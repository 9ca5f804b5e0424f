import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import type { BillForm } from '@/domain/bill';
import { useActiveResidence } from '@/features/data/use-active-residence';
import { useServices } from '@/services/services-context';

import { BillEditor } from './bill-editor';
import { SavedBill } from './saved-bill';

export function BillEntryScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const residence = useActiveResidence();
  const [savedForm, setSavedForm] = useState<BillForm | null>(null);
  const [discardCount, setDiscardCount] = useState(0);
  if (residence === null) return null;

  function showSavedBill(form: BillForm): void {
    haptics.playHaptic('success');
    setSavedForm(form);
  }

  return (
    <Screen>
      <ScreenHeader exitType="close" title={t('billEntry.title')} subtitle={residence.name} />
      {savedForm === null ? (
        <BillEditor
          key={`${residence.id}:${discardCount}`}
          residence={residence}
          onSaved={showSavedBill}
          onStartOver={() => setDiscardCount(discardCount + 1)}
        />
      ) : (
        <SavedBill form={savedForm} />
      )}
    </Screen>
  );
}
