import { formatCount } from './formatCount';

export const collections = {
  emptyTitle: 'No collections yet',
  emptyMessage: 'Group snippets by project, language or topic.',
  newCollection: 'New collection',
  createFirst: 'Create a collection',
  create: 'Create',
  actions: 'Collection actions',
  edit: 'Rename or change color',
  editTitle: 'Edit collection',
  color: 'Color',
  languageNames: (names: string[]) => (names.length === 0 ? 'Empty' : names.join(', ')),
  deleteTitle: (name: string) => `Delete “${name}”?`,
  deleteMessage: (count: number) =>
    count === 0 ? 'This collection is empty.' : `Its ${formatCount(count, 'snippet')} will stay in your library.`,
  created: 'Collection created',
  deleted: 'Collection deleted',
  noSnippetsTitle: 'This collection is empty',
  noSnippetsMessage: 'Add saved snippets, or write a new one.',
  addSnippets: 'Add snippets',
  addCount: (count: number) => (count === 0 ? 'Select snippets to add' : `Add ${formatCount(count, 'snippet')}`),
  added: (count: number) => `${formatCount(count, 'snippet')} added`,
  alreadyAdded: 'already added',
};
