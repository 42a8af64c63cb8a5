import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { PickerSheet, type PickerSheetProps } from '../../../shared/ui/overlay/PickerSheet';
import { QueryFallback } from '../../../shared/ui/QueryFallback';
import { type ListFilterKey, useFilterOptions } from '../hooks/useFilterOptions';

interface FilterPickerProps extends Pick<PickerSheetProps, 'initialValues' | 'onChange'> {
  filterKey: ListFilterKey;
}

export function FilterPicker({ filterKey, ...props }: FilterPickerProps): ReactElement {
  const { title, find, empty } = useMessages().search.filters[filterKey];
  const { query, options } = useFilterOptions()[filterKey];

  return (
    <PickerSheet
      {...props}
      isMultiple
      title={title}
      searchPlaceholder={find}
      emptyMessage={empty}
      options={options}
      fallback={query.isSuccess ? undefined : <QueryFallback query={query} />}
    />
  );
}
