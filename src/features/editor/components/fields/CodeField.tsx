import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../../i18n/useMessages';
import { useWindowLayout } from '../../../../shared/hooks/useWindowLayout';
import { useCodeFont } from '../../../../shared/theme/codeFont';
import { colors, corners, MAX_FORM_WIDTH } from '../../../../shared/theme/tokens';
import { Card } from '../../../../shared/ui/Card';
import { CODE_PADDING } from '../../../../shared/ui/code/CodeLine';
import { Field, useInputBoxStyle } from '../../../../shared/ui/Field';
import { Text } from '../../../../shared/ui/Text';
import { useCodeEditor, useCodeState } from '../../hooks/useCodeEditor';
import { useEditorForm } from '../../hooks/useEditorForm';
import { countWrappedRows } from '../../text/countWrappedRows';
import { CodeInput } from '../code/CodeInput';
import { CodeToolbar } from '../code/CodeToolbar';
import { useFormViewport } from './FormScrollView';
import { ScrollTarget } from './ScrollTarget';

const MIN_ROW_COUNT = 2;
const DEFAULT_ROW_COUNT = 7;
const MAX_WINDOW_HEIGHT_RATIO = 0.35;
/** The height of the label, the toolbar, the hint and the gaps around the field. */
const SURROUNDING_HEIGHT = 130;
/** Above a phone's keyboard in landscape there is room for the input only. */
const MIN_HEIGHT_WITH_HINT = 200;

/** The input grows with its text, as far as the whole field fits above the keyboard. */
function SizedCodeInput(): ReactElement {
  const { width, height, gutter } = useWindowLayout();
  const { lineHeight, columnWidth } = useCodeFont();
  const viewport = useFormViewport();
  const { inputText } = useCodeState();

  const maxHeight = Math.min(height * MAX_WINDOW_HEIGHT_RATIO, viewport.height - SURROUNDING_HEIGHT);
  const maxRowCount = Math.max(Math.floor((maxHeight - 2 * CODE_PADDING) / lineHeight), MIN_ROW_COUNT);
  const columnCount = Math.floor((Math.min(width, MAX_FORM_WIDTH) - 2 * (gutter + CODE_PADDING)) / columnWidth);
  const textRowCount = countWrappedRows(inputText, columnCount, maxRowCount);
  const rowCount = Math.min(Math.max(textRowCount, DEFAULT_ROW_COUNT), maxRowCount);

  return (
    <View style={{ height: rowCount * lineHeight + 2 * CODE_PADDING }}>
      <CodeInput />
    </View>
  );
}

export function CodeField({ onExpand }: { onExpand: () => void }): ReactElement {
  const { editor } = useMessages();
  const { control } = useEditorForm();
  const error = useFormState({ control, name: 'code' }).errors.code?.message;
  const { isEditing } = useCodeEditor();
  const viewport = useFormViewport();
  const boxStyle = useInputBoxStyle(isEditing, error !== undefined);
  const isHintVisible = error === undefined && viewport.height >= MIN_HEIGHT_WITH_HINT;

  return (
    <ScrollTarget name="code" isFocused={isEditing}>
      <Field label={editor.code} error={error}>
        <Card style={[boxStyle, corners.card]}>
          <CodeToolbar onExpand={onExpand} />
          <SizedCodeInput />
        </Card>
        {isHintVisible && (
          <Text variant="caption" color={colors.mutedForeground} style={styles.hint}>
            {editor.placeholderHint}
          </Text>
        )}
      </Field>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 2 },
});
