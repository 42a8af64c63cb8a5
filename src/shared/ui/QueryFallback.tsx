import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <Skeleton />;
}
