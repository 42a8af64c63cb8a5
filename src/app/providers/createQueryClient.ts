import { QueryClient } from '@tanstack/react-query';

/**
 * The database is local and has one writer. Data therefore becomes stale only through invalidation, a retry would fail
 * in the same way, and reading again is cheap enough that unused results are dropped at once.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
