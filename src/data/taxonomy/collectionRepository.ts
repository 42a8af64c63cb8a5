import type { Collection, LanguageCount } from '../../domain/collection';
import { getNameKey } from '../../domain/nameKey';
import type { StatementExecutor } from '../database';
import type { CollectionRepository } from '../repository';
import type { RepositoryContext } from '../repositoryContext';
import { BOUND_ROW_IDS, executeForIds } from '../statements';
import { insertMemberships } from './memberships';
import { assertNameAvailable, sortByName } from './names';
import { getIdByName, upsertCollections } from './upsertByName';

interface CollectionRow extends Pick<Collection, 'id' | 'name' | 'color'> {
  languageCountsJson: string;
}

async function listCollections(executor: StatementExecutor): Promise<Collection[]> {
  const rows = await executor.executeStatement<CollectionRow>(
    `SELECT id, name, color, (
       SELECT json_group_array(
         json_object('language', language, 'snippetCount', snippet_count) ORDER BY snippet_count DESC, language)
       FROM (SELECT language, count(*) AS snippet_count FROM membership CROSS JOIN snippet ON row_id = snippet_row_id
             WHERE collection_id = collection.id GROUP BY language)
     ) AS languageCountsJson
     FROM collection`,
  );
  return sortByName(rows).map(({ id, name, color, languageCountsJson }) => {
    const languageCounts: LanguageCount[] = JSON.parse(languageCountsJson);
    const snippetCount = languageCounts.reduce((sum, languageCount) => sum + languageCount.snippetCount, 0);
    return { id, name, color, snippetCount, languageCounts };
  });
}

export function createCollectionRepository({ database }: RepositoryContext): CollectionRepository {
  return {
    listCollections: () => listCollections(database),

    createCollection: ({ name, color }) =>
      database.runTransaction(async transaction => {
        await assertNameAvailable(transaction, 'collection', name, null);
        const idsByName = await upsertCollections(transaction, [{ name, color, createdAt: null, updatedAt: null }]);
        return getIdByName(name, idsByName);
      }),

    updateCollection: (collectionId, { name, color }) =>
      database.runTransaction(async transaction => {
        await assertNameAvailable(transaction, 'collection', name, collectionId);
        await transaction.executeStatement(
          'UPDATE collection SET name = ?, name_key = ?, color = ?, updated_at = ? WHERE id = ?',
          [name.trim(), getNameKey(name), color, Date.now(), collectionId],
        );
      }),

    deleteCollection: async collectionId => {
      await database.executeStatement('DELETE FROM collection WHERE id = ?', [collectionId]);
    },

    addSnippets: (collectionId, snippetIds) => {
      const addedAt = Date.now();
      const memberships = snippetIds.map(snippetId => ({ collectionId, snippetId, addedAt }));
      return database.runTransaction(transaction => insertMemberships(transaction, memberships));
    },

    removeSnippets: (collectionId, snippetIds) =>
      database.runTransaction(async transaction => {
        const sql = `DELETE FROM membership WHERE snippet_row_id IN ${BOUND_ROW_IDS} AND collection_id = ?2`;
        await executeForIds(transaction, sql, snippetIds, [collectionId]);
      }),
  };
}
