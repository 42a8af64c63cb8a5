import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { FileRefusedError } from '../../../formats/fileProblem';
import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { type ErrorAction, ErrorDialog } from '../components/ErrorDialog';
import { createProgressDisplay, type ProgressDisplay } from '../createProgressDisplay';
import { formatRefusal } from '../operations/formatImportProblems';

interface DataOperationOptions<Result, Variables> {
  operation: (progress: ProgressDisplay, variables: Variables) => Promise<Result>;
  /** The queries that the operation makes stale. The default is none. */
  staleKeys?: QueryKey[];
  /** The title for any error but a refused file, which has its own. */
  failureTitle: string;
  /** Offered when a file is refused as not valid. */
  invalidFileAction?: ErrorAction;
  onSuccess?: (result: Result) => void;
}

/**
 * Returns the function that starts an import, export, backup, restore or deletion, and shows its progress and errors.
 * The function does nothing while any such operation is running.
 */
export function useDataOperation<Result, Variables = void>({
  operation,
  staleKeys = [],
  failureTitle,
  invalidFileAction,
  onSuccess,
}: DataOperationOptions<Result, Variables>): (variables: Variables) => void {
  const messages = useMessages();
  const queryClient = useQueryClient();
  const showOverlay = useOverlay();

  function showError(error: Error): void {
    if (error instanceof FileRefusedError) {
      const { title, cause } = formatRefusal(error.problem, messages);
      const isInvalidFile = title === messages.importProblems.refusalTitles.invalidFile;
      showOverlay(<ErrorDialog title={title} message={cause} action={isInvalidFile ? invalidFileAction : undefined} />);
    } else {
      showOverlay(<ErrorDialog title={failureTitle} message={messages.backup.failure.message} />);
    }
  }

  const { mutate } = useLibraryMutation({
    mutationKey: cacheKeys.dataOperation,
    mutationFn: (variables: Variables) => {
      const progress = createProgressDisplay(showOverlay);
      return operation(progress, variables).finally(progress.hideDialog);
    },
    staleKeys,
    onSuccess,
    onError: showError,
  });

  return variables => {
    if (queryClient.isMutating({ mutationKey: cacheKeys.dataOperation }) === 0) {
      mutate(variables);
    }
  };
}
