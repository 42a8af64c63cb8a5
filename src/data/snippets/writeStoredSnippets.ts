import { truncateText } from '../../domain/codePoints';
import { MAX_PREVIEW_LINE_LENGTH, PREVIEW_LINE_COUNT } from '../../domain/snippet';
import { MAX_VERSION_COUNT } from '../../domain/validation';
import type { SqlValue, StatementExecutor } from '../database';
import { writeSearchColumns } from '../search/searchColumns';
import { BOUND_ROW_IDS, executeForIds, executeForRows } from '../statements';
import type { StoredSnippet } from './storedSnippet';
import type { TitleOrder } from './titleOrder';

const SNIPPET_COLUMNS = [
  'title',
  'description',
  'language',
  'preview_code',
  'category_id',
  'is_favorite',
  'pinned_at',
  'copy_count',
  'last_copied_at',
  'created_at',
  'updated_at',
];

function buildSnippetUpsert(valuesClause: string): string {
  return `INSERT INTO snippet (id, ${SNIPPET_COLUMNS.join(', ')}) ${valuesClause}
    ON CONFLICT (id) DO UPDATE SET ${SNIPPET_COLUMNS.map(name => `${name} = excluded.${name}`).join(', ')}`;
}

function buildVersionInsert(valuesClause: string): string {
  return `WITH input (id, saved_at, code) AS (${valuesClause})
    INSERT INTO snippet_version (snippet_row_id, saved_at, code)
    SELECT row_id, saved_at, code FROM input CROSS JOIN snippet USING (id)`;
}

/** The update fires the `keep_replaced_code` trigger, which inserts the previous code into `snippet_version`. */
function buildCodeUpsert(valuesClause: string): string {
  return `WITH input (id, saved_at, code) AS (${valuesClause})
    INSERT INTO snippet_code (snippet_row_id, saved_at, code)
    SELECT row_id, saved_at, code FROM input CROSS JOIN snippet USING (id)
    ON CONFLICT DO UPDATE SET saved_at = excluded.saved_at, code = excluded.code WHERE code <> excluded.code`;
}

function buildTagInsert(valuesClause: string): string {
  return `WITH input (id, tag_id, position) AS (${valuesClause})
    INSERT INTO snippet_tag (snippet_row_id, tag_id, position)
    SELECT row_id, tag_id, position FROM input CROSS JOIN snippet USING (id)`;
}

function buildPreviewCode(code: string): string {
  return code
    .split('\n', PREVIEW_LINE_COUNT)
    .map(line => truncateText(line, MAX_PREVIEW_LINE_LENGTH))
    .join('\n');
}

function toSnippetRow(snippet: StoredSnippet): SqlValue[] {
  return [
    snippet.id,
    snippet.title,
    snippet.description,
    snippet.language,
    buildPreviewCode(snippet.code),
    snippet.categoryId,
    Number(snippet.isFavorite),
    snippet.pinnedAt,
    snippet.copyCount,
    snippet.lastCopiedAt,
    snippet.createdAt,
    snippet.updatedAt,
  ];
}

/** Oldest first, so that of two versions with one `savedAt` the newer gets the higher id. */
function toVersionRows({ id, versions }: StoredSnippet): SqlValue[][] {
  return versions
    .slice(0, MAX_VERSION_COUNT)
    .map(({ savedAt, code }) => [id, savedAt, code])
    .reverse();
}

/** Writes every row of the validated `snippets`. For ids that are already stored, use `replaceSnippets`. */
export async function writeSnippets(
  transaction: StatementExecutor,
  titleOrder: TitleOrder,
  snippets: StoredSnippet[],
): Promise<void> {
  const codeRows = snippets.map(({ id, updatedAt, code }) => [id, updatedAt, code]);
  const tagRows = snippets.flatMap(({ id, tagIds }) => tagIds.map((tagId, position) => [id, tagId, position]));
  titleOrder.invalidateSnippets(snippets.map(snippet => snippet.id));
  await executeForRows(transaction, buildSnippetUpsert, snippets.map(toSnippetRow));
  await executeForRows(transaction, buildVersionInsert, snippets.flatMap(toVersionRows));
  await executeForRows(transaction, buildCodeUpsert, codeRows);
  await executeForRows(transaction, buildTagInsert, tagRows);
  await writeSearchColumns(transaction, snippets);
}

/** Deletes duplicate versions, then the oldest beyond the limit. The last one inserted, the replaced code, stays. */
async function pruneVersions(transaction: StatementExecutor, snippetIds: string[]): Promise<void> {
  await executeForIds(
    transaction,
    `DELETE FROM snippet_version AS version WHERE snippet_row_id IN ${BOUND_ROW_IDS} AND EXISTS (
       SELECT 1 FROM snippet_version
       WHERE snippet_row_id = version.snippet_row_id AND saved_at = version.saved_at AND id > version.id
         AND code = version.code)`,
    snippetIds,
  );
  await executeForIds(
    transaction,
    `WITH version AS (
       SELECT id, snippet_row_id, saved_at, id = max(id) OVER (PARTITION BY snippet_row_id) AS is_last_inserted
       FROM snippet_version WHERE snippet_row_id IN ${BOUND_ROW_IDS}
     ), ranked_version AS (
       SELECT id,
         row_number() OVER (PARTITION BY snippet_row_id ORDER BY is_last_inserted DESC, saved_at DESC, id DESC) AS rank
       FROM version
     )
     DELETE FROM snippet_version WHERE id IN (SELECT id FROM ranked_version WHERE rank > ?2)`,
    snippetIds,
    [MAX_VERSION_COUNT],
  );
}

/** Overwrites stored snippets. Memberships and drafts stay, and the replaced code and `versions` join the history. */
export async function replaceSnippets(
  transaction: StatementExecutor,
  titleOrder: TitleOrder,
  snippets: StoredSnippet[],
): Promise<void> {
  const snippetIds = snippets.map(snippet => snippet.id);
  await executeForIds(transaction, `DELETE FROM snippet_tag WHERE snippet_row_id IN ${BOUND_ROW_IDS}`, snippetIds);
  await writeSnippets(transaction, titleOrder, snippets);
  await pruneVersions(transaction, snippetIds);
}
