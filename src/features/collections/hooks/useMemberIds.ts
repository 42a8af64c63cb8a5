import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';

/** The ids of the snippets in a collection. */
export function useMemberIds(collectionId: string): UseQueryResult<ReadonlySet<string>> {
  const { repository } = useServices();
  return useQuery({
    queryKey: cacheKeys.memberIds(collectionId),
    queryFn: async () => new Set(await repository.snippets.listSnippetIds({ collectionId, favoritesOnly: false })),
  });
}
