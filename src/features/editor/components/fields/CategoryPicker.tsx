import type { ReactElement } from 'react';
import { useMessages } from '../../../../i18n/useMessages';
import { useServices } from '../../../../shared/hooks/useServices';
import type { PickerOption } from '../../../../shared/ui/overlay/PickerList';
import { PickerSheet } from '../../../../shared/ui/overlay/PickerSheet';
import { QueryFallback } from '../../../../shared/ui/QueryFallback';
import { useCategories } from '../../../snippets/hooks/useCategories';

const NO_CATEGORY_VALUE = 'none';

interface CategoryPickerProps {
  categoryId: string | null;
  onSelect: (categoryId: string | null) => void;
}

/** Chooses or creates a category. */
export function CategoryPicker({ categoryId, onSelect }: CategoryPickerProps): ReactElement {
  const { repository } = useServices();
  const { editor, snippet } = useMessages();
  const query = useCategories();
  const options = (query.data ?? []).map(({ id, name, snippetCount }): PickerOption => ({
    value: id,
    label: name,
    count: snippetCount,
  }));

  return (
    <PickerSheet
      title={snippet.category}
      searchPlaceholder={editor.findOrCreateCategory}
      emptyMessage={editor.noCategories}
      options={options.length > 0 ? [{ value: NO_CATEGORY_VALUE, label: editor.noCategory }, ...options] : []}
      fallback={query.data ? undefined : <QueryFallback query={query} />}
      initialValues={[categoryId ?? NO_CATEGORY_VALUE]}
      createOption={name => repository.categories.createCategory(name)}
      onChange={([value]) => onSelect(value === NO_CATEGORY_VALUE ? null : value)}
    />
  );
}
