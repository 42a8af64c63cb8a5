import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/ui/toast/ToastProvider';
import { backUpLibrary, exportSnippets } from '../operations/exportLibrary';
import type { FractionListener } from '../operations/progress';
import type { ProgressDisplay } from './createProgressDisplay';
import { useDataOperation } from './useDataOperation';

/** The dialog is gone before the system's own sheet opens, and never appears for a file of one page. */
function createWriteListener(progress: ProgressDisplay, title: string): FractionListener {
  return fraction => (fraction < 1 ? progress.showDialog(title, fraction) : progress.hideDialog());
}

/**
 * Returns the function that shares an export of `snippetIds`, or of the whole library for null. It reports no success,
 * because a share sheet does not tell whether the file was saved.
 */
export function useExportSnippets(): (snippetIds: string[] | null) => void {
  const services = useServices();
  const { backup } = useMessages();

  return useDataOperation({
    operation: (progress, snippetIds: string[] | null) =>
      exportSnippets(services, snippetIds, createWriteListener(progress, backup.progress.writing)),
    failureTitle: backup.failure.exportTitle,
  });
}

export function useBackUpLibrary(): () => void {
  const services = useServices();
  const { backup } = useMessages();
  const { showToast } = useToast();

  return useDataOperation({
    operation: progress => backUpLibrary(services, createWriteListener(progress, backup.progress.writing)),
    staleKeys: [cacheKeys.backupStatus],
    failureTitle: backup.failure.backupTitle,
    onSuccess: outcome => {
      if (outcome === 'saved') {
        showToast({ message: backup.saved });
      }
    },
  });
}
