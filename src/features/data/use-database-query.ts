import { useQuery, type QueryKey } from '@tanstack/react-query';

import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';

import { DATABASE_QUERY_KEY } from './query-client';

/**
 * Returns `load`'s result, which is reloaded after every commit. The first load runs during render,
 * so a screen never flashes an empty state. `queryKey` holds every value that `load` depends on.
 * A failure is thrown to the screen's error boundary.
 */
export function useDatabaseQuery<Data extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  load: (services: Services) => Data,
): Data {
  const services = useServices();
  const { data } = useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...queryKey],
    queryFn: () => load(services),
    initialData: () => load(services),
    throwOnError: true,
  });
  return data as Data;
}
