import { getActiveResidence } from '@/database/residences';
import type { Residence } from '@/domain/residence';

import { useDatabaseQuery } from './use-database-query';

/** Null before onboarding, and for one render after the last residence is deleted. */
export function useActiveResidence(): Residence | null {
  return useDatabaseQuery(['activeResidence'], ({ database }) => getActiveResidence(database));
}
