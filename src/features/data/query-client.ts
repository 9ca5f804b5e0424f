import { QueryClient } from '@tanstack/react-query';

/** The first element of the key of every query that a commit invalidates. */
export const DATABASE_QUERY_KEY = 'database';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Local data changes only by a commit. `gcTime: 0` keeps a reopened screen from showing an outdated result.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function invalidateDatabaseQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
}
