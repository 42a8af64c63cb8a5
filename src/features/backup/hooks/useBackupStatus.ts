import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BackupStatus } from '../../../domain/backupStatus';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';

/** Also re-renders the caller when its screen gains focus, so that what it derives from the clock is current. */
export function useBackupStatus(): UseQueryResult<BackupStatus & { snippetCount: number }> {
  const { repository } = useServices();

  return useQuery({
    queryKey: cacheKeys.backupStatus,
    queryFn: async () => {
      const status = await repository.settings.getBackupStatus();
      const { totalCount } = await repository.snippets.countSnippets({ collectionId: null, favoritesOnly: false });
      return { ...status, snippetCount: totalCount };
    },
    enabled: useIsFocused(),
  });
}
