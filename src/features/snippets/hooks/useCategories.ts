import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Category } from '../../../domain/category';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';

/** A screen that stays mounted passes its focus as `isEnabled`, so that writes elsewhere do not recount for it. */
export function useCategories(isEnabled: boolean = true): UseQueryResult<Category[]> {
  const { repository } = useServices();
  return useQuery({
    queryKey: cacheKeys.categories,
    queryFn: () => repository.categories.listCategories(),
    enabled: isEnabled,
  });
}
