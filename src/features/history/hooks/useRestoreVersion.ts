import { useMessages } from '../../../i18n/useMessages';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useServices } from '../../../shared/hooks/useServices';
import { useStackNavigation } from '../../../shared/routes';
import { useToast } from '../../../shared/ui/toast/ToastProvider';

/** Returns the function that restores a version and returns to the detail. */
export function useRestoreVersion(snippetId: string): (versionId: number) => void {
  const { repository } = useServices();
  const { history } = useMessages();
  const navigation = useStackNavigation();
  const { showToast } = useToast();

  const { mutate, isPending } = useLibraryMutation({
    mutationFn: (versionId: number) => repository.history.restoreVersion(snippetId, versionId),
    onSuccess: () => {
      showToast({ message: history.restored });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return versionId => {
    if (!isPending) {
      mutate(versionId);
    }
  };
}
