import type { StatementExecutor } from '../database';
import type { Membership } from '../snippets/storedSnippet';
import { BOUND_IDS, BOUND_SNIPPETS, executeForIds, executeForRows } from '../statements';

/** Resolves the memberships in the order of `snippetIds`. */
export function readMemberships(transaction: StatementExecutor, snippetIds: string[]): Promise<Membership[]> {
  return executeForIds<Membership>(
    transaction,
    `SELECT collection_id AS collectionId, snippet.id AS snippetId, added_at AS addedAt
     FROM ${BOUND_SNIPPETS} CROSS JOIN membership ON snippet_row_id = row_id
     ORDER BY bound_id.key`,
    snippetIds,
  );
}

/** Ignores a membership that already exists, or whose collection or snippet does not. */
export async function insertMemberships(transaction: StatementExecutor, memberships: Membership[]): Promise<void> {
  await executeForRows(
    transaction,
    valuesClause => `WITH input (collection_id, snippet_id, added_at) AS (${valuesClause})
      INSERT OR IGNORE INTO membership (collection_id, snippet_row_id, added_at)
      SELECT collection_id, row_id, added_at
      FROM input CROSS JOIN collection ON collection.id = collection_id CROSS JOIN snippet ON snippet.id = snippet_id`,
    memberships.map(({ collectionId, snippetId, addedAt }) => [collectionId, snippetId, addedAt]),
  );
}

/** Resolves the number of memberships that were added or removed. Unknown `collectionIds` are ignored. */
export async function setSnippetCollections(
  transaction: StatementExecutor,
  snippetId: string,
  collectionIds: string[],
): Promise<number> {
  const parameters = [JSON.stringify(collectionIds), snippetId];
  const removedRows = await transaction.executeStatement(
    `DELETE FROM membership
     WHERE collection_id NOT IN ${BOUND_IDS} AND snippet_row_id = (SELECT row_id FROM snippet WHERE id = ?2)
     RETURNING 1`,
    parameters,
  );
  const addedRows = await transaction.executeStatement(
    `INSERT OR IGNORE INTO membership (collection_id, snippet_row_id, added_at)
     SELECT collection.id, row_id, ?3 FROM collection, snippet WHERE collection.id IN ${BOUND_IDS} AND snippet.id = ?2
     RETURNING 1`,
    [...parameters, Date.now()],
  );
  return removedRows.length + addedRows.length;
}
