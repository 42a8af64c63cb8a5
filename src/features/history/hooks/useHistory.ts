import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Snippet, SnippetVersion } from '../../../domain/snippet';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';

export interface SnippetHistory {
  snippet: Snippet;
  /** Newest first. */
  versions: SnippetVersion[];
}

export function useHistory(snippetId: string): UseQueryResult<SnippetHistory> {
  const { repository } = useServices();
  return useQuery({
    queryKey: cacheKeys.versions(snippetId),
    queryFn: async () => ({
      snippet: await repository.snippets.getSnippet(snippetId),
      versions: await repository.history.listVersions(snippetId),
    }),
  });
}
