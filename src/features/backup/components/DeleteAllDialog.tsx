import { type ReactElement, useState } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { colors } from '../../../shared/theme/tokens';
import { ConfirmButtons } from '../../../shared/ui/overlay/ConfirmButtons';
import { Dialog } from '../../../shared/ui/overlay/Dialog';
import { Text } from '../../../shared/ui/Text';
import { TextField } from '../../../shared/ui/TextField';
import { VERBATIM_INPUT_PROPS } from '../../../shared/ui/TextInput';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDialog({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { deletion } = useMessages().backup;
  const [typedText, setTypedText] = useState('');
  // A keyboard's word suggestion adds a trailing space.
  const isConfirmed = typedText.trim() === CONFIRMATION_WORD;

  return (
    <Dialog
      title={deletion.title}
      footer={<ConfirmButtons confirmLabel={deletion.confirm} isConfirmDisabled={!isConfirmed} onConfirm={onConfirm} />}
    >
      <Text color={colors.secondaryForeground}>{deletion.message}</Text>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        autoCapitalize="characters"
        enterKeyHint="done"
        label={deletion.prompt(CONFIRMATION_WORD)}
        value={typedText}
        onChangeText={setTypedText}
      />
    </Dialog>
  );
}
