import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useServices } from '../../../shared/hooks/useServices';
import { ConfirmDialog } from '../../../shared/ui/overlay/ConfirmDialog';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import type { DraftWriter } from '../form/createDraftWriter';

/** Returns the function that asks whether to discard the changes. On Discard it deletes the draft. */
export function useDiscardPrompt(snippetId: string | null, draftWriter: DraftWriter): (onDiscard: () => void) => void {
  const { repository } = useServices();
  const { editor } = useMessages();
  const showOverlay = useOverlay();
  const { mutate: deleteDraft } = useLibraryMutation({
    mutationFn: () => repository.drafts.deleteDraft(snippetId),
    staleKeys: [cacheKeys.drafts],
  });

  return onDiscard =>
    showOverlay(
      <ConfirmDialog
        title={editor.discardTitle}
        message={editor.discardMessage}
        cancelLabel={editor.keepEditing}
        confirmLabel={editor.discard}
        onConfirm={() => {
          draftWriter.suspendWrites();
          deleteDraft();
          onDiscard();
        }}
      />,
    );
}
