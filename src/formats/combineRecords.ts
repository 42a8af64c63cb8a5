import type { CollectionRecord, LibraryRecords } from '../domain/libraryRecords';
import { getNameKey } from '../domain/nameKey';

function combineCollections(collections: CollectionRecord[]): CollectionRecord[] {
  const collectionsByKey = new Map<string, CollectionRecord>();
  for (const collection of collections) {
    const nameKey = getNameKey(collection.name);
    const combinedCollection = collectionsByKey.get(nameKey) ?? { ...collection, memberships: [] };
    collection.memberships.forEach(membership => combinedCollection.memberships.push(membership));
    collectionsByKey.set(nameKey, combinedCollection);
  }
  return [...collectionsByKey.values()];
}

/** Concatenates `parts`. Collections with the same name become one. */
export function combineRecords(parts: Partial<LibraryRecords>[]): LibraryRecords {
  return {
    snippets: parts.flatMap(part => part.snippets ?? []),
    collections: combineCollections(parts.flatMap(part => part.collections ?? [])),
    tags: parts.flatMap(part => part.tags ?? []),
    categories: parts.flatMap(part => part.categories ?? []),
  };
}
