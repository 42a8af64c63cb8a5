import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { openRepository } from '../../data/openRepository';
import type { PlatformServices } from '../../platform/services';
import { cacheKeys } from '../../shared/cacheKeys';
import type { Services } from '../../shared/hooks/useServices';
import { getSettingsQuery } from '../../shared/hooks/useSettings';

/** Opens the library, and loads the settings that the first screen needs. */
export function useStartup(platformServices: PlatformServices): UseQueryResult<Services> {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: cacheKeys.startup,
    queryFn: async () => {
      // A shared file has to outlive its share sheet, so it is deleted at the next launch. The launch neither waits
      // for that nor depends on it.
      platformServices.fileSystem.clearCache().catch(error => console.warn('fileSystem.clearCache failed', error));

      const repository = await openRepository(await platformServices.openDatabase());
      await queryClient.fetchQuery(getSettingsQuery(repository));
      return { ...platformServices, repository };
    },
    gcTime: Infinity,
    structuralSharing: false,
  });
}
