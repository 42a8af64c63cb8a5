import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { colors } from '../../../shared/theme/tokens';
import { ConfirmButtons } from '../../../shared/ui/overlay/ConfirmButtons';
import { Dialog } from '../../../shared/ui/overlay/Dialog';
import { Text } from '../../../shared/ui/Text';
import { DoneButton } from './DoneButton';

export interface ErrorAction {
  label: string;
  onPress: () => void;
}

interface ErrorDialogProps {
  title: string;
  message: string;
  /** A next step that may resolve the error. */
  action?: ErrorAction;
}

export function ErrorDialog({ title, message, action }: ErrorDialogProps): ReactElement {
  const { backup } = useMessages();
  const footer = action ? (
    <ConfirmButtons confirmVariant="primary" confirmLabel={action.label} onConfirm={action.onPress} />
  ) : (
    <DoneButton label={backup.failure.acknowledge} />
  );

  return (
    <Dialog title={title} footer={footer}>
      <Text role="alert" color={colors.secondaryForeground}>
        {message}
      </Text>
    </Dialog>
  );
}
