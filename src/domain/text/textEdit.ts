import type { TextRange } from '../search';
import { isCharacterBoundary } from './caret';

/** Hermes compares two substrings natively, which is far faster than a loop over their characters. */
const COMPARISON_BLOCK_LENGTHS = [2_048, 64, 1];

/** One replacement. Offsets are in UTF-16 units. */
export interface TextEdit {
  start: number;
  removedText: string;
  insertedText: string;
}

export function createEdit(text: string, range: TextRange, insertedText: string): TextEdit {
  return { start: range.start, removedText: text.slice(range.start, range.end), insertedText };
}

export function applyEdit(text: string, { start, removedText, insertedText }: TextEdit): string {
  return text.slice(0, start) + insertedText + text.slice(start + removedText.length);
}

export function invertEdit({ start, removedText, insertedText }: TextEdit): TextEdit {
  return { start, removedText: insertedText, insertedText: removedText };
}

export function getInsertionEnd({ start, insertedText }: TextEdit): number {
  return start + insertedText.length;
}

function measureMatch(maxLength: number, isBlockEqual: (start: number, end: number) => boolean): number {
  let length = 0;
  for (const blockLength of COMPARISON_BLOCK_LENGTHS) {
    while (length + blockLength <= maxLength && isBlockEqual(length, length + blockLength)) {
      length += blockLength;
    }
  }
  return length;
}

function measureCommonPrefix(left: string, right: string): number {
  const length = measureMatch(
    Math.min(left.length, right.length),
    (start, end) => left.slice(start, end) === right.slice(start, end),
  );
  return isCharacterBoundary(left, length) ? length : length - 1;
}

function measureCommonSuffix(left: string, right: string): number {
  const length = measureMatch(
    Math.min(left.length, right.length),
    (start, end) => left.slice(-end, left.length - start) === right.slice(-end, right.length - start),
  );
  return isCharacterBoundary(left, left.length - length) ? length : length - 1;
}

/**
 * Returns the edit that turns `oldText` into `newText`. Beside repeated characters several edits give the same text,
 * so the one that replaces `oldSelection` is preferred.
 */
export function findEdit(oldText: string, newText: string, oldSelection: TextRange): TextEdit {
  const prefixLength = measureCommonPrefix(oldText, newText);
  const suffixStart = oldText.length - measureCommonSuffix(oldText, newText);
  const lengthChange = newText.length - oldText.length;

  const isSelectionReplaced =
    oldSelection.start <= prefixLength &&
    oldSelection.end >= suffixStart &&
    oldSelection.end + lengthChange >= oldSelection.start;
  const range = isSelectionReplaced
    ? oldSelection
    : { start: prefixLength, end: Math.max(suffixStart, prefixLength, prefixLength - lengthChange) };
  return createEdit(oldText, range, newText.slice(range.start, range.end + lengthChange));
}
