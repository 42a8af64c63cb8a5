import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/useMessages';
import { colors } from '../theme/tokens';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { VERBATIM_INPUT_PROPS } from './TextInput';

interface SearchFieldProps extends Omit<TextFieldProps, 'label' | 'icon' | 'trailing'> {
  /** Also the screen reader label. */
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const messages = useMessages();
  const clearButton = (
    <IconButton
      icon="cancel"
      iconSize={19}
      isFilled
      color={colors.mutedForeground}
      label={messages.common.clear}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      role="searchbox"
      aria-label={props.placeholder}
      enterKeyHint="search"
      icon="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
