import type { UseQueryResult } from '@tanstack/react-query';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useRepositoryQuery } from '../../../shared/hooks/useRepositoryQuery';

/** The ids of the snippets in a collection. */
export function useMemberIds(collectionId: string): UseQueryResult<ReadonlySet<string>> {
  return useRepositoryQuery(
    cacheKeys.memberIds(collectionId),
    async ({ snippets }) => new Set(await snippets.listSnippetIds({ collectionId, favoritesOnly: false })),
  );
}
