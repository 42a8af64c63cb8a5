import type { ReactElement } from 'react';
import { useMessages } from '../../../../i18n/useMessages';
import { useAccent } from '../../../../shared/theme/accent';
import { colors } from '../../../../shared/theme/tokens';
import { IconButton } from '../../../../shared/ui/IconButton';

interface WrapButtonProps {
  isWrapped: boolean;
  onChange: (isWrapped: boolean) => void;
}

export function WrapButton({ isWrapped, onChange }: WrapButtonProps): ReactElement {
  const messages = useMessages();
  const accent = useAccent();
  return (
    <IconButton
      role="switch"
      aria-checked={isWrapped}
      icon="wrap_text"
      iconSize={20}
      label={messages.snippet.wrapLines}
      color={isWrapped ? accent.color : colors.secondaryForeground}
      onPress={() => onChange(!isWrapped)}
    />
  );
}
