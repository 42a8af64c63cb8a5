import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { EMPTY_SEARCH_FILTERS } from '../../../domain/search';
import { useMessages } from '../../../i18n/useMessages';
import { useWindowLayout } from '../../../shared/hooks/useWindowLayout';
import type { TabScreenProps } from '../../../shared/routes';
import { spacing } from '../../../shared/theme/tokens';
import { SearchField } from '../../../shared/ui/SearchField';
import { SplitView } from '../../snippets/components/SplitView';
import { FilterBar } from '../components/FilterBar';
import { SearchResults } from '../components/SearchResults';
import { SearchSuggestions } from '../components/SearchSuggestions';
import { hasActiveFilter } from '../hasActiveFilter';
import { useSearchCriteria } from '../hooks/useSearchCriteria';

export function SearchScreen({ navigation, route }: TabScreenProps<'Search'>): ReactElement {
  const messages = useMessages();
  const { width, height, isTablet, gutter } = useWindowLayout();
  const criteria = useSearchCriteria(route.params?.filters);
  const { query, filters, updateFilters } = criteria;
  const inputRef = useRef<TextInput>(null);
  // A phone in landscape needs its height for the results.
  const isSingleRow = !isTablet && width > height;

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          // Android Back hides the keyboard but keeps the focus, and `focus` alone then does nothing.
          inputRef.current?.blur();
          inputRef.current?.focus();
        }
      }),
    [navigation],
  );

  return (
    <SplitView>
      <View style={[styles.controls, isSingleRow && styles.row]}>
        <View style={[{ paddingHorizontal: gutter }, isSingleRow && styles.fieldInRow]}>
          <SearchField
            ref={inputRef}
            placeholder={messages.search.placeholder}
            value={criteria.inputText}
            onChangeText={criteria.setInputText}
          />
        </View>
        <FilterBar filters={filters} filterOptions={criteria.filterOptions} onChange={updateFilters} />
      </View>
      {query !== '' || hasActiveFilter(filters) ? (
        <SearchResults query={query} filters={filters} onClearFilters={() => updateFilters(EMPTY_SEARCH_FILTERS)} />
      ) : (
        <SearchSuggestions onSelectTag={tagName => updateFilters({ tags: [tagName] })} />
      )}
    </SplitView>
  );
}

const styles = StyleSheet.create({
  controls: { rowGap: 4, paddingTop: spacing.xs + 2 },
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  fieldInRow: { flexGrow: 1, flexBasis: 240, paddingRight: 0 },
});
