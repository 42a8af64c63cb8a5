import type { UseQueryResult } from '@tanstack/react-query';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useRepositoryQuery } from '../../../shared/hooks/useRepositoryQuery';
import type { PickerOption } from '../../../shared/ui/overlay/PickerList';
import { getLanguage } from '../../../syntax';
import { useCategories } from '../../snippets/hooks/useCategories';
import { useLanguageName } from '../../snippets/hooks/useLanguageName';
import { useTags } from '../../snippets/hooks/useTags';

/** The keys of `SearchFilters` that hold a list of values. */
export const LIST_FILTER_KEYS = ['languages', 'tags', 'categoryIds'] as const;
export type ListFilterKey = (typeof LIST_FILTER_KEYS)[number];

export type FilterOptions = Record<ListFilterKey, { query: UseQueryResult; options: PickerOption[] }>;

function buildOptions<Item extends { snippetCount: number }>(
  query: UseQueryResult<Item[]>,
  toOption: (item: Item) => PickerOption,
): FilterOptions[ListFilterKey] {
  const usedItems = query.data?.filter(item => item.snippetCount > 0) ?? [];
  return { query, options: usedItems.map(item => ({ ...toOption(item), count: item.snippetCount })) };
}

/** The values that at least one snippet uses, with their counts. */
export function useFilterOptions(isEnabled?: boolean): FilterOptions {
  const getLanguageName = useLanguageName();
  const languagesQuery = useRepositoryQuery(
    cacheKeys.languages,
    ({ snippets }) => snippets.listLanguageCounts(),
    isEnabled,
  );
  const tagsQuery = useTags(isEnabled);
  const categoriesQuery = useCategories(isEnabled);

  return {
    languages: buildOptions(languagesQuery, ({ language }) => ({
      value: language,
      label: getLanguageName(language),
      color: getLanguage(language).color,
    })),
    tags: buildOptions(tagsQuery, ({ name }) => ({ value: name, label: name })),
    categoryIds: buildOptions(categoriesQuery, ({ id, name }) => ({ value: id, label: name })),
  };
}
