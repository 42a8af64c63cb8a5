import type { SearchFilters } from '../../../domain/search';
import { useStackNavigation } from '../../../shared/routes';

export function useOpenSearch(): (filters: Partial<SearchFilters>) => void {
  const navigation = useStackNavigation();
  return filters => navigation.popTo('Tabs', { screen: 'Search', params: { filters } });
}
