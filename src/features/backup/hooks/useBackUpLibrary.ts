import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/ui/toast/ToastProvider';
import { backUpLibrary } from '../operations/exportLibrary';
import { useDataOperation } from './useDataOperation';

export function useBackUpLibrary(): () => void {
  const services = useServices();
  const { backup } = useMessages();
  const { showToast } = useToast();

  return useDataOperation({
    operation: progress => backUpLibrary(services, progress.createWriteListener(backup.progress.writing)),
    staleKeys: [cacheKeys.backupStatus],
    failureTitle: backup.failure.backupTitle,
    onSuccess: outcome => {
      if (outcome === 'saved') {
        showToast({ message: backup.saved });
      }
    },
  });
}
