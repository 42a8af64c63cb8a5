import type { DeletedSnippets } from '../../../data/repository';
import { useMessages } from '../../../i18n/useMessages';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useServices } from '../../../shared/hooks/useServices';
import { ConfirmDialog } from '../../../shared/ui/overlay/ConfirmDialog';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { useToast } from '../../../shared/ui/toast/ToastProvider';

/** Returns a function that asks for confirmation, deletes the snippets, and then offers Undo. */
export function useDeleteSnippets(onDeleted?: () => void): (snippetIds: string[]) => void {
  const { repository } = useServices();
  const messages = useMessages();
  const showOverlay = useOverlay();
  const { showToast } = useToast();

  const { mutate: undeleteSnippets } = useLibraryMutation({
    mutationFn: (deletedSnippets: DeletedSnippets) => repository.snippets.undeleteSnippets(deletedSnippets),
    // `deletedSnippets` is the only copy, so a failed Undo stays available.
    onError: (_error, deletedSnippets) =>
      showToast({
        message: messages.common.writeFailed,
        isError: true,
        action: { label: messages.common.retry, onPress: () => undeleteSnippets(deletedSnippets) },
      }),
  });

  const { mutate: deleteSnippets } = useLibraryMutation({
    mutationFn: (snippetIds: string[]) => repository.snippets.deleteSnippets(snippetIds),
    onSuccess: (deletedSnippets, snippetIds) => {
      showToast({
        message: messages.snippet.deleted(snippetIds.length),
        action: { label: messages.common.undo, onPress: () => undeleteSnippets(deletedSnippets) },
      });
      onDeleted?.();
    },
  });

  return snippetIds =>
    showOverlay(
      <ConfirmDialog
        title={messages.snippet.deleteTitle(snippetIds.length)}
        message={messages.snippet.deleteMessage}
        confirmLabel={messages.common.delete}
        onConfirm={() => deleteSnippets(snippetIds)}
      />,
    );
}
