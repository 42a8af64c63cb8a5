import type { UseQueryResult } from '@tanstack/react-query';
import type { Snippet } from '../../../domain/snippet';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useRepositoryQuery } from '../../../shared/hooks/useRepositoryQuery';

export function useSnippet(snippetId: string): UseQueryResult<Snippet> {
  return useRepositoryQuery(cacheKeys.snippet(snippetId), ({ snippets }) => snippets.getSnippet(snippetId));
}
