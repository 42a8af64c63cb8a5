import { useMessages } from '../../../i18n/useMessages';
import { useServices } from '../../../shared/hooks/useServices';
import { exportSnippets } from '../operations/exportLibrary';
import { useDataOperation } from './useDataOperation';

/**
 * Returns the function that shares an export of `snippetIds`, or of the whole library for null. It reports no success,
 * because a share sheet does not tell whether the file was saved.
 */
export function useExportSnippets(): (snippetIds: string[] | null) => void {
  const services = useServices();
  const { backup } = useMessages();

  return useDataOperation({
    operation: (progress, snippetIds: string[] | null) =>
      exportSnippets(services, snippetIds, progress.createWriteListener(backup.progress.writing)),
    failureTitle: backup.failure.exportTitle,
  });
}
