import type { ReactElement } from 'react';
import { colors } from '../../theme/tokens';
import { Text } from '../Text';
import { ConfirmButtons, type ConfirmButtonsProps } from './ConfirmButtons';
import { Dialog } from './Dialog';

interface ConfirmDialogProps extends ConfirmButtonsProps {
  title: string;
  message: string;
}

export function ConfirmDialog({ title, message, ...buttonProps }: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} footer={<ConfirmButtons {...buttonProps} />}>
      <Text color={colors.secondaryForeground}>{message}</Text>
    </Dialog>
  );
}
