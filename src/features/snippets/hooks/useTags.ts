import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Tag } from '../../../domain/tag';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';

/** A screen that stays mounted passes its focus as `isEnabled`, so that writes elsewhere do not recount for it. */
export function useTags(isEnabled: boolean = true): UseQueryResult<Tag[]> {
  const { repository } = useServices();
  return useQuery({ queryKey: cacheKeys.tags, queryFn: () => repository.tags.listTags(), enabled: isEnabled });
}
