import { useMemo } from 'react';
import type { SnippetSummary } from '../../../domain/snippet';
import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/ui/toast/ToastProvider';
import { useCopySnippet } from './useCopySnippet';

const STALE_KEYS = [cacheKeys.snippets, cacheKeys.searches];

export interface SnippetActions {
  copySnippet(snippetId: string): void;
  toggleFavorite(snippet: SnippetSummary): void;
  togglePin(snippet: SnippetSummary): void;
}

/** The one-tap actions of a card. The returned object is stable, so memoized cards can take it as a prop. */
export function useSnippetActions(): SnippetActions {
  const { repository } = useServices();
  const messages = useMessages();
  const { showToast } = useToast();
  const copySnippet = useCopySnippet();
  const { mutate: toggleFavorite } = useLibraryMutation({
    mutationFn: ({ id, isFavorite }: SnippetSummary) => repository.snippets.setFavorite([id], !isFavorite),
    staleKeys: STALE_KEYS,
  });
  const { mutate: togglePin } = useLibraryMutation({
    mutationFn: ({ id, isPinned }: SnippetSummary) => repository.snippets.setPinned(id, !isPinned),
    staleKeys: STALE_KEYS,
    onSuccess: (_result, { isPinned: wasPinned }) => {
      // Far down a list, the card would otherwise only disappear.
      if (!wasPinned) {
        showToast({ message: messages.snippet.pinned });
      }
    },
  });

  return useMemo(
    () => ({ copySnippet: snippetId => copySnippet({ snippetId }), toggleFavorite, togglePin }),
    [copySnippet, toggleFavorite, togglePin],
  );
}
