import type { Tag } from '../../../domain/tag';
import { useMessages } from '../../../i18n/useMessages';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useServices } from '../../../shared/hooks/useServices';
import { ConfirmDialog } from '../../../shared/ui/overlay/ConfirmDialog';
import type { MenuItem } from '../../../shared/ui/overlay/MenuSheet';
import { NameDialog } from '../../../shared/ui/overlay/NameDialog';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { PickerSheet } from '../../../shared/ui/overlay/PickerSheet';
import { useToast } from '../../../shared/ui/toast/ToastProvider';
import { useEntryMenu } from './useEntryMenu';

/** Returns the function that shows the menu of one of `tags`. */
export function useTagMenu(tags: Tag[]): (tag: Tag) => void {
  const { repository } = useServices();
  const { taxonomy } = useMessages();
  const showOverlay = useOverlay();
  const { showToast } = useToast();
  const showMenu = useEntryMenu({
    deletedMessage: taxonomy.tags.deleted,
    deleteEntry: tagId => repository.tags.deleteTag(tagId),
    getFilters: tag => ({ tags: [tag.name] }),
  });
  const { mutate: mergeTags } = useLibraryMutation({
    mutationFn: ({ source, target }: { source: Tag; target: Tag }) => repository.tags.mergeTags(source.id, target.id),
    onSuccess: () => showToast({ message: taxonomy.merged }),
  });

  function confirmMerge(title: string, source: Tag, targetName: string, onConfirmed?: () => void): void {
    const [target] = tags.filter(tag => tag.name === targetName);
    showOverlay(
      <ConfirmDialog
        title={title}
        message={taxonomy.mergeMessage(source.name, targetName, source.snippetCount)}
        confirmLabel={taxonomy.merge}
        confirmVariant="primary"
        onConfirm={() => {
          mergeTags({ source, target });
          onConfirmed?.();
        }}
      />,
    );
  }

  function showMergePicker(source: Tag): void {
    const targets = tags.filter(tag => tag.id !== source.id);
    showOverlay(
      <PickerSheet
        title={taxonomy.mergePickerTitle(source.name)}
        searchPlaceholder={taxonomy.tags.find}
        options={targets.map(({ name, snippetCount }) => ({ value: name, label: name, count: snippetCount }))}
        onChange={([targetName]) => confirmMerge(taxonomy.mergeTitle(source.name, targetName), source, targetName)}
      />,
    );
  }

  function showRenameDialog(tag: Tag): void {
    const dialog = showOverlay(
      <NameDialog
        isVerbatim
        title={taxonomy.tags.renameTitle}
        subtitle={taxonomy.usage(tag.snippetCount)}
        initialName={tag.name}
        submitLabel={taxonomy.rename}
        saveName={name => repository.tags.renameTag(tag.id, name)}
        onNameTaken={takenName => confirmMerge(taxonomy.mergeOfferTitle(takenName), tag, takenName, dialog.close)}
      />,
    );
  }

  return tag => {
    const renameItem: MenuItem = { icon: 'edit', label: taxonomy.rename, onPress: () => showRenameDialog(tag) };
    const mergeItem: MenuItem = { icon: 'merge', label: taxonomy.mergeAction, onPress: () => showMergePicker(tag) };
    showMenu(tag, tags.length > 1 ? [renameItem, mergeItem] : [renameItem]);
  };
}
