import type { UseMutationResult } from '@tanstack/react-query';
import { useMessages } from '../../../i18n/useMessages';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/ui/toast/ToastProvider';

export function useAddSnippets(collectionId: string): UseMutationResult<void, Error, string[]> {
  const { repository } = useServices();
  const messages = useMessages();
  const { showToast } = useToast();

  return useLibraryMutation({
    mutationFn: (snippetIds: string[]) => repository.collections.addSnippets(collectionId, snippetIds),
    onSuccess: (_result, snippetIds) => showToast({ message: messages.collections.added(snippetIds.length) }),
  });
}
