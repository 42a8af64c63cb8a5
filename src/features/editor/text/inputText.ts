// A native input treats the halves of a CRLF as two characters, so typing at the end of a line could separate them.
// The input therefore holds the code with "\n" for every line break, and its edits are mapped back to the code.
import type { TextRange } from '../../../domain/search';

const CRLF = '\r\n';

export function toInputText(code: string): string {
  return code.replaceAll(CRLF, '\n').replaceAll('\r', '\n');
}

/** The line break that Enter adds to `code`. */
export function detectLineBreak(code: string): string {
  return code.includes(CRLF) ? CRLF : '\n';
}

function toCodeOffset(code: string, inputOffset: number): number {
  let codeOffset = inputOffset;
  for (let index = code.indexOf(CRLF); index >= 0 && index < codeOffset; index = code.indexOf(CRLF, index + 1)) {
    codeOffset++;
  }
  return Math.min(codeOffset, code.length);
}

function mapRange({ start, end }: TextRange, mapOffset: (offset: number) => number): TextRange {
  const mappedStart = mapOffset(start);
  return { start: mappedStart, end: end === start ? mappedStart : mapOffset(end) };
}

export function toCodeRange(code: string, inputRange: TextRange): TextRange {
  return mapRange(inputRange, offset => toCodeOffset(code, offset));
}

export function toInputRange(code: string, codeRange: TextRange): TextRange {
  return mapRange(codeRange, offset => toInputText(code.slice(0, offset)).length);
}
