import type { ReactElement } from 'react';
import { useMessages } from '../../i18n/useMessages';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors } from '../theme/tokens';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** `title` and `message` default to the text for a failed read. */
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { common } = useMessages();
  const errorTitle = title ?? common.readFailedTitle;
  useAnnouncement(errorTitle);

  return (
    <EmptyState
      icon="error"
      iconColor={colors.destructive}
      title={errorTitle}
      message={message ?? common.readFailedMessage}
    >
      <Button variant="primary" icon="refresh" label={common.retry} onPress={() => onRetry()} />
    </EmptyState>
  );
}
