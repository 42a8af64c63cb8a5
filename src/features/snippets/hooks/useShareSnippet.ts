import { useMutation } from '@tanstack/react-query';
import type { Snippet } from '../../../domain/snippet';
import { useMessages } from '../../../i18n/useMessages';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/ui/toast/ToastProvider';

export function useShareSnippet(): (snippet: Snippet) => void {
  const { shareSheet } = useServices();
  const messages = useMessages();
  const { showToast } = useToast();

  const { mutate } = useMutation({
    mutationFn: ({ code, title }: Snippet) => shareSheet.shareText(code, title),
    onError: () => showToast({ message: messages.snippet.shareFailed, isError: true }),
  });
  return mutate;
}
