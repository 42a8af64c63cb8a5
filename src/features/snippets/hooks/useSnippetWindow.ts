import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { SnippetCounts, SnippetScope } from '../../../data/repository';
import type { SortMode } from '../../../domain/settings';
import type { SnippetSummary } from '../../../domain/snippet';
import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';

/** More than the largest tablet shows at once. */
export const PAGE_SIZE = 40;

/** The loaded part of a snippet list. */
export interface SnippetWindow extends SnippetCounts {
  /** True when the library or collection has no snippets, whatever the Favorites filter. */
  isEmpty: boolean;
  /** The index, in the whole list, of `snippets[0]`. */
  offset: number;
  snippets: SnippetSummary[];
}

/**
 * Loads the page at `pageIndex` and its two neighbors. Memory, and the cost of reloading after a write, therefore do
 * not depend on how far the user has scrolled.
 */
export function useSnippetWindow(
  scope: SnippetScope,
  sortMode: SortMode,
  pageIndex: number,
): UseQueryResult<SnippetWindow> {
  const { repository } = useServices();
  const order = { sortMode, locale: useMessages().locale };

  return useQuery({
    queryKey: cacheKeys.snippetWindow(scope, order, pageIndex),
    queryFn: async () => {
      const counts = await repository.snippets.countSnippets(scope);
      const unfilteredCounts = scope.favoritesOnly
        ? await repository.snippets.countSnippets({ ...scope, favoritesOnly: false })
        : counts;
      // A deletion or a restore can leave `pageIndex` past the end of the list.
      const middlePageIndex = Math.min(pageIndex, Math.floor(counts.totalCount / PAGE_SIZE));
      const offset = Math.max(middlePageIndex - 1, 0) * PAGE_SIZE;
      const limit = (middlePageIndex + 2) * PAGE_SIZE - offset;
      const snippets = await repository.snippets.listSnippets({ ...scope, ...order, offset, limit });
      return { ...counts, isEmpty: unfilteredCounts.totalCount === 0, offset, snippets };
    },
    placeholderData: keepPreviousData,
  });
}
