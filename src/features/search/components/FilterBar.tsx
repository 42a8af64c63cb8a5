import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { SearchFilters } from '../../../domain/search';
import { formatNumber } from '../../../i18n/formatNumber';
import { useMessages } from '../../../i18n/useMessages';
import { useWindowLayout } from '../../../shared/hooks/useWindowLayout';
import { spacing } from '../../../shared/theme/tokens';
import { Chip } from '../../../shared/ui/Chip';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { FavoritesChip } from '../../snippets/components/FavoritesChip';
import { type FilterOptions, LIST_FILTER_KEYS, type ListFilterKey } from '../hooks/useFilterOptions';
import { FilterPicker } from './FilterPicker';

interface FilterBarProps {
  filters: SearchFilters;
  filterOptions: FilterOptions;
  onChange: (changes: Partial<SearchFilters>) => void;
}

export function FilterBar(props: FilterBarProps): ReactElement {
  const { gutter } = useWindowLayout();
  const { favoritesOnly } = props.filters;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    >
      {LIST_FILTER_KEYS.map(filterKey => (
        <ListFilterChip key={filterKey} {...props} filterKey={filterKey} />
      ))}
      <FavoritesChip isActive={favoritesOnly} onPress={() => props.onChange({ favoritesOnly: !favoritesOnly })} />
    </ScrollView>
  );
}

interface ListFilterChipProps extends FilterBarProps {
  filterKey: ListFilterKey;
}

/** Shows the filter's name, its one selected value, or its name with the number of selected values. */
function ListFilterChip({ filterKey, filters, filterOptions, onChange }: ListFilterChipProps): ReactElement {
  const { search } = useMessages();
  const showOverlay = useOverlay();
  const { title } = search.filters[filterKey];
  const values = filters[filterKey];
  const isActive = values.length > 0;
  const selectedOptions = filterOptions[filterKey].options.filter(option => values.includes(option.value));
  const labels = selectedOptions.map(option => option.label);
  const activeLabel = labels.length === 1 ? labels[0] : `${title} · ${formatNumber(values.length)}`;

  const picker = (
    <FilterPicker
      filterKey={filterKey}
      initialValues={values}
      onChange={newValues => onChange({ [filterKey]: newValues })}
    />
  );
  return (
    <Chip
      label={isActive ? activeLabel : title}
      aria-label={isActive ? search.activeFilter(title, labels) : title}
      trailingIcon="keyboard_arrow_down"
      isActive={isActive}
      onPress={() => showOverlay(picker)}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0 },
  chips: { gap: spacing.xs },
  chip: { maxWidth: 200 },
});
