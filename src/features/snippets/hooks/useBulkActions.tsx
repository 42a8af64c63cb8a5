import { useMessages } from '../../../i18n/useMessages';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useServices } from '../../../shared/hooks/useServices';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { useToast } from '../../../shared/ui/toast/ToastProvider';
import { CollectionPicker } from '../components/pickers/CollectionPicker';
import { TagPicker } from '../components/pickers/TagPicker';
import { useDeleteSnippets } from './useDeleteSnippets';

interface BulkActions {
  chooseCollection(): void;
  chooseTag(): void;
  /** Unfavorites the snippets when all of them are favorites, and favorites them otherwise. */
  toggleFavorites(): void;
  removeFromCollection(collectionId: string): void;
  confirmDeletion(): void;
}

/** The actions of selection mode. Each calls `onCompleted` after its write. */
export function useBulkActions(selectedIds: ReadonlySet<string>, onCompleted: () => void): BulkActions {
  const { repository } = useServices();
  const { selection } = useMessages();
  const showOverlay = useOverlay();
  const { showToast } = useToast();
  const deleteSnippets = useDeleteSnippets(onCompleted);
  const snippetIds = [...selectedIds];

  function reportSuccess(message: string): void {
    showToast({ message });
    onCompleted();
  }

  const { mutate: addToCollection } = useLibraryMutation({
    mutationFn: (collectionId: string) => repository.collections.addSnippets(collectionId, snippetIds),
    onSuccess: () => reportSuccess(selection.addedToCollection),
  });
  const { mutate: removeFromCollection } = useLibraryMutation({
    mutationFn: (collectionId: string) => repository.collections.removeSnippets(collectionId, snippetIds),
    onSuccess: () => reportSuccess(selection.removedFromCollection),
  });
  const { mutate: addTag } = useLibraryMutation({
    mutationFn: (tagName: string) => repository.snippets.addTag(snippetIds, tagName),
    onSuccess: () => reportSuccess(selection.tagAdded),
  });
  const favoriteToggle = useLibraryMutation({
    mutationFn: async () => {
      const favoriteIds = new Set(
        await repository.snippets.listSnippetIds({ collectionId: null, favoritesOnly: true }),
      );
      const isFavorite = !snippetIds.every(snippetId => favoriteIds.has(snippetId));
      await repository.snippets.setFavorite(snippetIds, isFavorite);
      return isFavorite;
    },
    onSuccess: isFavorite => reportSuccess(isFavorite ? selection.favorited : selection.unfavorited),
  });

  return {
    chooseCollection: () =>
      showOverlay(
        <CollectionPicker
          title={selection.addToCollection}
          onChange={([collectionId]) => addToCollection(collectionId)}
        />,
      ),
    chooseTag: () => showOverlay(<TagPicker onSelect={addTag} />),
    toggleFavorites: () => {
      // A second run would read the first one's result, and unfavorite the snippets.
      if (!favoriteToggle.isPending) {
        favoriteToggle.mutate();
      }
    },
    removeFromCollection,
    confirmDeletion: () => deleteSnippets(snippetIds),
  };
}
