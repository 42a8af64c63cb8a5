import type { FileSystem } from '../../../platform/services';

/**
 * Resolves whether the file was deleted. It never rejects: a failed deletion must not hide the outcome of the
 * operation, and the next launch clears the cache.
 */
export async function discardCacheFile(fileSystem: FileSystem, path: string): Promise<boolean> {
  try {
    await fileSystem.deleteCacheFile(path);
    return true;
  } catch {
    return false;
  }
}
