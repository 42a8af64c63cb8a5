import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { moveCaretLeft, moveCaretRight } from '../../../../domain/text/caret';
import { useMessages } from '../../../../i18n/useMessages';
import { BottomBar } from '../../../../shared/ui/BottomBar';
import { useCodeEditor } from '../../hooks/useCodeEditor';
import { changeIndentation, changeSelection, insertText, redoEdit, undoEdit } from '../../text/commands';
import { indentLines, outdentLines } from '../../text/indentation';
import { Key } from './Key';

/** With Indent and Undo, these fit a phone without scrolling. */
const FREQUENT_SYMBOLS = [...'{}()":'];
const OTHER_SYMBOLS = [..."[];=<>'`_-/\\|&$#*+!?%@~^"];

function renderSymbolKey(symbol: string): ReactElement {
  return <Key key={symbol} label={symbol} command={state => insertText(state, symbol)} />;
}

/** The keys that a phone keyboard lacks or hides. As the screen's last child, it sits on top of the keyboard. */
export function KeyRow({ isAlwaysVisible }: { isAlwaysVisible: boolean }): ReactElement | null {
  const { common, editor } = useMessages();
  const { language, isEditing, canUndo, canRedo } = useCodeEditor();

  if (!isEditing && !isAlwaysVisible) {
    return null;
  }
  return (
    <BottomBar role="toolbar" aria-label={editor.keyRow}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        <Key
          icon="keyboard_tab"
          label={editor.indent}
          command={state => changeIndentation(state, language, indentLines)}
        />
        <Key icon="undo" label={common.undo} disabled={!canUndo} command={undoEdit} />
        {FREQUENT_SYMBOLS.map(renderSymbolKey)}
        <Key
          icon="keyboard_tab_rtl"
          label={editor.outdent}
          command={state => changeIndentation(state, language, outdentLines)}
        />
        <Key icon="redo" label={editor.redo} disabled={!canRedo} command={redoEdit} />
        <Key icon="arrow_back" label={editor.caretLeft} command={state => changeSelection(state, moveCaretLeft)} />
        <Key icon="arrow_forward" label={editor.caretRight} command={state => changeSelection(state, moveCaretRight)} />
        {OTHER_SYMBOLS.map(renderSymbolKey)}
      </ScrollView>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  keys: { paddingHorizontal: 3 },
});
