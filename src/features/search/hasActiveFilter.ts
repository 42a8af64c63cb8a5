import type { SearchFilters } from '../../domain/search';

export function hasActiveFilter({ languages, tags, categoryIds, favoritesOnly }: SearchFilters): boolean {
  return favoritesOnly || languages.length > 0 || tags.length > 0 || categoryIds.length > 0;
}
