import type { SearchFilters } from '../../../domain/search';
import { useMessages } from '../../../i18n/useMessages';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { ConfirmDialog } from '../../../shared/ui/overlay/ConfirmDialog';
import { type MenuItem, MenuSheet } from '../../../shared/ui/overlay/MenuSheet';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { useToast } from '../../../shared/ui/toast/ToastProvider';
import { useOpenSearch } from '../../snippets/hooks/useOpenSearch';
import type { TaxonomyEntry } from '../taxonomy';

interface EntryMenuOptions {
  deletedMessage: string;
  deleteEntry: (entryId: string) => Promise<void>;
  getFilters: (entry: TaxonomyEntry) => Partial<SearchFilters>;
}

type ShowEntryMenu = (entry: TaxonomyEntry, editItems: MenuItem[]) => void;

/** Returns the function that shows the menu of a tag or category: Show snippets, then `editItems`, then Delete. */
export function useEntryMenu({ deletedMessage, deleteEntry, getFilters }: EntryMenuOptions): ShowEntryMenu {
  const { common, taxonomy } = useMessages();
  const openSearch = useOpenSearch();
  const showOverlay = useOverlay();
  const { showToast } = useToast();
  const deletion = useLibraryMutation({
    mutationFn: deleteEntry,
    onSuccess: () => showToast({ message: deletedMessage }),
  });

  function confirmDeletion({ id, name, snippetCount }: TaxonomyEntry): void {
    showOverlay(
      <ConfirmDialog
        title={taxonomy.deleteTitle(name)}
        message={taxonomy.deleteMessage(snippetCount)}
        confirmLabel={common.delete}
        onConfirm={() => deletion.mutate(id)}
      />,
    );
  }

  return (entry, editItems) => {
    const searchItem: MenuItem = {
      icon: 'search',
      label: taxonomy.showSnippets,
      onPress: () => openSearch(getFilters(entry)),
    };
    const items: MenuItem[] = [
      ...(entry.snippetCount > 0 ? [searchItem] : []),
      ...editItems,
      { icon: 'delete', label: common.delete, isDestructive: true, onPress: () => confirmDeletion(entry) },
    ];
    showOverlay(<MenuSheet title={entry.name} subtitle={taxonomy.usage(entry.snippetCount)} items={items} />);
  };
}
