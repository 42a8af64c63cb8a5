import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { Repository } from '../../data/repository';
import { useServices } from './useServices';

/** A screen that stays mounted passes its focus as `isEnabled`, so that a write elsewhere only marks it as stale. */
export function useRepositoryQuery<Result>(
  queryKey: QueryKey,
  readData: (repository: Repository) => Promise<Result>,
  isEnabled: boolean = true,
): UseQueryResult<Result> {
  const { repository } = useServices();

  return useQuery({ queryKey, queryFn: () => readData(repository), enabled: isEnabled });
}
