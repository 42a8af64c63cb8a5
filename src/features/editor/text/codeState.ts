import type { TextRange } from '../../../domain/search';
import { createCaret } from '../../../domain/text/caret';
import { applyEdit, getInsertionEnd, type TextEdit } from '../../../domain/text/textEdit';
import { toInputRange, toInputText } from './inputText';
import { pushEdit } from './undoStack';

export interface CodeState {
  /** The text that Save stores. The edits in both stacks have offsets into it. */
  code: string;
  undoStack: TextEdit[];
  redoStack: TextEdit[];
  /** `code` as the input holds it. The fields below have offsets into it. */
  inputText: string;
  inputSelection: TextRange;
  /** True from a programmatic change until the input's next event. Otherwise the input owns its selection. */
  isSelectionControlled: boolean;
  /** After a corrected keystroke, the caret offset that the input is about to report for the uncorrected text. */
  staleCaretOffset: number | null;
}

export function createCodeState(code: string): CodeState {
  const inputText = toInputText(code);
  return {
    code,
    undoStack: [],
    redoStack: [],
    inputText,
    inputSelection: createCaret(inputText.length),
    isSelectionControlled: false,
    staleCaretOffset: null,
  };
}

/** Makes the input select `codeRange`. */
export function selectRange(state: CodeState, codeRange: TextRange): CodeState {
  const inputSelection = toInputRange(state.code, codeRange);
  return { ...state, inputSelection, isSelectionControlled: true, staleCaretOffset: null };
}

/** Applies `edit` as an undoable step, and leaves the selection to the caller. */
export function recordEdit(state: CodeState, edit: TextEdit): CodeState {
  if (edit.removedText === edit.insertedText) {
    return state;
  }
  const code = applyEdit(state.code, edit);
  return { ...state, code, inputText: toInputText(code), undoStack: pushEdit(state.undoStack, edit), redoStack: [] };
}

/** Applies `edit` as an undoable step, and puts the caret after it. */
export function commitEdit(state: CodeState, edit: TextEdit): CodeState {
  return selectRange(recordEdit(state, edit), createCaret(getInsertionEnd(edit)));
}
