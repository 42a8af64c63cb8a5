import { truncateText } from './codePoints';
import type { CodeExcerpt } from './search';
import { findMatchRanges, foldText } from './searchText';

const MAX_EXCERPT_LENGTH = 160;
const LEADING_LOW_SURROGATE = /^[\uDC00-\uDFFF]/;
const ELLIPSIS = '…';

interface ExcerptLayout {
  /** A match that ends within this many characters is visible on a phone, so the text before it is kept. */
  visibleLength: number;
  /** The most characters that are kept before a later match. */
  contextLength: number;
}

const CODE_LAYOUT: ExcerptLayout = { visibleLength: 36, contextLength: 12 };
const DESCRIPTION_LAYOUT: ExcerptLayout = { visibleLength: 60, contextLength: 30 };

/** Returns the end of `prefix`, from the start of a word where it has one. */
function getLeadingContext(prefix: string, contextLength: number): string {
  if (prefix.length <= contextLength) {
    return prefix;
  }
  const context = prefix.slice(-contextLength).replace(LEADING_LOW_SURROGATE, '');
  return ELLIPSIS + context.slice(context.trimEnd().indexOf(' ') + 1);
}

/** Cuts `text` to a bounded length with its first match near the start. An ellipsis marks each cut. */
function cutAroundFirstMatch(text: string, searchTerms: string[], layout: ExcerptLayout): string {
  const [{ start, end } = { start: 0, end: 0 }] = findMatchRanges(text, searchTerms);
  const excerpt =
    end > layout.visibleLength
      ? getLeadingContext(text.slice(0, start), layout.contextLength) + text.slice(start)
      : text;
  return excerpt.length > MAX_EXCERPT_LENGTH ? truncateText(excerpt, MAX_EXCERPT_LENGTH - 1) + ELLIPSIS : excerpt;
}

export function buildDescriptionExcerpt(description: string, searchTerms: string[]): string {
  return cutAroundFirstMatch(description.trim().replace(/\s+/g, ' '), searchTerms, DESCRIPTION_LAYOUT);
}

/** Describes the first line of `code` that holds a term, or returns null when there is none. */
export function buildCodeExcerpt(code: string, searchTerms: string[]): CodeExcerpt | null {
  const foldedCode = foldText(code);
  const matchOffset = searchTerms
    .map(term => foldedCode.indexOf(term))
    .reduce((firstOffset, offset) => (offset < 0 ? firstOffset : Math.min(firstOffset, offset)), Infinity);
  if (matchOffset === Infinity) {
    return null;
  }
  // Folding changes offsets but not line numbers.
  const lineNumber = foldedCode.slice(0, matchOffset).split('\n').length;
  const line = code.split('\n', lineNumber)[lineNumber - 1];
  return { lineNumber, text: cutAroundFirstMatch(line.trim(), searchTerms, CODE_LAYOUT) };
}
