import { countCodePoints } from '../codePoints';
import type { TextRange } from '../search';

const INDIVISIBLE_PAIR = /^(?:\r\n|[\uD800-\uDBFF][\uDC00-\uDFFF])$/;

/** Both numbers start at 1, and columns count code points. */
interface CaretPosition {
  lineNumber: number;
  columnNumber: number;
}

export function createCaret(offset: number): TextRange {
  return { start: offset, end: offset };
}

/** False between the halves of a surrogate pair or of a CRLF. */
export function isCharacterBoundary(text: string, offset: number): boolean {
  return !INDIVISIBLE_PAIR.test(text.charAt(offset - 1) + text.charAt(offset));
}

/** Collapses a selection to its start, or moves a caret back by one code point. */
export function moveCaretLeft(code: string, { start, end }: TextRange): TextRange {
  const offset = start === end ? Math.max(start - 1, 0) : start;
  return createCaret(isCharacterBoundary(code, offset) ? offset : offset - 1);
}

/** Collapses a selection to its end, or moves a caret forward by one code point. */
export function moveCaretRight(code: string, { start, end }: TextRange): TextRange {
  const offset = start === end ? Math.min(end + 1, code.length) : end;
  return createCaret(isCharacterBoundary(code, offset) ? offset : offset + 1);
}

/** Returns the offset at which the line that holds `offset` starts. */
export function findLineStart(code: string, offset: number): number {
  return offset === 0 ? 0 : code.lastIndexOf('\n', offset - 1) + 1;
}

/** Returns the offset of the next "\n", or the length of `code` on the last line. */
export function findLineEnd(code: string, offset: number): number {
  const lineBreakOffset = code.indexOf('\n', offset);
  return lineBreakOffset < 0 ? code.length : lineBreakOffset;
}

export function getLineOffset(code: string, lineIndex: number): number {
  return code.split('\n', lineIndex).reduce((offset, line) => offset + line.length + 1, 0);
}

export function getCaretPosition(code: string, offset: number): CaretPosition {
  const lineStart = findLineStart(code, offset);
  let lineNumber = 1;
  for (let start = 0; start < lineStart; start = findLineEnd(code, start) + 1) {
    lineNumber++;
  }
  return { lineNumber, columnNumber: countCodePoints(code.slice(lineStart, offset)) + 1 };
}
