import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import type { Residence } from '@/domain/residence';
import type { TimePoint } from '@/domain/time-point';
import { useActiveResidence } from '@/features/data/use-active-residence';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { RecordSelectionBar } from '@/features/record-selection/record-selection-bar';
import { useRecordSelection } from '@/features/record-selection/use-record-selection';
import { useLanguage } from '@/i18n/use-language';

import { NoMatchState, NoRecordsState } from './ledger-empty-state';
import { LedgerHeader } from './ledger-header';
import { LedgerList } from './ledger-list';
import { LEDGER_PAGE_SIZE, loadLedger } from './load-ledger';
import { TimePointFilter } from './time-point-filter';

type FilterState = {
  /** Null means every time point. */
  timePoint: TimePoint | null;
  /** Null while the search field is closed. */
  searchText: string | null;
};

export function LedgerScreen(): ReactElement {
  const residence = useActiveResidence();
  return <Screen>{residence && <LedgerContent key={residence.id} residence={residence} />}</Screen>;
}

function LedgerContent({ residence }: { residence: Residence }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const selection = useRecordSelection();
  const [filter, setFilter] = useState<FilterState>({ timePoint: null, searchText: null });
  const [limit, setLimit] = useState(LEDGER_PAGE_SIZE);
  const { timePoint } = filter;
  const query = { residenceId: residence.id, timePoint, searchText: filter.searchText ?? '', limit };
  const ledger = useDatabaseQuery(['ledger', query, language], (services) => loadLedger(services, query, t));
  const hasEntries = ledger.entries.length > 0;

  function changeFilter(changes: Partial<FilterState>): void {
    setFilter({ ...filter, ...changes });
    setLimit(LEDGER_PAGE_SIZE);
    // A record that the new filter hides must not stay selected.
    selection.endSelection();
  }

  return (
    <>
      <LedgerHeader
        searchText={filter.searchText}
        onSearchTextChange={(searchText) => changeFilter({ searchText })}
        canSelect={hasEntries && !selection.isActive}
        onStartSelection={() => selection.selectRecords([])}
      />
      <TimePointFilter value={timePoint} onChange={(value) => changeFilter({ timePoint: value })} />
      {hasEntries ? (
        <LedgerList
          ledger={ledger}
          scrollResetKey={`${timePoint}:${query.searchText}`}
          selection={selection}
          onLoadMore={() => setLimit(limit + LEDGER_PAGE_SIZE)}
        />
      ) : (
        <ScreenBody>
          {ledger.isSearching ? (
            <NoMatchState
              isFiltered={timePoint !== null}
              onClearFilter={() => changeFilter({ timePoint: null })}
              onClearSearch={() => changeFilter({ searchText: '' })}
            />
          ) : (
            <NoRecordsState residence={residence} timePoint={timePoint} />
          )}
        </ScreenBody>
      )}
      <RecordSelectionBar selection={selection} residenceId={residence.id} />
    </>
  );
}
