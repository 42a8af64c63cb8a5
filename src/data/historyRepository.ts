import type { SnippetVersion } from '../domain/snippet';
import type { StatementExecutor } from './database';
import type { HistoryRepository } from './repository';
import type { RepositoryContext } from './repositoryContext';
import { readStoredSnippet } from './snippets/readStoredSnippets';
import { replaceSnippets } from './snippets/writeStoredSnippets';
import { executeForSnippet } from './statements';

async function readRowId(transaction: StatementExecutor, snippetId: string): Promise<number> {
  const sql = 'SELECT row_id AS rowId FROM snippet WHERE id = ?1';
  const { rowId } = await executeForSnippet<{ rowId: number }>(transaction, sql, snippetId);
  return rowId;
}

export function createHistoryRepository({ database, secureDeleter, titleOrder }: RepositoryContext): HistoryRepository {
  return {
    listVersions: snippetId =>
      database.runTransaction(async transaction =>
        transaction.executeStatement<SnippetVersion>(
          `SELECT id, code, saved_at AS savedAt FROM snippet_version
           WHERE snippet_row_id = ? ORDER BY saved_at DESC, id DESC`,
          [await readRowId(transaction, snippetId)],
        ),
      ),

    restoreVersion: (snippetId, versionId) =>
      database.runTransaction(async transaction => {
        const snippet = await readStoredSnippet(transaction, snippetId);
        const [version] = await transaction.executeStatement<{ code: string }>(
          'SELECT code FROM snippet_version WHERE snippet_row_id = ? AND id = ?',
          [await readRowId(transaction, snippetId), versionId],
        );
        if (!version) {
          throw new RangeError(`Snippet ${snippetId} has no version with id ${versionId}`);
        }
        if (version.code !== snippet.code) {
          await replaceSnippets(transaction, titleOrder, [{ ...snippet, code: version.code, updatedAt: Date.now() }]);
        }
      }),

    clearHistory: snippetId =>
      secureDeleter.runDeletion(async transaction => {
        const rowId = await readRowId(transaction, snippetId);
        await transaction.executeStatement('DELETE FROM snippet_version WHERE snippet_row_id = ?', [rowId]);
      }),
  };
}
