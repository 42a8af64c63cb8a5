import type { UseQueryResult } from '@tanstack/react-query';
import type { Snippet, SnippetVersion } from '../../../domain/snippet';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useRepositoryQuery } from '../../../shared/hooks/useRepositoryQuery';

export interface SnippetHistory {
  snippet: Snippet;
  /** Newest first. */
  versions: SnippetVersion[];
}

export function useHistory(snippetId: string): UseQueryResult<SnippetHistory> {
  return useRepositoryQuery(cacheKeys.versions(snippetId), async ({ history, snippets }) => ({
    snippet: await snippets.getSnippet(snippetId),
    versions: await history.listVersions(snippetId),
  }));
}
