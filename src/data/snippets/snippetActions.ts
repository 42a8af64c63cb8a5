import type { SnippetSummary } from '../../domain/snippet';
import { MAX_TAG_COUNT } from '../../domain/validation';
import { ValidationError } from '../../domain/validationProblem';
import type { Database } from '../database';
import { refreshTagColumn } from '../search/searchColumns';
import { BOUND_IDS, BOUND_ROW_IDS, executeForIds, executeForSnippet } from '../statements';
import { getTagIds, upsertTags } from '../taxonomy/upsertByName';
import { readSummaries } from './readSnippets';

/** The last time that a `Date`, and therefore a backup, can hold. */
const MAX_TIMESTAMP = 8.64e15;

export function recordCopy(database: Database, snippetId: string): Promise<SnippetSummary> {
  return database.runTransaction(async transaction => {
    const sql = 'UPDATE snippet SET copy_count = copy_count + 1, last_copied_at = ?2 WHERE id = ?1 RETURNING id';
    await executeForSnippet(transaction, sql, snippetId, [Date.now()]);
    const [summary] = await readSummaries(transaction, [snippetId]);
    return summary;
  });
}

export async function setPinned(database: Database, snippetId: string, isPinned: boolean): Promise<void> {
  // A new pin sorts first even within the millisecond of the last one, or after the clock was set back.
  const nextPinnedAt = `max(?3, (SELECT ifnull(max(pinned_at) + 1, 0) FROM snippet WHERE pinned_at < ${MAX_TIMESTAMP}))`;
  const sql = `UPDATE snippet SET pinned_at = iif(?2, ifnull(pinned_at, ${nextPinnedAt}), NULL) WHERE id = ?1 RETURNING id`;
  await executeForSnippet(database, sql, snippetId, [Number(isPinned), Date.now()]);
}

export function setFavorite(database: Database, snippetIds: string[], isFavorite: boolean): Promise<void> {
  return database.runTransaction(async transaction => {
    const sql = `UPDATE snippet SET is_favorite = ?2 WHERE id IN ${BOUND_IDS} AND is_favorite <> ?2`;
    await executeForIds(transaction, sql, snippetIds, [Number(isFavorite)]);
  });
}

export function addTag(database: Database, snippetIds: string[], tagName: string): Promise<void> {
  return database.runTransaction(async transaction => {
    const [tagId] = getTagIds([tagName], await upsertTags(transaction, [{ name: tagName, createdAt: null }]));
    await executeForIds(
      transaction,
      `INSERT INTO snippet_tag (snippet_row_id, tag_id, position)
       SELECT row_id, ?2, (SELECT ifnull(max(position) + 1, 0) FROM snippet_tag WHERE snippet_row_id = row_id)
       FROM snippet WHERE id IN ${BOUND_IDS} ON CONFLICT DO NOTHING`,
      snippetIds,
      [tagId],
    );
    const [overLimitRow] = await executeForIds<{ tagCount: number }>(
      transaction,
      `SELECT count(*) AS tagCount FROM snippet_tag WHERE snippet_row_id IN ${BOUND_ROW_IDS}
       GROUP BY snippet_row_id HAVING tagCount > ?2 LIMIT 1`,
      snippetIds,
      [MAX_TAG_COUNT],
    );
    if (overLimitRow) {
      throw new ValidationError({
        code: 'tooManyTags',
        params: { count: overLimitRow.tagCount, limit: MAX_TAG_COUNT },
      });
    }
    await refreshTagColumn(transaction, snippetIds);
  });
}
