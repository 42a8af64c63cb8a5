import type { Collection } from '../../../domain/collection';
import { useMessages } from '../../../i18n/useMessages';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useServices } from '../../../shared/hooks/useServices';
import { useStackNavigation } from '../../../shared/routes';
import { ConfirmDialog } from '../../../shared/ui/overlay/ConfirmDialog';
import { type MenuItem, MenuSheet } from '../../../shared/ui/overlay/MenuSheet';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { useToast } from '../../../shared/ui/toast/ToastProvider';
import { CollectionDialog } from '../components/CollectionDialog';

/** Returns the function that shows a collection's menu. */
export function useCollectionMenu(): (collection: Collection) => void {
  const { repository } = useServices();
  const { collections, common } = useMessages();
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();
  const { showToast } = useToast();

  const { mutate: deleteCollection } = useLibraryMutation({
    mutationFn: (collectionId: string) => repository.collections.deleteCollection(collectionId),
    onSuccess: () => showToast({ message: collections.deleted }),
  });

  function showEditDialog(collection: Collection): void {
    showOverlay(
      <CollectionDialog
        title={collections.editTitle}
        submitLabel={common.save}
        initialInput={collection}
        saveCollection={input => repository.collections.updateCollection(collection.id, input)}
      />,
    );
  }

  function confirmDeletion({ id, name, snippetCount }: Collection): void {
    showOverlay(
      <ConfirmDialog
        title={collections.deleteTitle(name)}
        message={collections.deleteMessage(snippetCount)}
        confirmLabel={common.delete}
        onConfirm={() => deleteCollection(id)}
      />,
    );
  }

  return collection => {
    const items: MenuItem[] = [
      {
        icon: 'playlist_add',
        label: collections.addSnippets,
        onPress: () => navigation.navigate('AddSnippets', { collectionId: collection.id }),
      },
      { icon: 'edit', label: collections.edit, onPress: () => showEditDialog(collection) },
      { icon: 'delete', label: common.delete, isDestructive: true, onPress: () => confirmDeletion(collection) },
    ];
    showOverlay(
      <MenuSheet title={collection.name} subtitle={common.snippetCount(collection.snippetCount)} items={items} />,
    );
  };
}
