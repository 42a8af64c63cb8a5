import type { TextRange } from '../../../../domain/search';

/** Converts sorted, non-overlapping ranges of `text` to the ranges within each of its lines. */
export function splitRangesByLine(text: string, ranges: TextRange[]): TextRange[][] {
  let lineStart = 0;
  let rangeIndex = 0;

  return text.split('\n').map(line => {
    const lineEnd = lineStart + line.length;
    const lineRanges: TextRange[] = [];
    while (rangeIndex < ranges.length && ranges[rangeIndex].start < lineEnd) {
      const { start, end } = ranges[rangeIndex];
      lineRanges.push({ start: Math.max(start - lineStart, 0), end: Math.min(end, lineEnd) - lineStart });
      if (end > lineEnd) {
        break;
      }
      rangeIndex++;
    }
    lineStart = lineEnd + 1;
    return lineRanges.filter(({ start, end }) => start < end);
  });
}
