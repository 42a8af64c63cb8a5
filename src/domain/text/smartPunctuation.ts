import { createCaret, findLineEnd, findLineStart } from './caret';
import { applyEdit, findEdit, type TextEdit } from './textEdit';

const STRAIGHT_QUOTES = new Map([
  ['“', '"'],
  ['”', '"'],
  ['„', '"'],
  ['‘', "'"],
  ['’', "'"],
  ['‚', "'"],
]);
const EM_DASH = '—';
const CJK_CHARACTER = /[\u2e80-\u9fff\uac00-\ud7af\uf900-\ufaff\uff00-\uffef]/;

function findAsciiText({ removedText, insertedText }: TextEdit): string | undefined {
  // An em dash that replaces no hyphen was chosen on the keyboard.
  const isSmartDash = insertedText === EM_DASH && ['-', '--'].includes(removedText);
  return isSmartDash ? '--' : STRAIGHT_QUOTES.get(insertedText);
}

/**
 * Returns the text that the user typed, where iOS turned it into a curly quote or a dash. No TextInput prop disables
 * that. A line with CJK text keeps these characters, which are its ordinary punctuation.
 */
export function revertSmartPunctuation(code: string, edit: TextEdit): string {
  const asciiText = findAsciiText(edit);
  if (asciiText === undefined) {
    return edit.insertedText;
  }
  const line = code.slice(findLineStart(code, edit.start), findLineEnd(code, edit.start));
  return CJK_CHARACTER.test(line) ? edit.insertedText : asciiText;
}

/** Returns `newText` with its change from `oldText` reverted as above, for an input that does not track its selection. */
export function revertSmartPunctuationInChange(oldText: string, newText: string): string {
  const edit = findEdit(oldText, newText, createCaret(oldText.length));
  return applyEdit(oldText, { ...edit, insertedText: revertSmartPunctuation(oldText, edit) });
}
