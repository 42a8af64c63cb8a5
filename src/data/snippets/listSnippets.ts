import type { LanguageCount } from '../../domain/collection';
import type { SnippetSummary } from '../../domain/snippet';
import type { SqlValue, StatementExecutor } from '../database';
import type { PageRequest, SnippetCounts, SnippetOrder, SnippetScope } from '../repository';
import type { RepositoryContext } from '../repositoryContext';
import { readSummaries, SUMMARY_COLUMNS, toSummary, type SummaryRow } from './readSnippets';
import type { TitleOrder } from './titleOrder';

type ListRequest = SnippetScope & SnippetOrder & PageRequest;

/** A collection up to this size is sorted whole. A larger one fills a page sooner from the sort index. */
const MAX_SMALL_COLLECTION_SIZE = 500;

// NULL sorts last under DESC, so unpinned snippets follow the pinned ones.
const INDEXED_SORTS = {
  recent: { index: 'snippet_by_recency', orderBy: 'pinned_at DESC, updated_at DESC, id DESC' },
  copies: {
    index: 'snippet_by_copies',
    orderBy: 'pinned_at DESC, copy_count DESC, last_copied_at DESC, updated_at DESC, id DESC',
  },
};

/**
 * Builds the FROM and WHERE clauses of `scope`, whose parameters are `getScopeParameters(scope)`.
 * With `index`, the query walks that index and tests membership. Without, it walks the collection's members.
 */
function buildScopeClauses({ collectionId, favoritesOnly }: SnippetScope, index?: string): string {
  const snippetTable = index ? `snippet INDEXED BY ${index}` : 'snippet';
  const favoriteCondition = favoritesOnly ? 'is_favorite = 1' : 'TRUE';
  if (collectionId === null) {
    return `FROM ${snippetTable} WHERE ${favoriteCondition}`;
  }
  // CROSS JOIN fixes the order of the loops.
  const tables = index ? `${snippetTable} CROSS JOIN membership` : 'membership CROSS JOIN snippet';
  return `FROM ${tables} ON snippet_row_id = row_id WHERE collection_id = ?1 AND ${favoriteCondition}`;
}

function getScopeParameters({ collectionId }: SnippetScope): SqlValue[] {
  return collectionId === null ? [] : [collectionId];
}

/** Like `buildScopeClauses`, for a query that needs only `row_id` and can therefore read one index alone. */
function buildRowIdClauses(scope: SnippetScope): string {
  if (scope.favoritesOnly) {
    return buildScopeClauses(scope);
  }
  return scope.collectionId === null
    ? 'FROM snippet'
    : 'FROM (SELECT snippet_row_id AS row_id FROM membership WHERE collection_id = ?1)';
}

async function isSmallCollection(transaction: StatementExecutor, { collectionId }: SnippetScope): Promise<boolean> {
  if (collectionId === null) {
    return false;
  }
  const sql = 'SELECT 1 FROM membership WHERE collection_id = ? LIMIT 1 OFFSET ?';
  const rows = await transaction.executeStatement(sql, [collectionId, MAX_SMALL_COLLECTION_SIZE]);
  return rows.length === 0;
}

async function listIdsByIndex(
  transaction: StatementExecutor,
  sortMode: keyof typeof INDEXED_SORTS,
  request: ListRequest,
): Promise<string[]> {
  const { index, orderBy } = INDEXED_SORTS[sortMode];
  const clauses = buildScopeClauses(request, (await isSmallCollection(transaction, request)) ? undefined : index);
  const rows = await transaction.executeStatement<{ id: string }>(
    `SELECT id ${clauses} ORDER BY ${orderBy} LIMIT ? OFFSET ?`,
    [...getScopeParameters(request), request.limit, request.offset],
  );
  return rows.map(row => row.id);
}

/** Resolves null when `scope` is the whole library. */
async function readScopeRowIds(transaction: StatementExecutor, scope: SnippetScope): Promise<Set<number> | null> {
  if (scope.collectionId === null && !scope.favoritesOnly) {
    return null;
  }
  const [{ rowIdsJson }] = await transaction.executeStatement<{ rowIdsJson: string }>(
    `SELECT json_group_array(row_id) AS rowIdsJson ${buildRowIdClauses(scope)}`,
    getScopeParameters(scope),
  );
  return new Set(JSON.parse(rowIdsJson));
}

async function listIdsByTitle(
  transaction: StatementExecutor,
  titleOrder: TitleOrder,
  request: ListRequest,
): Promise<string[]> {
  const entries = await titleOrder.readEntries(transaction, request.locale);
  const scopeRowIds = await readScopeRowIds(transaction, request);
  const { index, orderBy } = INDEXED_SORTS.recent;
  const pinnedRows = await transaction.executeStatement<{ id: string }>(
    `SELECT id ${buildScopeClauses(request, index)} AND pinned_at IS NOT NULL ORDER BY ${orderBy}`,
    getScopeParameters(request),
  );

  const endIndex = request.offset + request.limit;
  const orderedIds = new Set(pinnedRows.map(row => row.id));
  for (const { id, rowId } of entries) {
    if (orderedIds.size >= endIndex) {
      break;
    }
    if (scopeRowIds === null || scopeRowIds.has(rowId)) {
      orderedIds.add(id);
    }
  }
  return [...orderedIds].slice(request.offset, endIndex);
}

export function listSnippets(
  { database, titleOrder }: RepositoryContext,
  request: ListRequest,
): Promise<SnippetSummary[]> {
  return database.runTransaction(async transaction => {
    const snippetIds =
      request.sortMode === 'title'
        ? await listIdsByTitle(transaction, titleOrder, request)
        : await listIdsByIndex(transaction, request.sortMode, request);
    return readSummaries(transaction, snippetIds);
  });
}

/** Oldest first. */
export async function listSnippetIds(executor: StatementExecutor, scope: SnippetScope): Promise<string[]> {
  // One JSON value crosses the native boundary much faster than a row per id.
  const [{ idsJson }] = await executor.executeStatement<{ idsJson: string }>(
    `SELECT json_group_array(id ORDER BY created_at, id) AS idsJson ${buildScopeClauses(scope)}`,
    getScopeParameters(scope),
  );
  return JSON.parse(idsJson);
}

export async function countSnippets(executor: StatementExecutor, scope: SnippetScope): Promise<SnippetCounts> {
  const [counts] = await executor.executeStatement<SnippetCounts>(
    `SELECT (SELECT count(*) ${buildRowIdClauses(scope)}) AS totalCount, count(*) AS pinnedCount
     ${buildScopeClauses(scope, INDEXED_SORTS.recent.index)} AND pinned_at IS NOT NULL`,
    getScopeParameters(scope),
  );
  return counts;
}

export async function listRecentlyCopied(executor: StatementExecutor, limit: number): Promise<SnippetSummary[]> {
  const rows = await executor.executeStatement<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM snippet WHERE last_copied_at IS NOT NULL
     ORDER BY last_copied_at DESC, id DESC LIMIT ?`,
    [limit],
  );
  return rows.map(toSummary);
}

export function listLanguageCounts(executor: StatementExecutor): Promise<LanguageCount[]> {
  return executor.executeStatement<LanguageCount>(
    'SELECT language, count(*) AS snippetCount FROM snippet GROUP BY language ORDER BY snippetCount DESC, language',
  );
}
