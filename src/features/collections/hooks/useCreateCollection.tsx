import type { CollectionInput } from '../../../domain/collection';
import { getDefaultCollectionColor } from '../../../domain/getDefaultCollectionColor';
import { useMessages } from '../../../i18n/useMessages';
import { useServices } from '../../../shared/hooks/useServices';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { useToast } from '../../../shared/ui/toast/ToastProvider';
import { CollectionDialog } from '../components/CollectionDialog';

/** Returns the function that shows the dialog for a new collection. */
export function useCreateCollection(collectionCount: number): () => void {
  const { repository } = useServices();
  const { collections } = useMessages();
  const showOverlay = useOverlay();
  const { showToast } = useToast();

  async function createCollection(input: CollectionInput): Promise<void> {
    await repository.collections.createCollection(input);
    showToast({ message: collections.created });
  }

  return () =>
    showOverlay(
      <CollectionDialog
        title={collections.newCollection}
        submitLabel={collections.create}
        initialInput={{ name: '', color: getDefaultCollectionColor(collectionCount) }}
        saveCollection={createCollection}
      />,
    );
}
