import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { useCurrentOverlay } from './OverlayLayer';

export interface ConfirmButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'primary' | 'destructive';
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
}

/** The footer of an overlay that asks for a decision. Both buttons close the overlay. */
export function ConfirmButtons({
  confirmLabel,
  cancelLabel,
  confirmVariant = 'destructive',
  isConfirmDisabled,
  onConfirm,
}: ConfirmButtonsProps): ReactElement {
  const messages = useMessages();
  const { close } = useCurrentOverlay();

  function handleConfirm(): void {
    close();
    onConfirm();
  }

  return (
    <ButtonRow>
      <Button label={cancelLabel ?? messages.common.cancel} onPress={close} />
      <Button variant={confirmVariant} label={confirmLabel} disabled={isConfirmDisabled} onPress={handleConfirm} />
    </ButtonRow>
  );
}
