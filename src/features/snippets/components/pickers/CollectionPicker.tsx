import type { ReactElement } from 'react';
import { getDefaultCollectionColor } from '../../../../domain/getDefaultCollectionColor';
import { useMessages } from '../../../../i18n/useMessages';
import { useServices } from '../../../../shared/hooks/useServices';
import { PickerSheet, type PickerSheetProps } from '../../../../shared/ui/overlay/PickerSheet';
import { QueryFallback } from '../../../../shared/ui/QueryFallback';
import { useCollections } from '../../hooks/useCollections';

type CollectionPickerProps = Pick<PickerSheetProps, 'title' | 'initialValues' | 'isMultiple' | 'onChange'>;

/** Chooses or creates collections. The values are collection ids. */
export function CollectionPicker(props: CollectionPickerProps): ReactElement {
  const { repository } = useServices();
  const messages = useMessages();
  const query = useCollections();
  const collections = query.data ?? [];
  const nextColor = getDefaultCollectionColor(collections.length);

  return (
    <PickerSheet
      {...props}
      searchPlaceholder={messages.snippet.findOrCreateCollection}
      emptyMessage={messages.snippet.noCollections}
      options={collections.map(({ id, name, color, snippetCount }) => ({
        value: id,
        label: name,
        color,
        count: snippetCount,
      }))}
      fallback={query.data ? undefined : <QueryFallback query={query} />}
      createOption={name => repository.collections.createCollection({ name, color: nextColor })}
    />
  );
}
