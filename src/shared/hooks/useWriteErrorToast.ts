import { formatWriteError } from '../../i18n/formatWriteError';
import { useMessages } from '../../i18n/useMessages';
import { useToast } from '../ui/toast/ToastProvider';

export function useWriteErrorToast(): (error: Error) => void {
  const messages = useMessages();
  const { showToast } = useToast();
  return error => showToast({ message: formatWriteError(error, messages), isError: true });
}
