import type { StatementExecutor } from '../database';
import { SnippetNotFoundError } from '../errors';
import { BOUND_SNIPPETS, executeForIds, splitIntoBatches } from '../statements';
import { SNIPPET_BATCH_LIMITS, type StoredSnippet } from './storedSnippet';

interface ReadOptions {
  includeVersions: boolean;
}

interface StoredSnippetRow extends Omit<StoredSnippet, 'isFavorite' | 'tagIds' | 'versions'> {
  isFavorite: number;
  tagIdsJson: string;
  versionsJson: string;
}

const VERSIONS_JSON = `(
  SELECT json_group_array(json_object('code', code, 'savedAt', saved_at) ORDER BY saved_at DESC, id DESC)
  FROM snippet_version WHERE snippet_row_id = row_id)`;
const VERSIONS_LENGTH = '(SELECT total(octet_length(code)) FROM snippet_version WHERE snippet_row_id = row_id)';

/** Resolves the snippets in the order of `snippetIds`, leaving out unknown ids. */
export async function readStoredSnippets(
  transaction: StatementExecutor,
  snippetIds: string[],
  { includeVersions }: ReadOptions,
): Promise<StoredSnippet[]> {
  const rows = await executeForIds<StoredSnippetRow>(
    transaction,
    `SELECT snippet.id, title, code, description, language, category_id AS categoryId, is_favorite AS isFavorite,
       pinned_at AS pinnedAt, copy_count AS copyCount, last_copied_at AS lastCopiedAt,
       created_at AS createdAt, updated_at AS updatedAt,
       (SELECT json_group_array(tag_id ORDER BY position) FROM snippet_tag WHERE snippet_row_id = row_id) AS tagIdsJson,
       ${includeVersions ? VERSIONS_JSON : "'[]'"} AS versionsJson
     FROM ${BOUND_SNIPPETS} CROSS JOIN snippet_code ON snippet_row_id = row_id
     ORDER BY bound_id.key`,
    snippetIds,
  );
  return rows.map(({ tagIdsJson, versionsJson, ...row }) => ({
    ...row,
    isFavorite: row.isFavorite === 1,
    tagIds: JSON.parse(tagIdsJson),
    versions: JSON.parse(versionsJson),
  }));
}

/** Resolves one snippet without its versions. */
export async function readStoredSnippet(transaction: StatementExecutor, snippetId: string): Promise<StoredSnippet> {
  const [snippet] = await readStoredSnippets(transaction, [snippetId], { includeVersions: false });
  if (!snippet) {
    throw new SnippetNotFoundError(snippetId);
  }
  return snippet;
}

/** Splits the known `snippetIds`, in order, into batches that `readStoredSnippets` can read in bounded memory. */
export async function planReadBatches(
  transaction: StatementExecutor,
  snippetIds: string[],
  { includeVersions }: ReadOptions,
): Promise<string[][]> {
  // octet_length() reads the row header only, not the text.
  const rows = await executeForIds<{ id: string; byteCount: number }>(
    transaction,
    `SELECT snippet.id, octet_length(code) + ${includeVersions ? VERSIONS_LENGTH : 0} AS byteCount
     FROM ${BOUND_SNIPPETS} CROSS JOIN snippet_code ON snippet_row_id = row_id
     ORDER BY bound_id.key`,
    snippetIds,
  );
  return splitIntoBatches(rows, SNIPPET_BATCH_LIMITS, row => row.byteCount).map(batch => batch.map(row => row.id));
}
