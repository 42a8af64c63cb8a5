import type { ReactElement, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useAccent } from '../theme/accent';
import { colors, MIN_TOUCH_SIZE, typography } from '../theme/tokens';

const SELECTION_ALPHA_HEX = '66';

/** Stops the keyboard from rewriting code, tags and queries. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
} as const satisfies NativeTextInputProps;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a border. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const accent = useAccent();
  return (
    <NativeTextInput
      disableFullscreenUI
      keyboardAppearance="dark"
      placeholderTextColor={colors.mutedForeground}
      cursorColor={accent.color}
      selectionHandleColor={accent.color}
      // iOS makes the selection translucent itself, and also draws the caret in this color.
      selectionColor={Platform.OS === 'ios' ? accent.color : accent.color + SELECTION_ALPHA_HEX}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.foreground,
    fontSize: typography.body.fontSize,
  },
});
