import type { DraftContent, DraftSummary } from '../domain/snippet';
import type { StatementExecutor } from './database';
import type { DraftRepository } from './repository';
import type { RepositoryContext } from './repositoryContext';

export async function deleteDraft(executor: StatementExecutor, snippetId: string | null): Promise<void> {
  await executor.executeStatement('DELETE FROM draft WHERE snippet_id IS ?', [snippetId]);
}

export function createDraftRepository({ database }: RepositoryContext): DraftRepository {
  return {
    listDrafts: () =>
      database.executeStatement<DraftSummary>(
        `SELECT snippet_id AS snippetId, coalesce(draft.title, snippet.title, '') AS title, draft.updated_at AS updatedAt
         FROM draft LEFT JOIN snippet ON snippet.id = snippet_id ORDER BY updatedAt DESC, draft.rowid DESC`,
      ),

    getDraft: async snippetId => {
      const [row] = await database.executeStatement<{ contentJson: string }>(
        'SELECT content_json AS contentJson FROM draft WHERE snippet_id IS ?',
        [snippetId],
      );
      return row ? (JSON.parse(row.contentJson) as Partial<DraftContent>) : null;
    },

    saveDraft: async (snippetId, changedFields) => {
      // JSON escapes NUL characters and lone surrogates, which unvalidated text may hold and a TEXT value would lose.
      await database.executeStatement(
        `INSERT OR REPLACE INTO draft (snippet_id, updated_at, title, content_json)
         SELECT ?1, ?2, ?3, ?4 WHERE ?1 IS NULL OR EXISTS (SELECT 1 FROM snippet WHERE id = ?1)`,
        [snippetId, Date.now(), changedFields.title ?? null, JSON.stringify(changedFields)],
      );
    },

    deleteDraft: snippetId => deleteDraft(database, snippetId),
  };
}
