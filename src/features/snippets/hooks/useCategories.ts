import type { UseQueryResult } from '@tanstack/react-query';
import type { Category } from '../../../domain/category';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useRepositoryQuery } from '../../../shared/hooks/useRepositoryQuery';

export function useCategories(isEnabled?: boolean): UseQueryResult<Category[]> {
  return useRepositoryQuery(cacheKeys.categories, ({ categories }) => categories.listCategories(), isEnabled);
}
