import { createContext } from 'react';
import { useRequiredContext } from '../../../shared/hooks/useRequiredContext';
import type { CodeState } from '../text/codeState';

export type CodeUpdate = (state: CodeState) => CodeState;

export interface CodeEditor {
  /** The chosen or detected language key. */
  language: string;
  isLanguageDetected: boolean;
  /** True while the input, or a key that types into it, has the focus. */
  isEditing: boolean;
  isEmpty: boolean;
  canUndo: boolean;
  canRedo: boolean;
  setHasFocus(hasFocus: boolean): void;
  updateState(update: CodeUpdate): void;
  /** Updates the state, and focuses the input. */
  runCommand(update: CodeUpdate): void;
}

export const CodeEditorContext = createContext<CodeEditor | null>(null);
export const CodeStateContext = createContext<CodeState | null>(null);

/** Does not re-render its caller on an ordinary keystroke. */
export function useCodeEditor(): CodeEditor {
  return useRequiredContext(CodeEditorContext, 'CodeEditorContext');
}

/** Re-renders its caller on every keystroke and caret move. */
export function useCodeState(): CodeState {
  return useRequiredContext(CodeStateContext, 'CodeStateContext');
}
