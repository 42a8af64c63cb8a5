import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useRepositoryQuery } from '../../../shared/hooks/useRepositoryQuery';
import { useServices } from '../../../shared/hooks/useServices';
import { useStackNavigation } from '../../../shared/routes';
import { Banner } from '../../../shared/ui/Banner';
import { ConfirmDialog } from '../../../shared/ui/overlay/ConfirmDialog';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { TextButton } from '../../../shared/ui/TextButton';

/** Offers the newest draft. Once it is saved or discarded, the next one appears. */
export function DraftBanner(): ReactElement | null {
  const { repository } = useServices();
  const { library } = useMessages();
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();
  const { data: drafts } = useRepositoryQuery(cacheKeys.drafts, () => repository.drafts.listDrafts());
  const { mutate: deleteDraft } = useLibraryMutation({
    mutationFn: (snippetId: string | null) => repository.drafts.deleteDraft(snippetId),
    staleKeys: [cacheKeys.drafts],
  });

  const draft = drafts?.at(0);
  if (!draft) {
    return null;
  }

  const discardDialog = (
    <ConfirmDialog
      title={library.discardDraftTitle}
      message={library.discardDraftMessage}
      confirmLabel={library.discardDraft}
      onConfirm={() => deleteDraft(draft.snippetId)}
    />
  );
  return (
    <Banner icon="edit_note" title={library.draftTitle} message={draft.title.trim() || library.untitledDraft}>
      <TextButton variant="neutral" label={library.discardDraft} onPress={() => showOverlay(discardDialog)} />
      <TextButton
        label={library.continueDraft}
        onPress={() => navigation.navigate('Editor', { snippetId: draft.snippetId })}
      />
    </Banner>
  );
}
