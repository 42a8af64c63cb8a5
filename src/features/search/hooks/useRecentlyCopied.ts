import type { UseQueryResult } from '@tanstack/react-query';
import type { Repository } from '../../../data/repository';
import type { SearchResult } from '../../../domain/search';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useRepositoryQuery } from '../../../shared/hooks/useRepositoryQuery';

const MAX_SNIPPET_COUNT = 8;

/** The snippets have the shape of results without a match, so that the same row shows them. */
async function readRecentlyCopied(repository: Repository): Promise<SearchResult[]> {
  const snippets = await repository.snippets.listRecentlyCopied(MAX_SNIPPET_COUNT);
  return snippets.map(snippet => ({ snippet, matchedFields: [], codeExcerpt: null, descriptionExcerpt: null }));
}

export function useRecentlyCopied(isEnabled: boolean): UseQueryResult<SearchResult[]> {
  return useRepositoryQuery(cacheKeys.recentlyCopied, readRecentlyCopied, isEnabled);
}
