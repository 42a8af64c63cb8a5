import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useServices } from '../../../shared/hooks/useServices';
import { ConfirmDialog } from '../../../shared/ui/overlay/ConfirmDialog';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { useToast } from '../../../shared/ui/toast/ToastProvider';

/** Returns the function that asks for confirmation, and then deletes the snippet's versions. */
export function useClearHistory(snippetId: string): () => void {
  const { repository } = useServices();
  const { common, history } = useMessages();
  const showOverlay = useOverlay();
  const { showToast } = useToast();
  const { mutate } = useLibraryMutation({
    mutationFn: () => repository.history.clearHistory(snippetId),
    staleKeys: [cacheKeys.versions(snippetId)],
    onSuccess: () => showToast({ message: history.cleared }),
  });

  return () =>
    showOverlay(
      <ConfirmDialog
        title={history.clearTitle}
        message={history.clearMessage}
        confirmLabel={common.clear}
        onConfirm={mutate}
      />,
    );
}
