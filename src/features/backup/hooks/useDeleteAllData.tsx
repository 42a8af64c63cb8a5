import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { hasAction, useToast } from '../../../shared/ui/toast/ToastProvider';
import { DeleteAllDialog } from '../components/DeleteAllDialog';
import { useDataOperation } from './useDataOperation';

/** Returns the function that asks for a typed confirmation, and then deletes the library, settings and cached files. */
export function useDeleteAllData(): () => void {
  const { fileSystem, repository } = useServices();
  const { backup } = useMessages();
  const showOverlay = useOverlay();
  const { removeToasts, showToast } = useToast();

  const deleteAllData = useDataOperation({
    operation: async progress => {
      // A pending Undo would bring a deleted snippet back.
      removeToasts(hasAction);
      progress.showDialog(backup.progress.deleting);
      await repository.library.deleteAllData();
      // A failure here must not report that nothing changed. The next launch clears the cache again.
      await Promise.allSettled([fileSystem.clearCache()]);
    },
    staleKeys: [cacheKeys.settings, cacheKeys.library],
    failureTitle: backup.failure.deletionTitle,
    onSuccess: () => showToast({ message: backup.deletion.completed }),
  });

  return () => showOverlay(<DeleteAllDialog onConfirm={deleteAllData} />);
}
