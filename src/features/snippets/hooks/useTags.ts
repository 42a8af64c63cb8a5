import type { UseQueryResult } from '@tanstack/react-query';
import type { Tag } from '../../../domain/tag';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useRepositoryQuery } from '../../../shared/hooks/useRepositoryQuery';

export function useTags(isEnabled?: boolean): UseQueryResult<Tag[]> {
  return useRepositoryQuery(cacheKeys.tags, ({ tags }) => tags.listTags(), isEnabled);
}
