import { foldText } from '../../domain/searchText';
import type { Tag } from '../../domain/tag';
import { normalizeTag, validateTag } from '../../domain/validation';
import { assertValid, ValidationError } from '../../domain/validationProblem';
import type { StatementExecutor } from '../database';
import type { TagRepository } from '../repository';
import type { RepositoryContext } from '../repositoryContext';
import { refreshTagColumn } from '../search/searchColumns';
import { sortByName } from './names';

async function listTaggedSnippetIds(transaction: StatementExecutor, tagId: string): Promise<string[]> {
  const rows = await transaction.executeStatement<{ id: string }>(
    'SELECT id FROM snippet_tag JOIN snippet ON row_id = snippet_row_id WHERE tag_id = ?',
    [tagId],
  );
  return rows.map(row => row.id);
}

async function renameTag(transaction: StatementExecutor, tagId: string, name: string): Promise<void> {
  assertValid(validateTag(name));
  const [conflictingRow] = await transaction.executeStatement('SELECT 1 FROM tag WHERE name = ? AND id <> ?', [
    name,
    tagId,
  ]);
  if (conflictingRow) {
    throw new ValidationError({ code: 'nameTaken', params: { name } });
  }
  const sql = 'UPDATE tag SET name = ?, folded_name = ? WHERE id = ?';
  await transaction.executeStatement(sql, [name, foldText(name), tagId]);
  await refreshTagColumn(transaction, await listTaggedSnippetIds(transaction, tagId));
}

async function mergeTags(transaction: StatementExecutor, sourceTagId: string, targetTagId: string): Promise<void> {
  const [targetRow] = await transaction.executeStatement('SELECT 1 FROM tag WHERE id = ?', [targetTagId]);
  if (!targetRow || sourceTagId === targetTagId) {
    throw new RangeError(`targetTagId must be the id of a tag other than the source, received ${targetTagId}`);
  }
  const snippetIds = await listTaggedSnippetIds(transaction, sourceTagId);
  // OR IGNORE skips a snippet that has both tags. The deletion then cascades to its source row.
  const sql = 'UPDATE OR IGNORE snippet_tag SET tag_id = ? WHERE tag_id = ?';
  await transaction.executeStatement(sql, [targetTagId, sourceTagId]);
  await transaction.executeStatement('DELETE FROM tag WHERE id = ?', [sourceTagId]);
  await refreshTagColumn(transaction, snippetIds);
}

async function deleteTag(transaction: StatementExecutor, tagId: string): Promise<void> {
  const snippetIds = await listTaggedSnippetIds(transaction, tagId);
  await transaction.executeStatement('DELETE FROM tag WHERE id = ?', [tagId]);
  await refreshTagColumn(transaction, snippetIds);
}

export function createTagRepository({ database, mergedTagIds }: RepositoryContext): TagRepository {
  return {
    listTags: async () =>
      sortByName(
        await database.executeStatement<Tag>(
          'SELECT id, name, (SELECT count(*) FROM snippet_tag WHERE tag_id = tag.id) AS snippetCount FROM tag',
        ),
      ),

    renameTag: (tagId, name) =>
      database.runTransaction(transaction => renameTag(transaction, tagId, normalizeTag(name))),

    mergeTags: async (sourceTagId, targetTagId) => {
      await database.runTransaction(transaction => mergeTags(transaction, sourceTagId, targetTagId));
      mergedTagIds.set(sourceTagId, targetTagId);
    },

    deleteTag: tagId => database.runTransaction(transaction => deleteTag(transaction, tagId)),
  };
}
