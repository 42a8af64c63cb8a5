import { formatNumber } from '../formatNumber';

export const selection = {
  start: 'Select snippets',
  stop: 'Stop selecting',
  selectedCount: (count: number) => `${formatNumber(count)} selected`,
  selectAll: 'Select all',
  deselectAll: 'Deselect all',
  collection: 'Collection',
  addToCollection: 'Add to collection',
  addedToCollection: 'Added to the collection',
  remove: 'Remove',
  removeFromCollection: 'Remove from collection',
  removedFromCollection: 'Removed from the collection',
  tag: 'Tag',
  addTag: 'Add tag',
  findOrCreateTag: 'Find or create a tag',
  noTags: 'Type a name to create your first tag.',
  tagAdded: 'Tag added',
  favorite: 'Favorite',
  favorited: 'Added to favorites',
  unfavorited: 'Removed from favorites',
  export: 'Export',
};
