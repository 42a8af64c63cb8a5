import {
  type FetchQueryOptions,
  type UseMutateFunction,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Repository } from '../../data/repository';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import { cacheKeys } from '../cacheKeys';
import { useServices } from './useServices';
import { useWriteErrorToast } from './useWriteErrorToast';

export function getSettingsQuery(repository: Repository): FetchQueryOptions<Settings> {
  return { queryKey: cacheKeys.settings, queryFn: () => repository.settings.getSettings(), gcTime: Infinity };
}

/** Re-renders the caller only when this setting changes. Startup fills the cache before the first render. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const { repository } = useServices();
  const { data } = useQuery({ ...getSettingsQuery(repository), select: settings => settings[key] });
  return data ?? DEFAULT_SETTINGS[key];
}

/** Applies a change at once, and reverts it when the write fails. */
export function useUpdateSettings(): UseMutateFunction<void, Error, Partial<Settings>> {
  const { repository } = useServices();
  const queryClient = useQueryClient();
  const showWriteError = useWriteErrorToast();

  const { mutate } = useMutation({
    mutationFn: (changes: Partial<Settings>) => repository.settings.updateSettings(changes),
    onMutate: changes => {
      queryClient.setQueryData<Settings>(cacheKeys.settings, settings => settings && { ...settings, ...changes });
    },
    onError: error => {
      showWriteError(error);
      return queryClient.invalidateQueries({ queryKey: cacheKeys.settings });
    },
  });
  return mutate;
}
