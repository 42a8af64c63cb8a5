import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../../shared/ui/TextField';
import { useEditorForm } from '../../hooks/useEditorForm';
import { ScrollTarget } from './ScrollTarget';

interface FormTextFieldProps extends TextFieldProps {
  name: 'title' | 'description';
}

export function FormTextField({ name, ...props }: FormTextFieldProps): ReactElement {
  const { control } = useEditorForm();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <ScrollTarget name={name} isFocused={isFocused}>
      <TextField
        {...props}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </ScrollTarget>
  );
}
