import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Collection } from '../../../domain/collection';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';

/** A screen that stays mounted passes its focus as `isEnabled`, so that writes elsewhere do not recount for it. */
export function useCollections(isEnabled: boolean = true): UseQueryResult<Collection[]> {
  const { repository } = useServices();
  return useQuery({
    queryKey: cacheKeys.collections,
    queryFn: () => repository.collections.listCollections(),
    enabled: isEnabled,
  });
}
