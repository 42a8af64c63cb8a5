import type { TextRange } from './search';

/** Printable ASCII and the common CJK ideographs fold by case alone. */
const NEEDS_FULL_FOLDING = /[^\t\n\r -~\u4E00-\u9FFF]/;
const FOLDED_FORMS: Record<string, string> = {
  ς: 'σ',
  'i\u0307': 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '—': '--',
};
const FOLDED_FORM_PATTERN = new RegExp(Object.keys(FOLDED_FORMS).join('|'), 'g');

/** A unit whose length folding can change: a base with its combining marks or Hangul jamo, or one non-ASCII character. */
const CLUSTER_PATTERN = /\S?[\p{M}\u1160-\u11FF]+|[^\s!-~]/gu;

/** Maps the texts that search treats as equal to one form. Stored search columns depend on this mapping. */
export function foldText(text: string): string {
  const lowercaseText = text.toLowerCase();
  // normalize() is a JNI call on Android.
  if (!NEEDS_FULL_FOLDING.test(lowercaseText)) {
    return lowercaseText;
  }
  return lowercaseText.normalize('NFC').replace(FOLDED_FORM_PATTERN, form => FOLDED_FORMS[form]);
}

/** The folded, distinct, whitespace-separated tokens of `query`. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).match(/\S+/g))];
}

/** Keeps the `items` whose folded text contains the folded `query`. */
export function filterByText<Item>(items: Item[], query: string, getText: (item: Item) => string): Item[] {
  const foldedQuery = foldText(query);
  return items.filter(item => foldText(getText(item)).includes(foldedQuery));
}

function findOccurrences(foldedText: string, term: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = term === '' ? -1 : foldedText.indexOf(term);
  while (start >= 0) {
    ranges.push({ start, end: start + term.length });
    start = foldedText.indexOf(term, start + term.length);
  }
  return ranges;
}

/** For each UTF-16 unit of the folded text, the offsets in `text` of the character or cluster that produced it. */
function mapFoldedOffsets(text: string): { starts: number[]; ends: number[] } {
  const clustersByOffset = new Map(Array.from(text.matchAll(CLUSTER_PATTERN), match => [match.index, match[0]]));
  const starts: number[] = [];
  const ends: number[] = [];
  let start = 0;
  while (start < text.length) {
    const cluster = clustersByOffset.get(start);
    const end = start + (cluster?.length ?? 1);
    const foldedLength = cluster === undefined ? 1 : foldText(cluster).length;
    for (let index = 0; index < foldedLength; index++) {
      starts.push(start);
      ends.push(end);
    }
    start = end;
  }
  return { starts, ends };
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previousRange = mergedRanges[mergedRanges.length - 1];
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Locates the folded `searchTerms` in `text`. The ranges are offsets in `text` itself, sorted and merged. */
export function findMatchRanges(text: string, searchTerms: string[]): TextRange[] {
  const foldedText = foldText(text);
  const ranges = searchTerms.flatMap(term => findOccurrences(foldedText, term));
  if (ranges.length === 0 || !NEEDS_FULL_FOLDING.test(text)) {
    return mergeRanges(ranges);
  }
  const { starts, ends } = mapFoldedOffsets(text);
  return mergeRanges(ranges.map(({ start, end }) => ({ start: starts[start], end: ends[end - 1] })));
}
