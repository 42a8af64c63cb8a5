import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Snippet } from '../../../domain/snippet';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';

export function useSnippet(snippetId: string): UseQueryResult<Snippet> {
  const { repository } = useServices();
  return useQuery({ queryKey: cacheKeys.snippet(snippetId), queryFn: () => repository.snippets.getSnippet(snippetId) });
}
