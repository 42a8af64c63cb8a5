import { formatCount } from './formatCount';

export const search = {
  placeholder: 'Search snippets',
  resultCount: (count: number) => formatCount(count, 'result'),
  resultCountFor: (count: number, query: string) => `${formatCount(count, 'result')} for ${query}`,
  matchedFields: { title: 'in title', description: 'in description', code: 'in code' },
  matchedTagsLabel: (count: number): string => (count === 1 ? 'tag' : 'tags'),
  noMatchMessage: 'Check the spelling, or try fewer words.',
  noFilterMatchTitle: 'Nothing matches these filters.',
  noFilterMatchMessage: 'Clear the filters to search your whole library.',
  clearFilters: 'Clear filters',
  failedTitle: 'Couldn’t search',
  failedMessage: 'Showing the last results.',
  recentlyCopied: 'Recently copied',
  noRecentCopies: 'Snippets you copy will show up here.',
  mostUsedTags: 'Most used tags',
  emptyTitle: 'Find any snippet',
  emptyMessage: 'Search titles, code, descriptions, tags and languages. Recent copies show up here.',
  activeFilter: (filterName: string, values: string[]) => `${filterName}: ${values.join(', ')}`,
  filters: {
    languages: { title: 'Language', find: 'Find a language', empty: 'Your library has no snippets yet.' },
    tags: { title: 'Tag', find: 'Find a tag', empty: 'No snippet has a tag yet.' },
    categoryIds: { title: 'Category', find: 'Find a category', empty: 'No snippet has a category yet.' },
  },
};
