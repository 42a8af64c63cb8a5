import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { colors } from '../../theme/tokens';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Text } from '../Text';
import { Dialog } from './Dialog';
import { useCurrentOverlay } from './OverlayLayer';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'primary' | 'destructive';
  onConfirm: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = 'destructive',
  onConfirm,
}: ConfirmDialogProps): ReactElement {
  const messages = useMessages();
  const { close } = useCurrentOverlay();

  function handleConfirm(): void {
    close();
    onConfirm();
  }

  const footer = (
    <ButtonRow>
      <Button label={cancelLabel ?? messages.common.cancel} onPress={close} />
      <Button variant={confirmVariant} label={confirmLabel} onPress={handleConfirm} />
    </ButtonRow>
  );

  return (
    <Dialog title={title} footer={footer}>
      <Text color={colors.secondaryForeground}>{message}</Text>
    </Dialog>
  );
}
