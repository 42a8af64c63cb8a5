import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { getCaretPosition } from '../../../../domain/text/caret';
import { useMessages } from '../../../../i18n/useMessages';
import { useBackButton } from '../../../../shared/hooks/useBackButton';
import { colors, CONTENT_PADDING, spacing } from '../../../../shared/theme/tokens';
import { Field } from '../../../../shared/ui/Field';
import { Header } from '../../../../shared/ui/Header';
import { Text } from '../../../../shared/ui/Text';
import { TextButton } from '../../../../shared/ui/TextButton';
import { LanguageLabel } from '../../../snippets/components/LanguageLabel';
import { useCodeEditor, useCodeState } from '../../hooks/useCodeEditor';
import { useEditorForm } from '../../hooks/useEditorForm';
import { CodeInput } from './CodeInput';
import { PasteButton } from './PasteButton';

function CaretPositionLabel(): ReactElement {
  const { editor } = useMessages();
  const { inputText, inputSelection } = useCodeState();
  const { lineNumber, columnNumber } = getCaretPosition(inputText, inputSelection.end);

  return (
    <Text variant="caption" color={colors.secondaryForeground} style={styles.position}>
      {editor.caretPosition(lineNumber, columnNumber)}
    </Text>
  );
}

export function FullScreenEditor({ onClose }: { onClose: () => void }): ReactElement {
  const { common, editor } = useMessages();
  const { control, getValues } = useEditorForm();
  const { errors } = useFormState({ control, name: 'code' });
  const { language, isLanguageDetected, setHasFocus, updateState } = useCodeEditor();

  function closeEditor(): void {
    // An input that unmounts sends no blur event.
    setHasFocus(false);
    // A controlled selection would make the inline input take the focus when it mounts.
    updateState(state => ({ ...state, isSelectionControlled: false }));
    onClose();
  }

  useBackButton(true, closeEditor);

  return (
    <>
      <Header
        title={getValues('title').trim() || editor.code}
        leading={<PasteButton />}
        trailing={<TextButton label={common.done} onPress={closeEditor} />}
      />
      {/* Android runs a `focus` command before it attaches a new view, and then opens no keyboard. */}
      <CodeInput autoFocus={Platform.OS === 'android'} />
      <View style={styles.statusBar}>
        <Field error={errors.code?.message}>
          <View style={styles.statusRow}>
            <LanguageLabel language={language} details={isLanguageDetected ? [editor.detected] : []} />
            <CaretPositionLabel />
          </View>
        </Field>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  statusBar: { paddingHorizontal: CONTENT_PADDING, paddingVertical: 4, backgroundColor: colors.editorBackground },
  statusRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  position: { fontVariant: ['tabular-nums'] },
});
