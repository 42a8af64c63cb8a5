import type { TextRange } from '../../../domain/search';
import { findLineEnd, findLineStart } from '../../../domain/text/caret';
import { createEdit, type TextEdit } from '../../../domain/text/textEdit';

const TAB = '\t';
const TWO_SPACES = '  ';
const FOUR_SPACES = '    ';
const DEFAULT_UNITS_BY_LANGUAGE = new Map([
  ['go', TAB],
  ['makefile', TAB],
  ['python', FOUR_SPACES],
]);
/** A single space is alignment, as in a block comment. */
const INDENTED_LINE = /^(?:\t| {2,}(?=\S))/m;
const LEADING_WHITESPACE = /^[\t ]*/;

export interface IndentationChange {
  edit: TextEdit;
  selection: TextRange;
}

/** One level of indentation: that of the first indented line, else the convention of `language`. */
export function detectIndentUnit(code: string, language: string): string {
  const indentation = INDENTED_LINE.exec(code)?.[0];
  return indentation?.slice(0, FOUR_SPACES.length) ?? DEFAULT_UNITS_BY_LANGUAGE.get(language) ?? TWO_SPACES;
}

/** The leading whitespace of the line that holds `offset`, up to `offset`. */
export function getIndentation(code: string, offset: number): string {
  return LEADING_WHITESPACE.exec(code.slice(findLineStart(code, offset), offset))?.[0] ?? '';
}

function changeSelectedLines(
  code: string,
  { start, end }: TextRange,
  changeLine: (line: string) => string,
): IndentationChange {
  // A selection that ends at the start of a line does not include that line.
  const range = { start: findLineStart(code, start), end: findLineEnd(code, Math.max(start, end - 1)) };
  const oldLines = code.slice(range.start, range.end).split('\n');
  const newLines = oldLines.map(changeLine);
  const edit = createEdit(code, range, newLines.join('\n'));

  const newStart = Math.max(range.start, start + newLines[0].length - oldLines[0].length);
  const newEnd = Math.max(newStart, end + edit.insertedText.length - edit.removedText.length);
  return { edit, selection: { start: newStart, end: newEnd } };
}

/** Blank lines inside a selection stay as they are. */
export function indentLines(code: string, selection: TextRange, indentUnit: string): IndentationChange {
  const isCaret = selection.start === selection.end;
  return changeSelectedLines(code, selection, line => (isCaret || line.trim() !== '' ? indentUnit + line : line));
}

export function outdentLines(code: string, selection: TextRange, indentUnit: string): IndentationChange {
  const maxSpaceCount = indentUnit === TAB ? FOUR_SPACES.length : indentUnit.length;
  const oneLevel = new RegExp(`^(?:\\t| {1,${maxSpaceCount}})`);
  return changeSelectedLines(code, selection, line => line.replace(oneLevel, ''));
}
