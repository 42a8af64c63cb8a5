import type { Snippet } from '../../../domain/snippet';
import { useMessages } from '../../../i18n/useMessages';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useServices } from '../../../shared/hooks/useServices';
import { type SnippetTarget, useStackNavigation } from '../../../shared/routes';
import { type MenuItem, MenuSheet } from '../../../shared/ui/overlay/MenuSheet';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { useToast } from '../../../shared/ui/toast/ToastProvider';
import { useDeleteSnippets } from './useDeleteSnippets';

/** Returns the function that shows the detail's menu. `onOpenSnippet` receives a new duplicate. */
export function useSnippetMenu(snippet: Snippet, onOpenSnippet: (target: SnippetTarget) => void): () => void {
  const { repository } = useServices();
  const messages = useMessages();
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();
  const { showToast } = useToast();
  const deleteSnippets = useDeleteSnippets();

  const { mutate: duplicateSnippet } = useLibraryMutation({
    mutationFn: () => repository.snippets.duplicateSnippet(snippet.id, messages.snippet.duplicateTitleSuffix),
    onSuccess: snippetId => {
      showToast({ message: messages.snippet.duplicated });
      onOpenSnippet({ snippetId });
    },
  });

  const items: MenuItem[] = [
    {
      icon: 'history',
      label: messages.snippet.history,
      onPress: () => navigation.navigate('History', { snippetId: snippet.id }),
    },
    { icon: 'file_copy', label: messages.snippet.duplicate, onPress: duplicateSnippet },
    { icon: 'delete', label: messages.common.delete, isDestructive: true, onPress: () => deleteSnippets([snippet.id]) },
  ];
  return () => showOverlay(<MenuSheet title={snippet.title} items={items} />);
}
