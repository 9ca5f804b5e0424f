import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useAnnouncement } from '@/components/use-announcement';
import { listRooms } from '@/database/rooms';
import type { Residence } from '@/domain/residence';
import type { TimePoint } from '@/domain/time-point';
import { routes } from '@/features/navigation/routes';
import { useServices } from '@/services/services-context';

type NoRecordsStateProps = { residence: Residence; timePoint: TimePoint | null };

export function NoRecordsState({ residence, timePoint }: NoRecordsStateProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const message =
    timePoint === null
      ? t('ledger.empty.message')
      : t('ledger.empty.timePointMessage', { timePoint: t(`terms.timePoint.${timePoint}`) });

  function addRecord(): void {
    const roomId = listRooms(database, residence.id)[0]?.id ?? null;
    router.navigate(routes.addRecord({ roomId, timePoint: timePoint ?? residence.selectedTimePoint }));
  }

  return (
    <EmptyState icon={NotebookText} title={t('ledger.empty.title')} message={message}>
      {timePoint === 'postBilling' ? (
        <Button
          label={t('board.action.enterBill')}
          icon={ReceiptJapaneseYen}
          onPress={() => router.navigate(routes.billEntry())}
        />
      ) : (
        <Button label={t('board.addRecord')} icon={Plus} onPress={addRecord} />
      )}
    </EmptyState>
  );
}

type NoMatchStateProps = { isFiltered: boolean; onClearFilter(): void; onClearSearch(): void };

export function NoMatchState({ isFiltered, onClearFilter, onClearSearch }: NoMatchStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('ledger.noMatch.title'));
  return (
    <EmptyState icon={SearchX} title={t('ledger.noMatch.title')} message={t('ledger.noMatch.message')}>
      <Button
        label={t(isFiltered ? 'ledger.noMatch.searchAll' : 'ledger.noMatch.clear')}
        variant="secondary"
        onPress={isFiltered ? onClearFilter : onClearSearch}
      />
    </EmptyState>
  );
}
