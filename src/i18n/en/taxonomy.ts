import { formatCount } from './formatCount';

export const taxonomy = {
  title: 'Tags and categories',
  unused: 'Unused',
  showSnippets: 'Show snippets',
  rename: 'Rename',
  usage: (count: number) => (count === 0 ? 'No snippets use it.' : `Used by ${formatCount(count, 'snippet')}.`),
  mergeAction: 'Merge into another tag',
  mergePickerTitle: (sourceName: string) => `Merge “${sourceName}” into`,
  mergeTitle: (sourceName: string, targetName: string) => `Merge “${sourceName}” into “${targetName}”?`,
  mergeOfferTitle: (name: string) => `“${name}” already exists. Merge the tags?`,
  mergeMessage: (sourceName: string, targetName: string, count: number) =>
    `“${targetName}” will replace “${sourceName}” on ${formatCount(count, 'snippet')}. This can’t be undone.`,
  merge: 'Merge',
  merged: 'Tags merged',
  deleteTitle: (name: string) => `Delete “${name}”?`,
  deleteMessage: (count: number) =>
    count === 0
      ? 'No snippets use it.'
      : `It will be removed from ${formatCount(count, 'snippet')}. No snippet will be deleted.`,
  tags: {
    title: 'Tags',
    find: 'Find a tag',
    emptyTitle: 'No tags yet',
    emptyMessage: 'Add tags when you edit a snippet. You can rename, merge and delete them here.',
    renameTitle: 'Rename tag',
    deleted: 'Tag deleted',
  },
  categories: {
    title: 'Categories',
    find: 'Find a category',
    emptyTitle: 'No categories yet',
    emptyMessage: 'Choose a category when you edit a snippet. You can rename and delete categories here.',
    renameTitle: 'Rename category',
    deleted: 'Category deleted',
  },
};
