import { countCodePoints, truncateText } from '../../../domain/codePoints';
import type { TextRange } from '../../../domain/search';
import type { Token, TokenType } from '../../../syntax';
import { joinTokens } from './tokenizeForDisplay';

const TAB_WIDTH = 4;
const WIDE_CHARACTER = /[\u1100-\uffff]/g;
/** Native text breaks a line at each of these, which would overflow a row that is one line tall. */
const LINE_BREAK_CHARACTER = /[\r\v\f\u0085\u2028\u2029]/g;

export type SpanType = TokenType | 'marked';

interface Span {
  text: string;
  type: SpanType;
}

interface DisplayLine {
  spans: Span[];
  columnCount: number;
  /** The number of code points that were cut from the end. */
  omittedCount: number;
}

/** An upper bound for the width of `text` in columns. CJK characters and emoji come from a wider fallback font. */
export function countColumns(text: string): number {
  return text.length + (text.match(WIDE_CHARACTER)?.length ?? 0);
}

function expandTabs(text: string, startColumn: number): string {
  const [firstPart, ...otherParts] = text.split('\t');
  let expandedText = firstPart;
  for (const part of otherParts) {
    expandedText += ' '.repeat(TAB_WIDTH - ((startColumn + expandedText.length) % TAB_WIDTH)) + part;
  }
  return expandedText;
}

/** Splits `tokens` at the bounds of `markedRanges`, which are sorted and do not overlap. */
function markTokens(tokens: Token[], markedRanges: TextRange[]): Span[] {
  const spans: Span[] = [];
  let offset = 0;
  let rangeIndex = 0;

  for (const token of tokens) {
    const tokenStart = offset;
    const tokenEnd = tokenStart + token.text.length;
    while (offset < tokenEnd) {
      const { start, end } = markedRanges[rangeIndex] ?? { start: Infinity, end: Infinity };
      if (end <= offset) {
        rangeIndex++;
        continue;
      }
      const isMarked = start <= offset;
      const spanEnd = Math.min(isMarked ? end : start, tokenEnd);
      const text = token.text.slice(offset - tokenStart, spanEnd - tokenStart);
      spans.push({ text, type: isMarked ? 'marked' : token.type });
      offset = spanEnd;
    }
  }
  return spans;
}

/** Prepares one line for display: marks ranges, expands tabs, and cuts the line after about `maxColumnCount`. */
export function buildDisplayLine(tokens: Token[], maxColumnCount: number, markedRanges?: TextRange[]): DisplayLine {
  const line: DisplayLine = { spans: [], columnCount: 0, omittedCount: 0 };

  for (const { text, type } of markedRanges ? markTokens(tokens, markedRanges) : tokens) {
    const freeColumnCount = line.omittedCount > 0 ? 0 : Math.max(maxColumnCount - line.columnCount, 0);
    const visibleText = truncateText(text, freeColumnCount);
    if (visibleText !== '') {
      const displayText = expandTabs(visibleText.replace(LINE_BREAK_CHARACTER, ' '), line.columnCount);
      line.spans.push({ text: displayText, type });
      line.columnCount += countColumns(displayText);
    }
    if (visibleText !== text) {
      line.omittedCount += countCodePoints(text.slice(visibleText.length));
    }
  }
  return line;
}

/** Returns the offset in the line's text whose displayed position is nearest to `column`, which may be fractional. */
export function findOffsetAtColumn(tokens: Token[], column: number): number {
  let offset = 0;
  let startColumn = 0;
  for (const character of joinTokens(tokens).replace(/\r$/, '')) {
    const width = character.match(WIDE_CHARACTER) ? 2 : expandTabs(character, startColumn).length;
    if (startColumn + width / 2 > column) {
      break;
    }
    offset += character.length;
    startColumn += width;
  }
  return offset;
}

/** An upper bound for the width of the longest line of `code`, in columns. */
export function getMaxColumnCount(code: string): number {
  const lines = code.replaceAll('\t', ' '.repeat(TAB_WIDTH)).replace(WIDE_CHARACTER, '  ').split('\n');
  return lines.reduce((maxCount, line) => Math.max(maxCount, line.length), 0);
}
