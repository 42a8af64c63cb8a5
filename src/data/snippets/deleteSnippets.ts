import type { StatementExecutor } from '../database';
import type { DeletedSnippets } from '../repository';
import type { RepositoryContext } from '../repositoryContext';
import { BOUND_IDS, executeForIds } from '../statements';
import { insertMemberships, readMemberships } from '../taxonomy/memberships';
import { planReadBatches, readStoredSnippets } from './readStoredSnippets';
import { splitIntoWriteBatches, type StoredSnippet } from './storedSnippet';
import { writeSnippets } from './writeStoredSnippets';

export function deleteSnippets(
  { secureDeleter, titleOrder }: RepositoryContext,
  snippetIds: string[],
): Promise<DeletedSnippets> {
  return secureDeleter.runDeletion(async transaction => {
    const memberships = await readMemberships(transaction, snippetIds);
    const snippets: StoredSnippet[] = [];
    for (const batch of await planReadBatches(transaction, snippetIds, { includeVersions: true })) {
      snippets.push(...(await readStoredSnippets(transaction, batch, { includeVersions: true })));
    }
    titleOrder.invalidateSnippets(snippetIds);
    await executeForIds(transaction, `DELETE FROM snippet WHERE id IN ${BOUND_IDS}`, snippetIds);
    return { snippets, memberships };
  });
}

async function findExistingIds(
  transaction: StatementExecutor,
  table: 'snippet' | 'tag' | 'category',
  ids: string[],
): Promise<Set<string | null>> {
  const rows = await executeForIds<{ id: string }>(
    transaction,
    `SELECT id FROM ${table} WHERE id IN ${BOUND_IDS}`,
    ids,
  );
  return new Set(rows.map(row => row.id));
}

function resolveMergedTagId(mergedTagIds: Map<string, string>, tagId: string): string {
  const targetTagId = mergedTagIds.get(tagId);
  return targetTagId === undefined ? tagId : resolveMergedTagId(mergedTagIds, targetTagId);
}

/**
 * Applies what happened since the deletion: a merged tag becomes its target, a deleted tag or category is dropped, and
 * a snippet that an import has stored again is left out.
 */
async function reconcileSnippets(
  transaction: StatementExecutor,
  mergedTagIds: Map<string, string>,
  snippets: StoredSnippet[],
): Promise<StoredSnippet[]> {
  const getCurrentTagIds = ({ tagIds }: StoredSnippet): string[] => [
    ...new Set(tagIds.map(tagId => resolveMergedTagId(mergedTagIds, tagId))),
  ];
  const snippetIds = snippets.map(snippet => snippet.id);
  const categoryIds = snippets.flatMap(snippet => snippet.categoryId ?? []);
  const existingSnippetIds = await findExistingIds(transaction, 'snippet', snippetIds);
  const existingCategoryIds = await findExistingIds(transaction, 'category', categoryIds);
  const existingTagIds = await findExistingIds(transaction, 'tag', snippets.flatMap(getCurrentTagIds));
  return snippets
    .filter(snippet => !existingSnippetIds.has(snippet.id))
    .map(snippet => ({
      ...snippet,
      categoryId: existingCategoryIds.has(snippet.categoryId) ? snippet.categoryId : null,
      tagIds: getCurrentTagIds(snippet).filter(tagId => existingTagIds.has(tagId)),
    }));
}

export function undeleteSnippets(
  { database, titleOrder, mergedTagIds }: RepositoryContext,
  { snippets, memberships }: DeletedSnippets,
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const batch of splitIntoWriteBatches(snippets)) {
      await writeSnippets(transaction, titleOrder, await reconcileSnippets(transaction, mergedTagIds, batch));
    }
    await insertMemberships(transaction, memberships);
  });
}
