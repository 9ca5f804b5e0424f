import { useDatabaseQuery } from '@/features/data/use-database-query';

import { listOfferedDrafts, type OfferedDraft } from './list-offered-drafts';

export function useOfferedDrafts(residenceId: string): OfferedDraft[] {
  return useDatabaseQuery(['offeredDrafts', residenceId], ({ database }) =>
    listOfferedDrafts(database, residenceId),
  );
}
