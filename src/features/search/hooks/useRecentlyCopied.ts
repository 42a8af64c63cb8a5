import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SearchResult } from '../../../domain/search';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';

const MAX_SNIPPET_COUNT = 8;

/** The snippets have the shape of results without a match, so that the same row shows them. */
export function useRecentlyCopied(isEnabled: boolean): UseQueryResult<SearchResult[]> {
  const { repository } = useServices();
  return useQuery({
    queryKey: cacheKeys.recentlyCopied,
    queryFn: () => repository.snippets.listRecentlyCopied(MAX_SNIPPET_COUNT),
    select: snippets =>
      snippets.map(snippet => ({ snippet, matchedFields: [], codeExcerpt: null, descriptionExcerpt: null })),
    enabled: isEnabled,
  });
}
