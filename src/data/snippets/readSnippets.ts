import type { Snippet, SnippetSummary } from '../../domain/snippet';
import type { StatementExecutor } from '../database';
import { BOUND_SNIPPETS, executeForIds, executeForSnippet } from '../statements';
import { sortByName } from '../taxonomy/names';

export interface SummaryRow extends Omit<SnippetSummary, 'tags' | 'isFavorite' | 'isPinned'> {
  tagsJson: string;
  isFavorite: number;
  isPinned: number;
}

interface SnippetRow extends SummaryRow {
  code: string;
  description: string;
  categoryJson: string | null;
  collectionsJson: string;
}

/** Selects a `SummaryRow` from `snippet`. */
export const SUMMARY_COLUMNS = `snippet.id, snippet.title, snippet.language, preview_code AS previewCode,
  is_favorite AS isFavorite, pinned_at IS NOT NULL AS isPinned, copy_count AS copyCount,
  last_copied_at AS lastCopiedAt, snippet.created_at AS createdAt, snippet.updated_at AS updatedAt,
  (SELECT json_group_array(name ORDER BY position) FROM snippet_tag JOIN tag ON tag.id = tag_id
   WHERE snippet_row_id = row_id) AS tagsJson`;

export function toSummary(row: SummaryRow): SnippetSummary {
  return {
    id: row.id,
    title: row.title,
    language: row.language,
    previewCode: row.previewCode,
    tags: JSON.parse(row.tagsJson),
    isFavorite: row.isFavorite === 1,
    isPinned: row.isPinned === 1,
    copyCount: row.copyCount,
    lastCopiedAt: row.lastCopiedAt,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

/** Resolves the summaries in the order of `snippetIds`. */
export async function readSummaries(transaction: StatementExecutor, snippetIds: string[]): Promise<SnippetSummary[]> {
  const rows = await executeForIds<SummaryRow>(
    transaction,
    `SELECT ${SUMMARY_COLUMNS} FROM ${BOUND_SNIPPETS} ORDER BY bound_id.key`,
    snippetIds,
  );
  return rows.map(toSummary);
}

export async function readSnippet(executor: StatementExecutor, snippetId: string): Promise<Snippet> {
  const row = await executeForSnippet<SnippetRow>(
    executor,
    `SELECT ${SUMMARY_COLUMNS}, code, description,
       (SELECT json_object('id', id, 'name', name) FROM category WHERE id = category_id) AS categoryJson,
       (SELECT json_group_array(json_object('id', id, 'name', name, 'color', color))
        FROM membership JOIN collection ON id = collection_id WHERE snippet_row_id = row_id) AS collectionsJson
     FROM snippet JOIN snippet_code ON snippet_row_id = row_id WHERE id = ?1`,
    snippetId,
  );
  return {
    ...toSummary(row),
    code: row.code,
    description: row.description,
    category: row.categoryJson === null ? null : JSON.parse(row.categoryJson),
    collections: sortByName(JSON.parse(row.collectionsJson)),
  };
}

export async function readCode(executor: StatementExecutor, snippetId: string): Promise<string> {
  const sql = 'SELECT code FROM snippet JOIN snippet_code ON snippet_row_id = row_id WHERE id = ?1';
  const { code } = await executeForSnippet<{ code: string }>(executor, sql, snippetId);
  return code;
}
