import {
  type MutationKey,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { cacheKeys } from '../cacheKeys';
import { hasAction, useToast } from '../ui/toast/ToastProvider';
import { useWriteErrorToast } from './useWriteErrorToast';

interface LibraryMutationOptions<Result, Variables> {
  mutationKey?: MutationKey;
  mutationFn: ((variables: Variables) => Promise<Result>) | undefined;
  /** The queries that the write makes stale. The default is the whole library. */
  staleKeys?: QueryKey[];
  onSuccess?: (result: Result, variables: Variables) => void;
  /** The default shows the error in a toast. */
  onError?: (error: Error, variables: Variables) => void;
}

export function useLibraryMutation<Result, Variables = void>({
  mutationKey,
  mutationFn,
  staleKeys = [cacheKeys.library],
  onSuccess,
  onError,
}: LibraryMutationOptions<Result, Variables>): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const { removeToasts } = useToast();
  const showWriteError = useWriteErrorToast();

  return useMutation({
    mutationKey,
    mutationFn,
    // The error of an earlier attempt would contradict this one's result.
    onMutate: () => removeToasts(toast => toast.isError === true && !hasAction(toast)),
    onSuccess: async (result, variables) => {
      // Invalidation alone does not restart a query's first fetch, which may have read the state before the write.
      await Promise.all(staleKeys.map(queryKey => queryClient.cancelQueries({ queryKey })));
      staleKeys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
      onSuccess?.(result, variables);
    },
    onError: onError ?? showWriteError,
  });
}
