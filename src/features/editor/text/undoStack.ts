import { getInsertionEnd, type TextEdit } from '../../../domain/text/textEdit';

const MAX_EDIT_COUNT = 200;
/** In UTF-16 units: five times the longest valid code. */
const MAX_TOTAL_LENGTH = 1_000_000;
const WORD = /^[\p{L}\p{M}\p{N}_]+$/u;

/** Returns one edit for both when `next` types or deletes one more character of the same word, and otherwise null. */
function mergeEdits(previous: TextEdit, next: TextEdit): TextEdit | null {
  const changedText = next.removedText + next.insertedText;
  if (changedText.length !== 1 || !WORD.test(changedText)) {
    return null;
  }
  if (next.removedText === '' && next.start === getInsertionEnd(previous) && WORD.test(previous.insertedText)) {
    return { ...previous, insertedText: previous.insertedText + next.insertedText };
  }
  if (next.insertedText === '' && next.start + 1 === previous.start && previous.insertedText === '') {
    return { ...next, removedText: next.removedText + previous.removedText };
  }
  return null;
}

/** Drops the oldest edits beyond the limits. The newest one always stays, so that any edit can be undone. */
function trimEdits(edits: TextEdit[]): TextEdit[] {
  const recentEdits = edits.slice(-MAX_EDIT_COUNT);
  const lengths = recentEdits.map(edit => edit.removedText.length + edit.insertedText.length);
  let totalLength = lengths.reduce((sum, length) => sum + length, 0);
  let startIndex = 0;
  while (totalLength > MAX_TOTAL_LENGTH && startIndex < recentEdits.length - 1) {
    totalLength -= lengths[startIndex++];
  }
  return recentEdits.slice(startIndex);
}

/** `undoStack` is ordered from oldest to newest. */
export function pushEdit(undoStack: TextEdit[], edit: TextEdit): TextEdit[] {
  const previous = undoStack.at(-1);
  const mergedEdit = previous && mergeEdits(previous, edit);
  return trimEdits(mergedEdit ? [...undoStack.slice(0, -1), mergedEdit] : [...undoStack, edit]);
}
