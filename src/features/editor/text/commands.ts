import type { TextRange } from '../../../domain/search';
import { createCaret } from '../../../domain/text/caret';
import { createEdit, invertEdit } from '../../../domain/text/textEdit';
import { type CodeState, commitEdit, recordEdit, selectRange } from './codeState';
import { detectIndentUnit, type IndentationChange } from './indentation';
import { detectLineBreak, toCodeRange } from './inputText';

function getSelection({ code, inputSelection }: CodeState): TextRange {
  return toCodeRange(code, inputSelection);
}

/** Replaces the selection with `text`, exactly as given. */
export function insertText(state: CodeState, text: string): CodeState {
  return commitEdit(state, createEdit(state.code, getSelection(state), text));
}

/** Adds `text` after the code, on a line of its own. */
export function appendText(state: CodeState, text: string): CodeState {
  const { code } = state;
  const separator = code === '' || code.endsWith('\n') ? '' : detectLineBreak(code);
  return commitEdit(state, createEdit(code, createCaret(code.length), separator + text));
}

export function replaceCode(state: CodeState, text: string): CodeState {
  return commitEdit(state, { start: 0, removedText: state.code, insertedText: text });
}

export function changeIndentation(
  state: CodeState,
  language: string,
  changeLines: (code: string, selection: TextRange, indentUnit: string) => IndentationChange,
): CodeState {
  const { edit, selection } = changeLines(state.code, getSelection(state), detectIndentUnit(state.code, language));
  return selectRange(recordEdit(state, edit), selection);
}

export function changeSelection(
  state: CodeState,
  getNewSelection: (code: string, selection: TextRange) => TextRange,
): CodeState {
  return selectRange(state, getNewSelection(state.code, getSelection(state)));
}

/** Gives the current selection to an input that is about to mount. */
export function restoreSelection(state: CodeState): CodeState {
  return selectRange(state, getSelection(state));
}

export function undoEdit(state: CodeState): CodeState {
  const { undoStack, redoStack } = state;
  const edit = undoStack.at(-1);
  return edit
    ? { ...commitEdit(state, invertEdit(edit)), undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, edit] }
    : state;
}

export function redoEdit(state: CodeState): CodeState {
  const { undoStack, redoStack } = state;
  const edit = redoStack.at(-1);
  return edit
    ? { ...commitEdit(state, edit), undoStack: [...undoStack, edit], redoStack: redoStack.slice(0, -1) }
    : state;
}
