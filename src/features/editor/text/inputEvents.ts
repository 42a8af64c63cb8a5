import type { TextRange } from '../../../domain/search';
import { createCaret } from '../../../domain/text/caret';
import { revertSmartPunctuation } from '../../../domain/text/smartPunctuation';
import { createEdit, findEdit, getInsertionEnd, type TextEdit } from '../../../domain/text/textEdit';
import { type CodeState, commitEdit, recordEdit } from './codeState';
import { getIndentation } from './indentation';
import { detectLineBreak, toCodeRange, toInputText } from './inputText';

function correctTypedText(code: string, edit: TextEdit, hasSmartPunctuation: boolean): string {
  if (edit.insertedText === '\n') {
    return detectLineBreak(code) + getIndentation(code, edit.start);
  }
  return hasSmartPunctuation ? revertSmartPunctuation(code, edit) : edit.insertedText;
}

/** Handles the input's change event, which carries its whole text. */
export function applyTextChange(state: CodeState, newText: string, hasSmartPunctuation: boolean): CodeState {
  if (newText === state.inputText) {
    return state;
  }
  const inputEdit = findEdit(state.inputText, newText, state.inputSelection);
  const inputRange = { start: inputEdit.start, end: inputEdit.start + inputEdit.removedText.length };
  const edit = createEdit(state.code, toCodeRange(state.code, inputRange), inputEdit.insertedText);
  const correctedEdit = { ...edit, insertedText: correctTypedText(state.code, edit, hasSmartPunctuation) };
  const caretOffset = getInsertionEnd(inputEdit);

  if (toInputText(correctedEdit.insertedText) !== inputEdit.insertedText) {
    return { ...commitEdit(state, correctedEdit), staleCaretOffset: caretOffset };
  }
  // Among equal characters, `caretOffset` can be past the caret of a forward Delete, which sends no selection event.
  const isDeletion = inputEdit.insertedText === '';
  return {
    ...recordEdit(state, correctedEdit),
    inputSelection: createCaret(isDeletion ? Math.min(state.inputSelection.start, caretOffset) : caretOffset),
    isSelectionControlled: false,
    staleCaretOffset: null,
  };
}

/** Handles the input's selection event, which follows the change event of the same keystroke. */
export function applySelectionChange(state: CodeState, { start, end }: TextRange): CodeState {
  if (start === state.staleCaretOffset && end === start) {
    return { ...state, staleCaretOffset: null };
  }
  if (!state.isSelectionControlled && start === state.inputSelection.start && end === state.inputSelection.end) {
    return state;
  }
  const { length } = state.inputText;
  const inputSelection = { start: Math.min(start, length), end: Math.min(end, length) };
  return { ...state, inputSelection, isSelectionControlled: false, staleCaretOffset: null };
}
