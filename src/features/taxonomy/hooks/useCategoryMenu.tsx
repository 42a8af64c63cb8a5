import type { Category } from '../../../domain/category';
import { useMessages } from '../../../i18n/useMessages';
import { useServices } from '../../../shared/hooks/useServices';
import { NameDialog } from '../../../shared/ui/overlay/NameDialog';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { useEntryMenu } from './useEntryMenu';

/** Returns the function that shows a category's menu. */
export function useCategoryMenu(): (category: Category) => void {
  const { repository } = useServices();
  const { taxonomy } = useMessages();
  const showOverlay = useOverlay();
  const showMenu = useEntryMenu({
    deletedMessage: taxonomy.categories.deleted,
    deleteEntry: categoryId => repository.categories.deleteCategory(categoryId),
    getFilters: category => ({ categoryIds: [category.id] }),
  });

  function showRenameDialog(category: Category): void {
    showOverlay(
      <NameDialog
        title={taxonomy.categories.renameTitle}
        subtitle={taxonomy.usage(category.snippetCount)}
        initialName={category.name}
        submitLabel={taxonomy.rename}
        saveName={name => repository.categories.renameCategory(category.id, name)}
      />,
    );
  }

  return category =>
    showMenu(category, [{ icon: 'edit', label: taxonomy.rename, onPress: () => showRenameDialog(category) }]);
}
