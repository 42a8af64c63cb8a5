import type { SearchField, SearchResult } from '../../domain/search';
import { buildCodeExcerpt, buildDescriptionExcerpt } from '../../domain/searchExcerpt';
import { parseSearchTerms } from '../../domain/searchText';
import type { StatementExecutor } from '../database';
import type { SearchPage, SearchRepository, SearchRequest } from '../repository';
import type { RepositoryContext } from '../repositoryContext';
import { SUMMARY_COLUMNS, toSummary, type SummaryRow } from '../snippets/readSnippets';
import { BOUND_SNIPPETS, executeForIds } from '../statements';
import { createTaskQueue } from '../taskQueue';
import { rankSnippets, SEARCH_FIELDS } from './rankSnippets';

interface ResultRow extends SummaryRow, Record<`${SearchField}Matches`, number> {
  description: string;
  /** The folded text of every field but the code. */
  metadata: string;
  /** Null unless the code holds a term. */
  code: string | null;
}

function buildFieldCondition(field: SearchField): string {
  return `EXISTS (SELECT 1 FROM term WHERE instr(search.${field}, term.value))`;
}

/** A term that only the code holds takes precedence, since the result would otherwise not show it. */
function selectExcerptTerms(searchTerms: string[], metadata: string): string[] {
  const codeOnlyTerms = searchTerms.filter(term => !metadata.includes(term));
  return codeOnlyTerms.length > 0 ? codeOnlyTerms : searchTerms;
}

async function readResults(
  transaction: StatementExecutor,
  snippetIds: string[],
  searchTerms: string[],
): Promise<SearchResult[]> {
  const rows = await executeForIds<ResultRow>(
    transaction,
    `WITH term AS MATERIALIZED (SELECT value FROM json_each(?2))
     SELECT ${SUMMARY_COLUMNS}, snippet.description, search.metadata,
       ${SEARCH_FIELDS.map(field => `${buildFieldCondition(field)} AS ${field}Matches`).join(', ')},
       iif(${buildFieldCondition('code')}, (SELECT code FROM snippet_code WHERE snippet_row_id = row_id), NULL) AS code
     FROM ${BOUND_SNIPPETS} CROSS JOIN snippet_search AS search ON search.snippet_row_id = row_id
     ORDER BY bound_id.key`,
    snippetIds,
    [JSON.stringify(searchTerms)],
  );
  return rows.map(row => ({
    snippet: toSummary(row),
    matchedFields: SEARCH_FIELDS.filter(field => row[`${field}Matches`]),
    codeExcerpt: row.code === null ? null : buildCodeExcerpt(row.code, selectExcerptTerms(searchTerms, row.metadata)),
    descriptionExcerpt: row.descriptionMatches ? buildDescriptionExcerpt(row.description, searchTerms) : null,
  }));
}

function assertNotAborted({ signal }: SearchRequest): void {
  if (signal?.aborted) {
    throw new Error('The search request was aborted through its signal before it started');
  }
}

async function runSearch(transaction: StatementExecutor, request: SearchRequest): Promise<SearchPage> {
  // The request may have waited behind a long write.
  assertNotAborted(request);
  const searchTerms = parseSearchTerms(request.query);
  const { snippetIds, totalCount } = await rankSnippets(transaction, searchTerms, request);
  return { results: await readResults(transaction, snippetIds, searchTerms), totalCount };
}

export function createSearchRepository({ database }: RepositoryContext): SearchRepository {
  // A call cannot be withdrawn from the database's queue, so searches wait here and enter it one at a time.
  const enqueueSearch = createTaskQueue();
  return {
    searchSnippets: request =>
      enqueueSearch(() => {
        assertNotAborted(request);
        return database.runTransaction(transaction => runSearch(transaction, request));
      }),
  };
}
