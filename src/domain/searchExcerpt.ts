import { truncateText } from './codePoints';
import type { CodeExcerpt } from './search';
import { findMatchRanges, foldText } from './searchText';

const MAX_EXCERPT_LENGTH = 160;
/** A match that ends within this many characters is visible on a phone, so the text before it is kept. */
const VISIBLE_LENGTH = 36;
const LEADING_CONTEXT_LENGTH = 12;
const LEADING_LOW_SURROGATE = /^[\uDC00-\uDFFF]/;
const ELLIPSIS = '…';

/** Cuts `text` to a bounded length with its first match near the start. An ellipsis marks each cut. */
function cutAroundFirstMatch(text: string, searchTerms: string[]): string {
  const [firstRange] = findMatchRanges(text, searchTerms);
  const startOffset = firstRange && firstRange.end > VISIBLE_LENGTH ? firstRange.start - LEADING_CONTEXT_LENGTH : 0;
  const remainder = startOffset > 0 ? ELLIPSIS + text.slice(startOffset).replace(LEADING_LOW_SURROGATE, '') : text;
  return remainder.length > MAX_EXCERPT_LENGTH ? truncateText(remainder, MAX_EXCERPT_LENGTH - 1) + ELLIPSIS : remainder;
}

export function buildDescriptionExcerpt(description: string, searchTerms: string[]): string {
  return cutAroundFirstMatch(description.trim().replace(/\s+/g, ' '), searchTerms);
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
  return { lineNumber, text: cutAroundFirstMatch(line.trim(), searchTerms) };
}
