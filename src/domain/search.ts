import type { SnippetSummary } from './snippet';

export type SearchField = 'title' | 'tag' | 'language' | 'description' | 'code';

/** Different filters combine with AND, and the values of one filter with OR. */
export interface SearchFilters {
  languages: string[];
  tags: string[];
  categoryIds: string[];
  favoritesOnly: boolean;
}

export const EMPTY_SEARCH_FILTERS: SearchFilters = { languages: [], tags: [], categoryIds: [], favoritesOnly: false };

/** A half-open range of UTF-16 offsets. */
export interface TextRange {
  start: number;
  end: number;
}

export interface CodeExcerpt {
  /** 1-based. */
  lineNumber: number;
  /** The line without its indentation, cut to a bounded length with the first match near the start. */
  text: string;
}

export interface SearchResult {
  snippet: SnippetSummary;
  /** The fields that hold at least one term, by weight descending. Empty for an empty query. */
  matchedFields: SearchField[];
  /** Null unless the code holds a term. */
  codeExcerpt: CodeExcerpt | null;
  /** A bounded part of the description with the first match near the start. Null unless it holds a term. */
  descriptionExcerpt: string | null;
}
