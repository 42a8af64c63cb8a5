import { type PropsWithChildren, type ReactElement, useLayoutEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { MAX_CODE_LENGTH } from '../../../../domain/validation';
import { useDebouncedValue } from '../../../../shared/hooks/useDebouncedValue';
import { PLAIN_TEXT_KEY } from '../../../../syntax';
import { resolveLanguage } from '../../form/formValues';
import { type CodeEditor, CodeEditorContext, CodeStateContext } from '../../hooks/useCodeEditor';
import { useEditorForm } from '../../hooks/useEditorForm';
import { createCodeState } from '../../text/codeState';

const DETECTION_DELAY_MS = 300;

function useCodeInForm(code: string): void {
  const { getFieldState, getValues, setValue } = useEditorForm();

  useLayoutEffect(() => {
    if (code !== getValues('code')) {
      // Too much text is reported at once. Other errors wait for Save, and then follow each change.
      const shouldValidate = code.length > MAX_CODE_LENGTH || getFieldState('code').invalid;
      setValue('code', code, { shouldDirty: true, shouldValidate });
    }
  }, [code, getFieldState, getValues, setValue]);
}

function useLanguage(code: string, isEditing: boolean): Pick<CodeEditor, 'language' | 'isLanguageDetected'> {
  const { control } = useEditorForm();
  const [chosenLanguage, isLanguageChosen] = useWatch({ control, name: ['language', 'isLanguageChosen'] });
  const debouncedCode = useDebouncedValue(code, DETECTION_DELAY_MS);
  const detectionCode = isEditing ? debouncedCode : code;
  const language = useMemo(
    () => resolveLanguage({ code: detectionCode, language: chosenLanguage, isLanguageChosen }),
    [chosenLanguage, detectionCode, isLanguageChosen],
  );
  return { language, isLanguageDetected: !isLanguageChosen && language !== PLAIN_TEXT_KEY };
}

/** Holds the code, its selection and its undo history for the inline input, the full-screen input and the key row. */
export function CodeEditorProvider({ children }: PropsWithChildren): ReactElement {
  const { getValues } = useEditorForm();
  const [state, updateState] = useState(() => createCodeState(getValues('code')));
  const [hasFocus, setHasFocus] = useState(false);
  // Focus that moves from the input to a key sends a blur event first, which must not remove the key row.
  const isEditing = useDebouncedValue(hasFocus, 0) || hasFocus;
  const { language, isLanguageDetected } = useLanguage(state.code, isEditing);
  useCodeInForm(state.code);

  const isEmpty = state.code === '';
  const canUndo = state.undoStack.length > 0;
  const canRedo = state.redoStack.length > 0;
  const editor = useMemo<CodeEditor>(
    () => ({
      language,
      isLanguageDetected,
      isEditing,
      isEmpty,
      canUndo,
      canRedo,
      setHasFocus,
      updateState,
      runCommand: update => {
        updateState(update);
        setHasFocus(true);
      },
    }),
    [canRedo, canUndo, isEditing, isEmpty, isLanguageDetected, language],
  );

  return (
    <CodeEditorContext value={editor}>
      <CodeStateContext value={state}>{children}</CodeStateContext>
    </CodeEditorContext>
  );
}
