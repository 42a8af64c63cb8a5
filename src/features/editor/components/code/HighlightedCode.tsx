import { type ReactElement, useMemo, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { createCaret, getCaretPosition, getLineOffset } from '../../../../domain/text/caret';
import { CodeList } from '../../../../shared/ui/code/CodeList';
import { tokenizeForDisplay } from '../../../../shared/ui/code/tokenizeForDisplay';
import { useCodeEditor, useCodeState } from '../../hooks/useCodeEditor';
import { selectRange } from '../../text/codeState';

/** Covers the input, and puts its caret where the user taps. Screen readers skip it and reach the input itself. */
export function HighlightedCode(): ReactElement {
  const { language, runCommand } = useCodeEditor();
  const { code, inputText, inputSelection, undoStack } = useCodeState();
  // The caret starts at the end, but untouched code is read from its start.
  const isUntouched = undoStack.length === 0 && inputSelection.start === inputText.length;
  const [initialPosition] = useState(() => getCaretPosition(inputText, isUntouched ? 0 : inputSelection.start));
  const lines = useMemo(
    () => tokenizeForDisplay(code, language).tokensByLine.map(tokens => ({ tokens })),
    [code, language],
  );

  function startEditing(offset: number): void {
    runCommand(state => selectRange(state, createCaret(offset)));
  }

  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => startEditing(code.length)}
      style={StyleSheet.absoluteFill}
    >
      <CodeList
        lines={lines}
        focusedLineIndex={initialPosition.lineNumber - 1}
        onPressLine={(lineIndex, offset) => startEditing(getLineOffset(code, lineIndex) + offset)}
      />
    </Pressable>
  );
}
