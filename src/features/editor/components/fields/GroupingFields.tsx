import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useMessages } from '../../../../i18n/useMessages';
import { useOverlay } from '../../../../shared/ui/overlay/OverlayProvider';
import { Row } from '../../../../shared/ui/Row';
import { Section } from '../../../../shared/ui/Section';
import { CollectionPicker } from '../../../snippets/components/pickers/CollectionPicker';
import { useCategories } from '../../../snippets/hooks/useCategories';
import { useCollections } from '../../../snippets/hooks/useCollections';
import { useEditorForm } from '../../hooks/useEditorForm';
import { CategoryPicker } from './CategoryPicker';

/** The category and the collections. A row has no value until its names are loaded. */
export function GroupingFields(): ReactElement {
  const { common, editor, snippet } = useMessages();
  const showOverlay = useOverlay();
  const { control } = useEditorForm();
  const { field: categoryField } = useController({ control, name: 'categoryId' });
  const { field: collectionsField } = useController({ control, name: 'collectionIds' });
  const categories = useCategories().data?.filter(({ id }) => id === categoryField.value);
  const collections = useCollections().data?.filter(({ id }) => collectionsField.value.includes(id));

  function formatNames(items: { name: string }[]): string {
    return items.length === 0 ? common.none : items.map(item => item.name).join(editor.nameSeparator);
  }

  function showCategoryPicker(): void {
    showOverlay(<CategoryPicker categoryId={categoryField.value} onSelect={categoryField.onChange} />);
  }

  function showCollectionPicker(): void {
    showOverlay(
      <CollectionPicker
        isMultiple
        title={snippet.collections}
        initialValues={collectionsField.value}
        onChange={collectionsField.onChange}
      />,
    );
  }

  return (
    <Section>
      <Row label={snippet.category} value={categories && formatNames(categories)} onPress={showCategoryPicker} />
      <Row label={snippet.collections} value={collections && formatNames(collections)} onPress={showCollectionPicker} />
    </Section>
  );
}
