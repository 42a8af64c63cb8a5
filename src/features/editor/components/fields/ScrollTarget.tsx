import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { VALIDATED_FIELD_NAMES, type ValidatedFieldName } from '../../form/formSchema';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useFormViewport } from './FormScrollView';

interface ScrollTargetProps {
  name: ValidatedFieldName;
  isFocused: boolean;
  children: ReactNode;
}

/** Keeps a focused field above the keyboard, and scrolls to a field when Save finds the first error in it. */
export function ScrollTarget({ name, isFocused, children }: ScrollTargetProps): ReactElement {
  const { control, getFieldState } = useEditorForm();
  const { submitCount } = useFormState({ control, name });
  const viewport = useFormViewport();
  const fieldRef = useRef<View>(null);

  function revealField(): void {
    if (fieldRef.current) {
      viewport.revealField(fieldRef.current);
    }
  }

  function revealIfFocused(): void {
    if (isFocused) {
      revealField();
    }
  }

  const handleViewportChange = useEffectEvent(revealIfFocused);
  const handleSubmitAttempt = useEffectEvent(() => {
    if (name === VALIDATED_FIELD_NAMES.find(fieldName => getFieldState(fieldName).invalid)) {
      revealField();
    }
  });

  useEffect(() => handleViewportChange(), [isFocused, viewport.height]);
  useEffect(() => handleSubmitAttempt(), [submitCount]);

  return (
    <View ref={fieldRef} onLayout={revealIfFocused}>
      {children}
    </View>
  );
}
