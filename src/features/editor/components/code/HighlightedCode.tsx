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
  const { code, undoStack } = useCodeState();
  const [lastEditPosition] = useState(() => getCaretPosition(code, undoStack.at(-1)?.start ?? 0));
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
        focusedLineIndex={lastEditPosition.lineNumber - 1}
        onPressLine={(lineIndex, offset) => startEditing(getLineOffset(code, lineIndex) + offset)}
      />
    </Pressable>
  );
}
