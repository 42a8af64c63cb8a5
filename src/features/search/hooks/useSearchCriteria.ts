import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { EMPTY_SEARCH_FILTERS, type SearchFilters } from '../../../domain/search';
import { type SearchQuery, useSearchQuery } from '../../snippets/hooks/useSearchQuery';
import { type FilterOptions, LIST_FILTER_KEYS, useFilterOptions } from './useFilterOptions';

interface SearchCriteria extends SearchQuery {
  filters: SearchFilters;
  filterOptions: FilterOptions;
  updateFilters(changes: Partial<SearchFilters>): void;
}

/** Returns `filters` itself when every value is in use. */
function removeUnusedValues(filters: SearchFilters, filterOptions: FilterOptions): SearchFilters {
  let remainingFilters = filters;
  for (const filterKey of LIST_FILTER_KEYS) {
    const { query, options } = filterOptions[filterKey];
    const usedValues = filters[filterKey].filter(value => options.some(option => option.value === value));
    // Options that are being refetched may lack a value that was just created.
    if (usedValues.length < filters[filterKey].length && query.isSuccess && !query.isFetching) {
      remainingFilters = { ...remainingFilters, [filterKey]: usedValues };
    }
  }
  return remainingFilters;
}

/**
 * The query and filters of the Search tab. Each new `linkedFilters` object replaces both. A filter value that has been
 * renamed, merged or deleted is dropped, since its picker could no longer deselect it.
 */
export function useSearchCriteria(linkedFilters: Partial<SearchFilters> | undefined): SearchCriteria {
  const isFocused = useIsFocused();
  const searchQuery = useSearchQuery();
  const filterOptions = useFilterOptions(isFocused);
  const [filters, setFilters] = useState(EMPTY_SEARCH_FILTERS);
  const [lastLinkedFilters, setLastLinkedFilters] = useState<Partial<SearchFilters>>();
  const remainingFilters = isFocused ? removeUnusedValues(filters, filterOptions) : filters;

  if (linkedFilters && linkedFilters !== lastLinkedFilters) {
    setLastLinkedFilters(linkedFilters);
    setFilters({ ...EMPTY_SEARCH_FILTERS, ...linkedFilters });
    searchQuery.setInputText('');
  } else if (remainingFilters !== filters) {
    setFilters(remainingFilters);
  }

  return {
    ...searchQuery,
    filters,
    filterOptions,
    updateFilters: changes => setFilters(currentFilters => ({ ...currentFilters, ...changes })),
  };
}
