import type { CollectionRecord, NameRecord, SnippetRecord } from '../../domain/libraryRecords';
import type { StatementExecutor } from '../database';
import type { LibrarySnapshot, SnapshotOptions } from '../repository';
import { readSettings } from '../settingsRepository';
import { listSnippetIds } from '../snippets/listSnippets';
import { planReadBatches, readStoredSnippets } from '../snippets/readStoredSnippets';
import type { StoredSnippet } from '../snippets/storedSnippet';
import { BOUND_IDS, BOUND_ROW_IDS, executeForIds } from '../statements';
import { readMemberships } from '../taxonomy/memberships';

const SELECT_USED_IDS = {
  tag: `SELECT DISTINCT tag_id AS id FROM snippet_tag WHERE snippet_row_id IN ${BOUND_ROW_IDS}`,
  category: `SELECT DISTINCT category_id AS id FROM snippet WHERE snippet.id IN ${BOUND_IDS}`,
};

/** Resolves the tags or categories by id: all of them, or those that the `selectedIds` use. */
async function readNameRecords(
  transaction: StatementExecutor,
  table: keyof typeof SELECT_USED_IDS,
  selectedIds: string[] | null,
): Promise<Map<string | null, NameRecord>> {
  const rows = await transaction.executeStatement<NameRecord & { id: string }>(
    `SELECT id, name, created_at AS createdAt FROM ${table} ORDER BY name`,
  );
  const usedRows =
    selectedIds && (await executeForIds<{ id: string }>(transaction, SELECT_USED_IDS[table], selectedIds));
  const includedIds = new Set((usedRows ?? rows).map(row => row.id));
  return new Map(rows.filter(row => includedIds.has(row.id)).map(({ id, ...record }) => [id, record]));
}

async function readCollectionRecords(
  transaction: StatementExecutor,
  snippetIds: string[],
): Promise<CollectionRecord[]> {
  const rows = await transaction.executeStatement<Omit<CollectionRecord, 'memberships'> & { id: string }>(
    'SELECT id, name, color, created_at AS createdAt, updated_at AS updatedAt FROM collection ORDER BY name',
  );
  const recordsById = new Map<string, CollectionRecord>(
    rows.map(({ id, ...row }) => [id, { ...row, memberships: [] }]),
  );
  for (const { collectionId, snippetId, addedAt } of await readMemberships(transaction, snippetIds)) {
    recordsById.get(collectionId)?.memberships.push({ snippetId, addedAt });
  }
  return [...recordsById.values()];
}

/** The snapshot of a selection holds only the collections, tags and categories that its snippets use. */
export async function openSnapshot(transaction: StatementExecutor, options: SnapshotOptions): Promise<LibrarySnapshot> {
  const libraryIds = await listSnippetIds(transaction, { collectionId: null, favoritesOnly: false });
  const selection = options.snippetIds && new Set(options.snippetIds);
  const snippetIds = selection ? libraryIds.filter(id => selection.has(id)) : libraryIds;
  const tagsById = await readNameRecords(transaction, 'tag', options.snippetIds);
  const categoriesById = await readNameRecords(transaction, 'category', options.snippetIds);
  const collections = await readCollectionRecords(transaction, snippetIds);
  const unreadBatches = await planReadBatches(transaction, snippetIds, options);

  const toRecord = ({ tagIds, categoryId, ...snippet }: StoredSnippet): SnippetRecord => ({
    ...snippet,
    tags: tagIds.flatMap(tagId => tagsById.get(tagId)?.name ?? []),
    category: categoriesById.get(categoryId)?.name ?? null,
  });

  return {
    snippetCount: snippetIds.length,
    settings: await readSettings(transaction),
    tags: [...tagsById.values()],
    categories: [...categoriesById.values()],
    collections: selection ? collections.filter(collection => collection.memberships.length > 0) : collections,
    readNextSnippets: async () => {
      const snippets = await readStoredSnippets(transaction, unreadBatches.shift() ?? [], options);
      return snippets.map(toRecord);
    },
  };
}
