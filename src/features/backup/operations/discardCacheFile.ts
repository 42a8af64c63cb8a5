import type { FileSystem } from '../../../platform/services';

/** Never rejects: a failed deletion must not hide the operation's outcome, and the next launch clears the cache. */
export async function discardCacheFile(fileSystem: FileSystem, path: string): Promise<void> {
  await Promise.allSettled([fileSystem.deleteCacheFile(path)]);
}
