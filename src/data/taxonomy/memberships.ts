import type { StatementExecutor } from '../database';
import type { Membership } from '../snippets/storedSnippet';
import { BOUND_IDS, executeForIds, ID_BATCH_LIMITS, SNIPPET_ROW_ID, splitIntoBatches } from '../statements';

/** Resolves the memberships in the order of `snippetIds`. */
export function readMemberships(transaction: StatementExecutor, snippetIds: string[]): Promise<Membership[]> {
  return executeForIds<Membership>(
    transaction,
    `SELECT collection_id AS collectionId, snippet.id AS snippetId, added_at AS addedAt
     FROM json_each(?1) AS requested
       CROSS JOIN snippet ON snippet.id = requested.value
       CROSS JOIN membership ON snippet_row_id = row_id
     ORDER BY requested.key`,
    snippetIds,
  );
}

/** Ignores a membership that already exists, or whose collection or snippet does not. */
export async function insertMemberships(transaction: StatementExecutor, memberships: Membership[]): Promise<void> {
  for (const batch of splitIntoBatches(memberships, ID_BATCH_LIMITS, ({ snippetId }) => snippetId.length)) {
    await transaction.executeStatement(
      `INSERT OR IGNORE INTO membership (collection_id, snippet_row_id, added_at)
       SELECT collection.id, row_id, value ->> 2 FROM json_each(?)
         CROSS JOIN collection ON collection.id = value ->> 0
         CROSS JOIN snippet ON snippet.id = value ->> 1`,
      [JSON.stringify(batch.map(({ collectionId, snippetId, addedAt }) => [collectionId, snippetId, addedAt]))],
    );
  }
}

/** Resolves the number of memberships that were added or removed. Unknown `collectionIds` are ignored. */
export async function setSnippetCollections(
  transaction: StatementExecutor,
  snippetId: string,
  collectionIds: string[],
): Promise<number> {
  const parameters = [JSON.stringify(collectionIds), snippetId];
  const removedRows = await transaction.executeStatement(
    `DELETE FROM membership WHERE collection_id NOT IN ${BOUND_IDS} AND snippet_row_id = ${SNIPPET_ROW_ID} RETURNING 1`,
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
