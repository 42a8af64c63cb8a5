import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_PADDING, spacing } from '../theme/tokens';
import { Field, useInputBoxStyle } from './Field';
import { Icon, type IconName } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({ label, error, icon, trailing, style, ...props }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(isFocused, error !== undefined);

  return (
    <Field label={label} error={error}>
      <View style={[boxStyle, styles.box, icon && styles.boxWithIcon]}>
        {icon && <Icon name={icon} size={20} />}
        <TextInput
          aria-label={label}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.input, icon && styles.inputWithIcon, props.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  boxWithIcon: { paddingLeft: 12 },
  input: { flex: 1, paddingHorizontal: CONTENT_PADDING },
  inputWithIcon: { paddingHorizontal: spacing.xs + 2 },
  multilineInput: { maxHeight: 160, paddingVertical: CONTENT_PADDING, textAlignVertical: 'top' },
});
