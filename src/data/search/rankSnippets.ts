import type { SearchField, SearchFilters } from '../../domain/search';
import type { SqlValue, StatementExecutor } from '../database';
import type { SearchRequest } from '../repository';

/** By weight descending. Each field is also the name of a column of `snippet_search`. */
export const SEARCH_FIELDS: SearchField[] = ['title', 'tag', 'language', 'description', 'code'];
const FIELD_WEIGHTS: Record<SearchField, number> = { title: 5, tag: 4, language: 3, description: 2, code: 1 };

/** Terms beyond this count are bound as one JSON array, which is slower but within SQLite's limits for any query. */
const MAX_INLINE_TERM_COUNT = 8;

interface RankedPage {
  snippetIds: string[];
  totalCount: number;
}

/** Adds a parameter to the statement and returns its placeholder. */
type BindParameter = (value: SqlValue) => string;

interface TermsSql {
  conditions: string[];
  scores: string[];
}

/** The `metadata` column joins every field but the code. */
function buildTermCondition(termSql: string): string {
  return `(instr(search.metadata, ${termSql}) OR instr(search.code, ${termSql}))`;
}

/** In a row that matches, a term outside the metadata is in the code, so the code is never scanned twice. */
function buildTermScore(termSql: string): string {
  const weights = SEARCH_FIELDS.map(field => `iif(instr(search.${field}, ${termSql}), ${FIELD_WEIGHTS[field]}, 0)`);
  return `iif(instr(search.metadata, ${termSql}), ${weights.join(' + ')}, ${FIELD_WEIGHTS.code})`;
}

function buildTermsSql(searchTerms: string[], bindParameter: BindParameter): TermsSql {
  // A longer term is usually rarer, so it rejects a row before the others are tested.
  const sortedTerms = [...searchTerms].sort((left, right) => right.length - left.length);
  const placeholders = sortedTerms.slice(0, MAX_INLINE_TERM_COUNT).map(bindParameter);
  const conditions = placeholders.map(buildTermCondition);
  const scores = placeholders.map(buildTermScore);
  if (sortedTerms.length > MAX_INLINE_TERM_COUNT) {
    const otherTerms = `json_each(${bindParameter(JSON.stringify(sortedTerms.slice(MAX_INLINE_TERM_COUNT)))})`;
    conditions.push(`NOT EXISTS (SELECT 1 FROM ${otherTerms} WHERE NOT ${buildTermCondition('value')})`);
    scores.push(`(SELECT sum(${buildTermScore('value')}) FROM ${otherTerms})`);
  }
  return { conditions, scores };
}

function buildFilterConditions(filters: SearchFilters, bindParameter: BindParameter): string[] {
  const bindList = (values: string[]): string =>
    `(SELECT value FROM json_each(${bindParameter(JSON.stringify(values))}))`;
  const conditions: string[] = [];
  if (filters.favoritesOnly) {
    conditions.push('is_favorite = 1');
  }
  if (filters.languages.length > 0) {
    conditions.push(`snippet.language IN ${bindList(filters.languages)}`);
  }
  if (filters.categoryIds.length > 0) {
    conditions.push(`category_id IN ${bindList(filters.categoryIds)}`);
  }
  if (filters.tags.length > 0) {
    conditions.push(`row_id IN (
      SELECT snippet_row_id FROM tag JOIN snippet_tag ON tag_id = tag.id WHERE name IN ${bindList(filters.tags)})`);
  }
  return conditions;
}

/** Scores every match once, and resolves the requested page of ids in rank order with the number of matches. */
export async function rankSnippets(
  transaction: StatementExecutor,
  searchTerms: string[],
  { filters, offset, limit }: SearchRequest,
): Promise<RankedPage> {
  const parameters: SqlValue[] = [];
  const bindParameter: BindParameter = value => `?${parameters.push(value)}`;
  const filterConditions = buildFilterConditions(filters, bindParameter);
  const { conditions: termConditions, scores } = buildTermsSql(searchTerms, bindParameter);
  // CROSS JOIN fixes the order of the loops: a filter rejects a row before its text is scanned.
  const tables =
    filterConditions.length > 0
      ? 'snippet CROSS JOIN snippet_search AS search'
      : 'snippet_search AS search CROSS JOIN snippet';

  const [{ totalCount, idsJson }] = await transaction.executeStatement<{ totalCount: number; idsJson: string }>(
    `WITH matched AS MATERIALIZED (
       SELECT ${scores.join(' + ') || 0} AS score, pinned_at IS NOT NULL AS is_pinned, updated_at, id
       FROM ${tables} ON row_id = search.snippet_row_id
       WHERE ${[...filterConditions, ...termConditions].join(' AND ') || 'TRUE'}
     )
     SELECT (SELECT count(*) FROM matched) AS totalCount, json_group_array(id) AS idsJson
     FROM (SELECT id FROM matched ORDER BY score DESC, is_pinned DESC, updated_at DESC, id DESC
           LIMIT ${bindParameter(limit)} OFFSET ${bindParameter(offset)})`,
    parameters,
  );
  return { snippetIds: JSON.parse(idsJson), totalCount };
}
