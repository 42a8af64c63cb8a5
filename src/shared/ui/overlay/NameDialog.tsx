import { type ReactElement, type ReactNode, useState } from 'react';
import { ValidationError } from '../../../domain/validationProblem';
import { formatWriteError } from '../../../i18n/formatWriteError';
import { useMessages } from '../../../i18n/useMessages';
import { useIsHeightCompact } from '../../hooks/useIsHeightCompact';
import { useLibraryMutation } from '../../hooks/useLibraryMutation';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TextButton } from '../TextButton';
import { TextField } from '../TextField';
import { VERBATIM_INPUT_PROPS } from '../TextInput';
import { Dialog } from './Dialog';
import type { OverlayTitleProps } from './OverlayContent';
import { useCurrentOverlay } from './OverlayLayer';

interface NameDialogProps extends OverlayTitleProps {
  initialName: string;
  submitLabel: string;
  /** Stops the keyboard from capitalizing and correcting the name. */
  isVerbatim?: boolean;
  /** The dialog closes when it resolves. A rejection is shown under the field. */
  saveName: (name: string) => Promise<unknown>;
  /** Receives the stored name that the entered one conflicts with. */
  onNameTaken?: (takenName: string) => void;
  /** Further fields, below the name. */
  children?: ReactNode;
}

export function NameDialog({
  title,
  subtitle,
  initialName,
  submitLabel,
  isVerbatim,
  saveName,
  onNameTaken,
  children,
}: NameDialogProps): ReactElement {
  const messages = useMessages();
  const { close } = useCurrentOverlay();
  const isCompact = useIsHeightCompact();
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();

  const { mutate, isPending } = useLibraryMutation({
    mutationFn: saveName,
    onSuccess: close,
    onError: error => {
      setErrorMessage(formatWriteError(error, messages));
      if (error instanceof ValidationError && error.problem.code === 'nameTaken') {
        onNameTaken?.(error.problem.params.name);
      }
    },
  });

  function changeName(text: string): void {
    setName(text);
    setErrorMessage(undefined);
  }

  function submitName(): void {
    if (!isPending) {
      mutate(name);
    }
  }

  const footer = (
    <ButtonRow>
      <Button label={messages.common.cancel} onPress={close} />
      <Button variant="primary" label={submitLabel} disabled={isPending} onPress={submitName} />
    </ButtonRow>
  );

  return (
    <Dialog title={title} subtitle={subtitle} footer={footer}>
      <TextField
        {...(isVerbatim && VERBATIM_INPUT_PROPS)}
        autoFocus
        label={isCompact ? undefined : messages.common.name}
        aria-label={messages.common.name}
        value={name}
        error={errorMessage}
        trailing={isCompact && <TextButton label={submitLabel} disabled={isPending} onPress={submitName} />}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      {children}
    </Dialog>
  );
}
