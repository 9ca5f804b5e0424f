import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';
import { useActiveResidence } from '@/features/data/use-active-residence';
import { useEntitlement } from '@/features/purchase/use-entitlement';

import { LockedExport } from './locked-export';
import { UnlockedExport } from './unlocked-export';

export function ExportScreen(): ReactElement | null {
  const { t } = useTranslation();
  const residence = useActiveResidence();
  const { owned, isPending } = useEntitlement();
  if (residence === null) return null;

  return (
    <Screen>
      <TabHeader title={t('terms.tab.export')} />
      {owned ? (
        // Switching the active residence starts a new selection.
        <UnlockedExport key={residence.id} initialResidenceId={residence.id} />
      ) : (
        <LockedExport residence={residence} isPaymentPending={isPending} />
      )}
    </Screen>
  );
}
