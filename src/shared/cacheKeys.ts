import type { SnippetOrder, SnippetScope } from '../data/repository';
import type { SearchFilters } from '../domain/search';

const LIBRARY = ['library'] as const;
const SNIPPETS = [...LIBRARY, 'snippets'] as const;
const SEARCHES = [...LIBRARY, 'searches'] as const;

/** Invalidating a key also invalidates the keys that start with it. */
export const cacheKeys = {
  startup: ['startup'],
  settings: ['settings'],
  dataOperation: ['dataOperation'],
  editorContent: (snippetId: string | null) => ['editorContent', snippetId],
  library: LIBRARY,
  snippets: SNIPPETS,
  snippet: (snippetId: string) => [...SNIPPETS, 'detail', snippetId],
  snippetWindow: (scope: SnippetScope, order: SnippetOrder, pageIndex: number) => [
    ...SNIPPETS,
    'window',
    scope,
    order,
    pageIndex,
  ],
  recentlyCopied: [...SNIPPETS, 'recentlyCopied'],
  searches: SEARCHES,
  search: (query: string, filters: SearchFilters) => [...SEARCHES, query, filters],
  collections: [...LIBRARY, 'collections'],
  memberIds: (collectionId: string) => [...LIBRARY, 'memberIds', collectionId],
  tags: [...LIBRARY, 'tags'],
  categories: [...LIBRARY, 'categories'],
  languages: [...LIBRARY, 'languages'],
  drafts: [...LIBRARY, 'drafts'],
  versions: (snippetId: string) => [...LIBRARY, 'versions', snippetId],
  backupStatus: [...LIBRARY, 'backupStatus'],
} as const;
