import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNameKey } from '../../../domain/nameKey';
import { filterByText } from '../../../domain/searchText';
import { formatWriteError } from '../../../i18n/formatWriteError';
import { useMessages } from '../../../i18n/useMessages';
import { useLibraryMutation } from '../../hooks/useLibraryMutation';
import { spacing } from '../../theme/tokens';
import { toggleValue } from '../../toggleValue';
import { Button } from '../Button';
import { SearchField } from '../SearchField';
import { useCurrentOverlay } from './OverlayLayer';
import { PickerList, type PickerOption } from './PickerList';
import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';

export interface PickerSheetProps {
  title: string;
  searchPlaceholder: string;
  options: PickerOption[];
  /** Shown when there are no options and no query. */
  emptyMessage?: string;
  /** Replaces the list while the options are loading or failed to load. */
  fallback?: ReactNode;
  initialValues?: string[];
  /** A multiple-choice picker stays open until Done. A single-choice picker closes on the first choice. */
  isMultiple?: boolean;
  /** Replaces the default substring match on the labels. */
  filterOptions?: (query: string) => PickerOption[];
  /** Offers to create an option from the query. Resolves the new value; a rejection is shown under the field. */
  createOption?: (name: string) => Promise<string>;
  /** Receives all selected values after each change. */
  onChange: (values: string[]) => void;
}

/** A searchable, virtualized list of choices. */
export function PickerSheet({
  title,
  searchPlaceholder,
  options,
  emptyMessage,
  fallback,
  initialValues = [],
  isMultiple = false,
  filterOptions = query => filterByText(options, query, option => option.label),
  createOption,
  onChange,
}: PickerSheetProps): ReactElement {
  const messages = useMessages();
  const { close } = useCurrentOverlay();
  const [query, setQuery] = useState('');
  const [selectedValues, setSelectedValues] = useState(initialValues);
  const [creationError, setCreationError] = useState<string>();

  function selectValue(value: string): void {
    const values = isMultiple ? toggleValue(selectedValues, value) : [value];
    setSelectedValues(values);
    onChange(values);
    if (!isMultiple) {
      close();
    }
  }

  const creation = useLibraryMutation({
    mutationFn: createOption,
    onSuccess: value => {
      setQuery('');
      selectValue(value);
    },
    onError: error => setCreationError(formatWriteError(error, messages)),
  });

  function changeQuery(text: string): void {
    setCreationError(undefined);
    setQuery(text);
  }

  const name = query.trim();
  const visibleOptions = filterOptions(name);
  const namedOption = findByLabel(options, name);
  const canCreate = createOption !== undefined && name !== '' && !namedOption;
  const createFromQuery = canCreate && !creation.isPending ? () => creation.mutate(name) : undefined;
  const noMatchMessage = canCreate ? undefined : messages.common.noMatch(name);

  function submitQuery(): void {
    const bestOption = namedOption ?? visibleOptions.at(0);
    if (canCreate) {
      createFromQuery?.();
    } else if (name !== '' && bestOption && !(isMultiple && selectedValues.includes(bestOption.value))) {
      selectValue(bestOption.value);
    }
  }

  return (
    <Sheet
      title={title}
      layout="list"
      footer={isMultiple && <Button variant="primary" label={messages.common.done} onPress={close} />}
    >
      <View style={styles.search}>
        <SearchField
          placeholder={searchPlaceholder}
          value={query}
          error={creationError}
          enterKeyHint="done"
          onChangeText={changeQuery}
          onSubmitEditing={submitQuery}
        />
      </View>
      {canCreate && <SheetRow icon="add" label={messages.common.createNamed(name)} onPress={createFromQuery} />}
      {fallback ?? (
        <PickerList
          key={name}
          options={visibleOptions}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          emptyMessage={name === '' ? emptyMessage : noMatchMessage}
          onSelect={selectValue}
        />
      )}
    </Sheet>
  );
}

function findByLabel(options: PickerOption[], label: string): PickerOption | undefined {
  const nameKey = getNameKey(label);
  return options.find(option => getNameKey(option.label) === nameKey);
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
