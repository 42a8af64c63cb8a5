import { type ReactElement, useEffect, useRef } from 'react';
import { type TextInput as NativeTextInput, Platform, StyleSheet, View } from 'react-native';
import { useMessages } from '../../../../i18n/useMessages';
import { useCodeFont } from '../../../../shared/theme/codeFont';
import { colors } from '../../../../shared/theme/tokens';
import { CODE_PADDING } from '../../../../shared/ui/code/CodeLine';
import { TextInput, VERBATIM_INPUT_PROPS } from '../../../../shared/ui/TextInput';
import { useCodeEditor, useCodeState } from '../../hooks/useCodeEditor';
import { applySelectionChange, applyTextChange } from '../../text/inputEvents';
import { HighlightedCode } from './HighlightedCode';

/**
 * Fills its parent. Styled text in a native input is replaced whole on each keystroke, which moves the caret and the
 * scroll position. The input is therefore plain, and highlighted code covers it while it is not focused.
 */
export function CodeInput({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  const { editor } = useMessages();
  const font = useCodeFont();
  const { isEditing, isEmpty, setHasFocus, updateState } = useCodeEditor();
  const { inputText, inputSelection, isSelectionControlled } = useCodeState();
  const inputRef = useRef<NativeTextInput>(null);
  const controlledSelection = isSelectionControlled ? inputSelection : undefined;

  // Focusing after the selection is set makes the input scroll to the caret.
  useEffect(() => {
    if (isEditing && controlledSelection) {
      inputRef.current?.focus();
    }
  }, [controlledSelection, isEditing]);

  return (
    <View style={styles.container}>
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        ref={inputRef}
        multiline
        autoFocus={autoFocus}
        allowFontScaling={false}
        aria-label={editor.code}
        placeholder={editor.codePlaceholder}
        value={inputText}
        selection={controlledSelection}
        onChangeText={text => updateState(state => applyTextChange(state, text, Platform.OS === 'ios'))}
        onSelectionChange={({ nativeEvent: { selection } }) =>
          updateState(state => applySelectionChange(state, selection))
        }
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={[font.textStyle, styles.input, Platform.OS === 'android' && styles.naturalLineHeight]}
      />
      {!isEditing && !isEmpty && <HighlightedCode />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android drops a custom line height whenever `selection` is set, so the lines would jump.
  naturalLineHeight: { lineHeight: undefined },
  container: { flex: 1, backgroundColor: colors.editorBackground },
  input: { flex: 1, padding: CODE_PADDING, textAlign: 'left', textAlignVertical: 'top', writingDirection: 'ltr' },
});
