import type { UseQueryResult } from '@tanstack/react-query';
import type { Collection } from '../../../domain/collection';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useRepositoryQuery } from '../../../shared/hooks/useRepositoryQuery';

export function useCollections(isEnabled?: boolean): UseQueryResult<Collection[]> {
  return useRepositoryQuery(cacheKeys.collections, ({ collections }) => collections.listCollections(), isEnabled);
}
