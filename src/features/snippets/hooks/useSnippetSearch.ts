import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { SearchPage } from '../../../data/repository';
import type { SearchFilters } from '../../../domain/search';
import { parseSearchTerms } from '../../../domain/searchText';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';

const PAGE_SIZE = 30;

/** Results with the request that produced them, which may be older than the current one. */
export interface SearchResponse extends SearchPage {
  query: string;
  filters: SearchFilters;
  searchTerms: string[];
}

interface SnippetSearch extends Pick<UseInfiniteQueryResult<SearchResponse>, 'isError' | 'refetch'> {
  /** The last successful response. It stays while a later request is pending or has failed. */
  response: SearchResponse | undefined;
  loadNextPage(): void;
}

function mergePages({ pages }: InfiniteData<SearchResponse>): SearchResponse {
  return { ...pages[0], results: pages.flatMap(page => page.results) };
}

/** A paged search. While its screen is hidden, a write only marks it as stale. */
export function useSnippetSearch(query: string, filters: SearchFilters): SnippetSearch {
  const { repository } = useServices();
  const { data, isError, isFetchNextPageError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: cacheKeys.search(query, filters),
    queryFn: async ({ pageParam: offset, signal }): Promise<SearchResponse> => {
      const page = await repository.search.searchSnippets({ query, filters, offset, limit: PAGE_SIZE, signal });
      return { ...page, query, filters, searchTerms: parseSearchTerms(query) };
    },
    initialPageParam: 0,
    getNextPageParam: ({ totalCount }, _pages, offset) => (offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : null),
    select: mergePages,
    enabled: useIsFocused(),
  });

  // `keepPreviousData` would drop the previous response when the new request fails.
  const [response, setResponse] = useState(data);
  if (data && data !== response) {
    setResponse(data);
  }

  function loadNextPage(): void {
    // Appending a page marks the earlier ones as fresh, so it must not replace a pending or failed refetch.
    if (hasNextPage && !isError) {
      fetchNextPage({ cancelRefetch: false });
    }
  }

  return { response, isError, refetch: isFetchNextPageError ? fetchNextPage : refetch, loadNextPage };
}
