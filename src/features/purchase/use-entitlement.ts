import { getEntitlement } from '@/database/entitlements';
import type { Entitlement } from '@/domain/entitlement';
import { useDatabaseQuery } from '@/features/data/use-database-query';

export function useEntitlement(): Pick<Entitlement, 'owned' | 'isPending'> {
  return useDatabaseQuery(['entitlement'], ({ database }) => getEntitlement(database));
}
